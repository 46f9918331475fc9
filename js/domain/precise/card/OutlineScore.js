import {isInside} from '../../scan/Sampling';
import {CARD_MM} from '../IdCard';
import {cornerKind} from './CornerKind';
import {perspectiveOf, shapeError, widthOf} from './Perspective';
import {SCORE} from './Tuning';

export const NO_CARD = {refused: 'noCard', score: -Infinity};

function crossing(a, b) {
  'worklet';
  const [ax, ay, bx, by] = [a.to.x - a.from.x, a.to.y - a.from.y, b.to.x - b.from.x, b.to.y - b.from.y];
  const share = ((b.from.x - a.from.x) * by - (b.from.y - a.from.y) * bx) / (ax * by - ay * bx);
  return {x: a.from.x + share * ax, y: a.from.y + share * ay};
}

/** Why an outline that scores too low does so. */
function causeOf({image, place}, corners, sides) {
  'worklet';
  const margin = CARD_MM.cornerRadius * place.cellPx;
  if (corners.some(({x, y}) => !isInside(image, x, y, margin, margin))) {
    return 'cardOutOfFrame';
  }
  // An edge that merely fades into the skin leaves its neighbours whole. A hand hides their ends too.
  const weakest = sides.reduce((worst, side, index) => (side.seen < sides[worst].seen ? index : worst), 0);
  const hiddenMm = Math.max(sides[(weakest + 3) % 4].unseenMm[1], sides[(weakest + 1) % 4].unseenMm[0]);
  const isCovered = sides[weakest].seen < SCORE.min.photo / 2 && hiddenMm > 2 * CARD_MM.cornerRadius;
  return isCovered ? 'cardCovered' : 'cardUnclear';
}

/**
 * Scores four traces (see TraceSide.js), clockwise from the top: {corners, score}, with `refused` unless they are
 * surely a card. The `guess` stands in for a side that was not traced. Tuning.js explains the score.
 */
export function scoreOutline(view, guess, traces) {
  'worklet';
  const {profile, image, lens, minScore} = view;
  const traced = traces.filter(({line}) => line).length;
  if (traced < 3) {
    return NO_CARD;
  }
  const untraced = (index) => ({from: guess[index], to: guess[(index + 1) % 4], seen: 0, weight: 0});
  const sides = traces.map(({line}, index) => line ?? untraced(index));
  const corners = sides.map((side, index) => crossing(sides[(index + 3) % 4], side));
  const [perspective, pxPerMm] = [perspectiveOf(corners), widthOf(corners) / CARD_MM.width];
  const kinds = corners.map((_, index) => cornerKind(profile, image, perspective, index, pxPerMm));
  const [round, square] = ['round', 'square'].map((kind) => kinds.filter((each) => each === kind).length);
  if (sides.reduce((sum, side) => sum + side.weight, round / 2) < SCORE.minSign) {
    return NO_CARD;
  }
  const misshape = shapeError(corners, lens);
  if (traced === 4 && ((round === 0 && square >= 2) || (round === 4 && misshape > SCORE.maxShapeError))) {
    return {corners, score: Math.min(minScore, ...sides.map((side) => side.seen)), refused: 'cardWrongShape'};
  }
  const print = traces.reduce((sum, {outer, stroke}) => sum + (outer?.weight ?? 0) + (stroke?.weight ?? 0), 0);
  const roundEnds = (index) => [kinds[index], kinds[(index + 1) % 4]].filter((kind) => kind === 'round').length;
  const weakest = Math.min(...sides.map((side, index) => side.seen + SCORE.roundEnd * roundEnds(index)));
  const forCorners = SCORE.roundCorner * round + SCORE.squareCorner * square;
  const score = weakest + forCorners + SCORE.shapeError * Math.min(misshape, 1) + SCORE.print * print;
  return traced === 4 && round > 0 && misshape <= SCORE.maxShapeError && score > minScore
    ? {corners, score}
    : {corners, score: Math.min(score, minScore), refused: causeOf(view, corners, sides)};
}
