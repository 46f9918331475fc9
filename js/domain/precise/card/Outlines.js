// Puts the grid's lines together into outlines that could be a card, as corners [tl, tr, br, bl] in cells.
import {distanceBetween} from '../../optics/Pd';
import {EYES_CELL, SPAN_CELLS} from './FaceGrid';
import {LINES, OUTLINES} from './Tuning';

/** The mean weight of a line's edges between two places along it. */
function seenBetween({sums}, from, to) {
  'worklet';
  const last = sums.length - 1;
  const start = from < 0 ? 0 : from > last ? last : from | 0; // eslint-disable-line no-bitwise
  const end = to < 0 ? 0 : to > last ? last : to | 0; // eslint-disable-line no-bitwise
  return (sums[end] - sums[start]) / (to - from);
}

/** How surely a level line stops at `x`, going right (1) or left (-1): from -1 to 1. */
function dropAt(line, x, direction) {
  'worklet';
  const reach = direction * OUTLINES.stop.cells;
  return seenBetween(line, x - 2 * reach, x) - seenBetween(line, x, x + reach);
}

function crossing(level, upright) {
  'worklet';
  const x = (upright.offset + upright.slope * level.offset) / (1 - upright.slope * level.slope);
  return {x, y: level.offset + level.slope * x};
}

/** The likeliest left and right sides between a top and a bottom: well seen, and where both of those stop. */
function sidesBetween(top, bottom, uprights) {
  'worklet';
  const found = [[], []];
  for (let i = 0; i < uprights.length; i++) {
    const line = uprights[i];
    if (Math.abs(line.slope + (top.slope + bottom.slope) / 2) < LINES.slopes.max) {
      const head = crossing(top, line);
      const foot = crossing(bottom, line);
      const seen = seenBetween(line, head.y + 1, foot.y);
      if (seen > 0) {
        const direction = foot.x < EYES_CELL.x ? -1 : 1;
        const drops = dropAt(top, head.x, direction) + dropAt(bottom, foot.x, direction);
        found[direction < 0 ? 0 : 1].push({head, foot, score: seen + OUTLINES.stop.weight * drops});
      }
    }
  }
  return found.map((sides) => sides.sort((a, b) => b.score - a.score).slice(0, OUTLINES.sidesPerPair));
}

/** The corner where a level line stops, beyond a corner at `fromX` of a card that is `height` tall. */
function endOf(line, fromX, height, direction) {
  'worklet';
  let best = {x: fromX, drop: -1};
  for (let width = height / OUTLINES.aspect.max; width < height / OUTLINES.aspect.min; width++) {
    const drop = dropAt(line, fromX + direction * width, direction);
    // The line stops short of the side, where the corner starts to curve.
    best = drop > best.drop ? {x: fromX + direction * (width + OUTLINES.sameCells), drop} : best;
  }
  return {x: best.x, y: line.offset + line.slope * best.x, drop: best.drop};
}

function addOutlines(outlines, top, bottom, uprights) {
  'worklet';
  const {spans, aspect, stop} = OUTLINES;
  const add = (left, right) => {
    const width = (right.head.x - left.head.x + right.foot.x - left.foot.x) / 2 / SPAN_CELLS;
    const ratio = (left.foot.y - left.head.y + right.foot.y - right.head.y) / 2 / SPAN_CELLS / width;
    if (width > spans.min && width < spans.max && ratio > aspect.min && ratio < aspect.max) {
      const seen = seenBetween(top, left.head.x, right.head.x) + seenBetween(bottom, left.foot.x, right.foot.x);
      outlines.push({corners: [left.head, right.head, right.foot, left.foot], score: seen + left.score + right.score});
    }
  };
  // Fingers can leave too little of a side to find as a line. It is then put where the bottom stops, as a mirror image.
  const opposite = (side, direction) => {
    const foot = endOf(bottom, side.foot.x, side.foot.y - side.head.y, direction);
    const x = foot.x - (side.head.x - side.foot.x) + 2 * bottom.slope * (side.foot.y - side.head.y);
    return {
      head: {x, y: top.offset + top.slope * x},
      foot,
      score: stop.weight * (dropAt(top, x, direction) + foot.drop),
    };
  };
  const [lefts, rights] = sidesBetween(top, bottom, uprights);
  lefts.forEach((left) => rights.forEach((right) => add(left, right)));
  lefts.slice(0, 1).forEach((left) => add(left, opposite(left, 1)));
  rights.slice(0, 1).forEach((right) => add(opposite(right, -1), right));
}

/** The likeliest outlines, best first. `misshapeOf` gives the shapeError of corners. */
export function findOutlines(levels, uprights, misshapeOf) {
  'worklet';
  const {spans, aspect, count, sameCells} = OUTLINES;
  const outlines = [];
  levels.forEach((bottom) => {
    levels.forEach((top) => {
      const height = (bottom.offset - top.offset + (bottom.slope - top.slope) * EYES_CELL.x) / SPAN_CELLS;
      const isSized = height > aspect.min * spans.min && height < aspect.max * spans.max;
      if (isSized && Math.abs(top.slope - bottom.slope) < LINES.maxTurn) {
        addOutlines(outlines, top, bottom, uprights);
      }
    });
  });
  const chosen = [];
  outlines.sort((a, b) => b.score - a.score);
  outlines.slice(0, OUTLINES.weighed).forEach(({corners}) => {
    const isSame = (other) => other.every((corner, index) => distanceBetween(corner, corners[index]) < sameCells);
    if (chosen.length < count && !chosen.some(isSame) && misshapeOf(corners) < OUTLINES.maxShapeError) {
      chosen.push(corners);
    }
  });
  return chosen;
}
