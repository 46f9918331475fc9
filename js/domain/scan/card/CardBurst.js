import {cardPose, irisBesideCardMm} from '../../optics/Card';
import {cameraDistanceMm, distanceBetween} from '../../optics/Pd';
import {median} from '../Median';

/** Frames to collect, and the fewest that must agree. */
export const CARD_FRAMES = 10;
export const MIN_CARD_FRAMES = 5;
/** Wide enough for phones and webcams alike; cardProblem asks for the distance itself. */
export const CARD_FACE_WIDTH = {min: 0.18, max: 0.55};
/** The face's share of a phone's frame at arm's length. */
export const CARD_OVAL_SHARE = 0.3;

/** Any nearer, and not knowing the forehead's depth costs too much. A short arm reaches this. */
const NEAREST_MM = 360;
const MAX_TILT_DEGREES = {yaw: 12, pitch: 25};
/** The finder checks the shape too, but without the focal length. */
const SHAPE_TOLERANCE = 0.02;
/** Frames agree when the card's width over the pupils' distance is within this share of the median. */
const AGREEMENT = 0.007;
const AGREEING_SHARE = 0.7;
/** Markers sit low on the card's sides: the nearer to the eyes, the less a nod changes their depth. */
const MARKER_HEIGHT = 0.25;

/**
 * Why a reading whose eyes were found is of no use with a card, or null:
 * 'tooClose' (hold the phone at arm's length), 'noCard' or 'cardTilted'.
 */
export function cardProblem(reading) {
  const {card, eyes, focalPx} = reading;
  if (cameraDistanceMm(focalPx, eyes.irisPx) < NEAREST_MM) {
    return 'tooClose';
  }
  if (!card?.corners) {
    return 'noCard';
  }
  const {yaw, pitch, shape} = cardPose(card.corners, reading);
  if (Math.abs(yaw) > MAX_TILT_DEGREES.yaw || Math.abs(pitch) > MAX_TILT_DEGREES.pitch) {
    return 'cardTilted';
  }
  return Math.abs(shape - 1) <= SHAPE_TOLERANCE ? null : 'noCard';
}

function captureOf(reading) {
  const {card, eyes, focalPx, width, height} = reading;
  const [topLeft, topRight, bottomRight, bottomLeft] = card.corners;
  const marker = (bottom, top) => ({
    x: bottom.x + MARKER_HEIGHT * (top.x - bottom.x),
    y: bottom.y + MARKER_HEIGHT * (top.y - bottom.y),
  });
  const [start, end] = [marker(bottomLeft, topLeft), marker(bottomRight, topRight)];
  const length = distanceBetween(start, end);
  return {
    cardEdges: [start, end],
    cardAxis: {x: (end.x - start.x) / length, y: (end.y - start.y) / length},
    cardYaw: cardPose(card.corners, reading).yaw,
    corners: card.corners,
    rightPupil: eyes.pupils[0],
    leftPupil: eyes.pupils[1],
    irisPx: eyes.irisPx,
    focalPx,
    width,
    height,
  };
}

function frameOf(reading, index) {
  const capture = captureOf(reading);
  const ratio = distanceBetween(...capture.cardEdges) / distanceBetween(capture.rightPupil, capture.leftPupil);
  return {index, capture, ratio, hasPhoto: Boolean(reading.photo)};
}

/**
 * What a burst of readings, taken with the eyes on the phone, says about the card.
 * Gives {index, cardCapture} or {refused: 'noCard' | 'cardTilted' | 'tooClose' | 'unsteady'}.
 *
 * `index` is the reading to show: the most typical, among those that still hold a `photo` if any do. `cardCapture`
 * goes to irisFromCard. Its `cardEdges` are two markers on that frame, on the card's sides at the image's left and
 * right, and its `irisPx` is the one with which they give the median of all the frames that agree.
 */
export function agreeOnCard(readings) {
  const problems = readings.map((reading) => (reading.eyes?.pupils ? cardProblem(reading) : 'unsteady'));
  const frames = readings.flatMap((reading, index) => (problems[index] ? [] : [frameOf(reading, index)]));
  if (frames.length < MIN_CARD_FRAMES) {
    const count = (problem) => problems.filter((each) => each === problem).length;
    return {refused: ['unsteady', 'noCard', 'cardTilted', 'tooClose'].sort((a, b) => count(b) - count(a))[0]};
  }
  const middle = median(frames.map((frame) => frame.ratio));
  const gap = (frame) => Math.abs(frame.ratio / middle - 1);
  const agreed = frames.filter((frame) => gap(frame) <= AGREEMENT).sort((a, b) => gap(a) - gap(b));
  const shown = readings.some((reading) => reading.photo) ? agreed.find((frame) => frame.hasPhoto) : agreed[0];
  if (!shown || agreed.length < Math.max(MIN_CARD_FRAMES, AGREEING_SHARE * frames.length)) {
    return {refused: 'unsteady'};
  }
  const cardYaw = median(agreed.map((frame) => frame.capture.cardYaw));
  const irisOf = (frame) => irisBesideCardMm({...frame.capture, cardYaw});
  const irisPx = (shown.capture.irisPx * median(agreed.map(irisOf))) / irisOf(shown);
  return {index: shown.index, cardCapture: {...shown.capture, cardYaw, irisPx}};
}
