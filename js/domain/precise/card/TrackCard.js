import {distanceBetween} from '../../optics/Pd';
import {toCells, toPixels} from './FaceGrid';
import {NARROW_MM, WIDE_MM, fitCard} from './FitCard';
import {widthOf} from './Perspective';
import {createProfile} from './Profile';
import {cardReading} from './Reading';
import {SEARCH_STEPS, advanceSearch, createSearch} from './Search';
import {steadyEyes} from './SteadyEyes';
import {createView} from './View';

/** Print can pass for a card in one lucky frame, so an outline must pass this many more wide fits than it fails. */
const PROOFS = 3;
/** A card that is there from the start is found within this many frames. */
export const SEARCH_FRAMES = SEARCH_STEPS + PROOFS;
/** Blinks and shakes are over in a few frames, so the card's place is kept through this many misses. */
const MOST_MISSES = 4;
/** Now and then the fit looks further out, in case it has been following print. */
export const FRAMES_BETWEEN_CHECKS = 30;
/** The detector's eyes wobble, so the card's place beside them moves only this far toward each new fit. */
const FOLLOW_SHARE = 0.4;
/** A guess that was further out than this many cells gave a rough fit, so the fit is made again from its result. */
const ROUGH_CELLS = 1.8;
/** A sudden change this large in the outline's proportions may be a side that has jumped to print. */
const JUMP_SHARE = 0.017;

function proportionOf(corners) {
  'worklet';
  return (distanceBetween(corners[0], corners[3]) + distanceBetween(corners[1], corners[2])) / widthOf(corners);
}

function fitNearLast(state, view, reachMm) {
  'worklet';
  const guess = state.cells.map((corner) => toPixels(view.place, corner));
  const fit = fitCard(view, guess, reachMm, state.partlySeen);
  if (!fit.corners) {
    return fit;
  }
  const isRough = fit.corners.some((corner, i) => distanceBetween(corner, guess[i]) > ROUGH_CELLS * view.place.cellPx);
  const hasJumped = Math.abs(proportionOf(fit.corners) / proportionOf(guess) - 1) > JUMP_SHARE;
  return isRough || hasJumped ? fitCard(view, fit.corners, hasJumped ? WIDE_MM : reachMm, fit.partlySeen) : fit;
}

/** The fit near the card's last place, or null while a new outline is still being proved. */
function follow(state, view) {
  'worklet';
  const reachMm = state.proofs < PROOFS || state.frames >= FRAMES_BETWEEN_CHECKS ? WIDE_MM : NARROW_MM;
  const fit = fitNearLast(state, view, reachMm);
  state.partlySeen = fit.partlySeen;
  if (fit.refused) {
    state.proofs = reachMm === WIDE_MM ? Math.max(0, Math.min(state.proofs, PROOFS - 1) - 1) : state.proofs;
    state.cells = ++state.misses > MOST_MISSES ? null : state.cells;
    return fit;
  }
  state.cells = state.cells.map(({x, y}, index) => {
    const seen = toCells(view.place, fit.corners[index]);
    return {x: x + FOLLOW_SHARE * (seen.x - x), y: y + FOLLOW_SHARE * (seen.y - y)};
  });
  state.frames = reachMm === WIDE_MM ? 0 : state.frames + 1;
  state.misses = Math.max(0, state.misses - 1);
  if (++state.proofs < PROOFS) {
    return null;
  }
  state.misses = 0;
  return fit;
}

/**
 * As findCard, for one frame of a video. Its state is kept as `tracker.card`. A card that was found is traced from
 * where it last lay beside the eyes. A search takes several frames, which repeat the last refusal.
 */
export function trackCard(tracker, image, eyes, focalPx) {
  'worklet';
  if (!tracker.card) {
    tracker.card = {profile: createProfile(), search: createSearch(), cells: null, refused: 'noCard'};
  }
  const state = tracker.card;
  state.eyes = steadyEyes(eyes, state.eyes);
  const view = createView(state.profile, image, state.eyes, focalPx);
  if (!view) {
    return {refused: 'noCard'};
  }
  if (state.cells) {
    const fit = follow(state, view);
    const reading = fit ? cardReading(view, fit) : {refused: state.refused};
    state.refused = reading.refused ?? 'noCard';
    return reading;
  }
  const found = advanceSearch(state.search, view);
  if (found?.refused === 'noCard') {
    state.refused = cardReading(view, found).refused;
  } else if (found) {
    // A doubtful card is followed too, but for fewer frames: the next may be clearer, and will say what is wrong.
    Object.assign(state, {cells: found.cells, frames: 0, proofs: 0, misses: found.refused ? MOST_MISSES - 1 : 0});
  }
  return {refused: state.refused};
}
