import {fakeScreen} from '@sayem314/react-native-keep-awake';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {fakeShare} from 'react-native-share';
import {describePhones} from '../../../test/describePhones';
import {disk, fileBytes, putFile, resetDisk} from '../../../test/fakeDisk';
import {makeJpeg, readJpeg} from '../../../test/fakeJpeg';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd, PROFILE_ID} from '../../../test/records';
import {photoPath, seedPhone, storedPhotoFiles, temporaryPhoto} from '../../../test/seedPhone';
import {filesOf, thumbnailOf} from '../../domain/photos/PhotoFiles';
import {photoNamesOf} from '../../domain/records/Records';
import {photoSource} from '../../platform/Photos';
import * as state from '..';
import {everythingOnDisk, exportBytes, holdCall, launch, restoreBytes, saved} from './support';

const MANIFEST = 'pupil-gauge.json';
const [EARLIER, LATER] = ['2026-05-01T10:00:00.000Z', '2026-06-01T10:00:00.000Z'];
const calibration = (irisMm, calibratedAt) => ({irisMm, method: 'knownPd', scaleError: null, calibratedAt});

const me = makeProfile();
const scan = makeMeasurement({note: 'Ends in a backslash: {["\\'});
const typed = makeTypedPd();
const prescription = makePrescription();
const records = {profiles: [me], measurements: [typed, scan], prescriptions: [prescription]};

async function phoneWith(seeded) {
  resetDisk();
  seedPhone(seeded);
  return launch();
}

const backupOf = async (seeded) => exportBytes(await phoneWith(seeded));

function edited(backup, edit) {
  const entries = unzipSync(backup);
  const manifest = JSON.parse(strFromU8(entries[MANIFEST]));
  edit(manifest, entries);
  return zipSync({...entries, [MANIFEST]: strToU8(JSON.stringify(manifest, null, 2))});
}

describePhones('a record in both the backup and the device', () => {
  async function merge(collection, record, here, theirs) {
    const backup = await backupOf({profiles: [me], [collection]: [{...record, ...theirs}]});
    const store = await phoneWith({profiles: [me], [collection]: [{...record, ...here}]});
    const result = await restoreBytes(store, backup);
    expect(await restoreBytes(store, backup)).toMatchObject({updated: 0, repairedPhotos: 0});
    return {...result, record: saved(await launch())[collection][0]};
  }

  test.each([
    ['a later note wins', {note: 'Old', updatedAt: EARLIER}, {note: 'New', updatedAt: LATER}, 'New', 1],
    ['an edit wins over none', {note: 'Old'}, {note: 'New', updatedAt: EARLIER}, 'New', 1],
    ['an earlier note loses', {note: 'New', updatedAt: LATER}, {note: 'Old', updatedAt: EARLIER}, 'New', 0],
    ['a note cleared later stays cleared', {note: '', updatedAt: LATER}, {note: 'Old'}, '', 0],
    ['with no times, a missing note comes back', {note: ''}, {note: 'Theirs'}, 'Theirs', 1],
    ['with no times, a note here stays', {note: 'Mine'}, {note: 'Theirs'}, 'Mine', 0],
  ])('%s', async (_, here, theirs, note, updated) => {
    const {updatedAt = null} = updated ? theirs : here;
    expect(await merge('measurements', scan, here, theirs)).toMatchObject({
      updated,
      kept: 1 - updated,
      record: {note, updatedAt},
    });
  });

  const [old, recent] = [calibration(11.5, EARLIER), calibration(12.1, LATER)];
  test.each([
    ['that the device lacks comes back', {}, {calibration: old}, old],
    ['comes back to a profile renamed since', {name: 'Sam', updatedAt: LATER}, {calibration: old}, old],
    ['that was removed since stays away', {updatedAt: LATER}, {calibration: old, updatedAt: EARLIER}, null],
    ['survives a later rename in the backup', {calibration: old}, {name: 'Sam', updatedAt: LATER}, old],
    ['that a later backup lacks stays', {calibration: old}, {updatedAt: LATER}, old],
    ['that is newer wins', {calibration: old, name: 'Sam', updatedAt: LATER}, {calibration: recent}, recent],
  ])('a calibration %s', async (_, here, theirs, expected) => {
    const {record} = await merge('profiles', me, here, theirs);
    expect(record).toMatchObject({name: here.name ?? theirs.name ?? 'Me', calibration: expected});
  });

  test('a later prescription leaves the photos and the reminders that are here', async () => {
    const theirs = {
      frontPhotoUri: 'new.jpg',
      backPhotoUri: null,
      note: 'New',
      updatedAt: LATER,
      reminderIds: ['theirs'],
    };
    const {record} = await merge('prescriptions', prescription, {reminderIds: ['mine']}, theirs);
    expect(record).toEqual({...prescription, note: 'New', updatedAt: LATER, reminderIds: ['mine']});
    expect(storedPhotoFiles()).toEqual(
      photoNamesOf({prescriptions: [prescription]})
        .flatMap(filesOf)
        .sort(),
    );
  });

  test('a later prescription brings its new photo if the one here is missing', async () => {
    const theirs = {...prescription, frontPhotoUri: 'new.jpg', updatedAt: LATER};
    const backup = await backupOf({prescriptions: [theirs]});
    const store = await phoneWith({prescriptions: [prescription], photos: false});
    await restoreBytes(store, backup);
    expect(saved(store).prescriptions).toEqual([theirs]);
    expect(storedPhotoFiles()).toEqual(['new.jpg', prescription.backPhotoUri].flatMap(filesOf));
  });

  test('a later prescription whose new photo is lost keeps the one here', async () => {
    const theirs = {...prescription, frontPhotoUri: 'new.jpg', note: 'New', updatedAt: LATER};
    const backup = await backupOf({prescriptions: [theirs], photos: false});
    const store = await phoneWith({prescriptions: [prescription]});
    await restoreBytes(store, backup);
    expect(saved(store).prescriptions).toEqual([{...theirs, frontPhotoUri: prescription.frontPhotoUri}]);
    expect(storedPhotoFiles()).toHaveLength(4);
  });

  test('however often backups are merged, no two profiles share a name', async () => {
    const others = [makeProfile({id: 'a', name: 'me'}), makeProfile({id: 'b', name: 'Me (2)'})];
    const backups = [await backupOf({profiles: others}), await backupOf({profiles: [makeProfile({id: 'c'})]})];
    const store = await phoneWith(records);
    for (const backup of backups) {
      await restoreBytes(store, backup);
    }
    expect(await restoreBytes(store, backups[0])).toMatchObject({profiles: 0, updated: 0, kept: 0});
    expect(saved(store).profiles.map(({name}) => name)).toEqual(['Me', 'me (2)', 'Me (3)', 'Me (4)']);
  });
});

