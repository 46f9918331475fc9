import {advanceSearch, createSearch} from './CardSearch';
import {createView} from './FinderView';
import {widthOf} from './Perspective';
import {createProfile} from './RayEdges';
import {refineOutline} from './RefineOutline';
import {SCORE, TRACE} from './Tuning';

/** What the rest of the app is told of a fit. */
export function cardReading({corners, refused}) {
  'worklet';
  return refused ? {refused} : {corners, widthPx: widthOf(corners)};
}

/**
 * Finds a bank-sized card on the forehead in one photo, given the centres of the eyes at its left and right. Gives
 * {corners: [tl, tr, br, bl], widthPx}, where the card's straight edges meet, or {refused}: 'noCard', 'cardUnderNose',
 * 'cardCovered', 'cardOutOfFrame', 'cardWrongShape' or 'cardUnclear'.
 */
export function findCard(image, eyes) {
  const view = createView(createProfile(), image, eyes, SCORE.min.photo);
  const search = createSearch();
  let found = view ? null : {refused: 'noCard'};
  while (!found) {
    found = advanceSearch(search, view);
  }
  // A fit from another's corners is more exact. Two in a row must agree that this is a card.
  const refit = (fit) => (fit.corners ? refineOutline(view, fit.corners, TRACE.wideMm) : fit);
  const second = refit(found);
  return cardReading(found.refused && !second.refused ? refit(second) : second);
}
