import {toPixels} from './FaceGrid';
import {WIDE_MM, fitCard} from './FitCard';
import {createProfile} from './Profile';
import {cardReading} from './Reading';
import {advanceSearch, createSearch} from './Search';
import {createView} from './View';

/**
 * Finds a bank-sized card on the forehead in one photo, given the centres of the eyes at its left and right.
 * Gives {corners: [tl, tr, br, bl], widthPx}, where the card's straight edges meet, or {refused}: see Reading.js.
 */
export function findCard(image, eyes) {
  const view = createView(createProfile(), image, eyes);
  if (!view) {
    return {refused: 'noCard'};
  }
  const search = createSearch();
  let found = null;
  while (!found) {
    found = advanceSearch(search, view);
  }
  // A second fit, from the first one's corners, is more exact and must agree that this is a card.
  const guess = found.cells?.map((corner) => toPixels(view.place, corner));
  const fit = guess && found.refused !== 'noCard' ? fitCard(view, guess, WIDE_MM) : found;
  return cardReading(view, fit);
}
