// Finds one side of the card exactly, near a guess at it.
import {CARD_MM} from '../IdCard';
import {createBuffer} from '../../scan/Sampling';
import {likeness, sampleMm} from './RayEdges';
import {settleLine} from './SideLine';
import {readSidePoints} from './SidePoints';
import {TRACE} from './Tuning';

/** The line with the most votes, to within a bin. */
function voteForLine(points, halfMm) {
  'worklet';
  const half = Math.ceil(TRACE.narrowMm / TRACE.binMm);
  const bins = createBuffer(2 * half + 2);
  const binsPerMm = 1 / TRACE.binMm;
  let best = {offset: 0, slope: 0, bow: 0};
  let bestVotes = 0;
  for (let tilt = 1 - half; tilt < half; tilt++) {
    const slope = (tilt * TRACE.binMm) / halfMm;
    bins.fill(0);
    for (let i = 0; i < points.length; i++) {
      const point = points[i];
      const place = (point.out - slope * point.along) * binsPerMm + half;
      if (place >= 0 && place < 2 * half + 1) {
        const bin = place | 0; // eslint-disable-line no-bitwise
        bins[bin] += point.vote * (bin + 1 - place);
        bins[bin + 1] += point.vote * (place - bin);
      }
    }
    for (let bin = 0; bin <= 2 * half; bin++) {
      const low = bins[bin];
      const high = bins[bin + 1];
      if (low * low + high * high > bestVotes) {
        bestVotes = low * low + high * high;
        best = {offset: (bin + high / (low + high) - half) * TRACE.binMm, slope, bow: 0};
      }
    }
  }
  return best;
}

/** The well-seen lines that run beside one, from the innermost out. */
function linesBeside(points, best, side) {
  'worklet';
  const fewest = Math.ceil(Math.max(TRACE.minPoints + 1, TRACE.rivalShare * best.used.length));
  const gaps = points
    .map(({along, out, arch}) => out - best.offset - best.slope * along - best.bow * arch)
    .filter((gap) => Math.abs(gap) > TRACE.apartMm)
    .sort((a, b) => a - b);
  const lines = [];
  for (let i = 0; i + fewest <= gaps.length; i++) {
    const last = gaps[i + fewest - 1];
    if (last - gaps[i] < TRACE.binMm) {
      const line = settleLine(points, {...best, offset: best.offset + (gaps[i] + last) / 2}, side);
      const isParallel = line && Math.abs(line.slope - best.slope) * side.halfMm < 2 * TRACE.binMm;
      if (isParallel && line.used.length >= fewest && Math.abs(line.offset - best.offset) > TRACE.apartMm) {
        lines.push(line);
      }
      while (gaps[i + 1] < last + TRACE.binMm) {
        i++;
      }
    }
  }
  return lines;
}

/**
 * Traces the side that runs clockwise between two guessed corners, along `rays` that reach `reachMm` in and out.
 * Gives the `line`, or null, and two signs that it may be print: the furthest `outer` line beside it that is no shadow,
 * and the inner edge of a `stroke`, which has the same colour on both sides.
 */
export function traceSide({profile, image}, from, to, {isLevel, rays, reachMm, pxPerMm}) {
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
  const boldest = settleLine(points, voteForLine(points, side.halfMm), side);
  if (!boldest) {
    return {line: null};
  }
  const beside = linesBeside(points, boldest, side);
  const castsIt = ({isShadow, offset}) =>
    !isShadow && offset < boldest.offset && offset > boldest.offset - TRACE.narrowMm;
  const best = (boldest.isShadow && beside.filter(castsIt).pop()) || boldest;
  const undoes = ({offset, change}) =>
    offset < best.offset &&
    best.offset - offset < TRACE.stroke.maxMm &&
    likeness(change, best.change) < TRACE.stroke.likeness &&
    Math.abs(Math.log2(change.strength / best.change.strength)) < 1 / 2;
  // Light comes from above, so what looks like a shadow over the top side is a dark margin.
  const isTop = isLevel && along.x > 0;
  const outer = beside.filter((each) => each.offset > best.offset && (isTop || !each.isShadow)).pop();
  return {line: best, outer, stroke: beside.find(undoes)};
}
