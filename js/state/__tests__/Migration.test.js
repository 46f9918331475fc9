import {chooseDocument} from '@react-native-documents/picker';
import {strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import {describePhones} from '../../../test/describePhones';
import {disk, fileBytes, putFile, resetDisk} from '../../../test/fakeDisk';
import {makeJpeg} from '../../../test/fakeJpeg';
import {photoPath, storedPhotoFiles} from '../../../test/seedPhone';
import {filesOf} from '../../domain/photos/PhotoFiles';
import {byCollection, COLLECTIONS, findById, photoNamesOf} from '../../domain/records/Records';
import {SCHEMAS} from '../../domain/records/schema';
import {ROOT_KEY} from '../../domain/records/StoredFormat';
import * as state from '..';
import {migrate} from '../Migrations';
import {idle, launch, saved, storedValues} from './support';
import version1 from './version1.json';
import version2 from './version2.json';

// Saved by the app's version 1.0.0. It holds what that allowed: a cylinder of 0 with an axis, two profiles whose names
// differ only in case, and a name that is invisible.
const VERSION_1_BACKUP = readFileSync(`${__dirname}/version1.zip`);
const backupEntries = unzipSync(VERSION_1_BACKUP);
const backedUp = JSON.parse(strFromU8(backupEntries['pupil-gauge.json']));

const recordsIn = (sample) => byCollection((name) => sample[`records/${name}/0`]);
const storedVersion = () => JSON.parse(storedValues().get(ROOT_KEY)).version;

function putSample(sample) {
  resetDisk();
  Object.entries(sample).forEach(([key, value]) => storedValues().set(key, JSON.stringify(value)));
  photoNamesOf(recordsIn(sample))
    .flatMap(filesOf)
    .forEach((file) => putFile(photoPath(file), makeJpeg()));
}

test.each([
  ['store', {settings: {}, ...recordsIn(version1)}],
  ['backup', backedUp],
])('each record of the version 1 %s migrates to just what its schema gives', async (_, old) => {
  const migrated = await migrate(old, 1);
  for (const name of COLLECTIONS) {
    expect(migrated[name]).toStrictEqual(old[name].map((record) => SCHEMAS[name].parse(record)));
    expect(migrated[name]).toMatchObject(old[name]);
  }
});

test('the version 2 sample opens whole, and is not written again', async () => {
  putSample(version2);
  const records = saved(await launch());
  expect(records.settings).toMatchObject(version2[ROOT_KEY].settings);
  for (const name of COLLECTIONS) {
    const stored = recordsIn(version2)[name];
    expect(stored.map(({id}) => findById(records[name], id))).toMatchObject(stored);
  }
  expect(disk.calls).not.toContain('setMany');
});

describePhones('version 1', () => {
  test('a store opens whole', async () => {
    putSample(version1);
    expect(saved(await launch())).toMatchObject({
      ...recordsIn(version1),
      settings: {...version1[ROOT_KEY].settings, notBackedUpSince: '2026-03-14T12:03:00.000Z'},
    });
    expect(storedPhotoFiles()).toHaveLength(4);
  });

  test('a store with shared and invisible names, and a stray axis, opens and can be edited', async () => {
    const pages = Object.fromEntries(COLLECTIONS.map((name) => [`records/${name}/0`, backedUp[name]]));
    putSample({...version1, ...pages});
    const store = await launch();
    expect(saved(store)).toMatchObject(byCollection((name) => backedUp[name]));
    const [, , twin] = backedUp.profiles;
    await store.dispatch(state.editProfile(twin.id, {name: twin.name, fullName: 'José Ruiz'}));
    await store.dispatch(state.setReminderIds({[backedUp.prescriptions[1].id]: ['a']}));
    const after = saved(await launch());
    expect(findById(after.profiles, twin.id)).toMatchObject({name: 'josé 👓', fullName: 'José Ruiz'});
    expect(after.prescriptions[1]).toMatchObject({rightEye: {cyl: 0, axis: 90}, reminderIds: ['a']});
  });

  test.each(['none', 'half', 'after'])('a kill at any call of the migration loses nothing (%s)', async (effect) => {
    const versionsLeft = new Set();
    for (let killAt = 0, calls = Infinity; killAt <= calls; killAt++) {
      putSample(version1);
      calls = 0;
      disk.intercept = () => {
        const call = calls++;
        if (call > killAt || (call === killAt && effect === 'none')) {
          throw new Error('The process has ended');
        }
        return call === killAt ? effect : undefined;
      };
      await state
        .openStore()
        .then((store) => store.dispatch(state.updateSettings({remindersOn: true})))
        .catch(() => {});
      await idle();
      disk.intercept = null;
      versionsLeft.add(storedVersion());
      expect(saved(await launch())).toMatchObject({...recordsIn(version1), settings: version1[ROOT_KEY].settings});
      expect(storedPhotoFiles()).toHaveLength(4);
    }
    expect([...versionsLeft]).toEqual([1, 2]);
  });

  test('a backup restores whole, with its twin names told apart', async () => {
    resetDisk();
    const store = await launch();
    await store.dispatch(state.finishOnboarding('Me'));
    chooseDocument(VERSION_1_BACKUP);
    await store.dispatch(state.restoreBackup());
    const {profiles, measurements, prescriptions} = saved(await launch());
    expect(profiles.map(({name}) => name)).toEqual(['Me', 'José 👓', 'josé 👓 (2)', '\u200b']);
    expect(profiles[1].calibration).toEqual({...backedUp.profiles[1].calibration, scaleError: null});
    expect(measurements).toMatchObject(backedUp.measurements);
    expect(prescriptions).toMatchObject(backedUp.prescriptions);
    expect(storedPhotoFiles()).toEqual([...backedUp.files].sort());
    backedUp.files.forEach((file) =>
      expect(fileBytes(photoPath(file))).toEqual(Buffer.from(backupEntries[`photos/${file}`])),
    );
  });
});
