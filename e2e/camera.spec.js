import {buyPremium, expect, finishOnboarding, tap} from './support/app';
import {answerGaze, drawnClip, expectStatus, scan, shownMm, test} from './support/feeds';

const trackStates = (page) => page.evaluate(() => window.tracks.map((track) => track.readyState));

test.beforeEach(async ({page}) => {
  // Notes every camera track, and holds it back while `window.prompting` is pending, as a permission prompt does.
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (request) => {
      const stream = await open(request);
      window.tracks.push(...stream.getTracks());
      await window.prompting;
      return stream;
    };
  });
  await page.goto('/');
  await finishOnboarding(page);
});

test('a landscape webcam is measured on its central part', async ({page, camera}) => {
  await camera.play(await drawnClip({width: 1920, height: 1080, distanceMm: 420}));
  await buyPremium(page);
  await tap(page, 'home.measure');
  await scan(page, 'result.gaze.phone');
  await answerGaze(page, 'phone');
  expect(Math.abs((await shownMm(page, 'result.farPd')) - 62.8)).toBeLessThanOrEqual(0.5);
});

test('the camera closes when the detector fails to load, when it is unplugged, and when left while opening', async ({
  page,
  camera,
}) => {
  await camera.play(await drawnClip({blink: true}));
  const trouble = page.getByTestId('measure.trouble');

  await page.route('**/face_mesh/*.data', (route) => route.abort());
  await tap(page, 'home.measure');
  await expect(trouble).toHaveText('The camera stopped');
  await expect.poll(() => trackStates(page)).toEqual(['ended']);

  await page.unrouteAll();
  await tap(page, 'measure.retry');
  await expectStatus(page, 'Open your eyes');
  await page.evaluate(() => window.tracks.at(-1).dispatchEvent(new Event('ended')));
  await expect(trouble).toHaveText('No camera found');

  await page.evaluate(() => {
    window.prompting = new Promise((resolve) => (window.allowCamera = resolve));
  });
  await tap(page, 'measure.retry');
  await expect.poll(() => trackStates(page)).toEqual(['ended', 'ended', 'live']);
  await tap(page, 'bar.back');
  await page.getByTestId('measure.screen').waitFor({state: 'detached'});
  await page.evaluate(() => window.allowCamera());
  await expect.poll(() => trackStates(page)).toEqual(['ended', 'ended', 'ended']);
});
