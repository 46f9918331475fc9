import {CARD_MM} from '../../optics/Card';
import {distanceBetween} from '../../optics/Pd';
import {cornerOf, findLines, lineAt} from './EdgeLines';
import {judgeCard} from './JudgeCard';
import {hasRim} from './Rim';

const ASPECT = CARD_MM.height / CARD_MM.width;
const TYPICAL_PD_MM = 62;

// Where a card on the forehead can be, in distances between the pupils, for PDs from 45 to 80 mm.
const BOTTOM_HEIGHT = {min: 0.12, max: 0.85};
const SIDE_OFFSET = {min: 0.35, max: 1.25};
const WIDTH = {min: 1.07, max: 2.08};

/** Slopes: of the card against the eyes, and of one edge against the next, which is perspective alone. */
const MOST_ROLL = 0.16;
const MOST_KEYSTONE = 0.05;
/** The card's height as seen, over that of a card seen square on. Foreheads lean back. */
const HEIGHT = {min: 0.9, max: 1.04};
/** How much of each edge must be seen. Fingers and hair hide the top most. */
const SEEN = {bottom: 0.16, side: 0.24, top: 0.12};
/** The share of an edge's length that is clear of the rounded corners. */
const STRAIGHT_SHARE = 0.9;
/** A side that is thin along more than this is a border printed on the card. Along the bottom it may be a shadow. */
const MOST_THIN = 0.8;
/** An edge with a clear, parallel one a margin's width outside it is print too. */
const MARGIN_MM = {min: 2.2, max: 6};
const CLEAR_OUTER_WEIGHT = 0.3;
const PARALLEL = 0.015;
const MOST_BOTTOMS = 4;
const MOST_PAIRS = 4;

function outermost(lines, mm) {
  'worklet';
  return lines.filter((inner) =>
    lines.every((outer) => {
      const marginMm = ((outer.offset - inner.offset) * inner.outward) / mm;
      const isBeside = marginMm > MARGIN_MM.min && marginMm < MARGIN_MM.max;
      return !(isBeside && outer.weight >= CLEAR_OUTER_WEIGHT && Math.abs(outer.slope - inner.slope) < PARALLEL);
    }),
  );
}

function findBottoms(image, face) {
  'worklet';
  const {x, y, span, slope, mm} = face;
  const height = ((BOTTOM_HEIGHT.min + BOTTOM_HEIGHT.max) / 2) * span;
  const reach = ((BOTTOM_HEIGHT.max - BOTTOM_HEIGHT.min) / 2) * span;
  const guess = {level: true, outward: 1, centre: x + height * slope, offset: y - height, slope};
  const search = {halfLength: 0.56 * span, reach, turn: MOST_ROLL, seen: SEEN.bottom, mm};
  return outermost(findLines(image, guess, search), mm).slice(0, MOST_BOTTOMS);
}

/** Upright edges that rise from the bottom one, at the image's left (-1) or right (1). */
function findSides(image, face, bottom, side) {
  'worklet';
  const {span, mm} = face;
  const foot = bottom.centre + ((side * (SIDE_OFFSET.min + SIDE_OFFSET.max)) / 2) * span;
  const rise = 0.46 * span;
  const guess = {
    level: false,
    outward: side,
    centre: lineAt(bottom, foot) - rise,
    offset: foot + rise * bottom.slope,
    slope: -bottom.slope,
  };
  const reach = ((SIDE_OFFSET.max - SIDE_OFFSET.min) / 2) * span;
  const sides = findLines(image, guess, {halfLength: 0.4 * span, reach, turn: MOST_KEYSTONE, seen: SEEN.side, mm});
  return outermost(sides, mm).filter((line) => line.thin <= MOST_THIN);
}

/** Pairs of sides that are a card's width apart, the clearest first. */
function pairSides(face, bottom, lefts, rights) {
  'worklet';
  const pairs = [];
  for (let i = 0; i < lefts.length; i++) {
    for (let j = 0; j < rights.length; j++) {
      const width = distanceBetween(cornerOf(bottom, lefts[i]), cornerOf(bottom, rights[j]));
      if (width >= WIDTH.min * face.span && width <= WIDTH.max * face.span) {
        pairs.push({left: lefts[i], right: rights[j], width, weight: lefts[i].weight + rights[j].weight});
      }
    }
  }
  return pairs.sort((a, b) => b.weight - a.weight).slice(0, MOST_PAIRS);
}

