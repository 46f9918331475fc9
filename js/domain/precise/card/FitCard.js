import {CARD_MM} from '../Card';
import {widthOf} from './Perspective';
import {isStroke, lacksBorder, outerLines} from './Print';
import {traceSide} from './TraceSide';
import {judgeOutline} from './Score';

/** How far to each side of a guess a fit reads: enough to follow a card, or enough to see a printed border too. */
export const NARROW_MM = 2.4;
export const WIDE_MM = 7;
const RAYS = {level: 26, upright: 32, dense: 64};
/** Fingers hide the upright sides most. One that is seen along less than this share is traced again, more densely. */
const PARTLY_SEEN = 0.4;
/** A line outside the guess is taken for the true side only if it is seen along this share. */
const CLEAR_OUTER = 0.45;
/** Top, right, bottom and left. */
const LEAST_SEEN = [0.25, 0.11, 0.25, 0.11];

function traceCard({profile, image}, guess, reachMm, partlySeen) {
  'worklet';
  const pxPerMm = widthOf(guess) / CARD_MM.width;
  return guess.map((corner, index) => {
    const trace = (rays) =>
      traceSide(profile, image, corner, guess[(index + 1) % 4], {isLevel: index % 2 === 0, rays, reachMm, pxPerMm});
    if (index % 2 === 0) {
      return trace(RAYS.level);
    }
    const sparse = partlySeen[index] ? null : trace(RAYS.upright);
    return sparse?.line?.seen > PARTLY_SEEN ? sparse : trace(RAYS.dense);
  });
}

/** Chooses among the traced lines, and judges them. */
function judgeTraces(view, guess, traces, reachMm) {
  'worklet';
  const lines = traces.map(({line}, index) => (line?.seen >= LEAST_SEEN[index] ? line : null));
  if (lines.filter((line) => line).length < 3) {
    return {refused: 'noCard', score: 0};
  }
  const judge = (chosen) => {
    const fit = judgeOutline(view, guess, chosen);
    const isPrint = !fit.refused && (isStroke(traces, chosen) || (reachMm === WIDE_MM && lacksBorder(traces, chosen)));
    return isPrint ? {...fit, refused: 'cardUnclear'} : fit;
  };
  const inner = judge(lines);
  const outers = outerLines(traces);
  const doubled = [0, 1, 2, 3].filter((index) => outers[index]);
  if (doubled.length === 0) {
    return inner;
  }
  const outer = judge(lines.map((line, index) => outers[index] ?? line));
  const isClear = doubled.every((index) => outers[index].seen >= CLEAR_OUTER);
  if (!outer.refused && isClear && outer.round >= Math.min(inner.round, doubled.length > 1 ? 2 : 4)) {
    return outer;
  }
  // One line beside a side that ends in a round corner is a finger or the head's outline. More may be the true card.
  const isStray =
    doubled.length === 1 &&
    !(isClear && outers[doubled[0]].weight > 0.55 * traces[doubled[0]].line.weight) &&
    [0, 1].some((end) => inner.kinds[(doubled[0] + end) % 4] === 'round');
  return inner.refused || isStray ? inner : {...inner, refused: 'cardUnclear'};
}

/**
 * Traces a card near guessed corners and judges it, as judgeOutline does. The result's `partlySeen` says which sides
 * needed dense rays, and saves finding that out again when it is passed to the next fit.
 */
export function fitCard(view, guess, reachMm, partlySeen) {
  'worklet';
  const traces = traceCard(view, guess, reachMm, partlySeen ?? []);
  return {
    ...judgeTraces(view, guess, traces, reachMm),
    partlySeen: traces.map(({line}) => !(line?.seen > PARTLY_SEEN)),
  };
}
