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
import {idle, launch, restoreBytes, saved, storedValues} from './support';
import version1 from './version1.json';
import version2 from './version2.json';
import version3 from './version3.json';

// Saved by the app's version 1.0.0. It holds what that allowed: a cylinder of 0 with an axis, two profiles whose names
// differ only in case, and a name that is invisible.
const VERSION_1_BACKUP = readFileSync(`${__dirname}/version1.zip`);
const backupEntries = unzipSync(VERSION_1_BACKUP);
const manifestOf = (zip) => JSON.parse(strFromU8(unzipSync(zip)['pupil-gauge.json']));
const backedUp = manifestOf(VERSION_1_BACKUP);

// The version 2 sample, as the release that wrote that format backed it up.
const VERSION_2_BACKUP = readFileSync(`${__dirname}/version2.zip`);

const recordsIn = (sample) => byCollection((name) => sample[`records/${name}/0`]);
const storedVersion = () => JSON.parse(storedValues().get(ROOT_KEY)).version;

function putSample(sample) {
  resetDisk();
  Object.entries(sample).forEach(([key, value]) => storedValues().set(key, JSON.stringify(value)));
  photoNamesOf(recordsIn(sample))
    .flatMap(filesOf)
    .forEach((file) => putFile(photoPath(file), makeJpeg()));
}

function expectWhole(records, sample) {
  for (const name of COLLECTIONS) {
    const stored = recordsIn(sample)[name];
    expect(stored.map(({id}) => findById(records[name], id))).toMatchObject(stored);
  }
}

test.each([
  [1, 'store', {settings: {}, ...recordsIn(version1)}],
  [1, 'backup', backedUp],
  [2, 'store', {settings: {}, ...recordsIn(version2)}],
  [2, 'backup', manifestOf(VERSION_2_BACKUP)],
  [3, 'store', {settings: {}, ...recordsIn(version3)}],
])('each record of the version %i %s migrates to just what its schema gives', async (version, _, old) => {
  const migrated = await migrate(old, version);
  for (const name of COLLECTIONS) {
    expect(migrated[name]).toStrictEqual(old[name].map((record) => SCHEMAS[name].parse(record)));
    expect(migrated[name]).toMatchObject(old[name]);
  }
});

test.each([
  [2, version2, true],
  [3, version3, false],
])('the version %i sample opens whole, and is written again only if it is old', async (_, sample, isOld) => {
  putSample(sample);
  const records = saved(await launch());
  expect(records.settings).toMatchObject(sample[ROOT_KEY].settings);
  expectWhole(records, sample);
  expect([disk.calls.includes('setMany'), storedVersion()]).toEqual([isOld, 3]);
});

test.each([
  [2, version2],
  [3, version3],
])('a lost root, which hides the version, drops no field of version %i', async (_, sample) => {
  putSample(sample);
  storedValues().delete(ROOT_KEY);
  await launch({skipDamaged: true});
  expectWhole(saved(await launch()), sample);
});

test('a version 2 backup restores whole', async () => {
  resetDisk();
  const store = await launch();
  await store.dispatch(state.finishOnboarding('Me'));
  await restoreBytes(store, VERSION_2_BACKUP);
  expectWhole(saved(await launch()), version2);
  const entries = unzipSync(VERSION_2_BACKUP);
  expect(storedPhotoFiles()).toHaveLength(8);
  storedPhotoFiles().forEach((file) =>
    expect(fileBytes(photoPath(file))).toEqual(Buffer.from(entries[`photos/${file}`])),
  );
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
    expect([...versionsLeft]).toEqual([1, 3]);
  });

  test('a backup restores whole, with its twin names told apart', async () => {
    resetDisk();
    const store = await launch();
    await store.dispatch(state.finishOnboarding('Me'));
    chooseDocument(VERSION_1_BACKUP);
    await store.dispatch(state.restoreBackup());
    const {profiles, measurements, prescriptions} = saved(await launch());
    expect(profiles.map(({name}) => name)).toEqual(['Me', 'José 👓', 'josé 👓 (2)', '\u200b']);
    expect(profiles[1].calibration).toMatchObject({...backedUp.profiles[1].calibration, scaleError: null});
    expect(measurements).toMatchObject(backedUp.measurements);
    expect(prescriptions).toMatchObject(backedUp.prescriptions);
    expect(storedPhotoFiles()).toEqual([...backedUp.files].sort());
    backedUp.files.forEach((file) =>
      expect(fileBytes(photoPath(file))).toEqual(Buffer.from(backupEntries[`photos/${file}`])),
    );
  });
});
