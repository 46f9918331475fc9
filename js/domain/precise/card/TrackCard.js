import {distanceBetween} from '../../optics/Pd';
import {SEARCH_STEPS, advanceSearch, createSearch} from './CardSearch';
import {toCells, toPixels} from './FaceGrid';
import {cardReading} from './FindCard';
import {createView} from './FinderView';
import {createProfile} from './RayEdges';
import {refineOutline} from './RefineOutline';
import {SCORE, TRACE, TRACK} from './Tuning';

/** A card that is there from the start is found within this many frames. */
export const SEARCH_FRAMES = SEARCH_STEPS + TRACK.proofs;
export const FRAMES_BETWEEN_CHECKS = TRACK.framesBetweenChecks;

/** The fit near the card's last place. Each that passes adds to the outline's `trust`, and each that fails takes away. */
function follow(state, view) {
  'worklet';
  const isChecked = state.trust < TRACK.proofs || state.frames >= TRACK.framesBetweenChecks;
  const reachMm = isChecked ? TRACE.wideMm : TRACE.narrowMm;
  const guess = state.cells.map((corner) => toPixels(view.place, corner));
  const first = refineOutline(view, guess, reachMm, state.isHidden);
  const roughPx = TRACK.roughCells * view.place.cellPx;
  const isRough = first.corners?.some((corner, index) => distanceBetween(corner, guess[index]) > roughPx);
  const fit = isRough ? refineOutline(view, first.corners, reachMm, state.isHidden) : first;
  if (fit.refused) {
    state.trust--;
    state.cells = state.trust > -TRACK.proofs ? state.cells : null;
    return fit;
  }
  state.cells = state.cells.map(({x, y}, index) => {
    const seen = toCells(view.place, fit.corners[index]);
    return {x: x + TRACK.followShare * (seen.x - x), y: y + TRACK.followShare * (seen.y - y)};
  });
  state.frames = isChecked ? 0 : state.frames + 1;
  state.trust = Math.min(state.trust + 1, TRACK.proofs + 1);
  return state.trust >= TRACK.proofs ? fit : {refused: state.refused};
}

/**
 * As findCard, for one frame of a video. Its state is kept as `tracker.card`. A card that was found is traced from
 * where it last lay beside the eyes. A search takes several frames, which repeat the last refusal.
 */
export function trackCard(tracker, image, eyes, focalPx) {
  'worklet';
  tracker.card = tracker.card ?? {profile: createProfile(), search: createSearch(), cells: null, refused: 'noCard'};
  const state = tracker.card;
  const view = createView(state.profile, image, eyes, SCORE.min.video, focalPx);
  if (!view) {
    return {refused: 'noCard'};
  }
  if (state.cells) {
    const fit = follow(state, view);
    state.refused = fit.refused ?? 'noCard';
    return cardReading(fit);
  }
  const found = advanceSearch(state.search, view);
  if (found) {
    // A doubtful card is followed too: the next frame may be clearer.
    Object.assign(state, {cells: found.cells, frames: 0, trust: 0, isHidden: [], refused: found.refused ?? 'noCard'});
  }
  return {refused: state.refused};
}
