import {bridgePoint} from '../optics/Monocular';
import {distanceBetween} from '../optics/Pd';
import {FRAMES_PER_DETAIL} from './eyes/Tuning';
import {createBuffer, isInside, peakOffset, sampleLine} from './Sampling';

// Detectors place the bridge mostly where it lies on an average face, midway between the eyes. So the upper nose is read
// in rows along the pupils' line, on a grid whose cells are about a millimetre, and its mirror axis is found.
const CELLS_PER_SPAN = 63;
/** The rows start this far above the pupils' line. Lower on the nose, its own slant would count. */
const ABOVE = 4;
const BANDS = 5;
const LINES_PER_BAND = 4;
/** The nose's ridge and both flanks lie within this many cells of its axis. */
const FLANK = 10;
/** How far the axis may be from the detector's. */
const REACH = 3;
/** Dividing by the mean of the cells this near leaves the ridge and creases, without the slope that light gives a face. */
const SHADE = 3;
const HALF = FLANK + REACH + SHADE;
const COLUMNS = 2 * HALF + 1;

/** The axis counts in full when the nose correlates this well with its mirror image. */
const CLEAR_LIKENESS = 0.8;
/** Light from one side carries the bright ridge toward it. The axis counts half when the flanks' levels differ this much. */
const HALF_IMBALANCE = 0.12;

export function createBridgeBuffers() {
  'worklet';
  return {
    line: createBuffer(COLUMNS),
    band: createBuffer(COLUMNS),
    total: createBuffer(COLUMNS),
    detail: createBuffer(BANDS * COLUMNS),
    likeness: createBuffer(4 * REACH + 1),
    share: null,
  };
}

/** Fills `total` with each column's brightness, and `detail` with each band's, less its shading. */
function readNose(buffers, image, origin, cell) {
  'worklet';
  const {line, band, total, detail} = buffers;
  total.fill(0);
  for (let index = 0; index < BANDS; index++) {
    band.fill(0);
    for (let row = 0; row < LINES_PER_BAND; row++) {
      const down = index * LINES_PER_BAND + row + 0.5 - ABOVE;
      const x = origin.x - HALF * cell.x - down * cell.y;
      const y = origin.y - HALF * cell.y + down * cell.x;
      sampleLine(image, x, y, cell.x, cell.y, COLUMNS, line, 0);
      for (let i = 0; i < COLUMNS; i++) {
        band[i] += line[i];
      }
    }
    for (let i = SHADE; i < COLUMNS - SHADE; i++) {
      let around = 0;
      for (let j = i - SHADE; j <= i + SHADE; j++) {
        around += band[j];
      }
      const smoothed = (band[i - 1] + 2 * band[i] + band[i + 1]) / 4;
      detail[index * COLUMNS + i] = (smoothed * (2 * SHADE + 1)) / around - 1;
      total[i] += band[i];
    }
  }
}

/** The correlation between the columns that mirror each other about an axis, given in half cells from the first. */
function likenessAbout(detail, axis) {
  'worklet';
  let products = 0;
  let squares = 0;
  for (let apart = 2 - (axis % 2); apart <= 2 * FLANK; apart += 2) {
    const weight = Math.min(1, (2 * FLANK + 1 - apart) / (0.6 * FLANK));
    for (let at = (axis - apart) / 2; at < detail.length; at += COLUMNS) {
      const left = detail[at];
      const right = detail[at + apart];
      products += weight * left * right;
      squares += weight * (left * left + right * right);
    }
  }
  return (2 * products) / squares;
}

function imbalanceAbout(total, column) {
  'worklet';
  let left = 0;
  let right = 0;
  for (let i = SHADE; i <= FLANK; i++) {
    left += total[column - i];
    right += total[column + i];
  }
  return (2 * Math.abs(right - left)) / (right + left);
}

/**
 * How many cells to move the detector's point toward the image's right: all the way to the nose's mirror axis when that
 * is clear and evenly lit, and less as it is not. A choice between the two would jump from one photo to the next.
 */
function shiftToAxis({detail, total, likeness}) {
  'worklet';
  let best = 0;
  for (let i = 0; i < likeness.length; i++) {
    likeness[i] = likenessAbout(detail, 2 * (HALF - REACH) + i);
    best = likeness[i] > likeness[best] ? i : best;
  }
  const peak = likeness[best];
  if (!(peak > 0) || best === 0 || best === likeness.length - 1) {
    return 0;
  }
  const cells = (best + peakOffset(likeness[best - 1], peak, likeness[best + 1])) / 2 - REACH;
  const imbalance = imbalanceAbout(total, HALF + Math.round(cells));
  return (cells * Math.min(1, peak / CLEAR_LIKENESS) ** 2) / (1 + (imbalance / HALF_IMBALANCE) ** 4);
}

/**
 * The point of the nose bridge on the line between the pupils, or null when the detector's `noseBridge` is missing or
 * passes outside them. Where the pixels are unclear, the detector's point stands.
 */
export function findBridge(buffers, image, pupils, noseBridge) {
  'worklet';
  const origin = bridgePoint(noseBridge, pupils);
  const cell = {x: (pupils[1].x - pupils[0].x) / CELLS_PER_SPAN, y: (pupils[1].y - pupils[0].y) / CELLS_PER_SPAN};
  const reach = Math.hypot(cell.x, cell.y) * Math.hypot(HALF, BANDS * LINES_PER_BAND - ABOVE);
  if (!origin || !isInside(image, origin.x, origin.y, reach, reach)) {
    return origin;
  }
  readNose(buffers, image, origin, cell);
  const cells = shiftToAxis(buffers);
  return {x: origin.x + cells * cell.x, y: origin.y + cells * cell.y};
}

/** As `findBridge`, for a video in which the eyes have been followed for `framesTracked` frames. */
export function trackBridge(buffers, image, pupils, noseBridge, framesTracked) {
  'worklet';
  const [first, second] = pupils;
  if (buffers.share !== null && framesTracked % FRAMES_PER_DETAIL !== 0) {
    return {x: first.x + buffers.share * (second.x - first.x), y: first.y + buffers.share * (second.y - first.y)};
  }
  const point = findBridge(buffers, image, pupils, noseBridge);
  buffers.share = point && distanceBetween(first, point) / distanceBetween(first, second);
  return point;
}
