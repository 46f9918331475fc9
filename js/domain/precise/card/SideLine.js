// A line through the points of one side. It lies offset + slope × along + bow × arch millimetres outside the guess,
// where a point's `arch` is 1 in the middle of the side and 0 at its corners.

/** How near a point must be to count, in each round of the fit. */
const ON_LINE_MM = [0.5, 0.3, 0.25];
export const FEWEST_POINTS = 5;
/** A pinched card bends a little, and so does a lens's picture. This weight holds the bow near zero without proof. */
const STIFFNESS = {level: 0.25, upright: 1000};

export function gapFrom({offset, slope, bow}, point) {
  'worklet';
  return point.out - offset - slope * point.along - bow * point.arch;
}

/** One round of weighted least squares through the points within `nearMm` of a line; null with too few. */
function refit(points, {offset, slope, bow}, nearMm, stiffness) {
  'worklet';
  const used = [];
  let sum = 0;
  let x = 0;
  let y = 0;
  let a = 0;
  let xx = 0;
  let xy = 0;
  let xa = 0;
  let aa = 0;
  let ay = 0;
  for (let i = 0; i < points.length; i++) {
    const {along, out, arch, weight: vote} = points[i];
    const gap = (out - offset - slope * along - bow * arch) / nearMm;
    if (gap < 1 && gap > -1) {
      const weight = vote * vote * (1 - gap * gap);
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
  if (used.length < FEWEST_POINTS) {
    return null;
  }
  xx -= (x * x) / sum;
  xy -= (x * y) / sum;
  xa -= (x * a) / sum;
  const newBow = (ay - (a * y) / sum - (xa * xy) / xx) / (aa - (a * a) / sum - (xa * xa) / xx + stiffness);
  const newSlope = (xy - newBow * xa) / xx;
  const newOffset = (y - newSlope * x - newBow * a) / sum;
  return {offset: newOffset, slope: newSlope, bow: newBow, used, centre: x / sum, spread: xx / sum};
}

function describe(line, side) {
  'worklet';
  const {used, offset, slope, bow} = line;
  const {middle, along, out, halfMm, rays} = side;
  const count = used.length;
  let weight = 0;
  let shadows = 0;
  let squares = 0;
  let widths = 0;
  for (let i = 0; i < count; i++) {
    const point = used[i];
    const gap = point.out - offset - slope * point.along - bow * point.arch;
    squares += gap * gap;
    widths += point.edge.width;
    weight += point.weight;
    shadows += point.edge.isShadow ? 1 : 0;
  }
  const blurMm = (widths / count) * side.stepMm;
  // Rays closer together than the blur see the same pixels, and so the same errors.
  const independent = count * Math.min(1, (2 * halfMm) / rays / (0.8 * blurMm));
  const lever = (halfMm + Math.abs(line.centre)) ** 2 / line.spread;
  const pointAt = (mm) => ({
    x: middle.x + along.x * mm + out.x * (offset + slope * mm),
    y: middle.y + along.y * mm + out.y * (offset + slope * mm),
  });
  return {
    from: pointAt(-halfMm),
    to: pointAt(halfMm),
    offset,
    slope,
    bow,
    count,
    unseenMm: [halfMm + used[0].along, halfMm - used[count - 1].along],
    seen: count / rays,
    weight: weight / rays,
    change: used[Math.floor(count / 2)].edge,
    isShadow: shadows > count / 2,
    blurMm,
    doubtMm: Math.sqrt(((squares / (count - 2)) * (1 + lever)) / independent),
  };
}

/**
 * Settles a rough line on the points near it, or gives null. The result has its ends `from` and `to` in the frame,
 * the share of rays on which it is `seen` and that share's `weight`, the `unseenMm` at each end, a typical `change` across it, its `blurMm`, and
 * `doubtMm`, the standard error of its worse end.
 */
export function settleLine(points, rough, side) {
  'worklet';
  const stiffness = side.isLevel ? STIFFNESS.level : STIFFNESS.upright;
  let line = rough;
  for (let round = 0; line && round < ON_LINE_MM.length; round++) {
    line = refit(points, line, ON_LINE_MM[round], stiffness);
  }
  return line && describe(line, side);
}
