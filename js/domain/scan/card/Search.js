// The search for a card from nothing. It is done in steps, so that a video can spread it over several frames.
import {createBuffer} from '../Sampling';
import {COLUMNS, ROWS, sampleGrid, toCells, toPixels} from './FaceGrid';
import {WIDE_MM, fitCard} from './FitCard';
import {createEdges, findEdges} from './GridEdges';
import {createVotes, findLines} from './GridLines';
import {findOutlines} from './Outlines';
import {findShortSides} from './ShortSides';

const OUTLINES = 7;
const FITS_PER_STEP = 2;
const GRID_STEPS = 2;
/** The most steps that a search takes. One more outline, with three sides, may follow the whole ones. */
export const SEARCH_STEPS = GRID_STEPS + Math.ceil((OUTLINES + 1) / FITS_PER_STEP);
/** What being accepted adds to a fit's score. A far better outline that was refused still wins. */
const ACCEPTED_BONUS = 0.5;

export function createSearch() {
  'worklet';
  const [luma, cb, cr] = [0, 1, 2].map(() => createBuffer(COLUMNS * ROWS));
  return {
    grid: {luma, cb, cr},
    edges: createEdges(),
    votes: createVotes(),
    step: 0,
    levels: [],
    outlines: [],
    best: null,
  };
}

/** Does the next step on the frame in `view`. Gives null, or after the last step {refused} or {cells}, the corners. */
export function advanceSearch(search, view) {
  'worklet';
  const {grid, edges, votes} = search;
  const step = search.step++;
  if (step === 0) {
    sampleGrid(grid, view.image, view.place);
    search.levels = findLines(votes, findEdges(edges, grid, true));
    return null;
  }
  if (step === 1) {
    const upright = findEdges(edges, grid, false);
    const uprights = [...findLines(votes, upright), ...findShortSides(votes, upright, search.levels)];
    search.outlines = findOutlines(search.levels, uprights, OUTLINES);
    search.best = {refused: 'noCard', score: 0};
  } else {
    search.outlines.splice(0, FITS_PER_STEP).forEach((outline) => {
      const guess = outline.map((corner) => toPixels(view.place, corner));
      const fit = fitCard(view, guess, WIDE_MM);
      const score = fit.score + (fit.refused ? 0 : ACCEPTED_BONUS);
      if (score > search.best.score) {
        search.best = {score, refused: fit.refused, cells: fit.corners?.map((corner) => toCells(view.place, corner))};
      }
    });
  }
  if (search.outlines.length > 0) {
    return null;
  }
  search.step = 0;
  return search.best;
}
