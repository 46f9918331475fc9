import fc from 'fast-check';
import {distanceBetween, farPdOf} from '../../optics/Pd';
import {faceScan} from '../FaceScan';
import {addReading, heldPhotos, statusOf} from '../Session';
import {canCaptureByHand, secondsLeft, startByHand, startCountdown} from '../Tapped';
import {createPlayer, readingOf} from './readings';

const watching = readingOf();
const far = readingOf({gaze: 'far'});
const aside = readingOf({gaze: 15});
const blink = readingOf({gaze: 'far'}, {face: {eyesOpen: 0.3}, eyes: {irisPx: 30}});
const ready = (options, reading = watching) => createPlayer(options).show(reading, 15);
const people = fc.record({
  pdMm: fc.integer({min: 46, max: 78}),
  distanceMm: fc.integer({min: 190, max: 320}),
  seed: fc.nat(),
});

describe('the countdown and the burst', () => {
  test('count two seconds, and take no frame until then', () => {
    const player = ready({fps: 10});
    player.session = startCountdown(player.session);
    expect(secondsLeft(player.session)).toBe(2);
    expect(secondsLeft(player.show(far, 10).session)).toBe(1);
    expect(player.show(far, 9).session.frames).toEqual([]);
    expect(player.show(far, 9).session.phase).toBe('burst');
    expect(player.show(far).session.phase).toBe('done');
  });

  test.each([1.5, 3, 10, 30])('measure at %d frames a second', (fps) => {
    expect(farPdOf(ready({fps}).capture(far).capture)).toBeCloseTo(62.8, 1);
  });

  test('drop blinks and glances, even when they are most of the frames', () => {
    const {capture, frames, dropped} = ready().capture(far, blink, aside, aside);
    expect(farPdOf(capture)).toBeCloseTo(62.8, 1);
    expect(frames).toHaveLength(10);
    expect(new Set(dropped)).toEqual(new Set(['eyesShut', 'sideways']));
  });

  test.each([
    ['sideways', aside],
    ['sideways', readingOf({gaze: -10})],
    ['eyesShut', blink],
    ['twoFaces', readingOf({}, {faceCount: 2, eyes: null})],
    ['lookStraight', readingOf({}, {face: {yaw: 8}})],
  ])('give up after five seconds with the reason %s', (failure, reading) => {
    const outcome = ready().capture(reading);
    expect(outcome).toMatchObject({phase: 'aligning', capture: null, failure});
    expect(outcome.tookMs).toBeGreaterThanOrEqual(7000);
    expect(outcome.tookMs).toBeLessThan(7100);
    expect(heldPhotos(outcome)).toEqual([]);
  });

  test('give the reason for four seconds, and drop it before Ready', () => {
    const player = ready();
    player.capture(blink);
    expect(statusOf(player.showFor(watching, 3900).session)).toBe('failed');
    expect(player.showFor(watching, 300).session.failure).toBeNull();
    expect(statusOf(player.session)).toBe('ready');
  });

  test('name a camera that is too slow', () => {
    expect(ready({fps: 0.5}).capture(far).failure).toBe('slowCamera');
  });

  test('refuse frames that disagree', () => {
    const sizes = Array.from({length: 31}, (_, index) => readingOf({gaze: 'far'}, {eyes: {irisPx: 30 + index}}));
    expect(ready({fps: 6}).capture(...sizes).failure).toBe('unsteady');
  });

  test('do not average a far gaze with a look back at the phone', () => {
    const {capture} = ready().capture(far, watching);
    expect(Math.abs(farPdOf({...capture, gaze: capture.gaze === 'far' ? 'far' : 'phone'}) - 62.8)).toBeLessThan(0.1);
  });

  test('allow the face to drift a little out of the oval', () => {
    expect(ready().capture(readingOf({gaze: 'far'}, {face: {widthShare: 0.43}})).phase).toBe('done');
  });

  test('start again when the camera restarts its clock', () => {
    const session = addReading(startCountdown(ready().session), {...far, timeMs: 0});
    expect(session.phase).toBe('aligning');
  });

  test('hold no more than three photos', () => {
    const player = ready({noise: 0.004});
    player.session = startCountdown(player.session);
    const counts = Array.from({length: 45}, () => heldPhotos(player.show(far).session).length);
    expect(Math.max(...counts)).toBe(3);
    expect(counts.at(-1)).toBe(1);
  });
});

