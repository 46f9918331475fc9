import {CARD_MM} from '../Card';
import {cornerKind} from './Corners';
import {perspectiveOf, shapeError, widthOf} from './Perspective';

/** The largest standard error of a side at its ends. The upright sides give the width, so they are held to less. */
const MOST_DOUBT_MM = [0.24, 0.18, 0.24, 0.18];
/** The least weight of one side, by how many of its ends are round corners. */
const LEAST_SIDE_WEIGHT = [0.36, 0.14, 0];
/** A side that both its neighbours stop this far short of may be something else, such as the edge of a hand. */
const MOST_UNSEEN_MM = 17;
/** The shape may be this far out, and further where a side is in doubt. */
const SHAPE = {most: 0.03, perDoubtMm: 0.05, wrong: 0.06};
/** The least sum of the four sides' weights, by the number of round corners. A perfect outline has nearly 4. */
const LEAST_WEIGHT = [Infinity, 1.9, 1.6, 1.4, 1.2];
/** With three edges blurred wider than this, a square corner looks round. */
const MOST_BLUR_MM = 2.2;
const SCORE_PER = {corner: 0.4, shapeError: 10};

function crossing(a, b) {
  'worklet';
  const ax = a.to.x - a.from.x;
  const ay = a.to.y - a.from.y;
  const bx = b.to.x - b.from.x;
  const by = b.to.y - b.from.y;
  const share = ((b.from.x - a.from.x) * by - (b.from.y - a.from.y) * bx) / (ax * by - ay * bx);
  return {x: a.from.x + share * ax, y: a.from.y + share * ay};
}

function isWeak(lines, index, kinds) {
  'worklet';
  const line = lines[index];
  const roundEnds = (kinds[index] === 'round' ? 1 : 0) + (kinds[(index + 1) % 4] === 'round' ? 1 : 0);
  const isCrossed = kinds[index] === 'crossed' || kinds[(index + 1) % 4] === 'crossed';
  const reaches = [lines[(index + 3) % 4]?.unseenMm[1], lines[(index + 1) % 4]?.unseenMm[0]];
  const isAdrift = roundEnds === 0 && reaches.every((mm) => mm > MOST_UNSEEN_MM);
  return (
    !line ||
    isAdrift ||
    !(line.doubtMm <= MOST_DOUBT_MM[index]) ||
    line.weight < LEAST_SIDE_WEIGHT[isCrossed ? 0 : roundEnds]
  );
}

/**
 * What four lines, clockwise from the top, amount to: {corners, kinds, round, score}, with `refused` unless they are
 * surely a card, and `weakSide` if one is to blame. The guess stands in for a line that is null.
 */
export function judgeOutline({profile, image, lens}, guess, lines) {
  'worklet';
  const sides = lines.map((line, index) => line ?? {from: guess[index], to: guess[(index + 1) % 4], weight: 0});
  const corners = sides.map((side, index) => crossing(sides[(index + 3) % 4], side));
  const perspective = perspectiveOf(corners);
  const pxPerMm = widthOf(corners) / CARD_MM.width;
  const kinds = corners.map((_, index) => cornerKind(profile, image, perspective, index, pxPerMm));
  const count = (kind) => kinds.filter((each) => each === kind).length;
  const round = count('round');
  const odd = count('square') + count('crossed');
  const weight = sides.reduce((sum, side) => sum + side.weight, 0);
  const misshape = shapeError(corners, lens);
  const score = weight + SCORE_PER.corner * (round - odd) - SCORE_PER.shapeError * Math.min(misshape, SHAPE.wrong);
  const fit = {corners, kinds, round, score};
  const weakSide = lines.findIndex((_, index) => isWeak(lines, index, kinds));
  if (round === 0 && count('square') >= 2 && !lines.includes(null) && weight > LEAST_WEIGHT[1]) {
    return {...fit, refused: 'cardWrongShape', score: weight};
  }
  if (weight < (round > 0 ? LEAST_WEIGHT[4] : LEAST_WEIGHT[1])) {
    return {...fit, refused: 'noCard'};
  }
  if (weakSide >= 0) {
    return {...fit, refused: 'cardUnclear', weakSide};
  }
  if (round === 4 && misshape > SHAPE.wrong) {
    return {...fit, refused: 'cardWrongShape'};
  }
  const isShaped = misshape <= SHAPE.most + SHAPE.perDoubtMm * Math.max(...lines.map((line) => line.doubtMm));
  const isSharp = lines.filter((line) => line.blurMm > MOST_BLUR_MM).length < 3;
  // With three round corners, a fourth that looks odd is a finger or a hair.
  const isCard = isShaped && isSharp && odd <= (round === 3 ? 1 : 0) && weight >= LEAST_WEIGHT[round];
  return isCard ? fit : {...fit, refused: 'cardUnclear'};
}
