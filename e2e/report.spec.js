import {readFile} from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import {makeMeasurement, makePrescription, makeProfile} from '../test/records';
import {LETTERHEADS} from '../tools/report/drawPrescription';
import {HARD_CASES, withCase} from '../tools/report/hardCases';
import {readPdf, shareOfColour} from '../tools/report/readPdf';
import {sampleRecords} from '../tools/report/sampleReport';
import {buyPremium, expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

async function startWith(page, changes = {}) {
  const {profile, measurement, prescription, files} = withCase(await sampleRecords(changes.sheets), changes);
  await seedApp(page, {
    profiles: [makeProfile({...profile, id: makeProfile().id})],
    measurements: [makeMeasurement(measurement)],
    prescriptions: [makePrescription(prescription)],
    photos: files,
  });
  await page.goto('./');
  await buyPremium(page);
}

async function exportReport(page) {
  await tap(page, 'home.report');
  await page.getByTestId('report.preview').waitFor();
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'report.share')]);
  return {name: download.suggestedFilename(), pages: await readPdf(await readFile(await download.path()))};
}

function expectBothPhotos(picture) {
  expect(shareOfColour(picture, LETTERHEADS.front)).toBeGreaterThan(0.02);
  expect(shareOfColour(picture, LETTERHEADS.back)).toBeGreaterThan(0.02);
}

/** A small copy of what the preview drew. */
const shownPage = (page, number) =>
  page
    .getByTestId(`report.page.${number}`)
    .locator('canvas')
    .evaluate((canvas) => {
      const context = new OffscreenCanvas(100, 140).getContext('2d');
      context.drawImage(canvas, 0, 0, 100, 140);
      return {data: [...context.getImageData(0, 0, 100, 140).data]};
    });

test('acceptance 11: the previewed and exported PDF includes both photos', async ({page}) => {
  await startWith(page);
  const {name, pages} = await exportReport(page);
  expect(name).toMatch(/^Report for an optician Alex Sample \d{4}-\d\d-\d\d\.pdf$/);
  expect(pages).toMatchObject([
    {width: 612, height: 792},
    {width: 612, height: 792},
  ]);
  expectBothPhotos(pages[1].images[0]);
  expectBothPhotos(await shownPage(page, 2));
  expect((await new AxeBuilder({page}).include('[data-testid="report.screen"]').analyze()).violations).toEqual([]);

  await tap(page, 'report.page.1');
  await expect(page.getByTestId('viewer.picture').locator('canvas')).toBeVisible();
});

test('acceptance 12: offline, the Vault and a first Report still work', async ({page, context}) => {
  // The PDF libraries are the last thing that the app fetches ahead.
  const pdfWorker = page.waitForResponse(/pdf\.worker/);
  await startWith(page);
  await (await pdfWorker).finished();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await tap(page, 'home.vault');
  await expect(page.getByTestId('vault.row')).toContainText('Valid');
  await tap(page, 'bar.back');
  expectBothPhotos((await exportReport(page)).pages[1].images[0]);
});

test('Retry works once a failed download of the libraries succeeds', async ({page}) => {
  const libraries = /\.m?js$/;
  // The build's files have no names, so the two libraries are told by their contents.
  await page.route(libraries, async (route) => {
    const response = await route.fetch();
    await (/html2canvas-container|WorkerMessageHandler/.test(await response.text()) ? route.abort() : route.continue());
  });
  await startWith(page);
  await tap(page, 'home.report');
  await expect(page.getByTestId('report.failed')).toBeVisible();
  // The app's own fetching ahead may still be under way.
  await page.unrouteAll({behavior: 'wait'});
  await tap(page, 'report.retry');
  await expect(page.getByTestId('report.preview')).toBeVisible();
});

test.describe('in Britain', () => {
  test.use({locale: 'en-GB'});

  test('the fullest report takes two A4 pages', async ({page}) => {
    await startWith(page, {...HARD_CASES['Japanese text'], ...HARD_CASES['12-megapixel photos in both orientations']});
    const {pages} = await exportReport(page);
    expect(pages).toMatchObject([
      {width: 595, height: 842},
      {width: 595, height: 842},
    ]);
    expectBothPhotos(pages[1].images[0]);
  });
});
