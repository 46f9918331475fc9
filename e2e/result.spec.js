import sharp from 'sharp';
import {buyPremium, expect, finishOnboarding, tap} from './support/app';
import {cardClip, drawnClip, scan, shownMm, test} from './support/feeds';

const TRUE_PD_MM = 62.8;
/** With an iris this narrow, the average scale reads about 4 mm too high. */
const PERSON = {irisMm: 11};

async function openResult({page, camera}, face) {
  await camera.play(await drawnClip(face));
  await page.goto('');
  await finishOnboarding(page);
  await buyPremium(page);
  await tap(page, 'home.measure');
  await scan(page);
}

async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

async function brightnessAt(page, {x, y}) {
  const picture = await page.screenshot({clip: {x: x - 1, y: y - 1, width: 2, height: 2}});
  return (await sharp(picture).greyscale().raw().toBuffer())[0];
}

test('markers sit on the pupils at any size, follow a drag, and can be reset', async ({page, camera}) => {
  await openResult({page, camera});
  const scanned = await shownMm(page, 'result.farPd');
  const [right, left] = ['rightPupil', 'leftPupil'].map((name) => page.getByTestId(`result.grip.${name}`));

  const hidden = await page.addStyleTag({content: '[data-testid="result.strip"] svg {display: none}'});
  for (const width of [320, 900, 390]) {
    await page.setViewportSize({width, height: 844});
    for (const grip of [right, left]) {
      await expect.poll(async () => brightnessAt(page, await centreOf(grip))).toBeLessThan(60);
    }
  }
  await hidden.evaluate((style) => style.remove());

  const [from, other] = [await centreOf(left), await centreOf(right)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + 20, from.y, {steps: 20});
  await expect.poll(() => shownMm(page, 'result.farPd')).toBeGreaterThan(scanned + 5);
  await page.mouse.up();
  const to = await centreOf(left);
  expect(Math.abs(to.x - from.x - 20)).toBeLessThan(2);
  expect(await shownMm(page, 'result.farPd')).toBeCloseTo((scanned * (to.x - other.x)) / (from.x - other.x), 0);
  await expect(page.getByTestId('result.method')).toContainText('adjusted by hand');

  await tap(page, 'result.reset');
  expect(await shownMm(page, 'result.farPd')).toBe(scanned);
});

for (const sides of [
  {rightPdMm: 30, leftPdMm: 33},
  {rightPdMm: 33, leftPdMm: 30},
]) {
  test(`a face with ${sides.rightPdMm} mm right and ${sides.leftPdMm} left reads that way`, async ({page, camera}) => {
    await openResult({page, camera}, sides);
    expect(Math.abs((await shownMm(page, 'result.rightPd')) - sides.rightPdMm)).toBeLessThan(0.5);
    expect(Math.abs((await shownMm(page, 'result.leftPd')) - sides.leftPdMm)).toBeLessThan(0.5);
  });
}

for (const [way, calibrate] of [
  [
    "an optician's PD",
    async ({page}) => {
      await page.getByTestId('calibration.knownPd').fill('62,8 / 59');
      await tap(page, 'calibration.scanKnown');
    },
  ],
  [
    'a card',
    async ({page, camera}) => {
      await camera.play(await cardClip(PERSON));
      await tap(page, 'calibration.scanCard');
    },
  ],
]) {
  test(`calibrating with ${way} corrects the open Result`, async ({page, camera}) => {
    await openResult({page, camera}, PERSON);
    expect(await shownMm(page, 'result.farPd')).toBeGreaterThan(TRUE_PD_MM + 3);

    await tap(page, 'result.improve');
    await calibrate({page, camera});
    await scan(page, 'review.save');
    await tap(page, 'review.save');

    await expect(page.getByTestId('result.method')).toContainText(way);
    expect(Math.abs((await shownMm(page, 'result.farPd')) - TRUE_PD_MM)).toBeLessThan(0.7);
    await tap(page, 'result.save');
    await tap(page, 'history.row');
    await expect(page.getByTestId('measurement.method')).toContainText(way);
  });
}
