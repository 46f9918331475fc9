import {distanceBetween} from '../../optics/Pd';

function centroidOf(contour) {
  'worklet';
  let area = 0;
  let x = 0;
  let y = 0;
  let meanX = 0;
  let meanY = 0;
  const count = contour.length;
  for (let i = 0; i < count; i++) {
    const a = contour[i];
    const b = contour[(i + 1) % count];
    const cross = a.x * b.y - b.x * a.y;
    area += cross;
    x += (a.x + b.x) * cross;
    y += (a.y + b.y) * cross;
    meanX += a.x / count;
    meanY += a.y / count;
  }
  // A closed eye has no area to take the centroid of.
  return Math.abs(area) < 2
    ? {x: meanX, y: meanY, area: 0}
    : {x: x / (3 * area), y: y / (3 * area), area: Math.abs(area) / 2};
}

function outlineOf(contour, centroid, cos, sin) {
  'worklet';
  let start = 0;
  let end = 0;
  for (let i = 0; i < contour.length; i++) {
    const along = (contour[i].x - centroid.x) * cos + (contour[i].y - centroid.y) * sin;
    start = along < start ? along : start;
    end = along > end ? along : end;
  }
  const width = end - start;
  // An almond fills about two thirds of its box.
  return {x: centroid.x, y: centroid.y, width, opening: width > 0 ? (1.5 * centroid.area) / width : 0};
}

/**
 * What the lid contours tell, whichever point they start at and whichever way they run: each eye's centroid, width and
 * opening (the image's left eye first), the distance between the centroids (`span`), and the direction between them.
 */
export function describeLids(contours) {
  'worklet';
  const centroids = [centroidOf(contours[0]), centroidOf(contours[1])];
  const left = centroids[1].x < centroids[0].x ? 1 : 0;
  const first = centroids[left];
  const second = centroids[1 - left];
  const span = distanceBetween(first, second);
  const cos = (second.x - first.x) / span;
  const sin = (second.y - first.y) / span;
  return {
    span,
    cos,
    sin,
    eyes: [outlineOf(contours[left], first, cos, sin), outlineOf(contours[1 - left], second, cos, sin)],
  };
}

/** The point that lies `along` the line between the eyes and `down` the face from `origin`. */
export function offsetFrom(origin, lids, along, down) {
  'worklet';
  return {x: origin.x + along * lids.cos - down * lids.sin, y: origin.y + along * lids.sin + down * lids.cos};
}

/** The reverse of `offsetFrom`. */
export function offsetOf(point, origin, lids) {
  'worklet';
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  return {along: x * lids.cos + y * lids.sin, down: y * lids.cos - x * lids.sin};
}

/** By what share two irises lie nearer or further apart than the contours. Eyes look the same way, so it is small. */
export function divergenceOf(first, second, lids) {
  'worklet';
  return Math.abs(distanceBetween(first, second) / lids.span - 1);
}
