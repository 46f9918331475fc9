import AxeBuilder from '@axe-core/playwright';
import {makeMeasurement, makePrescription} from '../test/records';
import {buyPremium, expect, tap, test} from './support/app';
import {MIXED_NOTES, seenLeftToRight} from './support/readingOrder';
import {seedApp} from './support/seed';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function startWith(page, records) {
  await seedApp(page, records);
  await page.goto('./');
  await buyPremium(page);
}

test('a value is copied with a tap, and the whole order where the browser cannot share', async ({page}) => {
  await startWith(page, {
    measurements: [makeMeasurement({farPdMm: 62.6, rightPdMm: 30.1, leftPdMm: 32.5})],
    prescriptions: [makePrescription()],
  });
  await tap(page, 'home.order');
  await expect(page.getByTestId('order.farPd')).toHaveText('62.5 mm');
  expect((await new AxeBuilder({page}).include('[data-testid="order.screen"]').analyze()).violations).toEqual([]);
  await tap(page, 'order.rightSph');
  await expect.poll(() => clipboard(page)).toBe('-1.25');
  await tap(page, 'order.share');
  await expect.poll(() => clipboard(page)).toContain('Far PD: 62.5 mm\nRight eye PD (OD): 30.0 mm');
});

test('a toast lies above the footer, however many buttons that holds', async ({page}) => {
  const strong = makePrescription();
  strong.rightEye = strong.leftEye = {...strong.rightEye, sph: -7};
  await startWith(page, {measurements: [makeMeasurement()], prescriptions: [strong]});
  await tap(page, 'home.order');
  await tap(page, 'order.rightSph');
  const footer = page.getByTestId('order.screen').getByTestId('page.footer');
  await expect(footer.getByRole('button')).toHaveCount(2);
  const toast = page.getByRole('status').filter({hasText: '7.00'});
  const toastBottom = () => toast.boundingBox().then(({y, height}) => y + height);
  await expect.poll(toastBottom, {timeout: 3000}).toBeLessThan((await footer.boundingBox()).y);
});

for (const language of ['en', 'ar']) {
  test(`notes read as typed on screen, in ${language}`, async ({page}) => {
    await page.setViewportSize({width: 600, height: 900});
    const prescriptions = Object.keys(MIXED_NOTES).map((note) => makePrescription({note}));
    await startWith(page, {prescriptions, settings: {language}});
    await tap(page, 'home.vault');
    const seen = [];
    for (const index of prescriptions.keys()) {
      await page.getByTestId('vault.row').nth(index).click();
      seen.push(await seenLeftToRight(page.getByTestId('prescription.note')));
      await tap(page, 'bar.back');
      await page.getByTestId('prescription.note').waitFor({state: 'detached'});
    }
    expect(seen.sort()).toEqual(Object.values(MIXED_NOTES).sort());
  });
}
