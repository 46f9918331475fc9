import {findCard} from './FindCard';

/** The card in one frame of a video. */
export function trackCard(tracker, image, eyes) {
  'worklet';
  return findCard(image, eyes);
}
