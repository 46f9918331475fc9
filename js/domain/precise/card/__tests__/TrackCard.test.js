import {createRandom} from '../../../../../tools/face/Random';
import {SEARCH_FRAMES, trackCard} from '../index';
import {UNDER_NOSE, cornerError, photograph} from './photograph';

const FOCAL_PX = 1380;

/** The last reading of several frames of one picture. */
function watch(tracker, {image, pupils}, frames, focalPx = FOCAL_PX) {
  return Array.from({length: frames}, () => trackCard(tracker, image, pupils, focalPx)).pop();
}

test('follows a card in every frame from near to far, though the eyes wobble', async () => {
  const random = createRandom(1);
  const tracker = {};
  const at = (distanceMm) => photograph({focalPx: 900, distanceMm, card: {pitch: 18, aheadMm: 10}});
  expect(watch(tracker, await at(230), SEARCH_FRAMES, 900).refused).toBeUndefined();
  for (let distanceMm = 240; distanceMm <= 450; distanceMm += 14) {
    const {image, pupils, card} = await at(distanceMm);
    const eyes = pupils.map(({x, y}) => ({x: random.normal(x, 1), y: random.normal(y, 1)}));
    const found = trackCard(tracker, image, eyes, 900);
    expect(found.refused).toBeUndefined();
    expect(cornerError(found.corners, card)).toBeLessThan(0.005);
  }
});

test('the shadows of two fingers do not tilt the side that they hide, in any frame', async () => {
  const random = createRandom(1);
  const tracker = {};
  const fingers = [-0.3, 0.4].map((along) => ({edge: 'left', along, overMm: 16}));
  const held = {patterns: ['magneticStripe', 'logo', 'text'], pitch: 18, aheadMm: 10, fingers};
  const {image, pupils, card} = await photograph({width: 1000, height: 1100, distanceMm: 245, card: held});
  const wobble = ({x, y}) => ({x: random.normal(x, 1), y: random.normal(y, 1)});
  const readings = Array.from({length: 41}, () => trackCard(tracker, image, pupils.map(wobble), FOCAL_PX));
  for (const {refused, corners} of readings.slice(SEARCH_FRAMES)) {
    expect(refused).toBeUndefined();
    expect(cornerError(corners, card)).toBeLessThan(0.005);
  }
});

test('drops a card at once when it goes, and finds it again in its new place', async () => {
  const tracker = {};
  const [first, bare, moved] = await Promise.all([true, null, {x: 14, y: -40}].map((card) => photograph({card})));
  expect(watch(tracker, first, SEARCH_FRAMES).refused).toBeUndefined();
  expect(watch(tracker, bare, 1)).toEqual({refused: 'noCard'});
  expect(watch(tracker, first, 1).refused).toBeUndefined();
  expect(cornerError(watch(tracker, moved, 2 * SEARCH_FRAMES).corners, moved.card)).toBeLessThan(0.005);
});

test.each([
  ['takes a card that shows in two frames of three', [true, true, false], true],
  ['never takes one that shows in only half of them', [true, false], false],
])('%s', async (_, pattern, isTaken) => {
  const tracker = {};
  const [held, bare] = await Promise.all([true, null].map((card) => photograph({card})));
  for (let frame = 0; frame < SEARCH_FRAMES && !tracker.card?.cells; frame++) {
    watch(tracker, held, 1);
  }
  const readings = Array.from({length: 18}, (__, i) => watch(tracker, pattern[i % pattern.length] ? held : bare, 1));
  expect(readings.some((reading) => reading.corners)).toBe(isTaken);
});

test('keeps saying what is wrong while it searches again', async () => {
  const tracker = {};
  const fingers = [-1.1, -0.37, 0.37, 1.1].map((along) => ({edge: 'left', along, overMm: 18}));
  const covered = await photograph({card: {fingers}});
  watch(tracker, covered, SEARCH_FRAMES);
  for (let frame = 0; frame < 2 * SEARCH_FRAMES; frame++) {
    expect(watch(tracker, covered, 1)).toEqual({refused: 'cardCovered'});
  }
});

test('keeps saying that a card is under the nose, and finds it once it is moved up', async () => {
  const tracker = {};
  const [low, raised] = await Promise.all([photograph(UNDER_NOSE), photograph()]);
  watch(tracker, low, 2 * SEARCH_FRAMES);
  for (let frame = 0; frame < 2 * SEARCH_FRAMES; frame++) {
    expect(watch(tracker, low, 1)).toEqual({refused: 'cardUnderNose'});
  }
  expect(cornerError(watch(tracker, raised, 3 * SEARCH_FRAMES).corners, raised.card)).toBeLessThan(0.005);
});

test('uses the focal length to refuse a round-cornered business card that leans', async () => {
  const picture = await photograph({focalPx: 800, distanceMm: 260, card: {sizeMm: [88.9, 50.8], pitch: 12}});
  expect(watch({}, picture, SEARCH_FRAMES, 800).refused).toBeDefined();
});