/** Finds an edge again over its whole length, now that its ends are known. */
function retrace(image, line, from, to, seen, mm) {
  'worklet';
  const centre = (from + to) / 2;
  const guess = {...line, centre, offset: lineAt(line, centre)};
  const halfLength = (STRAIGHT_SHARE * (to - from)) / 2;
  return findLines(image, guess, {halfLength, reach: 0.8 * mm, turn: 0.035, seen, mm})[0];
}

function bestOf(cards) {
  'worklet';
  return cards.reduce((best, card) => (card && (!best || card.score > best.score) ? card : best), null);
}

/** The best card that a top edge makes of the other three, or null. */
function closeCard(image, roughBottom, pair) {
  'worklet';
  const mm = pair.width / CARD_MM.width;
  const start = cornerOf(roughBottom, pair.left);
  const end = cornerOf(roughBottom, pair.right);
  const rise = ((HEIGHT.min + HEIGHT.max) / 2) * ASPECT * (end.x - start.x);
  const guess = {
    level: true,
    outward: -1,
    centre: (lineAt(pair.left, start.y - rise) + lineAt(pair.right, end.y - rise)) / 2,
    offset: (start.y + end.y) / 2 - rise,
    slope: roughBottom.slope,
  };
  const reach = ((HEIGHT.max - HEIGHT.min) / 2) * ASPECT * pair.width;
  const halfLength = (STRAIGHT_SHARE * (end.x - start.x)) / 2;
  const tops = findLines(image, guess, {halfLength, reach, turn: MOST_KEYSTONE, seen: SEEN.top, mm});
  if (tops.length === 0) {
    return null;
  }
  const left = retrace(image, pair.left, start.y - rise, start.y, SEEN.side, mm);
  const right = left && retrace(image, pair.right, end.y - rise, end.y, SEEN.side, mm);
  const bottom = right && retrace(image, roughBottom, start.x, end.x, SEEN.bottom, mm);
  return bottom ? bestOf(tops.map((top) => judgeCard(image, mm, top, right, bottom, left))) : null;
}

/** Doubt about the best outline refuses the frame: the next best is more often print than the card. */
function measureOutline(image, card) {
  'worklet';
  const {corners} = card;
  const bottomPx = distanceBetween(corners[3], corners[2]);
  const mm = bottomPx / CARD_MM.width;
  if (card.doubtful || hasRim(image, corners[1], corners[2], mm) || hasRim(image, corners[3], corners[0], mm)) {
    return {refused: 'noCard'};
  }
  return {corners, widthPx: (distanceBetween(corners[0], corners[1]) + bottomPx) / 2};
}

/**
 * Finds a bank-sized card on the forehead above two pupils, from a sparse set of rows and columns: first its bottom
 * edge, then the sides that rise from it, then the top where the card's shape says it must be.
 * Gives {corners: [tl, tr, br, bl], widthPx} or {refused: 'noCard'}.
 */
export function findCard(image, pupils) {
  'worklet';
  const span = distanceBetween(pupils[0], pupils[1]);
  const face = {
    x: (pupils[0].x + pupils[1].x) / 2,
    y: (pupils[0].y + pupils[1].y) / 2,
    slope: (pupils[1].y - pupils[0].y) / (pupils[1].x - pupils[0].x),
    span,
    mm: span / TYPICAL_PD_MM,
  };
  const canHoldCard = face.mm >= 0.5 && span < image.width && Math.abs(face.slope) < 0.5;
  const bottoms = canHoldCard ? findBottoms(image, face) : [];
  for (let i = 0; i < bottoms.length; i++) {
    const bottom = bottoms[i];
    const lefts = findSides(image, face, bottom, -1);
    const pairs = lefts.length ? pairSides(face, bottom, lefts, findSides(image, face, bottom, 1)) : [];
    const card = bestOf(pairs.map((pair) => closeCard(image, bottom, pair)));
    if (card) {
      return measureOutline(image, card);
    }
  }
  return {refused: 'noCard'};
}
