// Puts the grid's lines together into outlines that could be a card, as corners [tl, tr, br, bl] in cells.
import {CARD_MM} from '../Card';
import {EYES_CELL, SPAN_CELLS} from './FaceGrid';
import {shapeError} from './Perspective';
import {ANY_FOCAL} from './View';

/** In distances between the eyes, for PDs from 45 to 80 mm. */
const WIDTH = {min: 1, max: 2.15};
const HIGHEST_BOTTOM = 1.05;
const FURTHEST_ASIDE = 0.65;
/** A card's height over its width as seen: 0.63 square on, and less as it leans. */
const ASPECT = {min: 0.36, max: 0.69};
/** Slopes by which perspective can turn the top from the bottom, and a side from square with them. */
const MOST_TURN = {top: 0.16, side: 0.36};
const LEAST_SEEN = {level: 0.14, side: 0.06};
/** A line that carries on this many cells past a corner suggests that the card does too. */
const OVERRUN_CELLS = 6;
const OVERRUN_COST = 0.2;
/** A level line ends this far short of the side, where the corner starts to curve. */
const CORNER_CELLS = 1.5;
/** Outlines this close are traced to the same card. */
const SAME_CELLS = 1.5;
const SHAPE = {most: 0.09, cost: 5};
const SIDES_PER_PAIR = 4;
const MOST_WEIGHED = 120;
const LENS = {centres: [EYES_CELL], shortest: ANY_FOCAL.min * SPAN_CELLS, longest: ANY_FOCAL.max * SPAN_CELLS};

/** The mean weight of a line's edges between two places along it. */
function seenBetween({sums}, from, to) {
  'worklet';
  const last = sums.length - 1;
  /* eslint-disable no-bitwise */
  const start = from < 0 ? 0 : from > last ? last : from | 0;
  const end = to < 0 ? 0 : to > last ? last : to | 0;
  /* eslint-enable no-bitwise */
  return (sums[end] - sums[start]) / (to - from);
}

function crossing(level, upright) {
  'worklet';
  const x = (upright.offset + upright.slope * level.offset) / (1 - upright.slope * level.slope);
  return {x, y: level.offset + level.slope * x};
}

function pointOn(level, x) {
  'worklet';
  return {x, y: level.offset + level.slope * x};
}

/** A side that is too broken to be found as a line may still be there, between the ends of the top and the bottom. */
function sidesAtEnds(top, bottom, outward) {
  'worklet';
  const sides = [];
  const heads = top.ends[outward > 0 ? 1 : 0];
  const feet = bottom.ends[outward > 0 ? 1 : 0];
  for (let i = 0; i < heads.length; i++) {
    for (let j = 0; j < feet.length; j++) {
      const head = pointOn(top, heads[i] + outward * CORNER_CELLS);
      const foot = pointOn(bottom, feet[j] + outward * CORNER_CELLS);
      if (Math.abs((foot.x - head.x) / (foot.y - head.y) + bottom.slope) < MOST_TURN.side) {
        sides.push({head, foot, score: 0});
      }
    }
  }
  return sides;
}

/** The likeliest left and right sides between a top and a bottom. */
function sidesBetween(top, bottom, uprights) {
  'worklet';
  const found = [[], []];
  for (let i = 0; i < uprights.length; i++) {
    const line = uprights[i];
    if (Math.abs(line.slope + (top.slope + bottom.slope) / 2) < MOST_TURN.side) {
      const head = crossing(top, line);
      const foot = crossing(bottom, line);
      const seen = seenBetween(line, head.y + 1, foot.y);
      if (seen >= LEAST_SEEN.side) {
        const isLeft = foot.x < EYES_CELL.x;
        const past = isLeft ? -OVERRUN_CELLS : 1;
        const inside = isLeft ? 2 : -2 - 2 * OVERRUN_CELLS;
        const overrun =
          seenBetween(line, head.y - OVERRUN_CELLS, head.y) +
          seenBetween(line, foot.y + 1, foot.y + 1 + OVERRUN_CELLS) +
          seenBetween(top, head.x + past, head.x + past + OVERRUN_CELLS) +
          seenBetween(bottom, foot.x + past, foot.x + past + OVERRUN_CELLS);
        const reached =
          seenBetween(top, head.x + inside, head.x + inside + 2 * OVERRUN_CELLS) +
          seenBetween(bottom, foot.x + inside, foot.x + inside + 2 * OVERRUN_CELLS);
        const score = seen - OVERRUN_COST * overrun;
        found[isLeft ? 0 : 1].push({head, foot, score, rank: score + reached / 2});
      }
    }
  }
  return found.map((sides, index) => [
    ...sides.sort((a, b) => b.rank - a.rank).slice(0, SIDES_PER_PAIR),
    ...sidesAtEnds(top, bottom, 2 * index - 1),
  ]);
}

