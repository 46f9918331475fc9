import AxeBuilder from '@axe-core/playwright';
import {expect} from './support/app';
import {test} from './support/feeds';
import {enlargeText, layoutFaults} from './support/layout';
import {tour} from './support/tour';

const SMALL_PHONE = {width: 320, height: 640};

test.describe.configure({timeout: 600000});

test('axe finds nothing serious on any screen, and nothing is clipped or too small', async ({page, camera}) => {
  await tour({page, camera}, async (name) => {
    // Sheets and toasts fade, and half-faded text has no contrast.
    await page.getByTestId('toast.text').waitFor({state: 'detached'});
    await page.waitForFunction(() =>
      [...document.querySelectorAll('[data-testid="modal-surface"]')].every(
        (sheet) => getComputedStyle(sheet).opacity === '1',
      ),
    );
    const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
    const serious = violations.filter(({impact}) => ['serious', 'critical'].includes(impact));
    expect
      .soft(
        serious.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html.slice(0, 300)}`)),
        name,
      )
      .toEqual([]);
    expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
  });
});

test.describe('on a small phone, in German', () => {
  test.use({viewport: SMALL_PHONE, locale: 'de'});

  test('every screen holds with text at 200%', async ({page, camera}) => {
    await tour({page, camera}, async (name) => {
      await page.evaluate(enlargeText);
      await page.screenshot({path: test.info().outputPath(`${name}.png`)});
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
    });
  });
});
