import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import {drawFace} from '../../../js/sample/DrawnFace';
import {renderJpeg} from '../../face/render';
import {renderDepth} from '../../face/renderDepth';

const ROOT = path.join(__dirname, '../../..');
let folder;

beforeAll(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'measure-'));
  mkdirSync(path.join(folder, 'set/photos'), {recursive: true});
});
afterAll(() => rmSync(folder, {recursive: true}));

const measure = (...names) =>
  spawnSync(process.execPath, ['-r', './tools/register.js', 'tools/measure.js', ...names], {
    cwd: ROOT,
    env: {...process.env, INIT_CWD: folder},
    encoding: 'utf8',
  });

async function savePhoto(file, face, store = (jpeg) => jpeg) {
  const drawing = drawFace({width: 600, height: 400, focalPx: 920, ...face});
  writeFileSync(path.join(folder, 'set', file), await store(await renderJpeg(drawing)));
  return {file, eyes: drawing.truth.detection.face.contours.map((contour) => contour.map(({x, y}) => [x, y]))};
}

/** Zeroes the end of the spectral selection, as some phones do: "Invalid SOS parameters for sequential JPEG". */
function withInvalidSos(jpeg) {
  const start = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  return Buffer.from(jpeg).fill(0, start + jpeg.readUInt16BE(start + 2), start + jpeg.readUInt16BE(start + 2) + 1);
}

it('prints one line for each record, in order, whatever is wrong with the others', async () => {
  const good = await savePhoto('photos/good.jpg', {pdMm: 60});
  const onItsSide = (jpeg) => sharp(jpeg).rotate(-90).withMetadata({orientation: 6}).jpeg({quality: 95}).toBuffer();
  const records = [
    good,
    {...good, file: 'photos/missing.jpg'},
    await savePhoto('photos/text.jpg', {}, () => 'not a photo'),
    {...good, eyes: [good.eyes[0]]},
    null,
    await savePhoto('photos/wide.jpg', {pdMm: 84}),
    await savePhoto('photos/shut.jpg', {blink: 1}),
    await savePhoto('photos/turned.jpg', {pdMm: 70}, onItsSide),
    await savePhoto('photos/grey.png', {pdMm: 50}, (jpeg) => sharp(jpeg).toColourspace('b-w').png().toBuffer()),
    await savePhoto('photos/warning.jpg', {pdMm: 56}, withInvalidSos),
    await savePhoto('photos/cut.jpg', {}, (jpeg) => jpeg.subarray(0, jpeg.length / 2)),
    good,
  ];
  writeFileSync(path.join(folder, 'set/faces.json'), JSON.stringify(records));

  const {stdout, status} = measure('set/faces.json');
  const lines = stdout.trimEnd().split('\n').map(JSON.parse);

  expect(status).toBe(0);
  expect(lines.map((line) => line.refused ?? Math.round(line.farPdMm))).toEqual([
    60,
    'unreadable',
    'unreadable',
    'badRecord',
    'badRecord',
    'outOfRange',
    'squint',
    70,
    50,
    56,
    'unreadable',
    60,
  ]);
  expect(Object.keys(lines[0])).toEqual(['file', 'pupils', 'irisPx', 'farPdMm']);
  expect(lines[1]).toEqual({file: 'photos/missing.jpg', refused: 'unreadable'});
  expect(lines.at(-1)).toEqual(lines[0]);
});

