import {drawFace} from '../js/sample/DrawnFace';
import {SWEEP_MM, WITH_CARD} from '../js/sample/Sweep';
import {CORNERS, cardRegionOf, guessCorners} from '../js/domain/precise/HandCorners';
import {expect, finishOnboarding, tap} from './support/app';
import {cardClip, expectStatus, shownMm, test} from './support/feeds';

const SLOW = {timeout: 90000};

async function startCard(page) {
  await page.goto('');
  await finishOnboarding(page);
  for (const testId of ['home.settings', 'settings.profiles', 'profiles.improve', 'calibration.scanCard']) {
    await tap(page, testId);
  }
}

/** Drags each corner from the app's first guess to where the card was drawn. */
async function placeCorners(page, face) {
  const {width, height, truth} = drawFace({...WITH_CARD, distanceMm: SWEEP_MM.far, gaze: 'phone', ...face});
  const eyes = {rightPupil: truth.pupils[0], leftPupil: truth.pupils[1]};
  const region = cardRegionOf({...eyes, photo: {width, height}});
  const strip = page.getByTestId('review.strip');
  for (const [index, guess] of guessCorners(eyes).entries()) {
    await expect(page.getByTestId('review.save')).toBeDisabled();
    const grip = page.getByTestId(`review.grip.${CORNERS[index]}`);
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

test('the sample face demonstrates the sweep, and its iris cannot be saved', async ({page}) => {
  await startCard(page);
  await tap(page, 'measure.sample');
  await expectStatus(page, 'Stretch your arm');
  await page.getByTestId('review.iris').waitFor(SLOW);

  expect(Math.abs((await shownMm(page, 'review.iris')) - 11.7)).toBeLessThan(0.11);
  await expect(page.getByTestId('review.error')).toContainText('within 1.5 mm');
  await expect(page.getByTestId('review.sample')).toBeVisible();
  await expect(page.getByTestId('review.save')).toBeDisabled();
});

test('a card that is not found is placed by hand, and a scan follows', async ({page, camera}) => {
  // The finder takes square corners for print.
  const face = {irisMm: 11, card: {...WITH_CARD.card, x: 5, cornerMm: 0}};
  await camera.play(await cardClip(face));
  await startCard(page);
  await page.getByTestId('review.loupe').waitFor(SLOW);
  await placeCorners(page, face);

  expect(Math.abs((await shownMm(page, 'review.iris')) - 11)).toBeLessThan(0.21);
  await expect(page.getByTestId('review.error')).toContainText(/within 2(\.[05])?\u00a0mm/);
  await tap(page, 'review.save');
  await page.getByTestId('measure.capture').waitFor();
});

test('a business card is refused by the finder, and again when placed by hand', async ({page, camera}) => {
  const face = {card: {...WITH_CARD.card, sizeMm: [88.9, 50.8], cornerMm: 0}};
  await camera.play(await cardClip(face));
  await startCard(page);
  await page.getByTestId('review.loupe').waitFor(SLOW);
  await placeCorners(page, face);

  await expect(page.getByTestId('review.problem')).toContainText('business card');
  await expect(page.getByTestId('review.save')).toBeDisabled();
});