describe('the capture', () => {
  test("has its photo's own markers, and they give the burst's median", () => {
    const {capture, frames} = ready({noise: 0.003}).capture(far, readingOf({gaze: 'far', offset: {x: 4, y: -10}}));
    const sorted = frames.map((frame) => frame.seenMm).sort();
    expect([capture.rightPupil, capture.leftPupil]).toEqual(capture.photo.eyes.pupils);
    expect(capture.rightPupil.x).toBeLessThan(capture.leftPupil.x);
    expect(farPdOf(capture)).toBeCloseTo((sorted[4] + sorted[5]) / 2, 9);
    expect(capture.irisPx / capture.photo.eyes.irisPx).toBeCloseTo(1, 2);
  });

  test('puts the nose bridge on the line between the pupils', () => {
    const pose = {rightPdMm: 30, leftPdMm: 33, roll: 4};
    const {capture} = ready({}, readingOf(pose)).capture(readingOf({...pose, gaze: 'far'}));
    const share = (axis) =>
      (capture.noseBridge[axis] - capture.rightPupil[axis]) / (capture.leftPupil[axis] - capture.rightPupil[axis]);
    expect(share('x')).toBeCloseTo(30 / 63, 2);
    expect(share('y')).toBeCloseTo(share('x'), 6);
  });

  test('has no nose bridge when the detector gave none', () => {
    expect(ready().capture(readingOf({gaze: 'far'}, {noseBridge: null})).capture.noseBridge).toBeNull();
  });

  test.each([
    [44, 'smallPd'],
    [81, 'outOfRange'],
  ])('is refused for a PD of %i mm', (pdMm, failure) => {
    const outcome = ready({}, readingOf({pdMm})).capture(readingOf({pdMm, gaze: 'far'}));
    expect(outcome).toMatchObject({phase: 'aligning', failure});
  });

  test("is checked for range with the person's own iris", () => {
    const child = {pdMm: 46, irisMm: 12.4};
    const scan = (kind) => ready({kind}, readingOf(child)).capture(readingOf({...child, gaze: 'far'}));
    expect(scan(faceScan()).failure).toBe('smallPd');
    expect(farPdOf(scan(faceScan(12.4)).capture, 12.4)).toBeCloseTo(46, 1);
  });
});

describe('the gaze check', () => {
  test.each([
    ['phone', 'far', 'far'],
    ['phone', 'phone', 'unsure'],
    ['far', 'far', 'unsure'],
    ['far', 'phone', 'unsure'],
  ])('judges a gaze of %s and then %s as %s, and the PD comes out true', (before, gaze, judged) => {
    fc.assert(
      fc.property(people, ({seed, ...person}) => {
        const player = ready({noise: 0.003, seed}, readingOf({...person, gaze: before}));
        const {capture} = player.capture(readingOf({...person, gaze}));
        expect(capture.gaze).toBe(judged);
        expect(Math.abs(farPdOf({...capture, gaze}) - person.pdMm)).toBeLessThan(0.5);
      }),
      {numRuns: 40},
    );
  });

  test('does not take a phone that moved away for eyes that looked away', () => {
    const {capture} = ready({}, readingOf({distanceMm: 190})).capture(readingOf({distanceMm: 320}));
    expect(capture.gaze).toBe('unsure');
  });

  test('remembers the screen-watching of someone who looked away before tapping', () => {
    expect(ready({noise: 0.003}).show(far, 60).capture(far).capture.gaze).toBe('far');
  });

  test('forgets the last person in view', () => {
    const nobody = readingOf({}, {faceCount: 0, face: null, eyes: null});
    const player = ready({}, readingOf({pdMm: 60}))
      .showFor(nobody, 1000)
      .show(watching, 15);
    expect(player.capture(watching).capture.gaze).toBe('unsure');
  });

  test('refuses a burst that no gaze explains', () => {
    const misfit = {...far, eyes: {...far.eyes, irisPx: far.eyes.irisPx * 0.92}};
    expect(ready().capture(misfit)).toMatchObject({capture: null, failure: 'unsteady'});
  });

  test('is unsure of a rise that is halfway', () => {
    const halfway = {...far, eyes: {...far.eyes, irisPx: far.eyes.irisPx * 1.025}};
    expect(ready().capture(halfway).capture.gaze).toBe('unsure');
  });

  test('grows unsure as the camera gets noisy, and hardly ever sees a rise that is not there', () => {
    const judgedFar = (reading) =>
      Array.from({length: 100}, (_, seed) => ready({noise: 0.025, seed}).capture(reading).capture?.gaze).filter(
        (gaze) => gaze === 'far',
      ).length;
    expect(judgedFar(far)).toBeLessThan(80);
    expect(judgedFar(watching)).toBeLessThanOrEqual(2);
  });
});

describe('capturing anyway', () => {
  const refused = readingOf({}, {eyes: {refused: 'noEye'}});
  const glasses = readingOf({}, {eyes: {refused: 'glasses'}});

  function byHand(kind, reading) {
    const player = createPlayer({kind}).showFor(refused, 20200);
    player.session = startByHand(player.session);
    return player.showFor(reading, 7100).session;
  }

  test('gives markers near the pupils, to be placed by hand', () => {
    const {capture} = byHand(faceScan(), refused);
    expect(capture).toMatchObject({placedByHand: true, gaze: 'unsure', noseBridge: null});
    expect(distanceBetween(capture.rightPupil, watching.eyes.pupils[0])).toBeLessThan(watching.eyes.irisPx / 2);
    expect(distanceBetween(capture.leftPupil, watching.eyes.pupils[1])).toBeLessThan(watching.eyes.irisPx / 2);
    expect(Math.abs(capture.irisPx / watching.eyes.irisPx - 1)).toBeLessThan(0.2);
  });

  test.each([
    ['eyesShut', blink],
    ['glasses', glasses],
  ])('still refuses %s, and can be tried again at once', (failure, reading) => {
    const session = byHand(faceScan(), reading);
    expect(session).toMatchObject({capture: null, failure});
    expect(canCaptureByHand(session)).toBe(failure !== 'glasses');
  });

  test('is offered to someone who is Ready, but refused in every burst', () => {
    const player = createPlayer();
    for (let tries = 0; tries < 3; tries++) {
      expect(canCaptureByHand(player.session)).toBe(false);
      player.showFor(watching, 4200).capture(refused);
    }
    expect(canCaptureByHand(player.session)).toBe(true);
  });
});
