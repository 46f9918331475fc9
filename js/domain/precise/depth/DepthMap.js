import {median} from '../../numbers/Numbers';

/** A front depth camera sees from about 150 mm, and nobody's arm is longer than the rest. */
const RANGE_MM = {min: 120, max: 900};
const MIN_VALID_SHARE = 0.4;

/**
 * The median distance along the lens's axis at some points of a frame {width, height}, or null when most are holes.
 * A map is {values, width, height, stride, mmPerUnit}, and shows the frame's field of view at any size.
 */
export function depthAtMm(map, frame, points) {
  const found = points
    .map(({x, y}) => {
      const [column, row] = [Math.floor((x * map.width) / frame.width), Math.floor((y * map.height) / frame.height)];
      const isInside = column >= 0 && column < map.width && row >= 0 && row < map.height;
      return isInside ? map.values[row * map.stride + column] * map.mmPerUnit : 0;
    })
    .filter((mm) => mm >= RANGE_MM.min && mm <= RANGE_MM.max);
  return found.length >= MIN_VALID_SHARE * points.length ? median(found) : null;
}

/** The true length of what covers `px` of the picture at that depth. */
export const lengthAtMm = (px, depthMm, focalPx) => (px * depthMm) / focalPx;

const SAME_SHAPE = 0.02;

/** Whether two pictures can show the same field of view. */
export const isSameShape = (a, b) => Math.abs((a.width * b.height) / (a.height * b.width) - 1) <= SAME_SHAPE;
