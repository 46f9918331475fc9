import {makeMeasurement, makePrescription, makeProfile} from '../test/records';
import {buyPremium, expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

test.use({hasTouch: true, viewport: {width: 375, height: 667}});

/** Two touches on one spot, as a finger makes them: the second is not aimed again. */
async function doubleTap(page, testId, gapMs) {
  const control = page.getByTestId(testId).filter({visible: true}).first();
  await control.tap({trial: true});
  const {x, y, width, height} = await control.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x + width * 0.75, y + height / 2);
  await page.clock.runFor(gapMs);
  await page.touchscreen.tap(x + width * 0.75 + 4, y + height / 2 - 3);
  await page.clock.resume();
}

/** Home, with Premium, a PD and a prescription. The page counts what it shares in `window.shares`. */
async function openPremium(page) {
  await seedApp(page, {
    profiles: [makeProfile({fullName: 'Sam Lee'})],
    measurements: [makeMeasurement()],
    prescriptions: [makePrescription()],
  });
  await page.addInitScript(() => {
    window.shares = 0;
    navigator.canShare = () => true;
    navigator.share = async () => window.shares++;
  });
  await page.goto('');
  await buyPremium(page);
}

// The test drives the page's clock, so that a busy machine cannot turn a double tap into two single ones.
test.beforeEach(({page}) => page.clock.install());

for (const gapMs of [30, 250]) {
  test(`a double tap ${gapMs} ms apart does not accept the medical notice`, async ({page}) => {
    await page.goto('');
    await doubleTap(page, 'onboarding.next', gapMs);
    await expect(page.getByTestId('app.shield')).toHaveCount(0);
    await expect(page.getByTestId('onboarding.notice')).toBeVisible();
  });

  test(`a double tap ${gapMs} ms apart on Delete only asks`, async ({page}) => {
    await seedApp(page, {measurements: [makeMeasurement()]});
    await page.goto('');
    await tap(page, 'home.latest');
    await doubleTap(page, 'measurement.delete', gapMs);
    await expect(page.getByTestId('app.shield')).toHaveCount(0);
    await tap(page, 'confirm.no');
    await expect(page.getByTestId('measurement.farPd')).toBeVisible();
  });
}

test('a double tap on Share or Export sends once', async ({page}) => {
  const shares = () => page.evaluate(() => window.shares);
  const expectOneMore = async (testId) => {
    const before = await shares();
    await doubleTap(page, testId, 250);
    await expect.poll(shares).toBeGreaterThan(before);
    await expect(page.getByTestId('app.shield')).toHaveCount(0);
    expect(await shares()).toBe(before + 1);
  };
  await openPremium(page);
  await tap(page, 'home.order');
  await expectOneMore('order.share');
  await tap(page, 'bar.back');
  await tap(page, 'home.latest');
  await tap(page, 'measurement.share');
  await expectOneMore('share.send');
  await tap(page, 'measurement.report');
  await page.getByTestId('report.preview').waitFor();
  await expectOneMore('report.share');
});

test("a double tap on the picker's Done does not press the editor's Save", async ({page}) => {
  await openPremium(page);
  await tap(page, 'home.expiry');
  await tap(page, 'prescription.edit');
  await tap(page, 'editor.leftEye.sph');
  await tap(page, 'tiles.clear');
  await doubleTap(page, 'tiles.done', 250);
  await expect(page.getByTestId('app.shield')).toHaveCount(0);
  await expect(page.getByTestId('editor.leftEye.sph')).not.toContainText('1.50');
  // Back asks only while the change is unsaved.
  await tap(page, 'bar.back');
  await expect(page.getByTestId('confirm.yes')).toBeVisible();
});

test('a double click selects no text', async ({page}) => {
  await seedApp(page, {measurements: [makeMeasurement()]});
  await page.goto('');
  await page.getByTestId('home.latest').dblclick({delay: 40});
  await page.getByTestId('measurement.farPd').waitFor();
  expect(await page.evaluate(() => String(window.getSelection()))).toBe('');
});
