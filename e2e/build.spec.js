import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import {DIST, serve} from '../tools/serve';
import {expect, finishOnboarding, tap, test} from './support/app';
import {scan} from './support/feeds';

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
