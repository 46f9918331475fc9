import {chooseDocument} from '@react-native-documents/picker';
import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {fakeShare} from 'react-native-share';
import {describePhones} from '../../../test/describePhones';
import {disk, fileBytes, putFile, resetDisk} from '../../../test/fakeDisk';
import {drawGrid, makeJpeg} from '../../../test/fakeJpeg';
import {makeMeasurement, makePrescription, makeProfile} from '../../../test/records';
import {photoPath, seedPhone, storedPhotoFiles, temporaryPhoto} from '../../../test/seedPhone';
import {photoNamesOf} from '../../domain/records/Records';
import * as state from '..';
import {everythingOnDisk, launch, saved} from './support';

const NOTHING = {
  profiles: 0,
  measurements: 0,
  prescriptions: 0,
  updated: 0,
  kept: 0,
  repairedPhotos: 0,
  lostRecords: 0,
  lostPhotos: 0,
};
const MANIFEST = 'pupil-gauge.json';
const ada = makeProfile({name: 'مريم 👓'});
const records = {
  profiles: [makeProfile({createdAt: '2026-01-01T00:00:00.000Z'}), ada],
  measurements: [makeMeasurement({note: 'O\'Neil & "Sons" 👓'}), makeMeasurement({profileId: ada.id})].reverse(),
  prescriptions: [makePrescription({profileId: ada.id})],
};

const photoBytes = () => Object.fromEntries(storedPhotoFiles().map((file) => [file, fileBytes(photoPath(file))]));
const mapNames = (entries, rename) => Object.fromEntries(Object.entries(entries).map(([k, v]) => [rename(k), v]));

