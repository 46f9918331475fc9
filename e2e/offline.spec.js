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

async function releaseOf(tab) {
  await tab.getByTestId('onboarding.next').waitFor();
  return tab.evaluate(() => document.body.dataset.release ?? 'old');
}

/** Changes the published release, and resolves once `page`'s service worker has fetched it. */
async function releaseAnew(site, page) {
  const change = async (name, from, to) => {
    const file = join(site.folder, name);
    await writeFile(file, (await readFile(file, 'utf8')).replace(from, to));
  };
  await change('index.html', '<body>', '<body data-release="new">');
  await change('service-worker.js', /(index\.html",revision:")\w/, '$1z');
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect.poll(() => isReleaseWaiting(page)).toBe(true);
}

const isReleaseWaiting = (page) => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

test('a new release waits while a page is open, and replaces the old at the next start', async ({page, context}) => {
  const site = await publish();
  await page.goto(site.url);
  await stored(page);
  await releaseAnew(site, page);

  const second = await context.newPage();
  await second.goto(site.url);
  expect(await releaseOf(second)).toBe('old');
  expect(await releaseOf(page)).toBe('old');
  await second.close();

  await page.reload();
  expect(await releaseOf(page)).toBe('new');
  site.close();
});

test('a tab that loaded the old release while another changed it follows to the new one', async ({page, context}) => {
  const site = await publish();
  await page.goto(site.url);
  await stored(page);
  await releaseAnew(site, page);

  // The slower of two tabs that are reloaded together: it has its page, and has not yet asked about releases.
  const slower = await context.newPage();
  await slower.addInitScript(() => {
    if (!sessionStorage.wasHeld) {
      sessionStorage.wasHeld = true;
      navigator.serviceWorker.getRegistration = () => new Promise(() => {});
    }
  });
  await slower.goto(site.url);
  await page.reload();

  expect(await releaseOf(page)).toBe('new');
  expect(await releaseOf(slower)).toBe('new');
  site.close();
});

test('a cleared cache is filled again, and the app then starts with no network', async ({page, context}) => {
  const site = await publish();
  const cachedCount = () =>
    page.evaluate(async () => {
      const [name] = await caches.keys();
      return name ? (await (await caches.open(name)).keys()).length : 0;
    });
  await page.goto(site.url);
  await stored(page);
  const whole = await cachedCount();

  await page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
  await page.reload();
  await expect.poll(cachedCount, {timeout: 90000}).toBe(whole);

  await page.goto('about:blank');
  site.close();
  await context.setOffline(true);
  await page.goto(site.url);
  expect(await releaseOf(page)).toBe('old');
});