function addOutline(outlines, top, bottom, left, right) {
  'worklet';
  const width = (right.head.x - left.head.x + right.foot.x - left.foot.x) / 2;
  const aspect = (left.foot.y - left.head.y + right.foot.y - right.head.y) / 2 / width;
  const aside = Math.abs((left.foot.x + right.foot.x) / 2 - EYES_CELL.x);
  const isSized = width > WIDTH.min * SPAN_CELLS && width < WIDTH.max * SPAN_CELLS;
  if (isSized && aspect > ASPECT.min && aspect < ASPECT.max && aside < FURTHEST_ASIDE * SPAN_CELLS) {
    const above = seenBetween(top, left.head.x, right.head.x);
    const below = seenBetween(bottom, left.foot.x, right.foot.x);
    if (above >= LEAST_SEEN.level && below >= LEAST_SEEN.level) {
      const score = above + below + left.score + right.score;
      outlines.push({corners: [left.head, right.head, right.foot, left.foot], score});
    }
  }
}

/** The side that a card would have opposite a seen one. `direction` is 1 toward the right. */
function guessSide(top, bottom, {head, foot}, direction) {
  'worklet';
  const typicalSquash = 0.92;
  const width = (direction * (foot.y - head.y) * CARD_MM.width) / CARD_MM.height / typicalSquash;
  return {head: pointOn(top, head.x + width), foot: pointOn(bottom, foot.x + width), score: 0};
}

/** The `count` likeliest outlines, best first, and then the best with only three sides, which may explain a refusal. */
export function findOutlines(levels, uprights, count) {
  'worklet';
  const whole = [];
  const open = [];
  const heightOf = (line) => (EYES_CELL.y - line.offset - line.slope * EYES_CELL.x) / SPAN_CELLS;
  levels.forEach((bottom) => {
    levels.forEach((top) => {
      const height = heightOf(top) - heightOf(bottom);
      const isSized = height > ASPECT.min * WIDTH.min && height < ASPECT.max * WIDTH.max;
      if (isSized && heightOf(bottom) < HIGHEST_BOTTOM && Math.abs(top.slope - bottom.slope) < MOST_TURN.top) {
        const [lefts, rights] = sidesBetween(top, bottom, uprights);
        lefts.forEach((left) => rights.forEach((right) => addOutline(whole, top, bottom, left, right)));
        lefts.slice(0, 1).forEach((left) => addOutline(open, top, bottom, left, guessSide(top, bottom, left, 1)));
        rights.slice(0, 1).forEach((right) => addOutline(open, top, bottom, guessSide(top, bottom, right, -1), right));
      }
    });
  });
  const best = (outlines, most) => outlines.sort((a, b) => b.score - a.score).slice(0, most);
  const shaped = best(whole, MOST_WEIGHED).flatMap(({corners, score}) => {
    const error = shapeError(corners, LENS);
    return error < SHAPE.most ? [{corners, score: score - SHAPE.cost * error}] : [];
  });
  const isSame = (a, b) =>
    a.corners.every(({x, y}, i) => Math.hypot(x - b.corners[i].x, y - b.corners[i].y) < SAME_CELLS);
  const distinct = [];
  best(shaped, MOST_WEIGHED).forEach((outline) => {
    if (distinct.length < count && !distinct.some((other) => isSame(outline, other))) {
      distinct.push(outline);
    }
  });
  return [...distinct, ...best(open, 1)].map((outline) => outline.corners);
}
