import {createEyeTracker, findEyes} from '..';
import * as edit from '../../../../../tools/bench/accuracy/edits';
import {createRandom} from '../../../../../tools/face/Random';
import {renderImage} from '../../../../../tools/face/render';
import {drawFace, SKIN_COLOURS} from '../../../../sample/DrawnFace';
import {describeLids, offsetOf} from '../Lids';

async function photograph(face = {}) {
  const drawing = drawFace({width: 560, height: 420, focalPx: 920, offset: {x: 0, y: 0}, ...face});
  return {image: await renderImage(drawing, {blur: 0.6, noise: 2}), contours: drawing.truth.detection.face.contours};
}

/** Paints the points within `width` of a shape, given as their distance from it. All in spans from mid-face. */
function paint(photo, distanceTo, {width, gain}) {
  const lids = describeLids(photo.contours);
  return edit.mapPixels((level, _, x, y) => {
    const {along, down} = offsetOf({x, y}, lids.eyes[0], lids);
    const away = distanceTo(Math.abs(along / lids.span - 0.5), down / lids.span);
    return level * (1 + (gain - 1) * Math.min(1, Math.max(0, 0.5 + (width / 2 - away) * lids.span)));
  })(photo);
}

const bridge = (along, down) => (along < 0.16 ? Math.abs(down + 0.06 - 1.5 * along ** 2) : 1);
const rim = (along, down) => 0.33 * Math.abs(Math.hypot((along - 0.52) / 0.39, (down - 0.08) / 0.3) - 1);
const frame = (along, down) => Math.min(bridge(along, down), rim(along, down));
const THICK = {width: 0.06, gain: 0.2};
const WIRE = {width: 0.016, gain: 0.5};

const scan = ({image, contours}, options, tracker = createEyeTracker()) => findEyes(tracker, image, contours, options);

let bare;
let spectacled;
beforeAll(async () => {
  bare = await photograph();
  spectacled = paint(bare, frame, WIRE);
});

it.each([
  ['thick frames', {}, frame, THICK],
  ['wire frames on a tilted head', {roll: 6}, frame, WIRE],
  ['rimless glasses', {}, bridge, WIRE],
  ['bright rimless glasses on the darkest skin', {skin: SKIN_COLOURS.at(-1)}, bridge, {...WIRE, gain: 2}],
])('refuses %s, and measures the same face without them', async (_, face, shape, look) => {
  const photo = await photograph(face);
  expect(scan(paint(photo, shape, look)).refused).toBe('glasses');
  expect(scan(photo).refused).toBeUndefined();
});

it('takes neither a crease over the nose nor noise for glasses', async () => {
  expect(scan(paint(bare, bridge, {width: 0.02, gain: 0.92})).refused).toBeUndefined();
  expect(scan(await edit.noise(6)(bare, createRandom(1))).refused).toBeUndefined();
});

it('measures someone who says that they wear none', () => {
  expect(scan(spectacled, {noGlasses: true}).irisPx).toBeCloseTo(scan(bare).irisPx, 1);
});

it.each([-0.2, -0.08])("tells a card's edge at %s from glasses", (height) => {
  const withCard = (photo) => paint(photo, (along, down) => (down < height && along < 0.25 ? 0 : 1), THICK);
  expect(scan(withCard(bare), {withCard: true}).refused).toBeUndefined();
  expect(scan(withCard(spectacled), {withCard: true}).refused).toBe('glasses');
});

describe('over frames', () => {
  const play = (photos) => {
    const tracker = createEyeTracker();
    return photos.map((photo) => scan(photo, {}, tracker).refused);
  };
  const times = (count, photo) => Array(count).fill(photo);

  it('is not swayed by one odd frame', () => {
    expect(play([...times(5, spectacled), bare, spectacled])).toEqual(times(7, 'glasses'));
    for (let before = 1; before < 14; before++) {
      expect(play([...times(before, bare), spectacled, bare])).not.toContain('glasses');
    }
  });

  it('follows glasses that go on within the frames that Ready takes, and come off again', () => {
    const refusals = play([bare, ...times(14, spectacled), ...times(5, bare)]);
    expect(refusals[14]).toBe('glasses');
    expect(refusals.at(-1)).toBeUndefined();
  });
});
