import {cp, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {makeMeasurement, makePrescription} from '../test/records';
import {DIST, serve} from '../tools/serve';
import {buyPremium, expect, tap, test} from './support/app';
import {scan} from './support/feeds';
import {seedApp} from './support/seed';

test.use({serviceWorkers: 'allow'});

/** Serves a copy of the build from a sub-path. */
async function publish() {
  const root = test.info().outputPath('site');
  const folder = join(root, 'apps/pd');
  await cp(DIST, folder, {recursive: true});
  const site = await serve({folder: root});
  return {folder, url: `${site.url}apps/pd/`, close: site.close};
}

const stored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('acceptance 12: after one visit, a cold start with no network opens the Vault, makes a report and measures', async ({
  page,
  context,
}) => {
  const site = await publish();
  await seedApp(page, {measurements: [makeMeasurement()], prescriptions: [makePrescription()], url: site.url});
  await page.goto(site.url);
  await buyPremium(page);
  await stored(page);
  const devtools = await context.newCDPSession(page);
  expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);

  await page.goto('about:blank');
  await devtools.send('Network.clearBrowserCache');
  site.close();
  await context.setOffline(true);
  await page.goto(`${site.url}?from=homescreen`);

  await tap(page, 'home.vault');
  await expect(page.getByTestId('vault.row')).toBeVisible();
  await tap(page, 'bar.back');
  await tap(page, 'home.report');
  await expect(page.getByTestId('report.preview').first()).toBeVisible();
  await tap(page, 'bar.back');
  await tap(page, 'home.measure');
  await tap(page, 'measure.sample');
  await scan(page);
  await expect(page.getByTestId('result.farPd')).toHaveText(/^6[23]\.\d mm$/);
});

test('a new release waits while a page is open, and replaces the old at the next start', async ({page, context}) => {
  const site = await publish();
  const releaseOf = async (tab) => {
    await tab.getByTestId('onboarding.next').waitFor();
    return tab.evaluate(() => document.body.dataset.release ?? 'old');
  };
  const change = async (name, from, to) => {
    const file = join(site.folder, name);
    await writeFile(file, (await readFile(file, 'utf8')).replace(from, to));
  };
  await page.goto(site.url);
  await stored(page);

  await change('index.html', '<body>', '<body data-release="new">');
  await change('service-worker.js', /(index\.html",revision:")\w/, '$1z');
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect.poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting))).toBe(true);

  const second = await context.newPage();
  await second.goto(site.url);
  expect(await releaseOf(second)).toBe('old');
  expect(await releaseOf(page)).toBe('old');
  await second.close();

  await page.reload();
  expect(await releaseOf(page)).toBe('new');
  site.close();
});
