import {expect, finishOnboarding, tap} from './support/app';
import {cardClip, drawnClip, expectStatus, test} from './support/feeds';

// A pupil of 3 mm, 2.7 dioptres out of focus (−6.00 at 30 cm), spreads each point over 15 of a phone's points.
// Small letters are half the font's size, and must be as tall as that blur.
const MIN_FONT_SIZE = 30;

/** Runs in the page: the test ids of whatever is drawn over the viewfinder or cuts it off, in a grid of its points. */
function coversOf(viewfinder) {
  const box = viewfinder.getBoundingClientRect();
  const shares = [0.02, 0.25, 0.5, 0.75, 0.98];
  const shown = shares
    .flatMap((down) => [0.3, 0.5, 0.7].map((across) => [box.x + across * box.width, box.y + down * box.height]))
    .map(([x, y]) =>
      document
        .elementsFromPoint(x, y)
        .find((one) => !one.matches('[data-testid="measure.anywhere"], [data-testid="app.shield"]')),
    );
  const covers = shown.filter((one) => !viewfinder.contains(one));
  return [...covers.map((one) => one?.closest('[data-testid]').dataset.testid), ...viewfinder.innerText.trim()];
}

async function expectClear(page, status, minHeight = 180) {
  await expectStatus(page, status);
  const shown = (testId) => page.getByTestId(testId).filter({visible: true});
  const fontSize = await shown('measure.status').evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  expect(fontSize).toBeGreaterThanOrEqual(MIN_FONT_SIZE);
  await expect.poll(() => shown('measure.viewfinder').evaluate(coversOf)).toEqual([]);
  expect((await shown('measure.viewfinder').boundingBox()).height).toBeGreaterThan(minHeight);
}

test.use({viewport: {width: 320, height: 568}});

test.beforeEach(async ({page}) => {
  await page.goto('');
  await finishOnboarding(page);
});

test('on the smallest phone each step of a quick scan is large, and nothing covers the oval', async ({
  page,
  camera,
}) => {
  await camera.play(await drawnClip({yaw: 20}));
  await tap(page, 'home.measure');
  await expectClear(page, 'Look straight');
  await tap(page, 'bar.back');
  await page.getByTestId('measure.screen').waitFor({state: 'detached'});

  await camera.play(await drawnClip());
  await tap(page, 'home.measure');
  await expectClear(page, 'Ready');
  await tap(page, 'measure.capture');
  await expectClear(page, 'Look far away');
  await expect(page.getByTestId('result.glassesOn')).toBeInViewport({ratio: 1, timeout: 90000});
});

test('so is the refusal of glasses, whose button takes some of the room', async ({page, camera}) => {
  await camera.play(await drawnClip({frame: {}}));
  await tap(page, 'home.measure');
  await expectClear(page, 'Take off your glasses', 120);
});

test("so are the card's instructions and its sweep", async ({page, camera}) => {
  await camera.play(await cardClip({blink: 1}));
  await tap(page, 'home.measure');
  await tap(page, 'measure.precise');
  for (const part of ['glassesOff', 'demo', 'instruction', 'start']) {
    await expect(page.getByTestId(`precise.${part}`)).toBeInViewport({ratio: 1});
  }
  await tap(page, 'precise.start');
  await expectClear(page, 'Open your eyes');
});
