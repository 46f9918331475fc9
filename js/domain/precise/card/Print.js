// A border or panel printed on a card has a card's shape and may have round corners. These rules tell it from the
// card's edge by the lines that run beside it. A trace is {line, beside}, from TraceSide.js.
import {likeness} from './Profile';

/** The share of a side along which a line outside it must be seen. */
const LEAST_SEEN = 0.25;
/** A shadow's edge is at least this much more blurred than the card's. */
const SOFTER = 1.6;
/** A line further inside than this is print. A nearer one is a worn edge, or the other side of a thin stroke. */
const STROKE_MM = 1.3;

/**
 * For each side, the furthest line outside it that is no shadow, or undefined. A shadow cannot fall crisply on two
 * opposite sides, so what does is the card itself, in a dark colour.
 */
export function outerLines(traces) {
  'worklet';
  const outside = traces.map(({line, beside}) =>
    beside.filter((each) => each.offset > line.offset && each.seen >= LEAST_SEEN),
  );
  const isCrisp = (each, index) => each.blurMm < SOFTER * traces[index].line.blurMm;
  const hasCrisp = outside.map((lines, index) => lines.some((each) => isCrisp(each, index)));
  const isRinged = (hasCrisp[0] && hasCrisp[2]) || (hasCrisp[1] && hasCrisp[3]);
  return outside.map((lines, index) =>
    lines.filter((each) => !each.isShadow || (isRinged && isCrisp(each, index))).pop(),
  );
}

/** The traced lines inside each of the chosen ones, as {mm, line}. */
function linesInside(traces, chosen) {
  'worklet';
  return traces.map(({line, beside}, index) =>
    [line, ...beside].map((each) => ({mm: chosen[index].offset - each.offset, line: each})).filter(({mm}) => mm > 0),
  );
}

/** Whether a border runs inside two neighbouring sides but not inside all. A side without it may be the border. */
export function lacksBorder(traces, chosen) {
  'worklet';
  const inside = linesInside(traces, chosen).map((lines) => lines.filter(({mm}) => mm > STROKE_MM));
  const clear = inside.map((lines, index) => lines.filter(({line}) => line.seen > 0.6 * chosen[index].seen));
  const turnsCorner = clear.some((lines, index) =>
    lines.some((a) => clear[(index + 1) % 4].some((b) => Math.abs(a.mm - b.mm) < 0.4 + 0.2 * a.mm)),
  );
  return turnsCorner && inside.some((lines) => lines.length === 0);
}

/** Whether two or more sides are thin strokes, with the same colour inside as out. */
export function isStroke(traces, chosen) {
  'worklet';
  const strokes = linesInside(traces, chosen).filter((lines, index) =>
    lines.some(({mm, line}) => {
      const ratio = line.change.strength / chosen[index].change.strength;
      return mm <= STROKE_MM && likeness(line.change, chosen[index].change) < -0.97 && ratio > 0.8 && ratio < 1.25;
    }),
  );
  return strokes.length >= 2;
}
