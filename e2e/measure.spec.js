import {buyPremium, expect, finishOnboarding, tap} from './support/app';
import {answerGaze, drawnClip, expectNeverReady, expectStatus, scan, shownMm, test} from './support/feeds';

const TRUE_PD_MM = 62.8;

const liveTracks = (page) => page.evaluate(() => window.tracks.filter((track) => track.readyState === 'live').length);

test.beforeEach(async ({page}) => {
  // Notes every camera track, and can refuse the next request as a browser does when another program has the camera.
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (request) => {
      if (window.isCameraBusy) {
        throw new DOMException('Could not start video source', 'NotReadableError');
      }
      const stream = await open(request);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  await page.goto('/');
  await finishOnboarding(page);
});

test('a face in the camera is measured, saved, and still there after a reload', async ({page, camera}) => {
  await camera.play(await drawnClip());
  await buyPremium(page);
  await tap(page, 'home.measure');
  await scan(page, 'result.gaze.phone');
  await answerGaze(page, 'phone');
  const farMm = await shownMm(page, 'result.farPd');
  expect(Math.abs(farMm - TRUE_PD_MM)).toBeLessThanOrEqual(0.5);
  expect(await liveTracks(page)).toBe(0);

  await tap(page, 'result.save');
  await page.getByTestId('history.row').waitFor();
  await page.reload();
  await tap(page, 'home.history');
  await expect(page.getByTestId('history.row')).toContainText(farMm.toFixed(1));
});

test('with no camera, the sample face looks away when asked and is measured', async ({page}) => {
  await buyPremium(page);
  await tap(page, 'home.measure');
  await expect(page.getByTestId('measure.trouble')).toHaveText('No camera found');
  await tap(page, 'measure.sample');
  await scan(page);

  await tap(page, 'result.accuracy');
  await expect(page.getByTestId('result.gaze.far')).toBeChecked();
  expect(Math.abs((await shownMm(page, 'result.farPd')) - TRUE_PD_MM)).toBeLessThanOrEqual(0.5);
});

test('a second face, and a turned head, are never Ready', async ({page, camera}) => {
  for (const [pose, status] of [
    [{secondFace: true}, 'One face only'],
    [{yaw: 20}, 'Look straight'],
  ]) {
    await camera.play(await drawnClip(pose));
    await tap(page, 'home.measure');
    await expectNeverReady(page, status);
    await tap(page, 'bar.back');
    await page.getByTestId('measure.screen').waitFor({state: 'detached'});
  }
});

test('a refused camera, a busy one, a hidden tab and leaving mid-countdown each end cleanly', async ({
  page,
  context,
  camera,
}) => {
  await camera.play(await drawnClip());
  await context.clearPermissions();
  await context.grantPermissions([]);
  await tap(page, 'home.measure');
  await expect(page.getByTestId('measure.trouble')).toHaveText('Camera access is off');
  await expect(page.getByText('beside the address bar')).toBeVisible();

  await context.grantPermissions(['camera']);
  await page.evaluate(() => (window.isCameraBusy = true));
  await tap(page, 'measure.retry');
  await expect(page.getByTestId('measure.trouble')).toHaveText('The camera is busy');
  await page.evaluate(() => (window.isCameraBusy = false));
  await tap(page, 'measure.retry');
  await expectStatus(page, 'Ready');

  // Each interruption follows the tap inside the page, since a slow test could otherwise miss the countdown.
  const captureThen = (interruption) =>
    page.evaluate(async (what) => {
      document.querySelector('[data-testid="measure.capture"]').click();
      await new Promise((resolve) => setTimeout(resolve));
      if (what === 'leave') {
        document.querySelector('[data-testid="measure.screen"] [data-testid="bar.back"]').click();
      } else {
        Object.defineProperty(document, 'visibilityState', {value: 'hidden', configurable: true});
        document.dispatchEvent(new Event('visibilitychange'));
      }
    }, interruption);

  await captureThen('hide');
  await expect.poll(() => liveTracks(page)).toBe(0);
  await page.evaluate(() => {
    delete document.visibilityState;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByTestId('measure.reason')).toHaveText('The scan was interrupted.');
  await expectStatus(page, 'Ready');

  await captureThen('leave');
  await page.getByTestId('measure.screen').waitFor({state: 'detached'});
  expect(await liveTracks(page)).toBe(0);
  await expect(page.getByTestId('home.measure')).toBeVisible();
});
