import {buildSync} from 'esbuild';
import sharp from 'sharp';
import {makeMeasurement, makePrescription} from '../test/records';
import {expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

// The app's own state and photo modules, with no screens, on the browser's real IndexedDB, locks and canvas.
const [{text: MODULES}] = buildSync({
  stdin: {
    contents: ['state', 'platform/Photos', 'platform/Storage'].map((name) => `export * from '../js/${name}';`).join(''),
    resolveDir: __dirname,
  },
  bundle: true,
  write: false,
  globalName: 'window.app',
  resolveExtensions: ['.web.js', '.js'],
  define: {'process.env.NODE_ENV': '"production"'},
}).outputFiles;

async function loadModules(page) {
  await page.route('**/modules.html', (route) => route.fulfill({contentType: 'text/html', body: '<title>_</title>'}));
  await page.goto('modules.html');
  await page.addScriptTag({content: MODULES});
}

const QUARTERS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];
const quartered = sharp(Buffer.from(QUARTERS.flat()), {raw: {width: 2, height: 2, channels: 3}});
const asDataUri = (bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`;
const bytesOf = (uri) => Buffer.from(uri.split(',')[1], 'base64');

/** Colours are read from the middle of each quarter, away from the seams. */
async function describePicture(bytes) {
  const {data, info} = await sharp(bytes).raw().toBuffer({resolveWithObject: true});
  const at = (x, y) => 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
  const corners = [at(0.25, 0.25), at(0.75, 0.25), at(0.25, 0.75), at(0.75, 0.75)];
  const colours = corners.map((start) => [...data.subarray(start, start + 3)].map((level) => (level > 127 ? 255 : 0)));
  return {width: info.width, height: info.height, colours};
}

test('all eight orientations are stored upright, shrunk and without location', async ({page}) => {
  await loadModules(page);
  for (let orientation = 1; orientation <= 8; orientation++) {
    const source = await quartered
      .clone()
      .resize(2400, 1200, {fit: 'fill', kernel: 'nearest'})
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1'}})
      .withMetadata({orientation})
      .jpeg()
      .toBuffer();
    const [photo, thumbnail, corner] = await page.evaluate(async (uri) => {
      const {keepPhoto, photoSource, readPhotoDataUri} = window.app;
      await keepPhoto(uri, 'a.jpg');
      const part = await readPhotoDataUri('a.jpg', {maxSide: 100, crop: {x: 0.6, y: 0, width: 0.4, height: 0.4}});
      return [await photoSource('a.jpg'), await photoSource('a.jpg', {thumbnail: true}), part.uri];
    }, asDataUri(source));

    const {colours} = await describePicture(await sharp(source).autoOrient().toBuffer());
    const sized = (long) => (orientation > 4 ? {width: long / 2, height: long} : {width: long, height: long / 2});
    expect(await describePicture(bytesOf(photo))).toEqual({...sized(2000), colours});
    expect(await describePicture(bytesOf(thumbnail))).toEqual({...sized(240), colours});
    expect(await describePicture(bytesOf(corner))).toEqual({...sized(100), colours: Array(4).fill(colours[1])});
    expect((await sharp(source).metadata()).exif).toBeDefined();
    expect((await sharp(bytesOf(photo)).metadata()).exif).toBeUndefined();
  }
});

test('tabs that start up and save at once lose no record and sweep no photo', async ({page, context}) => {
  await seedApp(page, {measurements: [makeMeasurement()]});
  await page.goto('./');
  await tap(page, 'home.history');
  await expect(page.getByTestId('history.row')).toHaveCount(1);

  const photo = asDataUri(await quartered.clone().resize(300, 400).jpeg().toBuffer());
  const tabs = [await context.newPage(), await context.newPage()];
  await Promise.all(tabs.map(loadModules));
  const saveAll = async ({drafts, uri}) => {
    const store = await window.app.openStore();
    for (const draft of drafts) {
      // Each opening sweeps, while the other tab is between writing a photo and writing its record.
      await Promise.all([store.dispatch(window.app.saveMeasurement(draft, uri)), window.app.openStore()]);
    }
  };
  const draftsOf = (tab) => Array.from({length: 12}, (_, at) => makeMeasurement({note: `tab${tab} save${at}.`}));
  await Promise.all(tabs.map((tab, at) => tab.evaluate(saveAll, {drafts: draftsOf(at), uri: photo})));

  const found = await tabs[0].evaluate(async () => {
    const measurements = window.app.selectMeasurements((await window.app.openStore()).getState());
    const photos = await Promise.all(measurements.map(({photoUri}) => window.app.photoSource(photoUri)));
    return [measurements.length, photos.filter(Boolean).length, (await window.app.listPhotoFiles()).length];
  });
  expect(found).toEqual([25, 25, 50]);

  await page.bringToFront();
  await page.getByTestId('history.search').fill('save11.');
  await expect(page.getByTestId('history.row')).toHaveCount(2);
});

test('a full disk is named, and the save works once there is room', async ({page, context, baseURL}) => {
  const devTools = await context.newCDPSession(page);
  const setQuota = (quotaSize) =>
    devTools.send('Storage.overrideQuotaForOrigin', {origin: new URL(baseURL).origin, quotaSize});
  const noise = {type: 'gaussian', mean: 128, sigma: 60};
  const photo = sharp({create: {width: 1500, height: 2000, channels: 3, background: 'grey', noise}});
  const given = {draft: makeMeasurement(), uri: asDataUri(await photo.jpeg().toBuffer())};
  const save = () =>
    page.evaluate(async ({draft, uri}) => {
      const store = await window.app.openStore();
      const {code} = await store.dispatch(window.app.saveMeasurement(draft, uri)).catch((error) => error);
      return [code, window.app.selectMeasurements(store.getState()).length, (await window.app.listPhotoFiles()).length];
    }, given);

  // Chromium remembers the room that it last saw, so the limit comes before the first write.
  await setQuota(300000);
  await seedApp(page);
  await loadModules(page);
  expect(await save()).toEqual(['diskFull', 0, 0]);
  await setQuota(undefined);
  expect(await save()).toEqual([undefined, 1, 2]);
});

test('a torn page is kept with its photos, and the rest opens', async ({page}) => {
  const values = {'records/prescriptions/0': '[{"id":'};
  await seedApp(page, {measurements: [makeMeasurement()], prescriptions: [makePrescription()], values});
  await page.goto('./');
  await tap(page, 'startup.retry');
  await tap(page, 'startup.continue');
  await expect(page.getByTestId('home.farPd')).toBeVisible();
  await loadModules(page);
  const kept = await page.evaluate(async () => {
    const {database, exclusively, listPhotoFiles, openStore} = window.app;
    await openStore();
    await exclusively(() => {});
    return [Object.values(await database.getMany(await database.getAllKeys())), (await listPhotoFiles()).length];
  });
  expect(kept).toEqual([expect.arrayContaining(['[{"id":']), 6]);
});

test('a delete works on a full disk', async ({page, context, baseURL}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', {origin: new URL(baseURL).origin, quotaSize: 1e6});
  const [record, ...others] = Array.from({length: 8}, () => makeMeasurement());
  await seedApp(page, {measurements: [record, ...others]});
  await loadModules(page);
  const outcome = await page.evaluate(async ({id, photoUri}) => {
    const {deleteMeasurement, keyValue, openStore, photoSource, selectMeasurements} = window.app;
    for (let size = 65536, count = 0; size >= 64; count++) {
      await keyValue.setItem(`filler/${count}`, crypto.getRandomValues(new Uint8Array(size))).catch(() => (size /= 2));
    }
    const store = await openStore();
    const error = await store.dispatch(deleteMeasurement(id)).catch((thrown) => thrown);
    return [
      error?.code,
      selectMeasurements((await openStore()).getState()).length,
      Boolean(await photoSource(photoUri)),
    ];
  }, record);
  expect(outcome).toEqual([undefined, 7, false]);
});

test('a photo that cannot be read shows the placeholder', async ({page}) => {
  const record = makeMeasurement();
  await seedApp(page, {measurements: [record]});
  await loadModules(page);
  await page.evaluate((name) => window.app.writePhotoFile(name, new Uint8Array(0)), record.photoUri);
  await page.goto('./');
  await tap(page, 'home.latest');
  await expect(page.getByTestId('photo.missing')).toBeVisible();
});
