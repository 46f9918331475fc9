// The search for a card from nothing. It is done in steps, so that a video can spread it over several frames.
import {createBuffer} from '../../scan/Sampling';
import {COLUMNS, ROWS, sampleGrid, toCells, toPixels} from './FaceGrid';
import {WIDE_MM, fitCard} from './FitCard';
import {createEdges, findEdges} from './GridEdges';
import {createVotes, findLines} from './GridLines';
import {findOutlines} from './Outlines';
import {findShortSides} from './ShortSides';

const OUTLINES = 7;
const FITS_PER_STEP = 2;
/** Copying the forehead, finding its level lines, and finding its upright ones. */
const GRID_STEPS = 3;
/** The most steps that a search takes. One more outline, with three sides, may follow the whole ones. */
export const SEARCH_STEPS = GRID_STEPS + Math.ceil((OUTLINES + 1) / FITS_PER_STEP);
/** An outline with this much more area is a different one. */
const LARGER = 1.02;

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
    fits: [],
  };
}

function areaOf([a, b, c, d]) {
  'worklet';
  return ((c.x - a.x) * (d.y - b.y) - (d.x - b.x) * (c.y - a.y)) / 2;
}

/** The best accepted fit, unless a larger, refused one scores better: then the accepted one is probably print on it. */
function chooseFit(fits) {
  'worklet';
  const ranked = fits.sort((a, b) => b.score - a.score);
  const accepted = ranked.find((fit) => !fit.refused);
  if (!accepted) {
    return ranked[0] ?? {refused: 'noCard'};
  }
  return ranked.find((fit) => fit.area > LARGER * accepted.area && fit.score > accepted.score) ?? accepted;
}

/** Does the next step on the frame in `view`. Gives null, or after the last step {refused} or {cells}, the corners. */
export function advanceSearch(search, view) {
  'worklet';
  const {grid, edges, votes} = search;
  const step = search.step++;
  if (step === 0) {
    sampleGrid(grid, view.image, view.place);
    return null;
  }
  if (step === 1) {
    search.levels = findLines(votes, findEdges(edges, grid, true));
    return null;
  }
  if (step === 2) {
    const upright = findEdges(edges, grid, false);
    const uprights = [...findLines(votes, upright), ...findShortSides(votes, upright, search.levels)];
    search.outlines = findOutlines(search.levels, uprights, OUTLINES);
    search.fits = [];
  } else {
    search.outlines.splice(0, FITS_PER_STEP).forEach((outline) => {
      const guess = outline.map((corner) => toPixels(view.place, corner));
      const fit = fitCard(view, guess, WIDE_MM);
      if (fit.corners) {
        const cells = fit.corners.map((corner) => toCells(view.place, corner));
        search.fits.push({cells, area: areaOf(cells), score: fit.score, refused: fit.refused});
      }
    });
  }
  if (search.outlines.length > 0) {
    return null;
  }
  search.step = 0;
  return chooseFit(search.fits);
}
