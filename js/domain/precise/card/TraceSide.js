// Finds one side of the card exactly, near a guess at it.
import {CARD_MM} from '../Card';
import {createBuffer} from '../../scan/Sampling';
import {sampleMm} from './Profile';
import {FEWEST_POINTS, gapFrom, settleLine} from './SideLine';
import {readSidePoints} from './SidePoints';

/** How far the guess may be from the side. */
const REACH_MM = 2.7;
const BIN_MM = 0.35;
const TILT_STEPS = 7;
/** A second line beside the best must have this share of its points, and be this far from it. */
const RIVAL = {share: 0.45, apartMm: 0.55};
/** A line right at the guess is kept, in spite of bolder print beside it, if it has this share of the print's points. */
const GUESS_SHARE = 0.5;
const GUESS = {offset: 0, slope: 0, bow: 0};
/** A line no further outside than this is the same side with its print worn off, or the card's own thickness. */
const RIM_MM = 1.1;

/** The line through most points, to within a bin. */
function voteForLine(points, halfMm) {
  'worklet';
  const half = Math.ceil(REACH_MM / BIN_MM);
  const bins = createBuffer(2 * half + 2);
  const binsPerMm = 1 / BIN_MM;
  let best = {offset: 0, slope: 0, bow: 0};
  let most = 0;
  for (let tilt = -TILT_STEPS; tilt <= TILT_STEPS; tilt++) {
    const slope = (tilt * BIN_MM) / halfMm;
    bins.fill(0);
    for (let i = 0; i < points.length; i++) {
      const point = points[i];
      const place = (point.out - slope * point.along) * binsPerMm + half;
      if (place >= 0 && place < 2 * half + 1) {
        const bin = place | 0; // eslint-disable-line no-bitwise
        const share = point.weight * (place - bin);
        bins[bin] += point.weight - share;
        bins[bin + 1] += share;
      }
    }
    for (let bin = 0; bin <= 2 * half; bin++) {
      const low = bins[bin];
      const high = bins[bin + 1];
      if (low * low + high * high > most) {
        most = low * low + high * high;
        best = {offset: (bin + high / (low + high) - half) * BIN_MM, slope, bow: 0};
      }
    }
  }
  return best;
}

/** The well-seen lines that run beside one. */
function linesBeside(points, best, side) {
  'worklet';
  const fewest = Math.ceil(Math.max(FEWEST_POINTS + 1, RIVAL.share * best.count));
  const gaps = points
    .map((point) => gapFrom(best, point))
    .filter((gap) => Math.abs(gap) > RIVAL.apartMm)
    .sort((a, b) => a - b);
  const lines = [];
  for (let i = 0; i + fewest <= gaps.length; i++) {
    const last = gaps[i + fewest - 1];
    if (last - gaps[i] < BIN_MM) {
      const line = settleLine(
        points,
        {offset: best.offset + (gaps[i] + last) / 2, slope: best.slope, bow: best.bow},
        side,
      );
      const isParallel = line && Math.abs(line.slope - best.slope) * side.halfMm < 2 * BIN_MM;
      if (isParallel && line.count >= fewest && Math.abs(line.offset - best.offset) > RIVAL.apartMm) {
        lines.push(line);
      }
      while (gaps[i + 1] < last + BIN_MM) {
        i++;
      }
    }
  }
  return lines;
}

/**
 * Traces the side that runs clockwise between two guessed corners, along `rays` that reach `reachMm` in and out.
 * Gives {line, beside}: the side, or null, and the other lines that run with it, from the innermost out.
 * Of a shadow and the edge that casts it, the edge is the side. Of a rim's two edges, the outer is.
 */
export function traceSide(profile, image, from, to, {isLevel, rays, reachMm, pxPerMm}) {
  'worklet';
  const lengthMm = isLevel ? CARD_MM.width : CARD_MM.height;
  const along = {x: (to.x - from.x) / lengthMm, y: (to.y - from.y) / lengthMm};
  const scale = pxPerMm / Math.hypot(along.x, along.y);
  const side = {
    middle: {x: (from.x + to.x) / 2, y: (from.y + to.y) / 2},
    along,
    out: {x: along.y * scale, y: -along.x * scale},
    halfMm: lengthMm / 2,
    stepMm: sampleMm(pxPerMm),
    rays,
    isLevel,
  };
  const points = readSidePoints(profile, image, side, reachMm);
  const strongest = settleLine(points, voteForLine(points, side.halfMm), side);
  if (!strongest) {
    return {line: null, beside: []};
  }
  const atGuess = Math.abs(strongest.offset) > RIVAL.apartMm && settleLine(points, GUESS, side);
  const best = atGuess && atGuess.count >= GUESS_SHARE * strongest.count ? atGuess : strongest;
  const all = [best, ...linesBeside(points, best, side)].sort((a, b) => a.offset - b.offset);
  const solid = all.filter((each) => !each.isShadow);
  const isCaster = (each) => each.offset < best.offset && best.offset - each.offset < REACH_MM;
  const first = (best.isShadow && solid.filter(isCaster).pop()) || best;
  const line =
    solid.filter((each) => each.offset > first.offset && each.offset - first.offset <= RIM_MM).pop() ?? first;
  return {line, beside: all.filter((each) => each !== line)};
}
