import {cardPose} from '../../optics/Card';
import {roundnessAt} from './Corners';
import {cornerOf} from './EdgeLines';

const SHAPE_TOLERANCE = 0.02;
const MOST_SKEW = 0.04;
/** Undoing the perspective takes the card's distance, which is somewhere between these. */
const ARMS_LENGTH_MM = [380, 650];
/** A corner that is any squarer belongs to something printed on the card. */
const LEAST_ROUNDNESS = -0.4;
/** Unless the card itself is cut square: then no corner is round, two are clearly square, and the shape is exact. */
const CUT_SQUARE = {roundest: 0.1, clear: -0.3, misshape: 0.005};

// The sides give the width, so the score starts from the weight of the fainter one. The rest are in the proportions
// that best told right outlines from wrong ones on drawn cards.
const SCORE_PER = {cornerFit: 0.28, shapeError: -2.6, skew: -8.6};
const LEAST_SCORE = 0.3;
/** Hair and brows can cross in a card's shape, so one corner must be seen to be round. */
const SEEN_ROUND = 0.15;
/** An outline that is part print and part card is misshapen. Past this error, three corners must vouch for it. */
const MISSHAPEN = {shapeError: 0.012, fit: 0.1};

function isCutSquare(roundness, misshape) {
  'worklet';
  return (
    misshape <= CUT_SQUARE.misshape &&
    roundness.every((each) => each < CUT_SQUARE.roundest) &&
    roundness.filter((each) => each < CUT_SQUARE.clear).length >= 2
  );
}

function isDoubtful(fits, shapeError) {
  'worklet';
  const isVouchedFor = shapeError <= MISSHAPEN.shapeError || fits.filter((each) => each > MISSHAPEN.fit).length >= 3;
  return !(isVouchedFor && fits.some((each) => each > SEEN_ROUND));
}

/** How well four edges make a card, as {corners, score, doubtful}; null when they do not. `mm` is in pixels. */
export function judgeCard(image, mm, top, right, bottom, left) {
  'worklet';
  const corners = [cornerOf(top, left), cornerOf(top, right), cornerOf(bottom, right), cornerOf(bottom, left)];
  const {width, height} = image;
  const shapes = ARMS_LENGTH_MM.map((distance) => cardPose(corners, {width, height, focalPx: mm * distance}).shape);
  const shapeError = Math.max(0, Math.min(shapes[0], shapes[1]) - 1, 1 - Math.max(shapes[0], shapes[1]));
  const skew = Math.abs(left.slope + right.slope + top.slope + bottom.slope) / 2;
  if (!(shapeError <= SHAPE_TOLERANCE && skew <= MOST_SKEW)) {
    return null;
  }
  const roundness = corners.map((_, index) => roundnessAt(image, corners, index, mm));
  const fits = isCutSquare(roundness, shapeError + skew) ? roundness.map((each) => -each) : roundness;
  const score =
    Math.min(left.weight, right.weight) +
    SCORE_PER.cornerFit * fits.reduce((sum, each) => sum + each) +
    SCORE_PER.shapeError * shapeError +
    SCORE_PER.skew * skew;
  const isCard = score >= LEAST_SCORE && fits.every((each) => each >= LEAST_ROUNDNESS);
  return isCard ? {corners, score, doubtful: isDoubtful(fits, shapeError)} : null;
}
