import {CARD_PATTERNS} from '../../../../sample/DrawnCard';
import {findCard} from '../index';
import {UNDER_NOSE, cornerError, photograph} from './photograph';

const fingersOn = (edge, alongs, overMm = 15) => alongs.map((along) => ({edge, along, overMm}));
/** A green and a skin colour of the same luma, with no print or shadow to give the card away. */
const AS_BRIGHT = {skin: '#c99572', card: {colour: '#58d060', patterns: [], shadow: {x: 0, y: 0, opacity: 0}}};

test.each([
  ...CARD_PATTERNS.map((pattern) => [`printed with ${pattern}`, {card: {patterns: [pattern], ink: '#f2e24a'}}]),
  [
    'with a dark border and stripe',
    {card: {colour: '#ffffff', ink: '#111111', patterns: ['border', 'magneticStripe']}},
  ],
  ['with a rounded panel', {card: {ink: '#ffffff', frame: {insetMm: 3.5}}}],
  ['with a rounded border', {card: {ink: '#ffffff', frame: {insetMm: 3.5, lineMm: 0.8}}}],
  ['as bright as the skin', AS_BRIGHT],
  ['that is white, on dark skin', {skin: '#5f3b28', card: {colour: '#f7f7f5'}}],
  ['with glare over its top edge', {card: {glare: {x: -15, y: -22, radiusMm: 25, opacity: 1}}}],
  ['with a crisp shadow', {card: {shadow: {x: 2, y: 2.5, opacity: 0.4, layers: 1}}}],
  ['with two fingers over a side', {card: {fingers: fingersOn('left', [-0.36, 0.36])}}],
  ['pinched by two corners', {card: {fingers: fingersOn('right', [-1.3, 1.3], 6)}}],
  ['on the eyebrows and off centre', {card: {x: 16, y: -37}}],
  ['that is askew on a rolled head', {roll: 4, card: {roll: 9, x: 6}}],
  ['that leans 35° at 200 mm', {focalPx: 700, distanceMm: 200, card: {pitch: 35, aheadMm: 4}}],
  ['that leans 25° at 620 mm', {distanceMm: 620, card: {pitch: 25, y: -50}}],
  ['that is turned', {card: {yaw: 12}}],
  ['on a child', {pdMm: 46}],
  ['on a broad face', {pdMm: 78}],
  ['in many pixels', {width: 1100, height: 1100, focalPx: 3000}],
  ['in few pixels', {focalPx: 850}],
])('finds a card %s', async (_, options) => {
  const {image, pupils, card} = await photograph(options);
  const found = findCard(image, pupils);
  expect(found.refused).toBeUndefined();
  expect(cornerError(found.corners, card)).toBeLessThan(0.005);
});

test.each([2, 2.5, 4])('finds the edge, and not a panel %d mm inside it', async (insetMm) => {
  const {image, pupils, card} = await photograph({card: {colour: '#8a8a8a', ink: '#ffffff', frame: {insetMm}}});
  const found = findCard(image, pupils);
  expect(found.refused).toBeUndefined();
  expect(cornerError(found.corners, card)).toBeLessThan(0.005);
});

test.each([
  ['noCard', 'a bare forehead', {card: null}],
  ['cardUnderNose', 'a card under the nose', UNDER_NOSE],
  ['cardUnclear', 'a panel 1.5 mm inside the edge', {card: {colour: '#8a8a8a', ink: '#ffffff', frame: {insetMm: 1.5}}}],
  ['cardOutOfFrame', 'a card that runs off the top', {offset: {x: 0, y: -45}}],
  ['cardCovered', 'a hand over one side', {card: {fingers: fingersOn('right', [-1.1, -0.37, 0.37, 1.1], 18)}}],
  ['cardWrongShape', 'a business card', {card: {sizeMm: [88.9, 50.8], cornerMm: 0}}],
  ['cardWrongShape', 'a European business card', {card: {sizeMm: [85, 55], cornerMm: 0}}],
  ['cardWrongShape', 'a business card with round corners', {card: {sizeMm: [88.9, 50.8]}}],
])('says %s of %s', async (refused, _, options) => {
  const {image, pupils} = await photograph(options);
  expect(findCard(image, pupils)).toEqual({refused});
});

test('refuses a card that is too blurred to measure', async () => {
  const {image, pupils} = await photograph({card: {sizeMm: [85, 55], cornerMm: 0}}, {blur: 4});
  expect(findCard(image, pupils).refused).toBeDefined();
});

test('reads padded rows and separate chroma planes alike', async () => {
  const {image, pupils} = await photograph(AS_BRIGHT);
  const repack = (bytes, across, down, stride, step) =>
    Uint8Array.from({length: (across + 24) * down}, (_, at) => {
      const [x, y] = [at % (across + 24), Math.floor(at / (across + 24))];
      return x < across ? bytes[y * stride + x * step] : 255;
    });
  const {width, height, chroma} = image;
  const [cb, cr] = [chroma.cb, chroma.cr].map((plane) => repack(plane, width / 2, height / 2, chroma.stride, 2));
  const padded = {
    ...image,
    luma: repack(image.luma, width, height, width, 1),
    stride: width + 24,
    chroma: {cb, cr, stride: width / 2 + 24, step: 1},
  };
  expect(findCard(padded, pupils)).toEqual({...findCard(image, pupils), widthPx: expect.any(Number)});
});

test('refuses eyes that are no place in the picture', async () => {
  const {image} = await photograph();
  for (const xs of [
    [NaN, NaN],
    [300, 300],
    [-900, -700],
    [0, 1e9],
  ]) {
    const eyes = xs.map((x) => ({x, y: 450}));
    expect(findCard(image, eyes)).toEqual({refused: 'noCard'});
  }
});
