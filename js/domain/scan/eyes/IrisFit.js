import {fitCircle} from './CircleFit';
import {offsetFrom} from './Lids';
import {findLimbusEdges} from './LimbusEdges';
import {isInside} from '../Sampling';

const MAX_PASSES = 6;
/** A pass that moves the circle less than this share of its radius is the last. */
const SETTLED = 0.025;
/** Edges further than this many radii from the circle are left out of its fit. */
const TOLERANCE = 0.17;
/** Everything that is read about an iris lies within this many radii of its centre. */
const REACH = 1.6;

function isReadable(image, circle) {
  'worklet';
  return circle.radius > 0 && isInside(image, circle.x, circle.y, REACH * circle.radius, REACH * circle.radius);
}

/** A quick step toward the limbus, with `buffers` of few crossings. It usually saves `fitIris` a pass. */
export function recentre(buffers, image, lids, circle) {
  'worklet';
  if (!isReadable(image, circle)) {
    return circle;
  }
  findLimbusEdges(buffers, image, lids, circle);
  const fit = fitCircle(buffers.edges, circle.radius, TOLERANCE, 1);
  const {x, y} = fit ? offsetFrom(circle, lids, fit.along, fit.down) : circle;
  return {x, y, radius: circle.radius};
}

/**
 * Moves a rough circle until it rests on the limbus, so that the answer does not depend on the start. `error` is
 * the radius's standard error, in radii. Null when there is no limbus. The buffers keep the edges.
 */
export function fitIris(buffers, image, lids, start) {
  'worklet';
  let circle = start;
  let fit = null;
  for (let pass = 0, moved = Infinity; pass < MAX_PASSES && moved > SETTLED; pass++) {
    if (!isReadable(image, circle)) {
      return null;
    }
    findLimbusEdges(buffers, image, lids, circle);
    fit = fitCircle(buffers.edges, circle.radius, TOLERANCE);
    if (!fit) {
      return null;
    }
    // The side arcs fix the centre's height less well, and the width hardly depends on it.
    moved = Math.hypot(fit.along, fit.down / 2, fit.radius - circle.radius) / circle.radius;
    const {x, y} = offsetFrom(circle, lids, fit.along, fit.down);
    circle = {x, y, radius: fit.radius};
  }
  return isReadable(image, circle) ? {circle, error: (fit.scatter * fit.radiusGain) / fit.radius} : null;
}
