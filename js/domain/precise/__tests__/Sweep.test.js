import fc from 'fast-check';
import {drawFace} from '../../../sample/DrawnFace';
import {WITH_CARD} from '../../../sample/Sweep';
import {expectedErrorMm} from '../../optics/ExpectedError';
import {addReading, startSession, statusOf} from '../../scan/Session';
import {cardSweep} from '../CardSweep';
import {scaleFromSweep} from '../ScaleFromSweep';

const PD_MM = 60;
const IRIS_MM = 11.2;
const FRAME_MS = 100;

/** What a perfect detector and finder make of the drawn face. */
function readingOf({card, refusal, ...face}) {
  const options = {...WITH_CARD, pdMm: PD_MM, irisMm: IRIS_MM, gaze: 'phone', ...face};
  const {width, height, truth} = drawFace({...options, card: {...WITH_CARD.card, ...card}});
  const {pupils, irisPx, detection, focalPx} = truth;
  return {
    width,
    height,
    focalPx,
    faceCount: 1,
    face: {
      ...detection.face,
      widthShare: detection.face.bounds.width / width,
      eyesOpen: 1,
      centre: {x: width / 2, y: height / 2},
    },
    eyes: {pupils, irises: pupils, irisPx, light: {acceptable: true}},
    card: refusal ? {refused: refusal} : truth.card,
    trueCorners: truth.card.corners,
  };
}

function play(session, face, seconds) {
  const reading = readingOf(face);
  let next = session;
  for (let count = 0; count < (1000 * seconds) / FRAME_MS; count++) {
    next = addReading(next, {...reading, timeMs: next.timeMs + FRAME_MS, photo: next.phase === 'burst' ? {} : null});
  }
  return next;
}

/** Each hold lasts only until the app has what it wants of it. */
function sweep(near = {}, far = {}, both = {}) {
  let session = startSession(cardSweep);
  while (cardSweep.stepOf(session.state) === 'near' && session.timeMs < 20000) {
    session = play(session, {distanceMm: 240, ...both, ...near}, 0.5);
  }
  return play(session, {distanceMm: 440, ...both, ...far}, 15).capture;
}

const pdErrorMm = ({irisMm}) => Math.abs(PD_MM * (irisMm / IRIS_MM - 1));
const statedMm = (scale) => expectedErrorMm({...scale, scaleMethod: 'card', farPdMm: PD_MM, irisPx: 60, gaze: 'far'});
const isHonest = (scale) => Boolean(scale.refused) || pdErrorMm(scale) <= statedMm(scale);
const between = (min, max) => fc.double({min, max, noNaN: true});

test('two distances give the iris whatever the depth, lean and place of the card', () => {
  const cards = fc.record({aheadMm: between(4, 14), pitch: between(8, 28), x: between(-12, 12), roll: between(-5, 5)});
  fc.assert(
    fc.property(cards, between(-4, 4), (card, pitch) => {
      expect(pdErrorMm(scaleFromSweep(sweep({}, {pitch}, {card})))).toBeLessThan(0.5);
    }),
    {seed: 15, numRuns: 20},
  );
});

test('a deep brow misleads one distance, and not two', () => {
  const deep = {card: {aheadMm: 16}};
  const [two, one] = [sweep({}, {}, deep), sweep({}, {distanceMm: 240}, deep)].map((each) => scaleFromSweep(each));
  expect(pdErrorMm(two)).toBeLessThan(0.45);
  expect(pdErrorMm(one)).toBeGreaterThan(1.2);
  expect(isHonest(one)).toBe(true);
});

test('the shorter the arm, the wider the error', () => {
  const scales = [440, 340, 260].map((distanceMm) => scaleFromSweep(sweep({}, {distanceMm})));
  const errors = scales.map(({scaleError}) => scaleError);
  expect(statedMm(scales[0])).toBe(1.5);
  expect(errors[1]).toBeGreaterThan(1.1 * errors[0]);
  expect(errors[2]).toBeGreaterThan(1.7 * errors[0]);
});

test('a card that slips widens the error, and one that slides far is refused', () => {
  const [still, slipped, slid] = [{}, {y: -49, pitch: 24}, {y: -60, x: 14}].map((card) =>
    scaleFromSweep(sweep({}, {card})),
  );
  expect(slipped.scaleError).toBeGreaterThan(1.1 * still.scaleError);
  expect(isHonest(slipped)).toBe(true);
  expect(slid).toEqual({refused: 'cardSlipped'});
});

test.each([2, 4, 6, 8, 10, 15])('a card that lifts %d mm off the forehead gives no confident wrong scale', (liftMm) => {
  expect(isHonest(scaleFromSweep(sweep({}, {card: {aheadMm: WITH_CARD.card.aheadMm + liftMm}})))).toBe(true);
});

test.each([
  ['both holds', {gaze: 'far'}, {gaze: 'far'}],
  ['the near hold', {gaze: 'far'}, {}],
  ['the far hold', {}, {gaze: 'far'}],
])('a far gaze in %s gives no confident wrong scale', (_, near, far) => {
  expect(isHonest(scaleFromSweep(sweep(near, far)))).toBe(true);
});

test('the user is told why a card is not found, and after a few seconds the sweep goes on without it', () => {
  const covered = {distanceMm: 240, refusal: 'cardCovered'};
  expect(statusOf(play(startSession(cardSweep), covered, 2))).toBe('cardCovered');
  expect(statusOf(play(startSession(cardSweep), covered, 6))).toBe('stretchArm');
});

test('an outline found in one hold only has a wider error, and must have just the shape of a card', () => {
  const unfound = {refusal: 'cardUnclear'};
  expect(scaleFromSweep(sweep(unfound)).scaleError).toBeGreaterThan(0.014);
  expect(scaleFromSweep(sweep(unfound, {card: {sizeMm: [80.6, 49]}}))).toEqual({refused: 'noCard'});
});

describe('corners placed by hand', () => {
  const byHand = (card) => {
    const capture = sweep({}, {}, {card, refusal: 'noCard'});
    expect(scaleFromSweep(capture)).toEqual({refused: 'noCard'});
    return (reorder = (corners) => corners) =>
      scaleFromSweep(capture, reorder(readingOf({distanceMm: 440, card}).trueCorners));
  };

  test('give the iris, with a wider error', () => {
    const scale = byHand({})();
    expect(pdErrorMm(scale)).toBeLessThan(0.3);
    expect(scale.scaleError).toBeGreaterThan(0.013);
  });

  test.each([0, 18, 30])('on a business card that leans %d° are refused', (pitch) => {
    expect(byHand({sizeMm: [88.9, 50.8], pitch})()).toEqual({refused: 'cardWrongShape'});
  });

  test.each([
    ['crossed', ([a, b, c, d]) => [b, a, c, d]],
    ['mirrored', ([a, b, c, d]) => [b, a, d, c]],
    ['all in one place', ([a]) => [a, a, a, a]],
  ])('%s are refused', (_, reorder) => {
    expect(byHand({})(reorder)).toEqual({refused: 'cardWrongShape'});
  });
});
