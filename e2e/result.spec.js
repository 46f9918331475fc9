import sharp from 'sharp';
import {buyPremium, expect, finishOnboarding, tap} from './support/app';
import {answerGaze, cardClip, drawnClip, scan, shownMm, test} from './support/feeds';
import {seedApp} from './support/seed';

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
  await answerGaze(page, 'phone');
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
  await tap(page, 'result.adjust');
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
  await page.mouse.move(from.x + 10, from.y, {steps: 20});
  await expect.poll(() => shownMm(page, 'result.adjusted')).toBeGreaterThan(scanned + 2);
  await page.mouse.up();
  const to = await centreOf(left);
  expect(Math.abs(to.x - from.x - 10)).toBeLessThan(2);
  await tap(page, 'result.done');
  expect(await shownMm(page, 'result.farPd')).toBeCloseTo((scanned * (to.x - other.x)) / (from.x - other.x), 0);
  await tap(page, 'result.accuracy');
  await expect(page.getByTestId('result.method')).toContainText('adjusted by hand');

  await tap(page, 'result.adjust');
  await tap(page, 'result.reset');
  await tap(page, 'result.done');
  expect(await shownMm(page, 'result.farPd')).toBe(scanned);
});

test.describe('on a small touch screen', () => {
  test.use({viewport: {width: 375, height: 667}, hasTouch: true, isMobile: true});

  async function swipe(page, from, byY) {
    const browser = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', {type, touchPoints});
    await touch('touchStart', from);
    for (let step = 1; step <= 10; step++) {
      await touch('touchMove', {x: from.x, y: from.y + (byY * step) / 10});
    }
    await touch('touchEnd');
  }

  test('the person, the value, its error, the headset setting and both actions show without scrolling', async ({
    page,
    camera,
  }) => {
    await openResult({page, camera});
    for (const part of ['profile', 'farPd', 'nearPd', 'error', 'rightPdError', 'headset', 'improve', 'save']) {
      await expect(page.getByTestId(`result.${part}`)).toBeInViewport({ratio: 1});
    }
  });

  test("a new user's headset setting takes seven taps, and no scroll", async ({page, camera}) => {
    await camera.play(await drawnClip());
    await page.goto('');
    await finishOnboarding(page);
    await tap(page, 'home.measure');
    await scan(page);
    await answerGaze(page, 'phone');
    await expect(page.getByTestId('result.headset')).toBeInViewport({ratio: 1});
    await tap(page, 'result.headset');
    for (const part of ['quest3.setting', 'pico4.setting', 'precise']) {
      await expect(page.getByTestId(`result.headset.${part}`)).toBeInViewport({ratio: 1});
    }
  });

  test('a scroll that starts on an eye moves no marker, until the user chooses to adjust', async ({page, camera}) => {
    await openResult({page, camera});
    const scanned = await shownMm(page, 'result.farPd');
    const strip = page.getByTestId('result.photo').locator('svg').nth(1);
    await strip.evaluate((element) => element.scrollIntoView({block: 'center'}));
    const eye = strip.locator('path').first();
    const before = await centreOf(eye);
    await swipe(page, before, -80);
    await expect.poll(async () => (await centreOf(eye)).y).toBeLessThan(before.y - 40);
    expect(await shownMm(page, 'result.farPd')).toBe(scanned);

    await tap(page, 'result.adjust');
    await swipe(page, await centreOf(page.getByTestId('result.grip.rightPupil')), -40);
    await expect(page.getByTestId('result.stray')).toBeVisible();
  });
});

test.describe('in Arabic', () => {
  test.use({locale: 'ar'});

  test("each eye's chip lies under that eye", async ({page, camera}) => {
    await camera.play(await drawnClip());
    await seedApp(page);
    await page.goto('');
    await tap(page, 'home.measure');
    await page.getByTestId('measure.capture').click({timeout: 90000});
    await page.getByTestId('result.adjust').click({timeout: 90000});
    for (const name of ['rightPupil', 'leftPupil']) {
      const [eye, chip] = await Promise.all(
        ['grip', 'tool'].map((part) => centreOf(page.getByTestId(`result.${part}.${name}`))),
      );
      expect(Math.abs(eye.x - chip.x)).toBeLessThan(40);
    }
  });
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

test('Improve accuracy ends on the true PD, which is the one that is saved', async ({page, camera}) => {
  await openResult({page, camera}, PERSON);
  expect(await shownMm(page, 'result.farPd')).toBeGreaterThan(TRUE_PD_MM + 3);

  await tap(page, 'result.improve');
  await camera.play(await cardClip(PERSON));
  await tap(page, 'precise.start');
  await page.getByTestId('result.save').filter({visible: true}).click({timeout: 90000});
  await expect(page.getByTestId('history.row')).toHaveCount(1);
  await tap(page, 'history.row');
  expect(Math.abs((await shownMm(page, 'measurement.farPd')) - TRUE_PD_MM)).toBeLessThanOrEqual(0.5);
});
