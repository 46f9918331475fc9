import {distanceBetween} from '../optics/Pd';

/**
 * The band round the pupils, in distances between them. It ends below the brows and far above the tip of the nose, so
 * it also misses a card whose outline was placed wrongly.
 */
const BAND = {aside: 0.35, above: 0.13, below: 0.2};
/** The gap that the band keeps below a card's bottom edge, and the least that it shows above a pupil. */
const MARGIN = 0.03;

function bandRound(pupils) {
  const span = distanceBetween(...pupils);
  const [xs, ys] = [pupils.map(({x}) => x), pupils.map(({y}) => y)];
  return {
    span,
    left: Math.min(...xs) - BAND.aside * span,
    right: Math.max(...xs) + BAND.aside * span,
    top: Math.min(...ys) - BAND.above * span,
    bottom: Math.max(...ys) + BAND.below * span,
  };
}

const belowCard = (corners, span) => Math.max(...corners.map(({y}) => y)) + MARGIN * span;

/** How many pixels a card could sink before no band would show both pupils without it. */
export function clearanceOverEyes(corners, pupils) {
  const span = distanceBetween(...pupils);
  return Math.min(...pupils.map(({y}) => y)) - MARGIN * span - belowCard(corners, span);
}

/** The part of a frame {width, height} that shows both eyes and nothing of a card with these `corners`, in whole pixels. */
export function eyeBandOf(pupils, {width, height}, corners = null) {
  const {span, left, right, top, bottom} = bandRound(pupils);
  const [x, y] = [left, corners ? Math.max(top, belowCard(corners, span)) : top].map((px) =>
    Math.max(0, Math.ceil(px)),
  );
  return {x, y, width: Math.min(width, Math.floor(right)) - x, height: Math.min(height, Math.floor(bottom)) - y};
}