describePhones('damage', () => {
  const path = () => photoPath(scan.photoUri);
  let backup;
  beforeEach(async () => (backup = await backupOf(records)));

  test.each([
    ['lost', () => disk.files.delete(path())],
    ['empty', () => putFile(path(), [])],
    ['cut short', () => putFile(path(), makeJpeg().subarray(0, 40))],
    ['overwritten', () => putFile(path(), Buffer.alloc(makeJpeg().length))],
  ])('a photo that is %s shows as missing, and a restore repairs it', async (_, spoil) => {
    const store = await phoneWith(records);
    spoil();
    expect(await photoSource(scan.photoUri)).toBeNull();
    expect(await restoreBytes(store, backup)).toMatchObject({repairedPhotos: 1, updated: 0, lostPhotos: 0});
    expect(fileBytes(path())).toEqual(makeJpeg());
  });

  test('a thumbnail that the zip lacks is made again', async () => {
    const thumbnail = thumbnailOf(scan.photoUri);
    const without = edited(backup, (_, entries) => delete entries[`photos/${thumbnail}`]);
    expect(await restoreBytes(await phoneWith(), without)).toMatchObject({measurements: 2, lostPhotos: 0});
    expect(readJpeg(fileBytes(photoPath(thumbnail)))).toMatchObject({width: 180, height: 240});
  });

  test.each([
    ['lacks', (entries, name) => delete entries[name]],
    ['holds as 400 megapixels', (entries, name) => (entries[name] = makeJpeg({width: 20000, height: 20000}))],
    ['holds as a PNG', (entries, name) => (entries[name] = strToU8('\x89PNG', true))],
    ['holds as 21 MB', (entries, name) => (entries[name] = [new Uint8Array(21e6), {level: 1}])],
  ])('a photo that the zip %s is counted, and the rest comes back', async (_, spoil) => {
    const store = await phoneWith();
    const spoiled = edited(backup, (manifest, entries) => spoil(entries, `photos/${scan.photoUri}`));
    expect(await restoreBytes(store, spoiled)).toMatchObject({measurements: 2, prescriptions: 1, lostPhotos: 1});
    expect(saved(store).measurements).toEqual([typed, scan]);
    expect(storedPhotoFiles()).toHaveLength(4);
  });

  test.each([
    ['a PD that is text', {farPdMm: '63'}],
    ['no note', {note: undefined}],
    ['a misspelt field', {rightPdMm: undefined, rightPdMn: 31}],
    ['another’s id', {id: typed.id}],
    ['a photo name that is a path', {photoUri: '../../x.jpg'}],
  ])('a record with %s is counted, and the rest comes back', async (_, changes) => {
    const store = await phoneWith();
    const spoiled = edited(backup, ({measurements}) => Object.assign(measurements[1], changes));
    expect(await restoreBytes(store, spoiled)).toMatchObject({measurements: 1, prescriptions: 1, lostRecords: 1});
    expect(saved(store).measurements).toEqual([typed]);
  });

  test('the records of a damaged profile come back under a stand-in, which a sound backup replaces', async () => {
    const store = await phoneWith({profiles: [makeProfile({name: 'Ada'})]});
    await restoreBytes(
      store,
      edited(backup, ({profiles}) => delete profiles[0].name),
      {standInName: 'Recovered'},
    );
    expect(saved(store)).toMatchObject({...records, profiles: [{id: PROFILE_ID, name: 'Recovered'}, {name: 'Ada'}]});
    await restoreBytes(store, backup);
    expect(saved(store).profiles[0]).toEqual(me);
  });

  test('a backup leaves out and counts the photos that cannot be read', async () => {
    const store = await phoneWith(records);
    disk.files.delete(photoPath(prescription.backPhotoUri));
    disk.intercept = ({name, target}) => name === 'readFile' && target === path() && Promise.reject(new Error('EIO'));
    expect(await store.dispatch(state.exportBackup())).toMatchObject({lostPhotos: 2});
    const partial = fileBytes(fakeShare.sheets.at(-1).path);
    const other = await phoneWith();
    expect(await restoreBytes(other, partial)).toMatchObject({measurements: 2, prescriptions: 1, lostPhotos: 2});
    expect(storedPhotoFiles()).toEqual(filesOf(prescription.frontPhotoUri));
  });
});

