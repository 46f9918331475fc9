// A line through the points of one side. It lies offset + slope × along + bow × arch millimetres outside the guess,
// where a point's `arch` is 1 in the middle of the side and 0 at its corners.
import {TRACE} from './Tuning';

/** One round of weighted least squares through the points within `nearMm` of a line; null with too few. */
function refit(points, {offset, slope, bow}, nearMm, {halfMm, isLevel}) {
  'worklet';
  const used = [];
  let [sum, x, y, a, xx, xy, xa, aa, ay] = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let i = 0; i < points.length; i++) {
    const {along, out, arch, vote} = points[i];
    const gap = (out - offset - slope * along - bow * arch) / nearMm;
    if (gap < 1 && gap > -1) {
      const weight = vote * (1 - gap * gap);
      used.push(points[i]);
      sum += weight;
      x += weight * along;
      y += weight * out;
      a += weight * arch;
      xx += weight * along * along;
      xy += weight * along * out;
      xa += weight * along * arch;
      aa += weight * arch * arch;
      ay += weight * arch * out;
    }
  }
  if (used.length < TRACE.minPoints) {
    return null;
  }
  xx -= (x * x) / sum;
  xy -= (x * y) / sum;
  xa -= (x * a) / sum;
  const stiffness = isLevel ? TRACE.stiffness : Infinity;
  const newBow = (ay - (a * y) / sum - (xa * xy) / xx) / (aa - (a * a) / sum - (xa * xa) / xx + stiffness);
  // A stub beside a finger tells where a side is but not how it slopes, so the guess's slope stands.
  const newSlope = used[used.length - 1].along - used[0].along < halfMm / 4 ? 0 : (xy - newBow * xa) / xx;
  return {offset: (y - newSlope * x - newBow * a) / sum, slope: newSlope, bow: newBow, used};
}

/**
 * Settles a rough line on the points near it, or gives null. The result has its ends `from` and `to` in the frame, the
 * share of rays on which it is `seen`, their mean vote as `weight`, the `unseenMm` at each end, and a typical `change`.
 */
export function settleLine(points, rough, side) {
  'worklet';
  const {middle, along, out, halfMm, rays} = side;
  let line = rough;
  for (let round = 0; line && round < 3; round++) {
    line = refit(points, line, round === 0 ? TRACE.apartMm : TRACE.apartMm / 2, side);
  }
  if (!line) {
    return null;
  }
  const {used, offset, slope} = line;
  const pointAt = (mm) => ({
    x: middle.x + along.x * mm + out.x * (offset + slope * mm),
    y: middle.y + along.y * mm + out.y * (offset + slope * mm),
  });
  return Object.assign(line, {
    from: pointAt(-halfMm),
    to: pointAt(halfMm),
    unseenMm: [halfMm + used[0].along, halfMm - used[used.length - 1].along],
    seen: used.length / rays,
    weight: used.reduce((sum, point) => sum + point.weight, 0) / rays,
    isShadow: used.filter((point) => point.edge.isShadow).length > used.length / 2,
    change: used[Math.floor(used.length / 2)].edge,
  });
}
