import {CARD_PATTERNS} from '../../../../sample/DrawnCard';
import {drawFace} from '../../../../sample/DrawnFace';
import {renderImage} from '../../../../../tools/face/render';
import {irisFromCard} from '../../../optics/Calibration';
import {distanceBetween} from '../../../optics/Pd';
import {readFrame} from '../../ReadFrame';
import {createEyeTracker} from '../../eyes';
import {MIN_CARD_FRAMES, agreeOnCard} from '../CardBurst';
import {roundnessAt} from '../Corners';
import {findCard} from '../index';

async function photograph(options, seed = 1) {
  const drawing = drawFace({
    width: 720,
    height: 800,
    focalPx: 1380,
    distanceMm: 500,
    offset: {x: 0, y: 20},
    gaze: 'phone',
    card: true,
    ...options,
  });
  return {image: await renderImage(drawing, {blur: 1, noise: 3, seed}), ...drawing.truth};
}

test.each([
  ...CARD_PATTERNS.map((pattern) => [`printed with ${pattern}`, {card: {patterns: [pattern], ink: '#f2e24a'}}]),
  [
    'that is white with a dark border and stripe',
    {card: {colour: '#ffffff', ink: '#111111', patterns: ['border', 'magneticStripe']}},
  ],
  ['with a rounded panel', {card: {ink: '#ffffff', frame: {insetMm: 3.5}}}],
  ['with a rounded border', {card: {ink: '#ffffff', frame: {insetMm: 3.5, lineMm: 0.8}}}],
  ['that is cut square', {card: {colour: '#f7f7f5', cornerMm: 0}}],
  ['that is white, on dark skin', {skin: '#5f3b28', card: {colour: '#f7f7f5'}}],
  ['with a finger over a side', {card: {fingers: [{edge: 'left', along: 0, overMm: 15}]}}],
  ['that is askew on a rolled head', {roll: 4, card: {roll: 6, x: 6}}],
  ['that leans back with the forehead, near', {distanceMm: 400, card: {pitch: 15}}],
  ['that leans back with the forehead, far', {distanceMm: 620, card: {pitch: 15}}],
  ['that is turned', {card: {yaw: 9}}],
  ['on a child', {pdMm: 46}],
  ['on a broad face', {pdMm: 78}],
  ['in many pixels', {width: 1400, height: 1400, focalPx: 3000}],
  ['in few pixels', {focalPx: 850}],
])('finds a card %s', async (_, options) => {
  const {image, pupils, card} = await photograph(options);
  const {corners, widthPx} = findCard(image, pupils);
  expect(Math.abs(widthPx / card.widthPx - 1)).toBeLessThan(0.005);
  const worstPx = Math.max(...corners.map((corner, index) => distanceBetween(corner, card.corners[index])));
  expect(worstPx / card.widthPx).toBeLessThan(0.01);
});

test.each([1.5, 2, 2.5])('does not take a panel %d mm inside the edge for the card', async (insetMm) => {
  const {image, pupils, card} = await photograph({card: {colour: '#8a8a8a', ink: '#ffffff', frame: {insetMm}}});
  const {widthPx = card.widthPx} = findCard(image, pupils);
  expect(Math.abs(widthPx / card.widthPx - 1)).toBeLessThan(0.005);
});

test("tells a card's round corners from the square ones of its print", async () => {
  const {image, card} = await photograph({
    skin: '#8d5a3b',
    card: {colour: '#f7f7f5', ink: '#1f5fa8', patterns: ['panel'], fingers: []},
  });
  const mm = card.widthPx / 85.6;
  const panel = card.corners.map(({x, y}, index) => ({
    x: x + (index % 3 === 0 ? 4 : -4) * mm,
    y: y + (index < 2 ? 4 : -4) * mm,
  }));
  for (const index of [0, 1, 2, 3]) {
    expect(roundnessAt(image, card.corners, index, mm)).toBeGreaterThan(0.3);
    expect(roundnessAt(image, panel, index, mm)).toBeLessThan(-0.3);
  }
});

test('reads rows with padding alike', async () => {
  const {image, pupils} = await photograph();
  const stride = image.width + 48;
  const luma = new Uint8Array(stride * image.height).fill(255);
  for (let row = 0; row < image.height; row++) {
    luma.set(image.luma.subarray(row * image.width, (row + 1) * image.width), row * stride);
  }
  expect(findCard({...image, luma, stride}, pupils)).toEqual({...findCard(image, pupils), widthPx: expect.any(Number)});
});

test.each([
  ['a bare forehead', {card: null}],
  ['a card that runs off the frame', {offset: {x: 0, y: -95}}],
  [
    'a printed panel on a card as bright as the skin and hair',
    {pdMm: 63, skin: '#5f3b28', card: {colour: '#3c3c3c', ink: '#bbbbbb', patterns: ['panel']}},
  ],
  [
    'an outline that takes one side from the card and the other from its panel',
    {pdMm: 70, skin: '#e8c0a0', card: {colour: '#a0a0a0', ink: '#ffffff', frame: {insetMm: 3}}},
  ],
  [
    'a rounded panel whose card fades into dark skin',
    {pdMm: 70, skin: '#5f3b28', card: {colour: '#3c3c3c', ink: '#111111', frame: {insetMm: 3}}},
  ],
  ['a card with a side hidden', {card: {fingers: [-1, 0, 1].map((along) => ({edge: 'right', along, overMm: 18}))}}],
])('refuses %s', async (_, options) => {
  const {image, pupils} = await photograph(options);
  expect(findCard(image, pupils)).toEqual({refused: 'noCard'});
});

test('refuses eyes that are no place in the picture', async () => {
  const {image} = await photograph();
  for (const xs of [
    [NaN, NaN],
    [300, 300],
    [-900, -700],
    [0, 1e9],
  ]) {
    expect(
      findCard(
        image,
        xs.map((x) => ({x, y: 450})),
      ),
    ).toEqual({refused: 'noCard'});
  }
});

test('a burst of pixels gives the drawn iris', async () => {
  const tracker = createEyeTracker();
  const readings = [];
  for (let frame = 0; frame < MIN_CARD_FRAMES; frame++) {
    const {image, detection, focalPx} = await photograph({irisMm: 11, distanceMm: 500 + frame}, frame);
    readings.push(readFrame(tracker, image, detection, {timeMs: frame, focalPx, withCard: true}));
  }
  expect(irisFromCard(agreeOnCard(readings).cardCapture).irisMm).toBeCloseTo(11, 1);
});