describePhones('while a backup or a restore runs', () => {
  const job = (store) => state.selectBackupJob(store.getState());
  const save = (store) => store.dispatch(state.saveMeasurement(makeMeasurement(), temporaryPhoto()));

  test('a save does not wait for a backup, and is noted as in none', async () => {
    const store = await phoneWith(records);
    const held = holdCall('readFile');
    const exporting = store.dispatch(state.exportBackup());
    await held.reached;
    await save(store);
    expect([job(store).running, fakeScreen.isKeptAwake()]).toEqual(['export', true]);
    expect(await store.dispatch(state.exportBackup())).toBeNull();
    held.release();
    await exporting;
    expect([job(store).running, fakeScreen.isKeptAwake()]).toEqual([null, false]);
    expect(saved(store).settings.notBackedUpSince).toEqual(expect.any(String));
    await exportBytes(store);
    expect(saved(store).settings).toMatchObject({backedUpAt: expect.any(String), notBackedUpSince: null});
  });

  test('a save, a delete and another tab’s sweep during a restore lose nothing', async () => {
    const backup = await backupOf(records);
    const store = await phoneWith({measurements: [scan]});
    const held = holdCall('writeFile', {skip: 3});
    const restoring = restoreBytes(store, backup);
    await held.reached;
    const added = await save(store);
    await store.dispatch(state.deleteMeasurement(scan.id));
    await launch();
    held.release();
    expect(await restoring).toMatchObject({measurements: 2, prescriptions: 1, lostPhotos: 0});
    expect(saved(store).measurements).toEqual([added, typed, scan]);
    expect(storedPhotoFiles()).toEqual(photoNamesOf(saved(store)).flatMap(filesOf).sort());
  });

  test.each([
    ['backup', 'readFile', (store) => store.dispatch(state.exportBackup())],
    ['restore', 'writeFile', restoreBytes],
  ])('a cancelled %s leaves everything as it was', async (_, call, start) => {
    const backup = await backupOf(records);
    const store = await phoneWith({measurements: [makeMeasurement()]});
    const before = everythingOnDisk();
    const held = holdCall(call);
    const running = start(store, backup);
    await held.reached;
    store.dispatch(state.cancelBackupJob());
    held.release();
    expect(await running).toBeNull();
    expect(everythingOnDisk()).toEqual(before);
    expect(job(store)).toMatchObject({running: null, ended: null});
  });

  test('photos of over 2 GB are refused before one is read', async () => {
    const measurements = Array.from({length: 101}, () => makeMeasurement());
    const store = await phoneWith({measurements});
    const bytes = Buffer.alloc(20e6);
    measurements.forEach(({photoUri}) => disk.files.set(photoPath(photoUri), {bytes, mtime: new Date()}));
    await expect(store.dispatch(state.exportBackup())).rejects.toMatchObject({code: 'tooLarge'});
    expect(disk.calls.filter((call) => /readFile|appendFile/.test(call))).toEqual([]);
  });
});
