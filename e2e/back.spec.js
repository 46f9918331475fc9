import {makeMeasurement} from '../test/records';
import {expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

const shown = (page, testId) => page.getByTestId(testId).filter({visible: true});

test.beforeEach(async ({page}) => {
  await seedApp(page, {measurements: [makeMeasurement()]});
  await page.goto('about:blank');
  await page.goto('');
});

test("the browser's Back closes a sheet, then each page, and only then the app", async ({page}) => {
  await tap(page, 'home.history');
  await tap(page, 'history.row');
  await tap(page, 'measurement.delete');
  await shown(page, 'confirm.yes').waitFor();

  await page.goBack();
  await expect(shown(page, 'confirm.yes')).toHaveCount(0);
  await expect(shown(page, 'measurement.farPd')).toHaveCount(1);
  await page.goBack();
  await expect(shown(page, 'history.row')).toHaveCount(1);
  await page.goBack();
  await expect(shown(page, 'home.measure')).toHaveCount(1);
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test("pages that the app's own Back closed cost no further press", async ({page}) => {
  await tap(page, 'home.history');
  await tap(page, 'history.row');
  await shown(page, 'measurement.farPd').waitFor();
  await tap(page, 'bar.back');
  await tap(page, 'bar.back');
  await shown(page, 'home.measure').waitFor();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test("the browser's Back closes the markers, and asks each time before dropping a typed note", async ({page}) => {
  await tap(page, 'home.measure');
  await tap(page, 'measure.sample');
  await tap(page, 'measure.capture');
  await tap(page, 'result.noteFold');
  await page.getByTestId('result.note').fill('New frames');
  await tap(page, 'result.adjust');
  await shown(page, 'result.grip.leftPupil').waitFor();

  await page.goBack();
  await expect(page.getByTestId('result.note')).toHaveValue('New frames');
  await page.goBack();
  await tap(page, 'confirm.no');
  await expect(page.getByTestId('result.note')).toHaveValue('New frames');
  await page.goBack();
  await tap(page, 'confirm.yes');
  await expect(page.getByTestId('result.note')).toHaveCount(0);
});
