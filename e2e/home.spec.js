import {addDays, dayOf} from '../js/domain/calendar/Days';
import {makeMeasurement, makePrecisePd, makePrescription, makeProfile, makeTypedPd} from '../test/records';
import {buyPremium, expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

test.use({viewport: {width: 375, height: 667}});

const inDays = (days) => addDays(dayOf(new Date()), days);
const child = makeProfile({name: 'Mia'});
const glasses = (eye, more) => makePrescription({rightEye: eye, leftEye: eye, expiryDate: inDays(300), ...more});

async function openHome(page, measurements, eye, more) {
  await seedApp(page, {
    profiles: [makeProfile(), child],
    measurements,
    prescriptions: [glasses(eye, more), glasses({sph: -1}, {profileId: child.id, expiryDate: inDays(-1)})],
  });
  await page.goto('./');
  await buyPremium(page);
}

async function expectInView(page) {
  for (const id of ['farPd', 'verdict', 'expiry', 'otherExpiry', 'measure', 'next', 'history', 'vault', 'settings']) {
    await expect(page.getByTestId(`home.${id}`)).toBeInViewport({ratio: 0.9});
  }
}

test("a small phone shows a progressive wearer's PD, glasses, next step and buttons at once", async ({page}) => {
  const scan = makeMeasurement({rightPdMm: 31, leftPdMm: 31.8});
  await openHome(page, [scan], {sph: -7.25, cyl: -1.75, axis: 180, add: 2.25}, {purpose: 'progressive'});
  await expectInView(page);
});

test('a disagreement, a long prescription and three expiries leave the tiles in view', async ({page}) => {
  const eye = {sph: -7.25, cyl: -1.75, axis: 180, add: 2.25};
  await seedApp(page, {
    profiles: [makeProfile(), child],
    measurements: [makeTypedPd({farPdMm: 58, rightPdMm: 29, leftPdMm: 29}), makePrecisePd()],
    prescriptions: [
      glasses(eye, {purpose: 'progressive'}),
      glasses(eye, {profileId: child.id, expiryDate: inDays(20), kind: 'contacts'}),
      glasses(eye, {profileId: child.id, expiryDate: inDays(-1)}),
      glasses(eye, {expiryDate: inDays(10), kind: 'contacts'}),
    ],
  });
  await page.goto('./');
  await buyPremium(page);
  await page.getByTestId('home.farPd').scrollIntoViewIfNeeded();
  for (const id of ['farPd', 'whichIsWrong', 'expiry', 'history', 'vault', 'settings']) {
    await expect(page.getByTestId(`home.${id}`)).toBeInViewport({ratio: 1});
  }
  await expect(page.getByTestId('home.otherExpiry')).toHaveCount(2);
});

test('a disagreement is in view with them, and stays settled after a reload', async ({page}) => {
  const mistyped = makeTypedPd({farPdMm: 58, rightPdMm: null, leftPdMm: null});
  await openHome(page, [mistyped, makePrecisePd()], {sph: -7});
  await expectInView(page);
  await tap(page, 'home.whichIsWrong');
  await tap(page, `wrongPd.${mistyped.id}`);
  await expect(page.getByTestId('home.farPd')).toHaveText('62.8 mm');
  await page.reload();
  await tap(page, 'home.order');
  await expect(page.getByTestId('order.verdict.pass')).toBeVisible();
});
