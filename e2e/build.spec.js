import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import {DIST, serve} from '../tools/serve';
import {expect, finishOnboarding, tap, test} from './support/app';
import {scan} from './support/feeds';
import {firstScreenKb, watchMilestones} from './support/firstVisit';

test('a copy of the build, served from a sub-path, measures the sample face', async ({page}) => {
  const folder = test.info().outputPath('site');
  await cp(DIST, join(folder, 'apps/pd'), {recursive: true});
  const site = await serve({folder});
  const missing = [];
  page.on('response', (response) => response.ok() || missing.push(response.url()));

  await page.goto(`${site.url}apps/pd/`);
  await finishOnboarding(page);
  await tap(page, 'home.measure');
  await tap(page, 'measure.sample');
  await scan(page);

  await expect(page.getByTestId('result.farPd')).toHaveText('≈ 63 mm');
  await expect(page.getByTestId('result.sample')).toBeVisible();
  expect(missing).toEqual([]);
  site.close();
});

test('the first screen takes at most 750 KB, and the detector follows unasked, once', async ({page}) => {
  const fetched = [];
  page.on('request', (request) => /^http.*\.wasm$/.test(request.url()) && fetched.push(request.url()));
  await page.addInitScript(watchMilestones);
  await page.goto('./');
  await page.getByTestId('onboarding.next').waitFor();
  expect(await firstScreenKb(page)).toBeLessThanOrEqual(750);
  await expect.poll(() => fetched.length).toBe(1);

  await finishOnboarding(page);
  await tap(page, 'home.measure');
  await tap(page, 'measure.sample');
  await expect(page.getByTestId('measure.status')).toHaveText('Ready');
  expect(fetched).toHaveLength(1);
});

test('Measure shows how much of the detector has arrived', async ({page}) => {
  const held = new Promise((resolve) => page.route('**/face_mesh/*.data', resolve));
  await page.goto('./');
  await finishOnboarding(page);
  await tap(page, 'home.measure');
  await tap(page, 'measure.sample');
  await expect(page.getByTestId('measure.download')).toHaveAttribute('aria-valuenow', '61');

  await (await held).continue();
  await expect(page.getByTestId('measure.status')).toHaveText('Ready');
});

test.describe('when only the main script arrives', () => {
  test.use({locale: 'de-DE'});

  test('the app says so in English, and Retry goes on', async ({page}) => {
    await page.route(/\/\d+\.\w+\.js$/, (route) => route.abort());
    await page.goto('./');
    await expect(page.getByTestId('screenFailed.retry')).toHaveText('Retry');

    await page.unrouteAll();
    await tap(page, 'screenFailed.retry');
    await expect(page.getByTestId('onboarding.next')).toBeVisible();
  });
});
