import {createPinhole, createPose} from '../../js/sample/Projection';

/** The pupil is seen this far behind the cornea's front. */
export const PUPIL_BEHIND_CORNEA_MM = 3;
/** The part of the face that is drawn, in millimetres from midway between the pupils. */
const REACH = {x: 60, y: 25, step: 0.25};

/**
 * A depth map (see js/domain/precise/depth/DepthMap.js) of the region round a head's eyes, at any `size`. `heightAt(x, y)` is
 * millimetres ahead of the corneas, or NaN for a hole. `view` is drawFace's frame, focal length and pose.
 */
export function renderDepth({heightAt}, view, size) {
  const {distanceMm, offset, yaw, pitch, roll} = view;
  const pose = createPose({origin: [offset.x, offset.y, distanceMm], yaw, pitch, roll});
  const pinhole = createPinhole({...size, focalPx: (view.focalPx * size.width) / view.width});
  const [sums, counts] = [0, 1].map(() => new Float64Array(size.width * size.height));
  for (let y = -REACH.y; y <= REACH.y; y += REACH.step) {
    for (let x = -REACH.x; x <= REACH.x; x += REACH.step) {
      const point = pose([x, y, -PUPIL_BEHIND_CORNEA_MM - heightAt(x, y)]);
      const seen = pinhole(point);
      if (seen.x >= 0 && seen.x < size.width && seen.y >= 0 && seen.y < size.height) {
        const at = Math.floor(seen.y) * size.width + Math.floor(seen.x);
        sums[at] += point[2];
        counts[at]++;
      }
    }
  }
  const values = Uint16Array.from(sums, (sum, at) => Math.round((10 * sum) / counts[at]));
  return {values, ...size, stride: size.width, mmPerUnit: 0.1};
}
