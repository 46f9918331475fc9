import {makeMeasurement} from '../test/records';
import {expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

async function openHistory(page, records) {
  await seedApp(page, records);
  await page.goto('');
  await tap(page, 'home.history');
  return page.getByTestId('history.row');
}

for (const [language, direction] of [
  ['en', -1],
  ['ar', 1],
]) {
  test(`a swipe asks before it deletes, in ${language}`, async ({page}) => {
    const measurements = [makeMeasurement({note: 'older'}), makeMeasurement({note: 'newer'})];
    const rows = await openHistory(page, {measurements, settings: {language}});
    const swipe = async () => {
      await rows.first().hover();
      const {x, y, width, height} = await rows.first().boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + direction * 140, y + height / 2, {steps: 12});
      await page.mouse.up();
    };

    await swipe();
    await tap(page, 'confirm.no');
    await expect(rows).toHaveCount(2);
    await swipe();
    await tap(page, 'confirm.yes');
    await expect(rows).toHaveText([/older/]);

    await rows.first().click();
    await expect(page.getByTestId('measurement.note')).toHaveValue('older');
  });
}

test('a long history holds only the rows near the screen, and a search finds the rest', async ({page}) => {
  const measurements = Array.from({length: 1000}, (_, index) => makeMeasurement({note: `<b>Note ${index}.</b>`}));
  const rows = await openHistory(page, {measurements, photos: false});
  await expect(rows.first()).toContainText('<b>Note 999.</b>');
  expect(await rows.count()).toBeLessThan(50);

  await page.getByTestId('history.search').fill('note 7.');
  await expect(rows).toHaveText([/<b>Note 7\.<\/b>/]);
});

test('the photo zooms', async ({page}) => {
  await (await openHistory(page, {measurements: [makeMeasurement()]})).click();
  await tap(page, 'measurement.photo');
  const width = async () => (await page.getByTestId('viewer.picture').boundingBox()).width;
  const before = await width();
  await tap(page, 'viewer.zoomIn');
  await expect.poll(width).toBeGreaterThan(1.5 * before);
  await tap(page, 'viewer.close');
  await expect(page.getByTestId('viewer.picture')).toBeHidden();
});

test('a paste that would take a note past its limit is refused, and the note stays as it was', async ({page}) => {
  const rows = await openHistory(page, {measurements: [makeMeasurement({note: 'VR headset'})]});
  await rows.first().click();
  const note = page.getByTestId('measurement.note');
  await note.click();
  await page.keyboard.insertText('word '.repeat(100));
  await expect(page.getByTestId('measurement.note.error')).toContainText('The limit is 500 characters');
  await expect(note).toHaveValue('VR headset');

  await page.keyboard.type(' 2');
  await expect(note).toHaveValue('VR headset 2');
  await expect(page.getByTestId('measurement.note.error')).toHaveCount(0);
});
