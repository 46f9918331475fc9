import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {describePhones} from '../../../test/describePhones';
import {disk, fileBytes, putFile, resetDisk} from '../../../test/fakeDisk';
import {readJpeg} from '../../../test/fakeJpeg';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../test/records';
import {photoPath, seedPhone, storedPhotoFiles} from '../../../test/seedPhone';
import {filesOf, photoOf, thumbnailOf} from '../../domain/photos/PhotoFiles';
import {COLLECTIONS, photoNamesOf} from '../../domain/records/Records';
import {ROOT_KEY} from '../../domain/records/StoredFormat';
import {photoSource} from '../../platform/Photos';
import * as state from '..';
import {everythingOnDisk, exportBytes, idle, launch, restoreBytes, saved, storedValues} from './support';

const RUNS = 300;
const PAGE_KEY = 'records/measurements/0';

// No change of one character turns one of these ids into another.
const idOf = (kind, number) => `${kind}-${number}-${number}`;
const profiles = ['Me', 'Ada'].map((name, at) => makeProfile({id: idOf('profile', at), name}));
const owned = (make, kind, length) =>
  Array.from({length}, (_, at) =>
    make({id: idOf(kind, at), profileId: profiles[at % 2].id, note: '}{"id":"é'}),
  ).reverse();
const records = {
  profiles,
  measurements: [...owned(makeMeasurement, 'scan', 21), ...owned(makeTypedPd, 'typed', 1)].sort((a, b) =>
    a.takenAt < b.takenAt ? 1 : -1,
  ),
  prescriptions: owned(makePrescription, 'prescription', 3),
};
const allFiles = photoNamesOf(records).flatMap(filesOf).sort();
const everyRecord = (lists) => COLLECTIONS.flatMap((name) => lists[name]);
const goOn = () => launch({skipDamaged: true, standInName: 'Recovered'});

function seed() {
  resetDisk();
  seedPhone(records);
}

const editPage = (key, edit) => {
  const page = JSON.parse(storedValues().get(key));
  edit(page);
  storedValues().set(key, JSON.stringify(page));
};

