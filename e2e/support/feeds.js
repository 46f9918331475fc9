import {mkdtemp, rename, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {drawFace} from '../../js/sample/DrawnFace';
import {SWEEP_MM, WITH_CARD} from '../../js/sample/Sweep';
import {renderRgb} from '../../tools/face/render';
import {chromiumOptions} from '../../tools/findChromium';
import {test as base, expect, tap} from './app';

const PHOTO_FRAME = {width: 960, height: 1280};
/** Loading the detector and 15 frames, on a slow machine that is busy with other tests. */
const SCAN_TIMEOUT_MS = 90000;

/** One frame of a y4m clip: studio-range BT.601, with colour at half size. */
function toYuv420({data, width, height}) {
  const area = width * height;
  const planes = Buffer.alloc(area * 1.5);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = 3 * (y * width + x);
      const [r, g, b] = [data[at], data[at + 1], data[at + 2]];
      planes[y * width + x] = 16.5 + 0.2568 * r + 0.5041 * g + 0.0979 * b;
      if (x % 2 === 0 && y % 2 === 0) {
        const half = (y * width) / 4 + x / 2;
        planes[area + half] = 128.5 - 0.1482 * r - 0.291 * g + 0.4392 * b;
        planes[area * 1.25 + half] = 128.5 + 0.4392 * r - 0.3678 * g - 0.0714 * b;
      }
    }
  }
  return planes;
}

function clipOf(pictures) {
  const header = `YUV4MPEG2 W${pictures[0].width} H${pictures[0].height} F15:1 Ip A1:1 C420jpeg\n`;
  return Buffer.concat([Buffer.from(header), ...pictures.flatMap((each) => [Buffer.from('FRAME\n'), toYuv420(each)])]);
}

/** The drawn face with a little sensor noise. A clip cannot obey a prompt, so its eyes stay on the phone. */
export async function drawnClip(options = {}) {
  const drawing = drawFace({gaze: 'phone', ...options});
  return clipOf(await Promise.all([1, 2, 3].map((seed) => renderRgb(drawing, {blur: 0.6, noise: 1.5, seed}))));
}

/** The drawn face at arm's length, with a card on its forehead. It never comes near, so both holds are taken there. */
export const cardClip = (options = {}) => drawnClip({...WITH_CARD, distanceMm: SWEEP_MM.far, ...options});

/** A still clip of photos side by side, each {file, crop: {left, top, width, height}}. */
export async function photoClip(...photos) {
  const {height} = PHOTO_FRAME;
  const width = PHOTO_FRAME.width / photos.length;
  const parts = await Promise.all(
    photos.map(async ({file, crop}, index) => ({
      input: await sharp(file)
        .extract(crop)
        .resize(width, height, {fit: 'contain', background: 'white'})
        .png()
        .toBuffer(),
      left: index * width,
      top: 0,
    })),
  );
  const canvas = sharp({create: {...PHOTO_FRAME, channels: 3, background: 'white'}});
  return clipOf([{...PHOTO_FRAME, data: await canvas.composite(parts).removeAlpha().raw().toBuffer()}]);
}

/**
 * The app's `test`, in a Chromium whose camera plays a file. `await camera.play(clip)` sets what it shows the next
 * time that it is opened; until then there is no camera.
 */
export const test = base.extend({
  clipFile: [
    async ({}, run) => {
      const folder = await mkdtemp(join(tmpdir(), 'pupil-gauge-feed-'));
      await run(join(folder, 'camera.y4m'));
      await rm(folder, {recursive: true});
    },
    {scope: 'worker'},
  ],
  launchOptions: [
    ({clipFile}, run) => {
      const options = chromiumOptions();
      const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${clipFile}`];
      return run({...options, args: [...(options.args ?? []), ...camera]});
    },
    {scope: 'worker'},
  ],
  permissions: ['camera'],
  camera: async ({clipFile}, run) => {
    await run({
      async play(clip) {
        // A camera that is still open has the old file mapped, so it must not be written over.
        await writeFile(`${clipFile}.next`, clip);
        await rename(`${clipFile}.next`, clipFile);
      },
    });
    await rm(clipFile, {force: true});
  },
});

export const expectStatus = (page, status) =>
  expect(page.getByTestId('measure.status').filter({visible: true})).toHaveText(status, {timeout: SCAN_TIMEOUT_MS});

/** On a Scanner: waits for Ready, taps Capture, and waits for the element that follows. */
export async function scan(page, nextTestId = 'result.save') {
  await expectStatus(page, 'Ready');
  await tap(page, 'measure.capture');
  await page.getByTestId(nextTestId).waitFor({timeout: SCAN_TIMEOUT_MS});
}

/** On a Result that asks where the eyes looked, with no answer chosen and no value shown: gives the answer. */
export async function answerGaze(page, gaze) {
  await expect(page.getByTestId('result.gaze.far')).not.toBeChecked();
  await expect(page.getByTestId('result.gaze.phone')).not.toBeChecked();
  await expect(page.getByTestId('result.farPd')).toHaveCount(0);
  await tap(page, `result.gaze.${gaze}`);
  await page.getByTestId('result.farPd').waitFor();
}

/** Waits for a status, then watches for longer than Ready takes. */
export async function expectNeverReady(page, status, watchMs = 6000) {
  await expectStatus(page, status);
  const everReady = await page.getByTestId('measure.screen').evaluate(
    (screen, ms) =>
      new Promise((resolve) => {
        const part = (name) => screen.querySelector(`[data-testid="measure.${name}"]`);
        const check = () => (part('status').textContent === 'Ready' || !part('capture').disabled) && resolve(true);
        new MutationObserver(check).observe(screen, {
          subtree: true,
          attributes: true,
          characterData: true,
          childList: true,
        });
        check();
        setTimeout(() => resolve(false), ms);
      }),
    watchMs,
  );
  expect(everReady).toBe(false);
}

/** The millimetres that an element shows. */
export const shownMm = async (page, testId) =>
  Number((await page.getByTestId(testId).textContent()).match(/[\d.]+/)[0]);
