import sharp from 'sharp';
import {drawFace} from '../js/sample/DrawnFace';
import {SWEEP_MM, WITH_CARD} from '../js/sample/Sweep';
import {CORNERS, cardRegionOf, guessCorners} from '../js/domain/precise/HandCorners';
import {buyPremium, expect, finishOnboarding, tap} from './support/app';
import {cardClip, expectStatus, shownMm, test} from './support/feeds';

const SLOW = {timeout: 90000};

async function startCard(page) {
  await page.goto('');
  await finishOnboarding(page);
  await buyPremium(page);
  for (const testId of ['home.measure', 'measure.precise', 'precise.start']) {
    await tap(page, testId);
  }
}

/** Drags each corner from the app's first guess to where the card was drawn. */
async function placeCorners(page, face) {
  const {width, height, truth} = drawFace({...WITH_CARD, distanceMm: SWEEP_MM.far, gaze: 'phone', ...face});
  const eyes = {rightPupil: truth.pupils[0], leftPupil: truth.pupils[1]};
  const region = cardRegionOf({...eyes, photo: {width, height}});
  const strip = page.getByTestId('result.strip');
  for (const [index, guess] of guessCorners(eyes).entries()) {
    await expect(page.getByTestId('result.done')).toHaveCount(0);
    const grip = page.getByTestId(`result.grip.${CORNERS[index]}`);
    await grip.scrollIntoViewIfNeeded();
    const scale = (await strip.boundingBox()).width / region.width;
    const box = await grip.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const corner = truth.card.corners[index];
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + 1, y);
    await page.mouse.move(x + 1 + (corner.x - guess.x) * scale, y + (corner.y - guess.y) * scale, {steps: 4});
    await page.mouse.up();
  }
}

test('the sample face goes from Precise measurement to a Result of its PD', async ({page}) => {
  await startCard(page);
  await tap(page, 'measure.sample');
  await expectStatus(page, 'Stretch your arm');
  await page.getByTestId('result.farPd').waitFor(SLOW);

  expect(Math.abs((await shownMm(page, 'result.farPd')) - 62.8)).toBeLessThanOrEqual(0.5);
  expect(await shownMm(page, 'result.error')).toBeLessThanOrEqual(1.5);
  await expect(page.getByTestId('result.sample')).toBeVisible();
  await expect(page.getByTestId(/^result\.(gaze\.far|widened)$/)).toHaveCount(0);
});

test('the saved photo is the band of the eyes, with none of the card', async ({page, camera}) => {
  await camera.play(await cardClip());
  await startCard(page);
  await page.getByTestId('result.farPd').waitFor(SLOW);
  await tap(page, 'result.save');
  await tap(page, 'history.row');
  const source = await page.getByTestId('measurement.photo').locator('img').getAttribute('src');
  const {width, height} = await sharp(Buffer.from(source.split(',')[1], 'base64')).metadata();

  const {truth} = drawFace({...WITH_CARD, distanceMm: SWEEP_MM.far, gaze: 'phone'});
  const [right, left] = truth.pupils;
  const cardBottom = Math.max(...truth.card.corners.map(({y}) => y));
  expect(width).toBeGreaterThan(left.x - right.x);
  expect(height / 2).toBeLessThan(right.y - cardBottom);
});

test('a card that is not found is placed by hand, with a wider error', async ({page, camera}) => {
  // The finder takes square corners for print.
  const face = {irisMm: 11, card: {...WITH_CARD.card, x: 5, cornerMm: 0}};
  await camera.play(await cardClip(face));
  await startCard(page);
  await page.getByTestId('result.loupe').waitFor(SLOW);
  await placeCorners(page, face);

  await tap(page, 'result.done');
  const errorMm = await shownMm(page, 'result.error');
  expect(Math.abs((await shownMm(page, 'result.farPd')) - 62.8)).toBeLessThan(1.2);
  expect(errorMm).toBeGreaterThan(1.5);
  expect(errorMm).toBeLessThanOrEqual(2.5);
});

test('a business card is refused by the finder, and again when placed by hand', async ({page, camera}) => {
  const face = {card: {...WITH_CARD.card, sizeMm: [88.9, 50.8], cornerMm: 0}};
  await camera.play(await cardClip(face));
  await startCard(page);
  await page.getByTestId('result.loupe').waitFor(SLOW);
  await placeCorners(page, face);

  await expect(page.getByTestId('result.refused')).toContainText('business card');
  await expect(page.getByTestId('result.done')).toHaveCount(0);
});
