import {readFileSync, readdirSync} from 'node:fs';
import {join, resolve} from 'node:path';
import sharp from 'sharp';
import {distanceBetween} from '../../js/domain/optics/Pd';
import {buyPremium, expect, finishOnboarding, tap} from '../support/app';
import {answerGaze, expectNeverReady, photoClip, scan, shownMm, test} from '../support/feeds';

const FOLDER = resolve(process.env.FACES ?? join(__dirname, '../../../shared/faces'));
/** People of the Face Research Lab London Set whose heads are within 2° of straight. */
const STRAIGHT = ['007', '009', '013', '018', '022', '025', '027', '034', '037', '066'];
/** The labels carry about 1 mm of noise themselves. */
const LABEL_TOLERANCE_MM = 3.5;

const records = JSON.parse(readFileSync(join(FOLDER, 'faces.json'), 'utf8'));
const neutral = (person) => records.find((record) => record.person === person && record.kind === 'neutral');

/** A 3:4 crop round the eyes. At four pupil distances wide, the face fills about 55% of it. */
async function framed(file, {pupils}, pupilDistances = 4) {
  const path = join(FOLDER, file);
  const photo = await sharp(path).metadata();
  const width = Math.round(Math.min(pupilDistances * distanceBetween(...pupils), photo.height * 0.75));
  const height = Math.floor((width * 4) / 3);
  const within = (value, max) => Math.round(Math.max(0, Math.min(max, value)));
  const left = within((pupils[0].x + pupils[1].x - width) / 2, photo.width - width);
  const top = within((pupils[0].y + pupils[1].y) / 2 - 0.45 * height, photo.height - height);
  return {file: path, crop: {left, top, width, height}};
}

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await finishOnboarding(page);
});

for (const person of STRAIGHT) {
  test(`face ${person} is measured, saved, and still there after a reload`, async ({page, camera}) => {
    const {file, labels} = neutral(person);
    await camera.play(await photoClip(await framed(file, labels)));
    await buyPremium(page);
    await tap(page, 'home.measure');
    await scan(page, 'result.gaze.far');
    // A photo shows no change of gaze, so the app must ask. Its sitter was looking at a distant camera.
    await answerGaze(page, 'far');
    const farMm = await shownMm(page, 'result.farPd');
    expect(Math.abs(farMm - labels.farPdMm)).toBeLessThan(LABEL_TOLERANCE_MM);

    await tap(page, 'result.save');
    await page.getByTestId('history.row').waitFor();
    await page.reload();
    await tap(page, 'home.history');
    await expect(page.getByTestId('history.row')).toContainText(farMm.toFixed(1));
  });
}

for (const name of readdirSync(join(FOLDER, 'turned'))) {
  test(`turned face ${name} is never Ready`, async ({page, camera}) => {
    await camera.play(await photoClip(await framed(join('turned', name), neutral(name.slice(0, 3)).labels)));
    await tap(page, 'home.measure');
    await expectNeverReady(page, 'Look straight');
  });
}

test('two faces are never Ready', async ({page, camera}) => {
  const pair = STRAIGHT.slice(0, 2).map(neutral);
  await camera.play(await photoClip(...(await Promise.all(pair.map(({file, labels}) => framed(file, labels, 2.8))))));
  await tap(page, 'home.measure');
  await expectNeverReady(page, 'One face only');
});
