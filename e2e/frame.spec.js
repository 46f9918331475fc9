import {makePrescription, makeTypedPd} from '../test/records';
import {buyPremium, expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

const SLOW = {timeout: 90000};
const EYE = {sph: -6.5, add: 2};

async function openFramePage(page) {
  await seedApp(page, {
    measurements: [makeTypedPd({farPdMm: 63, rightPdMm: 31, leftPdMm: 32})],
    prescriptions: [makePrescription({rightEye: EYE, leftEye: EYE})],
  });
  await page.goto('./');
  await buyPremium(page);
  await tap(page, 'home.order');
  await tap(page, 'order.frame');
}

test('a marking typed key by key is drawn to scale, and is there after a reload', async ({page}) => {
  await openFramePage(page);
  await page.getByTestId('frame.size').pressSequentially('54□18-145');
  await expect(page.getByTestId('frame.offset')).toHaveText('5.0 mm');
  const [drawing, right, left] = await Promise.all(
    ['drawing', 'pupil.right', 'pupil.left'].map((id) => page.getByTestId(`frame.${id}`).boundingBox()),
  );
  expect((150 * (left.x - right.x)) / drawing.width).toBeCloseTo(63, 0);

  await tap(page, 'frame.done');
  await expect(page.getByTestId('order.frame')).toContainText('54-18-145');
  await page.reload();
  await tap(page, 'home.order');
  await tap(page, 'order.frame');
  await expect(page.getByTestId('frame.size')).toHaveValue('54-18-145');
});

test('the sample face is scanned in its frame, and its heights stay a sample', async ({page}) => {
  test.slow();
  await page.setViewportSize({width: 375, height: 667});
  await openFramePage(page);
  for (const control of ['frame.fitting', 'fitting.measure', 'measure.sample']) {
    await tap(page, control);
  }
  await page.getByTestId('measure.capture').click(SLOW);
  await page.getByTestId('fitting.upright').click(SLOW);
  await expect(page.getByTestId('fitting.review.save')).toBeDisabled();
  // The lines start about 4 mm below this frame's lenses.
  for (const line of ['rightBottom', 'leftBottom']) {
    await tap(page, `fitting.markers.tool.${line}`);
    await page.getByTestId('fitting.markers.nudge.up').click({clickCount: 10});
  }
  await tap(page, 'fitting.review.save');
  for (const side of ['right', 'left']) {
    await expect(page.getByTestId(`fitting.${side}`)).toHaveValue(/^2[01]\.\d$/);
  }
  await expect(page.getByTestId('fitting.screen').getByTestId('fitting.error')).toContainText('sample face');
});
