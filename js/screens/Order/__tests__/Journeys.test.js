import {fireEvent, screen} from '@testing-library/react-native';
import {makePrescription, makeProfile} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {scanFace} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {selectActiveProfile, selectMeasurements} from '../../../state';
import {newPhone, shareReport} from '../../Report/__tests__/support';

const kim = makeProfile({name: 'Kim'});

async function start(eye) {
  newPhone();
  const prescription = makePrescription({profileId: kim.id, expiryDate: '2999-01-01', rightEye: eye, leftEye: eye});
  seedPhone({profiles: [makeProfile(), kim], prescriptions: [prescription]});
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