describePhones('backup', () => {
  let store;
  let backup;
  let photos;

  async function newPhone() {
    resetDisk();
    store = await launch();
    await store.dispatch(state.finishOnboarding('Me'));
  }

  function restore(bytes = backup, options) {
    chooseDocument(bytes, options);
    return store.dispatch(state.restoreBackup());
  }

  function edited(edit) {
    const entries = unzipSync(backup);
    const manifest = JSON.parse(strFromU8(entries[MANIFEST]));
    edit(manifest, entries);
    return zipSync({...entries, [MANIFEST]: strToU8(JSON.stringify(manifest))});
  }

  async function expectEverythingBack() {
    expect(saved(await launch())).toMatchObject(records);
    expect(photoBytes()).toEqual(photos);
  }

  beforeEach(async () => {
    resetDisk();
    fakeShare.reset();
    seedPhone({...records, settings: {readingDistanceMm: 330, analyticsOn: true, activeProfileId: ada.id}});
    storedPhotoFiles().forEach((file, at) => putFile(photoPath(file), makeJpeg({grid: drawGrid(() => at)})));
    photos = photoBytes();
    store = await launch();
    store.dispatch(state.entitlementChanged({premium: true, source: 'lifetime'}));
    await store.dispatch(state.exportBackup());
    backup = Uint8Array.from(fileBytes(fakeShare.sheets[0].path));
  });

  test('backup, wipe and restore gives back the same records and photo bytes, on show', async () => {
    expect(fakeShare.sheets).toMatchObject([{type: 'application/zip', path: expect.stringMatching(/-\d\d\.zip$/)}]);
    await newPhone();
    expect(await restore()).toEqual({...NOTHING, profiles: 2, measurements: 2, prescriptions: 1});
    expect(saved(store).settings).toMatchObject({activeProfileId: ada.id, readingDistanceMm: 330, analyticsOn: false});
    expect(disk.files.size).toBe(Object.keys(photos).length);
    await expectEverythingBack();
  });

  test('no entitlement goes out or comes in', async () => {
    expect(strFromU8(unzipSync(backup)[MANIFEST])).not.toMatch(/premium|lifetime/);
    await newPhone();
    const entitlement = {premium: true};
    await restore(edited((manifest) => [manifest, manifest.settings].map((one) => Object.assign(one, {entitlement}))));
    expect(JSON.stringify(everythingOnDisk().values)).not.toContain('premium');
    expect(state.selectEntitlement(store.getState()).premium).toBe(false);
  });

  test('restoring adds what is missing, keeps local edits and never duplicates', async () => {
    const [deleted, kept] = records.measurements;
    await store.dispatch(state.deleteMeasurement(deleted.id));
    await store.dispatch(state.updateMeasurement(kept.id, {note: 'Edited since'}));
    const added = await store.dispatch(state.saveMeasurement(makeMeasurement(), temporaryPhoto()));
    expect(await restore()).toEqual({...NOTHING, measurements: 1, kept: 1});
    expect(saved(store).measurements).toEqual([
      added,
      deleted,
      {...kept, note: 'Edited since', updatedAt: expect.any(String)},
    ]);
    const before = everythingOnDisk();
    expect(await restore()).toEqual({...NOTHING, kept: 1});
    expect(everythingOnDisk()).toEqual(before);
  });

  test('a "Me" that is in use stays, apart from the one in the backup', async () => {
    await newPhone();
    const [{id}] = saved(store).profiles;
    await store.dispatch(state.saveMeasurement(makeMeasurement({profileId: id}), temporaryPhoto()));
    await restore();
    expect(saved(store).profiles.map(({name}) => name)).toEqual(['Me (2)', ada.name, 'Me']);
    expect(saved(store).settings).toMatchObject({activeProfileId: id, readingDistanceMm: 400});
  });

  test('a first profile that was renamed is not taken for the sender’s, and stays on show', async () => {
    await newPhone();
    const [{id}] = saved(store).profiles;
    await store.dispatch(state.renameProfile(id, 'Sam'));
    await restore();
    expect(saved(store).profiles).toHaveLength(3);
    expect(saved(store).settings.activeProfileId).toBe(id);
  });

  test('a photo with the name of a local one does not overwrite it', async () => {
    resetDisk();
    const local = makeMeasurement({photoUri: records.measurements[0].photoUri});
    seedPhone({measurements: [local]});
    store = await launch();
    await restore();
    expect(fileBytes(photoPath(local.photoUri))).toEqual(makeJpeg());
    const arrived = state.selectMeasurementById(store.getState(), records.measurements[0].id);
    expect(fileBytes(photoPath(arrived.photoUri))).toEqual(photos[local.photoUri]);
    expect(new Set(photoNamesOf(saved(store))).size).toBe(5);
  });

  test.each([
    ['compressed', (entries) => entries],
    ['with backslashes', (entries) => mapNames(entries, (name) => name.replace('/', '\\'))],
    [
      'in a folder, with a Mac’s extras',
      (entries) => ({
        'Sauvegarde été/': new Uint8Array(0),
        'Sauvegarde été/.DS_Store': strToU8('x'),
        [`__MACOSX/Sauvegarde été/._${MANIFEST}`]: strToU8('x'),
        ...mapNames(entries, (name) => `Sauvegarde été/${name}`),
      }),
    ],
  ])('a backup zipped again, %s, restores the same', async (_, rearrange) => {
    await newPhone();
    await restore(zipSync(rearrange(unzipSync(backup)), {level: 9}));
    await expectEverythingBack();
  });

  const withEntry = (name) => () => edited((_, entries) => (entries[name] = strToU8('x')));

  function withPassword() {
    const bytes = Buffer.from(backup);
    bytes[bytes.indexOf('PK\x01\x02', 0, 'latin1') + 8] += 1;
    return bytes;
  }

  function withManifestSpoiled() {
    const bytes = Buffer.from(backup);
    bytes[bytes.indexOf('62.8')] += 1;
    return bytes;
  }

  const withRecords = (text, level) => () => {
    const head = '{"format":"pupil-gauge-backup","version":2,"settings":{},"profiles":[],"prescriptions":[]';
    return zipSync({[MANIFEST]: strToU8(`${head},"measurements":[${text}]}`)}, {level});
  };
  const manyEmpty = `${'{},'.repeat(499999)}{}`;
  const deep = '['.repeat(1e6) + ']'.repeat(1e6);

  test.each([
    ['an empty file', () => new Uint8Array(0), 'foreign'],
    ['a picture', () => makeJpeg(), 'foreign'],
    ['some other zip', () => zipSync({'notes.txt': strToU8('x')}), 'foreign'],
    ['another format', () => edited((manifest) => (manifest.format = 'other')), 'foreign'],
    ['a newer version', () => edited((manifest) => (manifest.version += 1)), 'newer'],
    ['a cut file', () => backup.subarray(0, backup.length - 30), 'damaged'],
    ['one wrong digit in the records', withManifestSpoiled, 'damaged'],
    ['records that are not JSON', withRecords('{"id":}', 0), 'damaged'],
    ['no record that can be read', withRecords('{"id":"a"}', 0), 'damaged'],
    ['500,000 empty records, zipped', withRecords(manyEmpty, 9), 'damaged'],
    ['500,000 empty records, stored', withRecords(manyEmpty, 0), 'damaged'],
    ['lists a million deep, zipped', withRecords(deep, 9), 'damaged'],
    ['lists a million deep, stored', withRecords(deep, 0), 'damaged'],
    ['one record of a million values', withRecords(`{"a":[${'0,'.repeat(1e6)}0]}`, 0), 'damaged'],
    ['100,000 empty records, stored', withRecords(`${'{},'.repeat(1e5)}{}`, 0), 'damaged'],
    ['lists 400,000 deep, stored', withRecords('['.repeat(4e5) + ']'.repeat(4e5), 0), 'damaged'],
    ['ten million numbers, stored', withRecords(`${'0,'.repeat(1e7)}0`, 0), 'damaged'],
    ['a backup inside a zip', () => zipSync({'Downloads/backup.ZIP': backup}), 'nested'],
    ['a zip with a password', withPassword, 'password'],
    ['an entry above the folder', withEntry('photos/../../x.jpg'), 'unsafe'],
    ['an entry above the folder, by backslash', withEntry('..\\x.jpg'), 'unsafe'],
    ['an entry with an absolute path', withEntry('/x.jpg'), 'unsafe'],
  ])('%s is refused and changes nothing', async (_, make, code) => {
    await newPhone();
    const [before, shown] = [everythingOnDisk(), saved(store)];
    await expect(restore(make())).rejects.toMatchObject({code});
    expect(everythingOnDisk()).toEqual(before);
    expect(saved(store)).toEqual(shown);
  });

  test('a file over the limit is refused unread', async () => {
    await newPhone();
    await expect(restore(backup, {size: 3e9})).rejects.toMatchObject({code: 'tooLarge'});
    expect(disk.calls).not.toContain('read');
    expect(disk.files.size).toBe(0);
  });

  test('whichever byte is changed, the restore is refused or loses one photo at most', () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(backup.length - 1)), fc.integer({min: 1, max: 255}), async (at, step) => {
        await newPhone();
        const before = everythingOnDisk();
        const bytes = Uint8Array.from(backup);
        bytes[at] += step;
        const {code, lostPhotos} = await restore(bytes).catch((error) => error);
        if (code) {
          expect(['damaged', 'foreign', 'tooLarge', 'unsafe', 'password']).toContain(code);
          expect(everythingOnDisk()).toEqual(before);
        } else {
          expect(saved(await launch())).toMatchObject(records);
          const wrong = photoNamesOf(records).filter(
            (name) => !photos[name].equals(photoBytes()[name] ?? Buffer.alloc(0)),
          );
          expect(wrong.filter((name) => name in photoBytes())).toEqual([]);
          expect(wrong).toHaveLength(lostPhotos);
          expect(lostPhotos).toBeLessThan(2);
        }
      }),
      {numRuns: 150},
    ));

  test('a kill at any call leaves all of the restore or none of it', async () => {
    for (let killAt = 0, isDone = false; !isDone; killAt++) {
      await newPhone();
      let calls = 0;
      disk.intercept = () => (calls++ < killAt ? undefined : Promise.reject(new Error('The process has ended')));
      isDone = Boolean(await restore().catch(() => null));
      disk.intercept = null;
      expect(saved(await launch()).measurements).toEqual(isDone ? records.measurements : []);
      expect(photoBytes()).toEqual(isDone ? photos : {});
    }
  });

  test('a full disk is named both ways and leaves no file', async () => {
    disk.isFull = true;
    await expect(store.dispatch(state.exportBackup())).rejects.toMatchObject({code: 'diskFull'});
    expect(disk.files.size).toBe(Object.keys(photos).length);
    await newPhone();
    disk.isFull = true;
    await expect(restore()).rejects.toMatchObject({code: 'diskFull'});
    expect(disk.files.size).toBe(0);
  });

  test('backing out of the picker does nothing', async () => {
    expect(await store.dispatch(state.restoreBackup())).toBeNull();
  });

  test('each photo is written out before the next is read, both ways', async () => {
    expect(disk.calls.join()).not.toContain('readFile,readFile');
    await newPhone();
    await restore();
    // An entry takes two reads: its header and its bytes.
    expect(disk.calls.slice(disk.calls.indexOf('writeFile')).join()).not.toContain('read,read,read');
  });
});
