import {test as base, expect} from '@playwright/test';
import {serve} from '../../tools/serve';

export {expect};

/** Playwright's `test` with the build served at `baseURL`. A page error, or a request to another origin, fails it. */
export const test = base.extend({
  server: [
    async ({}, run) => {
      const server = await serve();
      await run(server);
      server.close();
    },
    {scope: 'worker'},
  ],
  baseURL: ({server}, run) => run(server.url),
  page: async ({page}, run) => {
    const faults = watchPage(page);
    await run(page);
    expect(faults).toEqual([]);
  },
});

/** Collects a page's uncaught errors and its requests to any origin but its own. */
export function watchPage(page) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (
      /^(http|ws)/.test(url.protocol) &&
      !request.isNavigationRequest() &&
      url.origin !== new URL(page.url()).origin
    ) {
      faults.push(url.href);
    }
  });
  return faults;
}

export const tap = (page, testId) => page.getByTestId(testId).filter({visible: true}).first().click();

/** From a first launch to Home. */
export async function finishOnboarding(page) {
  for (const step of ['how', 'notice', 'reminders']) {
    await page.getByTestId(`onboarding.${step}`).waitFor();
    await tap(page, 'onboarding.next');
  }
  await page.getByTestId('home.measure').waitFor();
}

/** From Home, buys Premium in the local store as a user would, and comes back to Home. */
export async function buyPremium(page) {
  await tap(page, 'home.vault');
  await tap(page, 'paywall.buy');
  await page.getByTestId('paywall.buy').waitFor({state: 'detached'});
  await tap(page, 'bar.back');
  await page.getByTestId('home.measure').waitFor();
}
