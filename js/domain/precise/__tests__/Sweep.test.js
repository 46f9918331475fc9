import fc from 'fast-check';
import {drawFace} from '../../../sample/DrawnFace';
import {WITH_CARD} from '../../../sample/Sweep';
import {solvedErrorMmOf} from '../../optics/ExpectedError';
import {addReading, startSession, statusOf} from '../../scan/Session';
import {cardSweep} from '../CardSweep';
import {guessCorners} from '../HandCorners';
import {pdFromSweep} from '../PdFromSweep';

const PD_MM = 60;
const IRIS_MM = 11.2;
const FRAME_MS = 100;

/** What a perfect detector and finder make of the drawn face. */
function readingOf({card, refusal, eyes, ...face}) {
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
    eyes: {
      pupils,
      irises: pupils.map((pupil) => ({...pupil, radius: irisPx / 2})),
      irisPx,
      light: {acceptable: true},
      ...eyes,
    },
    card: refusal ? {refused: refusal} : truth.card,
    truePupils: pupils,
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

const pdErrorMm = ({farPdMm}) => Math.abs(farPdMm - PD_MM);
const isHonest = (result) => Boolean(result.refused) || pdErrorMm(result) <= solvedErrorMmOf(result);
const between = (min, max) => fc.double({min, max, noNaN: true});

test('two distances give the PD whatever the depth, lean and place of the card', () => {
  const cards = fc.record({aheadMm: between(4, 14), pitch: between(8, 28), x: between(-12, 12), roll: between(-5, 5)});
  fc.assert(
    fc.property(cards, between(-4, 4), (card, pitch) => {
      expect(pdErrorMm(pdFromSweep(sweep({}, {pitch}, {card})))).toBeLessThan(0.5);
    }),
    {seed: 15, numRuns: 20},
  );
});

test('the iris that fits the PD is a by-product', () => {
  expect(pdFromSweep(sweep()).irisMm).toBeCloseTo(IRIS_MM, 1);
});

test('a head that turns between the holds gives the same PD', () => {
  const straight = pdFromSweep(sweep()).farPdMm;
  for (const [near, far] of [
    [0, 4.5],
    [4.5, 0],
    [-4.5, 4.5],
  ]) {
    expect(Math.abs(pdFromSweep(sweep({yaw: near}, {yaw: far})).farPdMm - straight)).toBeLessThan(0.08);
  }
});

test('irises that are refused leave the PD, and no iris', () => {
  const result = pdFromSweep(sweep({}, {}, {eyes: {irisPx: null}}));
  expect(pdErrorMm(result)).toBeLessThan(0.3);
  expect(result).toMatchObject({irisMm: null, scaleError: null, irisPx: null});
});

test('pupils that are never found are placed by hand, but not through glasses', () => {
  const unread = (refused) => ({eyes: {refused, pupils: undefined}});
  const capture = sweep({}, {}, unread('noEye'));
  expect(pdFromSweep(capture)).toEqual({refused: 'noPupils'});
  const result = pdFromSweep(capture, {pupils: readingOf({distanceMm: 440}).truePupils});
  expect(pdErrorMm(result)).toBeLessThan(0.5);
  expect(result.pdError).toBeGreaterThan(0.015);
  expect(statusOf(play(startSession(cardSweep), {distanceMm: 240, ...unread('glasses')}, 20))).toBe('glasses');
});

test('the band of the eyes shows both pupils and no part of the card, wherever that lies', () => {
  const cards = fc.record({y: between(-60, -33), x: between(-16, 16), roll: between(-6, 6)});
  fc.assert(
    fc.property(cards, between(-4, 4), (card, roll) => {
      const capture = sweep({}, {}, {card, roll});
      fc.pre(Boolean(capture));
      const {eyeBand, rightPupil, leftPupil} = pdFromSweep(capture);
      expect(eyeBand.y).toBeGreaterThan(Math.max(...capture.corners.map(({y}) => y)));
      expect(eyeBand.y).toBeLessThan(Math.min(rightPupil.y, leftPupil.y));
      // A card under the nose starts 30 mm below the pupils.
      expect(eyeBand.y + eyeBand.height - rightPupil.y).toBeLessThan((20 / PD_MM) * (leftPupil.x - rightPupil.x));
    }),
    {seed: 21, numRuns: 12},
  );
});

test.each([
  ['cardUnderNose', {refusal: 'cardUnderNose'}],
  ['cardLow', {card: {y: -26}}],
])('%s is said for as long as it lasts', (status, face) => {
  const session = play(startSession(cardSweep), {distanceMm: 240, ...face}, 30);
  expect([statusOf(session), cardSweep.stepOf(session.state)]).toEqual([status, 'near']);
});

test('a deep brow misleads one distance, and not two', () => {
  const deep = {card: {aheadMm: 16}};
  const [two, one] = [sweep({}, {}, deep), sweep({}, {distanceMm: 240}, deep)].map((each) => pdFromSweep(each));
  expect(pdErrorMm(two)).toBeLessThan(0.45);
  expect(pdErrorMm(one)).toBeGreaterThan(1.2);
  expect(isHonest(one)).toBe(true);
});

test('the shorter the arm, the wider the error', () => {
  const results = [440, 340, 260].map((distanceMm) => pdFromSweep(sweep({}, {distanceMm})));
  const errors = results.map(({pdError}) => pdError);
  expect(results.map(({widenedBy}) => widenedBy)).toEqual([null, 'shortArm', 'shortArm']);
  expect(solvedErrorMmOf(results[0])).toBeLessThan(1.1);
  expect(errors[1]).toBeGreaterThan(1.1 * errors[0]);
  expect(errors[2]).toBeGreaterThan(1.7 * errors[0]);
});

test('a card that slips widens the error, and one that slides far is refused', () => {
  const [still, slipped, slid] = [{}, {y: -49, pitch: 24}, {y: -60, x: 14}].map((card) =>
    pdFromSweep(sweep({}, {card})),
  );
  expect(slipped.pdError).toBeGreaterThan(1.1 * still.pdError);
  expect([still.widenedBy, slipped.widenedBy]).toEqual([null, 'slip']);
  expect(isHonest(slipped)).toBe(true);
  expect(slid).toEqual({refused: 'cardSlipped'});
});

test.each([2, 4, 6, 8, 10, 15])('a card that lifts %d mm off the forehead gives no confident wrong PD', (liftMm) => {
  expect(isHonest(pdFromSweep(sweep({}, {card: {aheadMm: WITH_CARD.card.aheadMm + liftMm}})))).toBe(true);
});

test.each([
  ['both holds', {gaze: 'far'}, {gaze: 'far'}],
  ['the near hold', {gaze: 'far'}, {}],
  ['the far hold', {}, {gaze: 'far'}],
])('a far gaze in %s gives no confident wrong PD', (_, near, far) => {
  expect(isHonest(pdFromSweep(sweep(near, far)))).toBe(true);
});

test('the user is told why a card is not found, and after a few seconds the sweep goes on without it', () => {
  const covered = {distanceMm: 240, refusal: 'cardCovered'};
  expect(statusOf(play(startSession(cardSweep), covered, 2))).toBe('cardCovered');
  expect(statusOf(play(startSession(cardSweep), covered, 6))).toBe('stretchArm');
});

test('an outline found in one hold only has a wider error, and must have just the shape of a card', () => {
  const unfound = {refusal: 'cardUnclear'};
  expect(pdFromSweep(sweep(unfound)).pdError).toBeGreaterThan(0.014);
  expect(pdFromSweep(sweep(unfound, {card: {sizeMm: [80.6, 49]}}))).toEqual({refused: 'noCard'});
});

describe('corners placed by hand', () => {
  const byHand = (card) => {
    const capture = sweep({}, {}, {card, refusal: 'noCard'});
    expect(pdFromSweep(capture)).toEqual({refused: 'noCard'});
    return (reorder = (corners) => corners) =>
      pdFromSweep(capture, {corners: reorder(readingOf({distanceMm: 440, card}).trueCorners, capture)});
  };

  test('give the PD, with a wider error', () => {
    const result = byHand({})();
    expect(pdErrorMm(result)).toBeLessThan(0.3);
    expect(result.pdError).toBeGreaterThan(0.013);
  });

  test.each([0, 18, 30])('on a business card that leans %d° are refused', (pitch) => {
    expect(byHand({sizeMm: [88.9, 50.8], pitch})()).toEqual({refused: 'cardWrongShape'});
  });

  test('under the nose are refused', () => {
    expect(byHand({y: 72, aheadMm: 22, pitch: 0})()).toEqual({refused: 'cardUnderNose'});
  });

  test('barely nudged from where they started are refused', () => {
    const place = byHand({sizeMm: [88.9, 50.8]});
    const nudges = fc.array(fc.record({x: between(-10, 10), y: between(-10, 10)}), {minLength: 4, maxLength: 4});
    fc.assert(
      fc.property(nudges, (by) => {
        const nudged = (_, capture) => guessCorners(capture).map(({x, y}, i) => ({x: x + by[i].x, y: y + by[i].y}));
        expect(place(nudged).refused).toMatch(/cardWrongShape|cardTilted/);
      }),
      {seed: 21, numRuns: 200},
    );
  });

  test.each([
    ['crossed', ([a, b, c, d]) => [b, a, c, d]],
    ['mirrored', ([a, b, c, d]) => [b, a, d, c]],
    ['all in one place', ([a]) => [a, a, a, a]],
  ])('%s are refused', (_, reorder) => {
    expect(byHand({})(reorder)).toEqual({refused: 'cardWrongShape'});
  });
});
