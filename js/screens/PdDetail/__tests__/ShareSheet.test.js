import bidiFactory from 'bidi-js';
import {fakeShare} from 'react-native-share';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile} from '../../../../test/records';
import {press, renderApp} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';

async function openSheet(records) {
  resetDisk();
  fakeShare.reset();
  const prescriptions = [
    makePrescription({expiryDate: '2999-01-01'}),
    makePrescription({issueDate: null, expiryDate: '2021-01-01', rightEye: {sph: -9}}),
  ];
  seedPhone({prescriptions, measurements: [makeMeasurement()], ...records});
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

test("someone else's PD goes with their own name and glasses, and not their newer contact lenses", async () => {
  const kim = makeProfile({name: 'Kim'});
  const paper = (sph, more) => makePrescription({expiryDate: '2999-01-01', rightEye: {sph}, ...more});
  await openSheet({
    profiles: [makeProfile(), kim],
    prescriptions: [
      paper(-1),
      paper(-6, {profileId: kim.id, issueDate: '2020-01-01'}),
      paper(-5.5, {profileId: kim.id, issueDate: '2020-06-01', kind: 'contacts'}),
    ],
    measurements: [makeMeasurement({profileId: kim.id})],
  });
  await press('share.send');
  expect(fakeShare.sheets[0].message).toMatch(/^Kim\n\nGlasses\nRight \(OD\): Sph -6\.00\n.*Far PD: 63\.0 mm/s);
});

test('under a right-to-left name, the powers still read in order', async () => {
  await openSheet({profiles: [makeProfile({fullName: 'مريم'})]});
  await press('share.send');
  const line = fakeShare.sheets[0].message.split('\n').find((text) => text.includes('Sph'));
  const bidi = bidiFactory();
  expect(bidi.getReorderedString(line, bidi.getEmbeddingLevels(line, 'rtl'))).toContain(
    'Right (OD): Sph -1.25, Cyl -0.50, Axis 90°',
  );
});