it('takes the scale from a depth map of any size, and refuses a map that is of no use', async () => {
  const view = {width: 600, height: 400, focalPx: 920, distanceMm: 260, offset: {x: 0, y: 0}};
  const photo = await savePhoto('photos/deep.jpg', {...view, pdMm: 60, irisMm: 10.9});
  const withDepth = async (depth, heightAt) => {
    const {values, width, height} = renderDepth({heightAt}, view, {width: 300, height: 200});
    const picture = sharp(values, {raw: {width, height, channels: 1}}).toColourspace('grey16');
    await picture.png().toFile(path.join(folder, 'set', depth));
    return {...photo, depth, focalPx: 920};
  };
  const good = await withDepth('lids.png', (x, y) => (Math.abs(y) < 4 ? -3.8 : y < 0 ? 0.3 : -1.6));
  const records = [
    good,
    await withDepth('holes.png', () => NaN),
    {...good, focalPx: null},
    {...good, depth: photo.file},
  ];
  writeFileSync(path.join(folder, 'set/depth.json'), JSON.stringify(records));

  const [first, ...others] = measure('set/depth.json').stdout.trimEnd().split('\n').map(JSON.parse);

  expect(first).toMatchObject({irisMm: expect.closeTo(10.9, 1), farPdMm: expect.closeTo(60, 1)});
  expect(others.map(({refused}) => refused)).toEqual(['noDepth', 'badDepth', 'badDepth']);
});

it("splits the PD at a record's nose bridge, unless the head is turned or the bridge is of no use", async () => {
  const face = {rightPdMm: 30, leftPdMm: 33};
  const {noseBridge} = drawFace({width: 600, height: 400, focalPx: 920, ...face}).truth.detection.face;
  const good = {
    ...(await savePhoto('photos/uneven.jpg', face)),
    noseBridge: noseBridge.map(({x, y}) => [x, y]),
    yaw: 0,
  };
  const records = [good, {...good, yaw: 6}, {...good, yaw: undefined}, {...good, noseBridge: [[1, 2]]}];
  writeFileSync(path.join(folder, 'set/split.json'), JSON.stringify(records));

  const [first, ...others] = measure('set/split.json').stdout.trimEnd().split('\n').map(JSON.parse);

  expect(first).toMatchObject({rightPdMm: expect.closeTo(30, 0), leftPdMm: expect.closeTo(33, 0)});
  expect(first.splitErrorMm).toBeGreaterThan(1);
  expect(others.map((line) => [line.rightPdMm, line.leftPdMm])).toEqual(Array(3).fill([null, null]));
});

it('draws each stage that a photo reached, and prints the same lines', async () => {
  const good = await savePhoto('photos/good.jpg', {});
  const offImage = {...good, eyes: good.eyes.map((eye) => eye.map(([x, y]) => [x + 500, y]))};
  writeFileSync(path.join(folder, 'set/drawn.json'), JSON.stringify([good, offImage, null]));

  expect(measure('set/drawn.json', '--draw=stages').stdout).toBe(measure('set/drawn.json').stdout);
  expect(readdirSync(path.join(folder, 'stages')).map((name) => path.parse(name).name)).toEqual([
    ...['1-1-lids', '1-2-search', '1-3-edges', '1-4-fit', '1-5-result'],
    ...['2-1-lids', '2-2-result'],
  ]);
});

it('names a faces file that it cannot read, and prints no result', () => {
  const {stdout, stderr, status} = measure('nowhere.json');
  expect({stdout, status}).toEqual({stdout: '', status: 1});
  expect(stderr).toContain(path.join(folder, 'nowhere.json'));
});

it("gives a card's corners, or null, whether or not the eyes can be measured", async () => {
  const view = {width: 600, height: 560, distanceMm: 300, offset: {x: 0, y: 30}};
  const withCard = async (file, face) => ({...(await savePhoto(file, {...view, ...face})), withCard: true});
  const shut = await withCard('photos/card.jpg', {card: true, blink: 1});
  const records = [shut, await withCard('photos/bare.jpg'), {...shut, file: 'photos/missing.jpg'}];
  writeFileSync(path.join(folder, 'set/cards.json'), JSON.stringify(records));

  const lines = measure('set/cards.json').stdout.trimEnd().split('\n').map(JSON.parse);

  const {corners} = drawFace({focalPx: 920, ...view, card: true}).truth.card;
  expect(lines[0].refused).toBeDefined();
  expect(lines[0].card).toEqual(corners.map(({x, y}) => [expect.closeTo(x, 0), expect.closeTo(y, 0)]));
  expect(lines[1]).toMatchObject({farPdMm: expect.any(Number), card: null});
  expect(lines[2]).toEqual({file: 'photos/missing.jpg', refused: 'unreadable', card: null});
});
