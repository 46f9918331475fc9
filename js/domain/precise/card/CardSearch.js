// The search for a card from nothing. It is done in steps, so that a video can spread it over several frames.
import {createBuffer} from '../../scan/Sampling';
import {COLUMNS, ROWS, lowered, sampleGrid, toCells, toPixels} from './FaceGrid';
import {createEdges, findEdges} from './GridEdges';
import {createVotes, findLines} from './GridLines';
import {NO_CARD} from './OutlineScore';
import {findOutlines} from './Outlines';
import {shapeError} from './Perspective';
import {refineOutline} from './RefineOutline';
import {OUTLINES, TRACE, VIEW} from './Tuning';

/** The most steps on the forehead: four for its copy, its lines and its outlines, then one for every two outlines. */
export const SEARCH_STEPS = 4 + Math.ceil(OUTLINES.count / 2);

export function createSearch() {
  'worklet';
  const [luma, cb, cr] = [0, 1, 2].map(() => createBuffer(COLUMNS * ROWS));
  return {grid: {luma, cb, cr}, edges: createEdges(), votes: createVotes(), step: 0, isUnderNose: false};
}

/** The next step in one place. Gives null, or after the last the best fit, with its corners also as `cells`. */
function searchPlace(search, view, place) {
  'worklet';
  const {grid, edges, votes} = search;
  const inPixels = (cells) => cells.map((corner) => toPixels(place, corner));
  const step = search.step++;
  if (step === 0) {
    sampleGrid(grid, view.image, place);
    Object.assign(search, {outlines: null, best: NO_CARD});
  } else if (step === 1) {
    search.levels = findLines(votes, findEdges(edges, grid, true));
  } else if (step === 2) {
    search.uprights = findLines(votes, findEdges(edges, grid, false));
  } else if (step === 3) {
    search.outlines = findOutlines(search.levels, search.uprights, (cells) => shapeError(inPixels(cells), view.lens));
  } else {
    search.outlines.splice(0, 2).forEach((outline) => {
      const fit = refineOutline(view, inPixels(outline), TRACE.wideMm);
      if (fit.score > search.best.score) {
        search.best = {...fit, cells: fit.corners.map((corner) => toCells(place, corner))};
      }
    });
  }
  search.step = search.outlines?.length === 0 ? 0 : search.step;
  return search.step === 0 ? search.best : null;
}

/**
 * Does the next step on the frame in `view`, and gives null until the last. Then it gives the best fit on the
 * forehead, with its `cells`; or where there is no sign of one, only why it is `refused`.
 */
export function advanceSearch(search, view) {
  'worklet';
  const best = searchPlace(search, view, lowered(view.place, search.isUnderNose ? VIEW.underNoseSpans : 0));
  if (!best) {
    return null;
  }
  if (!search.isUnderNose) {
    search.isUnderNose = best.refused === 'noCard';
    return search.isUnderNose ? null : best;
  }
  search.isUnderNose = false;
  const hasRoom = view.place.middle.y >= OUTLINES.spans.min * view.span;
  return {refused: best.refused ? (hasRoom ? 'noCard' : 'cardOutOfFrame') : 'cardUnderNose'};
}
