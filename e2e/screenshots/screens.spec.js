import {layoutFaults} from '../support/layout';
import {expect} from '../support/app';
import {test} from '../support/feeds';
import {tour} from '../support/tour';

const FOLDER = process.env.SCREENSHOTS ?? 'build/screenshots';
const PHONE = {width: 390, height: 844};

/** How much taller the window must be to show everything that scrolls. */
const hiddenHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter(
        (box) =>
          getComputedStyle(box).overflowY === 'auto' && box.checkVisibility() && !box.closest('[aria-hidden="true"]'),
      )
      .map((box) => box.scrollHeight - box.clientHeight),
  );

for (const locale of (process.env.LANGUAGES ?? 'en,de,ar,ja').split(',')) {
  test.describe(locale, () => {
    test.use({locale, viewport: PHONE, deviceScaleFactor: 1.5});

    test('every screen, with nothing clipped', async ({page, camera}) => {
      await tour({page, camera}, async (name) => {
        await page.getByTestId('toast.text').waitFor({state: 'detached'});
        await page.screenshot({path: `${FOLDER}/${locale}/${name}.png`, animations: 'disabled'});
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        const more = await page.evaluate(hiddenHeight);
        if (more > 0) {
          await page.setViewportSize({...PHONE, height: PHONE.height + more});
          await page.screenshot({path: `${FOLDER}/${locale}/${name}-whole.png`});
          await page.setViewportSize(PHONE);
        }
      });
    });
  });
}
