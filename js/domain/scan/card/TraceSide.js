// Finds one side of the card exactly, near a guess at it. A line lies `offset` + `slope` × along millimetres outside
// the guess.
import {createBuffer} from '../Sampling';
import {sampleMm} from './Profile';
import {END_MM, readSidePoints} from './SidePoints';

/** How far the guess may be from the side. */
const REACH_MM = 2.7;
const BIN_MM = 0.35;
const TILT_STEPS = 7;
/** How near a point must be to count, in each round of the fit. */
const ON_LINE_MM = [0.5, 0.3, 0.25];
const FEWEST_POINTS = 5;
/** A second line beside the best must have this share of its points. */
const RIVAL_SHARE = 0.45;
const RIVAL_APART_MM = 0.55;
/** A line no further outside than this is the same side with its print worn off, or the card's own thickness. */
const RIM_MM = 1.1;

/** The line through most points, to within a bin. */
function voteForLine(points, halfMm) {
  'worklet';
  const half = Math.ceil(REACH_MM / BIN_MM);
  const bins = createBuffer(2 * half + 2);
  let best = {offset: 0, slope: 0, votes: 0};
  for (let tilt = -TILT_STEPS; tilt <= TILT_STEPS; tilt++) {
    const slope = (tilt * BIN_MM) / halfMm;
    bins.fill(0);
    for (let i = 0; i < points.length; i++) {
      const point = points[i];
      const place = (point.out - slope * point.along) / BIN_MM + half;
      if (place >= 0 && place < 2 * half + 1) {
        const bin = place | 0; // eslint-disable-line no-bitwise
        const share = point.weight * (place - bin);
        bins[bin] += point.weight - share;
        bins[bin + 1] += share;
      }
    }
    for (let bin = 0; bin <= 2 * half; bin++) {
      const votes = Math.sqrt(bins[bin] * bins[bin] + bins[bin + 1] * bins[bin + 1]);
      if (votes > best.votes) {
        best = {offset: (bin + bins[bin + 1] / (bins[bin] + bins[bin + 1]) - half) * BIN_MM, slope, votes};
      }
    }
  }
  return best;
}

/** A least-squares line through the points near a rough one, with the points that it used; null with too few. */
function settle(points, rough) {
  'worklet';
  let line = rough;
  for (let round = 0; round < ON_LINE_MM.length; round++) {
    const used = [];
    const {offset, slope} = line;
    const near = ON_LINE_MM[round];
    let sum = 0;
    let x = 0;
    let y = 0;
    let xx = 0;
    let xy = 0;
    for (let i = 0; i < points.length; i++) {
      const point = points[i];
      const gap = (point.out - offset - slope * point.along) / near;
      if (gap < 1 && gap > -1) {
        const weight = point.weight * point.weight * (1 - gap * gap);
        used.push(point);
        sum += weight;
        x += weight * point.along;
        y += weight * point.out;
        xx += weight * point.along * point.along;
        xy += weight * point.along * point.out;
      }
    }
    if (used.length < FEWEST_POINTS) {
      return null;
    }
    const fitted = (sum * xy - x * y) / (sum * xx - x * x);
    line = {
      offset: (y - fitted * x) / sum,
      slope: fitted,
      points: used,
      centre: x / sum,
      spread: xx / sum - (x / sum) ** 2,
    };
  }
  return line;
}

/** A line's ends in the frame, and how well it is seen. */
function describe(line, side) {
  'worklet';
  const {points, offset, slope} = line;
  const count = points.length;
  let weight = 0;
  let shadows = 0;
  let squares = 0;
  let widths = 0;
  for (let i = 0; i < count; i++) {
    const point = points[i];
    widths += point.edge.width;
    weight += point.weight;
    shadows += point.edge.isShadow ? 1 : 0;
    squares += (point.out - offset - slope * point.along) ** 2;
  }
  const scatterMm = Math.sqrt(squares / (points.length - 2));
  const lever = (side.halfMm + END_MM + Math.abs(line.centre)) ** 2 / line.spread;
  const pointAt = (mm) => ({
    x: side.middle.x + side.along.x * mm + side.out.x * (offset + slope * mm),
    y: side.middle.y + side.along.y * mm + side.out.y * (offset + slope * mm),
  });
  return {
    from: pointAt(-side.halfMm),
    to: pointAt(side.halfMm),
    offset,
    slope,
    count,
    change: points[Math.floor(count / 2)].edge,
    seen: count / side.rays,
    weight: weight / side.rays,
    isShadow: shadows > count / 2,
    blurMm: (widths / count) * side.stepMm,
    /** The standard error of the line's place at its worse corner. */
    doubtMm: scatterMm * Math.sqrt((1 + lever) / points.length),
  };
}

/** The well-seen lines that run beside one, from the innermost out. */
function linesBeside(points, best, side) {
  'worklet';
  const fewest = Math.max(FEWEST_POINTS + 1, RIVAL_SHARE * best.count);
  const gaps = points
    .map((point) => point.out - best.offset - best.slope * point.along)
    .filter((gap) => Math.abs(gap) > RIVAL_APART_MM)
    .sort((a, b) => a - b);
  const lines = [];
  const span = Math.ceil(fewest) - 1;
  for (let i = 0; i + span < gaps.length; i++) {
    if (gaps[i + span] - gaps[i] < BIN_MM) {
      const gap = gaps[i + span];
      const settled = settle(points, {offset: best.offset + (gaps[i] + gap) / 2, slope: best.slope});
      const line = settled && describe(settled, side);
      const isParallel = line && Math.abs(line.slope - best.slope) * side.halfMm < 2 * BIN_MM;
      if (isParallel && line.count >= fewest && Math.abs(line.offset - best.offset) > RIVAL_APART_MM) {
        lines.push(line);
      }
      while (gaps[i + 1] < gap + BIN_MM) {
        i++;
      }
    }
  }
  return lines;
}

/**
 * Traces the side that runs clockwise between two guessed corners, `lengthMm` apart, along `rays` that reach `reachMm`
 * in and out. Gives {line, beside}: the side, or null, and the other lines that run with it, from the innermost out.
 * Of a shadow and the edge that casts it the edge is the side, and of a rim's two edges the outer.
 */
export function traceSide(profile, image, from, to, {lengthMm, rays, reachMm, pxPerMm}) {
  'worklet';
  const along = {x: (to.x - from.x) / lengthMm, y: (to.y - from.y) / lengthMm};
  const scale = pxPerMm / Math.hypot(along.x, along.y);
  const middle = {x: (from.x + to.x) / 2, y: (from.y + to.y) / 2};
  const side = {
    middle,
    along,
    out: {x: along.y * scale, y: -along.x * scale},
    halfMm: lengthMm / 2 - END_MM,
    rays,
    stepMm: sampleMm(pxPerMm),
  };
  const points = readSidePoints(profile, image, side, reachMm);
  const settled = settle(points, voteForLine(points, side.halfMm));
  if (!settled) {
    return {line: null, beside: []};
  }
  const best = describe(settled, side);
  const all = [best, ...linesBeside(points, best, side)].sort((a, b) => a.offset - b.offset);
  const solid = all.filter((each) => !each.isShadow);
  const isCastBy = (each) => each.offset < best.offset && best.offset - each.offset < REACH_MM;
  const first = (best.isShadow && solid.filter(isCastBy).pop()) || best;
  const line =
    solid.filter((each) => each.offset > first.offset && each.offset - first.offset <= RIM_MM).pop() ?? first;
  return {line, beside: all.filter((each) => each !== line)};
}
