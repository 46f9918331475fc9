import fc from 'fast-check';
import {eyesProblem, ruleProblem} from '../Readiness';
import {ringProgress} from '../Session';
import {isReady, startCountdown} from '../Tapped';
import {createPlayer, readingOf} from './readings';

const good = readingOf();
const blink = readingOf({}, {face: {eyesOpen: 0.1}, eyes: {refused: 'squint'}});
const turned = readingOf({}, {face: {yaw: 9}});
const distant = readingOf({}, {face: {widthShare: 0.3}});
const twoFaces = readingOf({}, {faceCount: 2, eyes: null});
const blurred = readingOf({}, {eyes: {refused: 'blur'}});
const changes = (statuses) => statuses.filter((status, index) => status !== statuses[index - 1]);

describe('one frame', () => {
  test.each([
    [{faceCount: 0, face: null, eyes: null}, 'noFace'],
    [{faceCount: 2, eyes: null}, 'twoFaces'],
    [{face: {widthShare: 0.449}}, 'moveCloser'],
    [{face: {widthShare: 0.45}}, null],
    [{face: {widthShare: 0.7}}, null],
    [{face: {widthShare: 0.701}}, 'tooClose'],
    [{face: {yaw: 4.9, roll: -4.9}}, null],
    [{face: {yaw: -5}}, 'lookStraight'],
    [{face: {yaw: 5}}, 'lookStraight'],
    [{face: {roll: -5}}, 'lookStraight'],
    [{face: {roll: 5}}, 'lookStraight'],
    [{face: {yaw: NaN}}, 'lookStraight'],
    [{face: {eyesOpen: 0.81}}, null],
    [{face: {eyesOpen: 0.8}}, 'eyesShut'],
    [{face: {eyesOpen: null}}, 'eyesHidden'],
    [{face: {contours: null}, eyes: null}, 'eyesHidden'],
    [{eyes: {light: {acceptable: false, level: 20}}}, 'betterLight'],
    [{eyes: {refused: 'noEye', light: {acceptable: false, level: 20}}}, 'betterLight'],
    [{eyes: {refused: 'blur'}}, 'blurry'],
    [{eyes: {refused: 'squint'}}, 'openWider'],
    [{eyes: {refused: 'glare'}}, 'glare'],
    [{eyes: {refused: 'haze'}}, 'hazy'],
    [{eyes: {refused: 'shadow'}}, 'betterLight'],
    [{eyes: {refused: 'irisMismatch'}}, 'eyesHidden'],
    [{eyes: {refused: 'tooSmall'}}, 'moveCloser'],
    [{eyes: {refused: 'tooSmall'}, face: {widthShare: 0.68}}, 'lowDetail'],
  ])('%j gives %s', (change, problem) => {
    const reading = readingOf({}, change);
    expect(ruleProblem(reading) ?? eyesProblem(reading)).toBe(problem);
  });

  test.each([-15, 15])('eyes %i° aside in a straight head are not ready', (gaze) => {
    expect(eyesProblem(readingOf({gaze}))).toBe('sideways');
  });
});

describe.each([3, 10, 30])('at %i frames a second', (fps) => {
  const play = () => createPlayer({fps});

  test('the fifteenth good frame is Ready, and the ring fills on the way', () => {
    const player = play().show(good, 14);
    expect(player.session.guidance.status).toBe('holdStill');
    expect(ringProgress(player.session)).toBeCloseTo(14 / 15);
    expect(startCountdown(player.session).phase).toBe('aligning');
    expect(isReady(player.show(good).session)).toBe(true);
  });

  test('a frame that breaks the rule restarts the count without changing the instruction', () => {
    const player = play().show(good, 14).show(turned).show(good, 14);
    expect(changes(player.statuses)).toEqual(['holdStill']);
    expect(isReady(player.show(good).session)).toBe(true);
  });

  test('a frame whose pupils were missed does not count, and does not restart the count', () => {
    const player = play().show(good, 14).show(blurred);
    expect(isReady(player.session)).toBe(false);
    expect(isReady(player.show(good).session)).toBe(true);
  });

  test('Ready outlasts a blink, but not shut eyes', () => {
    const player = play().show(good, 15).showFor(blink, 300).show(good);
    expect(changes(player.statuses)).toEqual(['holdStill', 'ready']);
    expect(player.showFor(blink, 1000).session.guidance.status).toBe('eyesShut');
  });

  test('a second face ends Ready at once', () => {
    expect(play().show(good, 15).show(twoFaces).session.guidance.status).toBe('twoFaces');
  });

  test('instructions follow the user, one at a time', () => {
    const player = play().showFor(distant, 2000).showFor(turned, 2000).showFor(good, 6000);
    expect(changes(player.statuses)).toEqual(['moveCloser', 'lookStraight', 'holdStill', 'ready']);
  });

  test('a problem that keeps coming back is named, and stays named', () => {
    const player = play().show(good, 5);
    for (let turn = 0; turn < 30; turn++) {
      player.show(turned).show(good);
    }
    expect(changes(player.statuses)).toEqual(['holdStill', 'lookStraight']);
  });

  test('whatever comes, Ready needs 15 frames in a row within the rule, and instructions stay long enough to read', () => {
    const runs = fc.array(
      fc.tuple(fc.constantFrom(good, good, blink, turned, distant, twoFaces, blurred), fc.integer({min: 1, max: 18})),
      {maxLength: 12},
    );
    fc.assert(
      fc.property(runs, (list) => {
        const readings = list.flatMap(([reading, count]) => Array(count).fill(reading));
        const player = play();
        readings.forEach((reading) => player.show(reading));
        let changedAt = 0;
        player.statuses.forEach((status, index) => {
          const before = player.statuses[index - 1] ?? status;
          if (status === before) {
            return;
          }
          if (status === 'ready') {
            expect(readings.slice(index - 14, index + 1).map((each) => ruleProblem(each))).toEqual(
              Array(15).fill(null),
            );
          } else if (before !== 'ready') {
            expect(((index - changedAt) * 1000) / fps).toBeGreaterThan(690);
          }
          changedAt = index;
        });
      }),
    );
  });
});
