import {CARD_MM} from '../../optics/Card';
import {distanceBetween} from '../../optics/Pd';
import {isInside, sampleLine} from '../Sampling';

// A square patch is read at each corner, in millimetres along the two edges from where they would meet.
const SIDE = 7;
const START_MM = -0.5;
const PITCH_MM = 0.45;
/** How far blur spreads an edge to either side. */
const SOFT_MM = 0.5;
/** No corner's fit counts as better than one with a level of noise. */
const NOISE_VARIANCE = 1;

const covered = (insideMm) => Math.max(0, Math.min(1, 0.5 + insideMm / (2 * SOFT_MM)));

/** The patch that an outline would give, with mean 0 and length 1. */
function templateOf(coverAt) {
  const place = (index) => START_MM + index * PITCH_MM;
  const cover = Array.from({length: SIDE * SIDE}, (_, i) => coverAt(place(i % SIDE), place(Math.floor(i / SIDE))));
  const mean = cover.reduce((sum, share) => sum + share) / cover.length;
  const centred = cover.map((share) => share - mean);
  const length = Math.hypot(...centred);
  return centred.map((share) => share / length);
}

const {cornerRadius} = CARD_MM;
const ROUND = templateOf((a, b) => covered(cornerRadius - Math.hypot(cornerRadius - a, cornerRadius - b)));
const SQUARE = templateOf((a, b) => covered(a) * covered(b));

function millimetreToward(from, to, mm) {
  'worklet';
  const scale = mm / distanceBetween(from, to);
  return {x: (to.x - from.x) * scale, y: (to.y - from.y) * scale};
}

/**
 * How much better one of four corners fits a card's rounding than a right angle, from 1 to -1. Print has square corners,
 * and lines that only happen to cross, or a corner that cannot be seen, give about 0.
 */
export function roundnessAt(image, corners, index, mm) {
  'worklet';
  const corner = corners[index];
  if (!isInside(image, corner.x, corner.y, 4 * mm, 4 * mm)) {
    return 0;
  }
  const along = millimetreToward(corner, corners[(index + 1) % 4], mm);
  const across = millimetreToward(corner, corners[(index + 3) % 4], mm);
  const patch = [];
  for (let row = 0; row < SIDE; row++) {
    const acrossMm = START_MM + row * PITCH_MM;
    const x = corner.x + START_MM * along.x + acrossMm * across.x;
    const y = corner.y + START_MM * along.y + acrossMm * across.y;
    sampleLine(image, x, y, PITCH_MM * along.x, PITCH_MM * along.y, SIDE, patch, row * SIDE);
  }
  let sum = 0;
  let squares = 0;
  let round = 0;
  let square = 0;
  for (let i = 0; i < patch.length; i++) {
    sum += patch[i];
    squares += patch[i] * patch[i] + NOISE_VARIANCE;
    round += patch[i] * ROUND[i];
    square += patch[i] * SQUARE[i];
  }
  const spread = squares - (sum * sum) / patch.length;
  const roundMisfit = spread - round * round;
  const squareMisfit = spread - square * square;
  return (squareMisfit - roundMisfit) / (squareMisfit + roundMisfit);
}
