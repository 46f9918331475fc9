import fc from 'fast-check';
import {drawFace} from '../../../../sample/DrawnFace';
import {irisFromCard} from '../../../optics/Calibration';
import {cardPose} from '../../../optics/Card';
import {CARD_FRAMES, MIN_CARD_FRAMES, agreeOnCard, cardProblem} from '../CardBurst';

const between = (min, max) => fc.integer({min: min * 10, max: max * 10}).map((tenths) => tenths / 10);

/** What a perfect finder and scan would read. */
function readingOf(options) {
  const {width, height, truth} = drawFace({distanceMm: 500, gaze: 'phone', card: true, ...options});
  return {width, height, focalPx: truth.focalPx, eyes: {pupils: truth.pupils, irisPx: truth.irisPx}, card: truth.card};
}

const repeated = (reading, count = CARD_FRAMES) => Array.from({length: count}, () => reading);
const scaled = (reading, x, y = x) => ({
  ...reading,
  card: {
    corners: reading.card.corners.map((corner) => ({x: 480 + (corner.x - 480) * x, y: 640 + (corner.y - 640) * y})),
  },
});
const usual = readingOf();
const noCard = {...usual, card: {refused: 'noCard'}};

test("the corners give the card's tilt, and its true shape at any tilt", () => {
  fc.assert(
    fc.property(between(-12, 12), between(-25, 25), (yaw, pitch) => {
      const reading = readingOf({card: {yaw, pitch}});
      const pose = cardPose(reading.card.corners, reading);
      expect(pose.yaw).toBeCloseTo(yaw, 3);
      expect(pose.pitch).toBeCloseTo(pitch, 3);
      expect(pose.shape).toBeCloseTo(1, 5);
    }),
  );
});

test("the iris comes out right whatever the distance, the card's turn, the roll and the place in the frame", () => {
  const people = fc.record({
    pdMm: between(46, 78),
    irisMm: between(10.3, 13.1),
    distanceMm: between(430, 650),
    roll: between(-5, 5),
    offset: fc.record({x: between(-60, 60), y: between(-60, 60)}),
    card: fc.record({yaw: between(-11, 11), roll: between(-5, 5), x: between(-8, 8)}),
  });
  fc.assert(
    fc.property(people, (person) => {
      const {cardCapture} = agreeOnCard(repeated(readingOf(person)));
      expect(Math.abs(irisFromCard(cardCapture).irisMm - person.irisMm)).toBeLessThan(0.02);
    }),
  );
});

test('a marker dragged across its edge changes the iris, and one dragged along it does not', () => {
  const {cardCapture} = agreeOnCard(repeated(usual));
  const [start, end] = cardCapture.cardEdges;
  const draggedBy = (x, y) => irisFromCard({...cardCapture, cardEdges: [start, {x: end.x + x, y: end.y + y}]});
  expect(draggedBy(0, -30)).toEqual(irisFromCard(cardCapture));
  expect(draggedBy(0.01 * (end.x - start.x), 0).irisMm).toBeCloseTo(11.588, 2);
  expect(draggedBy(40, 0)).toEqual({refused: 'irisTooSmall'});
  expect(draggedBy(-40, 0)).toEqual({refused: 'irisTooLarge'});
  expect(draggedBy(start.x - end.x, 0).irisMm).toBeUndefined();
});

test('a stray frame is left out, and the shown frame gives the median of the rest', () => {
  const withIris = (factor) => ({...usual, eyes: {...usual.eyes, irisPx: usual.eyes.irisPx * factor}});
  const stray = {...scaled(usual, 0.95), photo: {}};
  const {index, cardCapture} = agreeOnCard([stray, noCard, ...repeated(usual, 5), {...withIris(1.02), photo: {}}]);
  expect(index).toBe(7);
  expect(irisFromCard(cardCapture).irisMm).toBeCloseTo(11.7, 2);
});

test('frames that disagree, or too few, are refused with the commonest reason', () => {
  expect(agreeOnCard([...repeated(usual, 6), ...repeated(scaled(usual, 1.03), 4)])).toEqual({refused: 'unsteady'});
  expect(agreeOnCard([...repeated(usual, MIN_CARD_FRAMES - 1), ...repeated(noCard, 6)])).toEqual({refused: 'noCard'});
  expect(agreeOnCard(repeated({...usual, eyes: {refused: 'blur'}}))).toEqual({refused: 'unsteady'});
  expect(agreeOnCard([])).toEqual({refused: 'unsteady'});
});

test('each frame says what to mend', () => {
  expect(cardProblem(usual)).toBeNull();
  expect(cardProblem(noCard)).toBe('noCard');
  expect(cardProblem(scaled(usual, 1, 0.95))).toBe('noCard');
  expect(cardProblem(readingOf({distanceMm: 300}))).toBe('tooClose');
  expect(cardProblem(readingOf({card: {yaw: 15}}))).toBe('cardTilted');
  expect(cardProblem(readingOf({card: {pitch: 30}}))).toBe('cardTilted');
});
