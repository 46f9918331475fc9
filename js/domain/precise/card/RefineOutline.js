import {CARD_MM} from '../IdCard';
import {scoreOutline} from './OutlineScore';
import {widthOf} from './Perspective';
import {traceSide} from './TraceSide';
import {TRACE} from './Tuning';

/**
 * Traces a card's sides within `reachMm` of guessed corners, and scores them (see OutlineScore.js). Lines outside the
 * sides may be the true edge round a printed panel, so the outline that they make is scored too, and the better wins.
 * Sides that fingers partly hide need denser rays. They are marked in `isHidden`, which a video keeps for its next fit.
 */
export function refineOutline(view, guess, reachMm, isHidden = []) {
  'worklet';
  const pxPerMm = widthOf(guess) / CARD_MM.width;
  const traces = guess.map((corner, index) => {
    const isLevel = index % 2 === 0;
    const trace = (rays) => traceSide(view, corner, guess[(index + 1) % 4], {isLevel, rays, reachMm, pxPerMm});
    const sparse = isLevel || !isHidden[index] ? trace(TRACE.rays) : null;
    isHidden[index] = !isLevel && !(sparse?.line?.seen > 1 / 2);
    return isHidden[index] ? trace(2 * TRACE.rays) : sparse;
  });
  const inner = scoreOutline(view, guess, traces);
  if (!traces.some(({outer}) => outer)) {
    return inner;
  }
  const outerTraces = traces.map((trace) => (trace.outer ? {line: trace.outer} : trace));
  const outer = scoreOutline(view, guess, outerTraces);
  return outer.score > inner.score ? outer : inner;
}