describePhones('recovery', () => {
  beforeEach(seed);

  test('a torn page says what can be read, opens it, and keeps the text and the photos for good', async () => {
    const torn = storedValues().get(PAGE_KEY).slice(0, -10);
    storedValues().set(PAGE_KEY, torn);
    await expect(state.openStore()).rejects.toMatchObject({
      code: 'unreadable',
      parts: ['measurements'],
      counts: {profiles: 2, measurements: 21, prescriptions: 3},
    });
    await state.openStore({skipDamaged: true});
    expect(storedValues().get(PAGE_KEY)).not.toBe(torn);
    putFile(photoPath('left-by-a-kill.jpg'), [1]);
    expect(saved(await launch()).measurements).toHaveLength(21);
    expect([...storedValues().values()]).toContain(torn);
    expect(storedPhotoFiles()).toEqual(allFiles);
  });

  test.each([
    ['no note', (record) => delete record.note],
    ['no eye', (record) => delete record.leftEye],
    ['a power that is text', (record) => (record.leftEye.sph = '-1.5')],
    ['an impossible date', (record) => (record.expiryDate = '2036-13-01')],
    ['a misspelt cylinder', (record) => Object.assign(record.rightEye, {cyl: undefined, cyk: -0.5})],
  ])('a record with %s is set aside, and the next backup restores', async (_, spoil) => {
    editPage('records/prescriptions/0', ([first]) => spoil(first));
    await expect(state.openStore()).rejects.toMatchObject({parts: ['prescriptions']});
    const backup = await exportBytes(await goOn());
    resetDisk();
    const store = await launch();
    expect(await restoreBytes(store, backup)).toMatchObject({prescriptions: 2, lostRecords: 0});
    expect(saved(store).prescriptions).toEqual(records.prescriptions.slice(1));
  });

  test('lost profiles get stand-ins, until a restore brings the real ones', async () => {
    const backup = await exportBytes(await launch());
    storedValues().delete('records/profiles/0');
    const store = await goOn();
    expect(
      saved(store)
        .profiles.map(({name}) => name)
        .sort(),
    ).toEqual(['Recovered', 'Recovered (2)']);
    await restoreBytes(store, backup);
    expect(saved(await launch())).toMatchObject(records);
  });

  test('with nothing left to read the app opens empty, and a restore fills it', async () => {
    const backup = await exportBytes(await launch());
    [...storedValues().keys()].forEach((key) => storedValues().set(key, '\0'));
    const store = await goOn();
    expect(saved(store)).toMatchObject({settings: {onboarded: true}, profiles: [{name: 'Recovered'}]});
    await restoreBytes(store, backup);
    expect(saved(await launch())).toMatchObject(records);
  });

  test('a root that counts too few pages hides none', async () => {
    editPage(ROOT_KEY, (root) => (root.pages.measurements = 0));
    expect(saved(await launch())).toMatchObject(records);
  });

  test('on a full disk the rest opens, and nothing is written or swept', async () => {
    storedValues().set(PAGE_KEY, '');
    const before = everythingOnDisk();
    disk.isFull = true;
    expect(saved(await goOn()).measurements).toHaveLength(2);
    expect(everythingOnDisk()).toEqual(before);
  });

  test('a delete on a full disk makes room from thumbnails, which come back, or says that it is full', async () => {
    const store = await launch();
    const {id, frontPhotoUri} = records.prescriptions[0];
    disk.isFull = true;
    await expect(store.dispatch(state.deletePrescription(id))).rejects.toMatchObject({code: 'diskFull'});
    expect(await photoSource(frontPhotoUri, {thumbnail: true})).toContain(frontPhotoUri);

    seed();
    const again = await launch();
    disk.isFull = true;
    disk.intercept = ({name}) => {
      disk.isFull &&= name !== 'unlink';
    };
    await again.dispatch(state.deletePrescription(id));
    const {prescriptions} = saved(await launch());
    expect(prescriptions).toEqual(records.prescriptions.slice(1));
    await new Promise((resolve) => setTimeout(resolve));
    await idle();
    expect(storedPhotoFiles()).toHaveLength(allFiles.length - 4);
    expect(readJpeg(fileBytes(photoPath(thumbnailOf(prescriptions[0].frontPhotoUri))))).toMatchObject({height: 240});
  });

  const spot = fc.noBias(fc.nat(1e6));
  const harm = fc.record({
    pick: spot,
    at: spot,
    how: fc.constantFrom('remove', 'cut', 'flip', 'blank'),
    byte: fc.nat(255),
  });

  /** Takes and gives a binary string, or undefined for one that is removed. */
  function harmed(text, {at, how, byte}) {
    const [start, rest] = [text.slice(0, at % text.length), text.slice(at % text.length)];
    const blank = '\0'.repeat(Math.min(byte * 4 + 1, rest.length));
    return {
      cut: start,
      flip: start + String.fromCharCode(byte) + rest.slice(1),
      blank: start + blank + rest.slice(blank.length),
    }[how];
  }

  const harmedBytes = (bytes, how) => {
    const text = harmed(Buffer.from(bytes).toString('latin1'), how);
    return text === undefined ? undefined : Buffer.from(text, 'latin1');
  };

  test(
    `${RUNS} runs that harm a page, a record or the root, with a kill in the recovery, keep all the rest`,
    () =>
      fc.assert(
        fc.asyncProperty(harm, fc.nat(20), async (how, killAt) => {
          seed();
          const key = [...storedValues().keys()][how.pick % storedValues().size];
          const text = harmed(storedValues().get(key), how);
          // A version that has become a higher number cannot be told from a real one.
          fc.pre(!/^\{"version":[3-9],/.test(text));
          text === undefined ? storedValues().delete(key) : storedValues().set(key, text);
          const disksText = [...storedValues().values()].join();
          const undamaged = everyRecord(records).filter((record) => disksText.includes(JSON.stringify(record)));

          let calls = 0;
          disk.intercept = () => (calls++ < killAt ? undefined : Promise.reject(new Error('The process has ended')));
          await goOn().catch(() => {});
          disk.intercept = null;
          await goOn();

          const found = saved(await launch());
          expect(everyRecord(found)).toEqual(expect.arrayContaining(undamaged));
          const ownerIds = found.profiles.map(({id}) => id);
          expect(ownerIds).toEqual(expect.arrayContaining(found.measurements.map(({profileId}) => profileId)));
          expect(storedPhotoFiles()).toEqual(allFiles);
        }),
        {numRuns: RUNS},
      ),
    120000,
  );

  test(
    'a harmed photo on the device, and a harmed entry in the zip, cost only themselves',
    () =>
      fc.assert(
        fc.asyncProperty(harm, harm, async (onDevice, inZip) => {
          seed();
          const original = fileBytes(photoPath(allFiles[0]));
          const [first, second] = [onDevice, inZip].map(({pick}) => allFiles[pick % allFiles.length]);
          const spoiled = harmedBytes(original, onDevice);
          spoiled ? putFile(photoPath(first), spoiled) : disk.files.delete(photoPath(first));

          let backup = Buffer.from(await exportBytes(await launch()));
          const name = `photos/${second}`;
          const start = backup.indexOf(name) + name.length;
          if (inZip.how === 'flip' && backup.includes(name)) {
            backup[start + (inZip.at % 40)] += 1;
          } else {
            const entries = unzipSync(backup);
            delete entries[name];
            backup = zipSync(entries);
          }

          resetDisk();
          const {lostPhotos} = await restoreBytes(await launch(), backup);
          expect(saved(await launch())).toMatchObject(records);
          const untouched = allFiles.filter(
            (file) => ![first, second].some((one) => [file, photoOf(file)].includes(one)),
          );
          expect(untouched.filter((file) => !fileBytes(photoPath(file))?.equals(original))).toEqual([]);
          expect(lostPhotos).toBe(photoNamesOf(records).filter((photo) => !fileBytes(photoPath(photo))).length);
        }),
        {numRuns: 100},
      ),
    120000,
  );
});
