import {buyPremium, expect, finishOnboarding, tap} from './support/app';
import {answerGaze, drawnClip, expectStatus, scan, shownMm, test} from './support/feeds';

const trackStates = (page) => page.evaluate(() => window.tracks.map((track) => track.readyState));

test.beforeEach(async ({page}) => {
  // Notes every camera track, and holds it back while `window.prompting` is pending, as a permission prompt does.
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (request) => {
      window.facingMode = request.video.facingMode;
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
  // The detector is fetched as the app starts.
  await page.reload();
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

test('the back camera is not mirrored, asks about the gaze, and keeps right and left', async ({page, camera}) => {
  await camera.play(await drawnClip({rightPdMm: 29.5, leftPdMm: 33.5}));
  await buyPremium(page);
  await tap(page, 'home.measure');
  const preview = page.getByTestId('camera.preview').locator('video');
  await expect(preview).toHaveCSS('scale', '-1 1');
  await tap(page, 'measure.switchCamera');
  await expect(preview).toHaveCSS('scale', 'none');
  expect(await page.evaluate(() => window.facingMode)).toBe('environment');

  await scan(page, 'result.gaze.phone');
  await answerGaze(page, 'phone');
  expect(Math.abs((await shownMm(page, 'result.rightPd')) - 29.5)).toBeLessThanOrEqual(1);
  expect(Math.abs((await shownMm(page, 'result.leftPd')) - 33.5)).toBeLessThanOrEqual(1);
});

test('a stream that freezes is said to have stopped', async ({page, camera}) => {
  await camera.play(await drawnClip({blink: true}));
  await tap(page, 'home.measure');
  await expectStatus(page, 'Open your eyes');
  await page
    .getByTestId('camera.preview')
    .locator('video')
    .evaluate((video) => video.pause());
  await expect(page.getByTestId('measure.trouble')).toHaveText('The camera stopped', {timeout: 30000});
  expect(await trackStates(page)).toEqual(['ended']);
});

test('only a local voice speaks, and a tap on the picture captures', async ({page, camera}) => {
  await page.evaluate(() => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    window.speechSynthesis.getVoices = () => [
      {name: 'server', lang: 'en-US', localService: false, default: true},
      {name: 'german', lang: 'de-DE', localService: true, default: false},
      {name: 'local', lang: 'en_GB', localService: true, default: false},
    ];
    window.speechSynthesis.speak = ({text, voice}) => window.spoken.push(`${voice.name}: ${text}`);
  });
  await camera.play(await drawnClip());
  await tap(page, 'home.measure');
  await expectStatus(page, 'Ready');
  const {x, y} = await page.getByTestId('measure.viewfinder').boundingBox();
  await page.mouse.click(x + 30, y + 30);
  await page.getByTestId('result.gaze.far').waitFor({timeout: 90000});
  const spoken = await page.evaluate(() => window.spoken);
  expect(spoken).toEqual(expect.arrayContaining(['local: Ready', 'local: Look far away', 'local: 2', 'local: Done']));
  expect(spoken.filter((line) => !line.startsWith('local: '))).toEqual([]);
});
