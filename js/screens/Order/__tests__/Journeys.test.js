import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {makePrecisePd, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {scanFace} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {sweepCard} from '../../../../test/sweepCard';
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

const total = (farPdMm) => makeTypedPd({profileId: kim.id, farPdMm, rightPdMm: null, leftPdMm: null});

async function measurePrecisely(control, pdMm) {
  await press(control);
  await press('precise.start');
  await sweepCard({pdMm});
  await press('result.save');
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

test('strong lenses lead from no PD, through a scan and a precise measurement, to one that is close enough', async () => {
  await start({sph: -7});
  await openKimsOrder();
  await press('order.remedy');
  await scanFace({pdMm: 60});
  await press('result.save');
  expect(await find('order.verdict')).toHaveTextContent(/not close enough/);

  await measurePrecisely('order.remedy', 61);
  expect(await find('order.farPd')).toHaveTextContent(/6(0\.5|1\.[05]) mm/);
  await find('order.verdict.pass');
  expect(screen.queryByTestId('order.remedy')).toBeNull();
  await expectOnlyKimMeasured();
});

test("progressives lead from an optician's total, through the scans that the sheet asks for, to each eye's PD", async () => {
  await start({sph: -1, add: 2}, [total(68)]);
  await openKimsOrder();
  const [, asked] = /still need each eye's PD\. (\d) more scans/.exec((await find('order.verdict')).props.children);
  for (let count = 0; count < asked; count++) {
    expect(screen.queryByTestId('order.verdict.pass')).toBeNull();
    await press('order.remedy');
    await scanFace({pdMm: 66});
    expect(await find('result.verdict')).toHaveTextContent(/stays 68.0\smm/);
    await press('result.save');
    await find('order.share');
  }
  expect(await find('order.verdict.pass')).toHaveTextContent(/close enough for progressive lenses/);
  expect(await find('order.rightPd')).toHaveTextContent('34.0 mm');
  expect(await find('order.origin')).toHaveTextContent(/68.0 mm \(±1.0 mm\)/);
  expect(screen.queryByTestId('order.remedy')).toBeNull();
});

test('a mistyped PD is named on the PDF, and gives way to measuring again', async () => {
  await start({sph: -7}, [total(58), makePrecisePd({profileId: kim.id, farPdMm: 63.2})]);
  await openKimsOrder();
  await press('order.report');
  expect((await shareReport()).text).toMatch(/disagree.*58\.0.*63\.2/);
  await press('bar.back');
  await measurePrecisely('order.remedy', 63);
  await find('order.verdict.pass');
  expect(await find('order.farPd')).toHaveTextContent(/6(2\.5|3\.[05]) mm/);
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

test("a prescription added from Home's next step leads back to Home, and on to an order", async () => {
  newPhone();
  seedPhone({measurements: [makeTypedPd()]});
  await renderApp({onboarded: false, premium: true});
  await press('home.next');
  await pickPhoto('front');
  await pickDate('expiryDate', inDays(365));
  await press('editor.save');
  await find('home.expiry');
  await press('home.order');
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
  expect(await find('home.next')).toHaveAccessibleName('Measure precisely');
  await press('home.report');
  expect((await shareReport()).text).toMatch(/over a year old/);
  await press('bar.back');
  await press('home.order');
  expect(await find('order.verdict')).toHaveTextContent(/over a year old/);

  await measurePrecisely('order.remedy', 58);
  expect(await find('order.farPd')).toHaveTextContent(/5[78]\.\d mm/);
  expect(await find('order.verdict')).toHaveTextContent(/which is close enough/);
});
