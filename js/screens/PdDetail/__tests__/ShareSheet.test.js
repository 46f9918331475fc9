import bidiFactory from 'bidi-js';
import {fakeShare} from 'react-native-share';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile} from '../../../../test/records';
import {press, renderApp} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';

async function openSheet(profile) {
  resetDisk();
  fakeShare.reset();
  const prescriptions = [
    makePrescription({expiryDate: '2999-01-01'}),
    makePrescription({issueDate: null, expiryDate: '2021-01-01', rightEye: {sph: -9}}),
  ];
  seedPhone({profiles: [makeProfile(profile)], prescriptions, measurements: [makeMeasurement()]});
  await renderApp({onboarded: false, premium: true});
  await press('home.history');
  await press('history.row');
  await press('measurement.share');
}

test("a PD goes with the person's current glasses, unless they are switched off", async () => {
  await openSheet();
  await press('share.send');
  await press('measurement.share');
  await press('share.prescription');
  await press('share.send');
  const [both, alone] = fakeShare.sheets.map(({message}) => message);
  expect(both).toMatch(/Right \(OD\): Sph -1\.25, Cyl -0\.50, Axis 90°.*Far PD: 63\.0 mm/s);
  expect(alone).toMatch(/^Me\n\nFar PD: 63\.0 mm/);
});

test('under a right-to-left name, the powers still read in order', async () => {
  await openSheet({fullName: 'مريم'});
  await press('share.send');
  const line = fakeShare.sheets[0].message.split('\n').find((text) => text.includes('Sph'));
  const bidi = bidiFactory();
  expect(bidi.getReorderedString(line, bidi.getEmbeddingLevels(line, 'rtl'))).toContain(
    'Right (OD): Sph -1.25, Cyl -0.50, Axis 90°',
  );
});
