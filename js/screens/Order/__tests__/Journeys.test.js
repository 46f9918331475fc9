import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {scanFace} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {inDays, pickDate, pickPhoto} from '../../../../test/vaultUser';
import {selectActiveProfile, selectMeasurements} from '../../../state';
import {newPhone, shareReport} from '../../Report/__tests__/support';

const kim = makeProfile({name: 'Kim'});

async function start(eye, measurements = []) {
  newPhone();
  const prescription = makePrescription({profileId: kim.id, expiryDate: '2999-01-01', rightEye: eye, leftEye: eye});
  seedPhone({profiles: [makeProfile(), kim], prescriptions: [prescription], measurements});
  await renderApp({onboarded: false, premium: true});
}

async function openKimsOrder() {
  await press('home.order');
  await press('order.profile');
  await press(`order.profile.${kim.id}`);
}

async function expectOnlyKimMeasured() {
  const state = await storedState();
  expect(selectActiveProfile(state).name).toBe('Me');
  expect(new Set(selectMeasurements(state).map(({profileId}) => profileId))).toEqual(new Set([kim.id]));
}

test('"Measure now" in a child\'s report comes back to that report', async () => {
  await start({sph: -1});
  await press('home.report');
  await press('report.profile');
  await fireEvent.press(screen.getByRole('radio', {name: /Kim/}));
  await press('report.measure');
  await scanFace({pdMm: 54});
  await press('result.save');
  expect((await shareReport()).text).toMatch(/Name Kim.*Both eyes \(OU\) 5[345]\.\d mm/);
  await expectOnlyKimMeasured();
});

test('strong lenses lead from no PD, through a scan and a calibration, to one that is close enough', async () => {
  await start({sph: -7});
  await openKimsOrder();
  await press('order.remedy');
  await scanFace({pdMm: 60});
  await press('result.save');
  expect(await find('order.verdict')).toHaveTextContent(/not close enough/);

  await press('order.remedy');
  await type('calibration.knownPd', '61');
  await press('calibration.scanKnown');
  await scanFace({pdMm: 60});
  await press('review.save');
  expect(await find('order.farPd')).toHaveTextContent('61.0 mm');
  expect(await find('order.verdict')).toHaveTextContent(/which is close enough/);
  expect(screen.queryByTestId('order.remedy')).toBeNull();
  await expectOnlyKimMeasured();
});

test("progressives lead from an optician's total, through one scan, to each eye's PD", async () => {
  await start({sph: -1, add: 2}, [makeTypedPd({profileId: kim.id, farPdMm: 61, rightPdMm: null, leftPdMm: null})]);
  await openKimsOrder();
  expect(await find('order.verdict')).toHaveTextContent(/still need each eye's PD/);

  await press('order.remedy');
  await press('calibration.scanKnown');
  await scanFace({pdMm: 60});
  await press('review.save');
  expect(await find('order.rightPd')).toHaveTextContent('30.5 mm');
  expect(await find('order.farPd')).toHaveTextContent('61.0 mm');
  expect(await find('order.verdict')).toHaveTextContent(/is close enough for progressive lenses/);
  expect(screen.queryByTestId('order.remedy')).toBeNull();
});

test('a child who is added on Measure is the one measured', async () => {
  await start({sph: -1});
  await press('home.measure');
  await press('measure.who');
  await press('switcher.add');
  await type('name.field', 'Noa');
  await press('name.save');
  await waitFor(() => expect(screen.getByTestId('measure.who.name')).toHaveTextContent(/Noa/));
  await scanFace({pdMm: 54});
  await press('result.save');
  expect(await screen.findAllByText(/Noa.*·/)).toHaveLength(1);
  expect(selectActiveProfile(await storedState()).name).toBe('Me');
});

test('Back asks before it drops a Result that has just been calibrated', async () => {
  await start({sph: -1});
  await press('home.measure');
  await scanFace({pdMm: 60});
  await press('result.improve');
  await type('calibration.knownPd', '61');
  await press('calibration.scanKnown');
  await scanFace({pdMm: 60});
  await press('review.save');
  await find('result.save');
  await press('bar.back');
  await press('confirm.no');
  await press('result.save');
  await find('history.search');
  await press('bar.back');
  expect(await find('home.farPd')).toHaveTextContent('61.0 mm');
});

test("a prescription added from Home's next step leads back to Home, and on to an order", async () => {
  newPhone();
  seedPhone({measurements: [makeTypedPd()]});
  await renderApp({onboarded: false, premium: true});
  await press('home.next');
  await pickPhoto('front');
  await pickDate('expiryDate', inDays(365));
  await press('editor.save');
  await find('home.expiry');
  await press('home.next');
  expect(await find('order.origin')).toHaveTextContent(/62\.0 mm.*The near PD is worked out from the far PD/);
});

test("a child's PD from two years ago is measured again before an order", async () => {
  newPhone();
  const measuredOn = inDays(-730);
  seedPhone({
    profiles: [makeProfile({birthDate: inDays(-3650)})],
    measurements: [
      makeTypedPd({measuredOn, takenAt: `${measuredOn}T12:00:00.000Z`, farPdMm: 56, rightPdMm: 28, leftPdMm: 28}),
    ],
    prescriptions: [makePrescription({expiryDate: '2999-01-01', rightEye: {sph: -1}, leftEye: {sph: -1}})],
  });
  await renderApp({onboarded: false, premium: true});
  expect(await find('home.verdict')).toHaveTextContent(/over a year old/);
  expect(screen.queryByTestId('home.next')).toBeNull();
  await press('home.report');
  expect((await shareReport()).text).toMatch(/over a year old/);
  await press('bar.back');
  await press('home.order');
  expect(await find('order.verdict')).toHaveTextContent(/over a year old/);

  await press('order.remedy');
  await scanFace({pdMm: 58});
  await press('result.save');
  expect(await find('order.farPd')).toHaveTextContent(/5[78]\.\d mm/);
  expect(await find('order.verdict')).toHaveTextContent(/which is close enough/);
});
