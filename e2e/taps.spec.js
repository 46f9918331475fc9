import {makeMeasurement} from '../test/records';
import {expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

test.use({hasTouch: true});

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
