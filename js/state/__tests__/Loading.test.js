import {describePhones} from '../../../test/describePhones';
import {appFolders, disk, fileBytes, putFile, resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement, makePrescription} from '../../../test/records';
import {photoPath, seedPhone, storedPhotoFiles, temporaryPhoto} from '../../../test/seedPhone';
import {filesOf} from '../../domain/photos/PhotoFiles';
import {FORMAT_VERSION, ROOT_KEY} from '../../domain/records/StoredFormat';
import {photoSource} from '../../platform/Photos';
import {addProfile, finishOnboarding, openStore, saveMeasurement, updateSettings} from '..';
import {everythingOnDisk, failCalls, idle, launch, saved, storedValues} from './support';

const LONG_AGO = new Date('2026-01-01');
const PAGE_KEY = 'records/measurements/0';

const editRoot = (changes) =>
  storedValues().set(ROOT_KEY, JSON.stringify({...JSON.parse(storedValues().get(ROOT_KEY)), ...changes}));

describePhones('loading', (os) => {
  let measurement;

  beforeEach(() => {
    jest.useFakeTimers();
    resetDisk();
    measurement = makeMeasurement();
    seedPhone({measurements: [measurement]});
    putFile(photoPath('orphan.jpg'), [1]);
  });
  afterEach(() => jest.useRealTimers());

  async function expectRefusedUntouched(code) {
    const before = everythingOnDisk();
    const outcome = openStore().catch((error) => error);
    await jest.advanceTimersByTimeAsync(60000);
    expect(await outcome).toMatchObject({code});
    expect(everythingOnDisk()).toEqual(before);
  }

  async function expectRetryToWork() {
    disk.intercept = null;
    expect(saved(await launch()).measurements).toEqual([measurement]);
  }

  test.each(['getAllKeys', 'getItem', 'getMany'])('a failure of %s changes nothing, and Retry works', async (call) => {
    failCalls(call);
    await expectRefusedUntouched('storage');
    await expectRetryToWork();
  });

  test('damage is set aside before the first screen, so that a restart does not ask again', async () => {
    storedValues().set(PAGE_KEY, '[{"id":');
    const beforeAnyScreen = {afterFirstScreen: () => {}};
    await openStore({skipDamaged: true, ...beforeAnyScreen});
    expect(saved(await openStore(beforeAnyScreen)).measurements).toEqual([]);
  });

  test('a read that takes 6 s changes nothing, and Retry waits longer', async () => {
    disk.intercept = ({name}) => name === 'getMany' && new Promise((resolve) => setTimeout(resolve, 6000));
    await expectRefusedUntouched('slow');
    const retry = openStore();
    await jest.advanceTimersByTimeAsync(6000);
    expect(saved(await retry).measurements).toEqual([measurement]);
    await idle();
  });

  test.each([
    ['a cut page', () => storedValues().set(PAGE_KEY, '[{"id":'), 'unreadable'],
    ['a page of something else', () => storedValues().set(PAGE_KEY, '[null]'), 'unreadable'],
    ['a lost page', () => storedValues().delete(PAGE_KEY), 'unreadable'],
    ['an empty root', () => storedValues().set(ROOT_KEY, ''), 'unreadable'],
    ['a lost root', () => storedValues().delete(ROOT_KEY), 'unreadable'],
    ['a newer version', () => editRoot({version: FORMAT_VERSION + 1, pages: 'changed'}), 'newer'],
  ])('%s is refused and kept', async (_, spoil, code) => {
    spoil();
    await expectRefusedUntouched(code);
  });

  test('a load writes no record', async () => {
    await launch();
    await jest.advanceTimersByTimeAsync(1000);
    expect(disk.calls).not.toContain('setMany');
  });

  test('a newer version, written by another copy of the app, stops further writes', async () => {
    const store = await launch();
    editRoot({version: FORMAT_VERSION + 1, revision: 'other'});
    const before = everythingOnDisk();
    await expect(store.dispatch(addProfile('Ada'))).rejects.toMatchObject({code: 'newer'});
    expect(everythingOnDisk()).toEqual(before);
  });

  test('over 2 MB of records all load, and no value nears that size', async () => {
    resetDisk();
    const note = '👨‍👩‍👧‍👦'.repeat(500);
    seedPhone({measurements: Array.from({length: 400}, () => makeMeasurement({note})), photos: false});
    const sizes = [...storedValues().values()].map((value) => Buffer.byteLength(value));
    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(4e6);
    expect(Math.max(...sizes)).toBeLessThan(3e5);
    expect(saved(await launch()).measurements).toHaveLength(400);
  });

  test('more pages than one query can name all load', async () => {
    resetDisk();
    seedPhone({prescriptions: Array.from({length: 20100}, () => makePrescription()), photos: false});
    expect(saved(await launch()).prescriptions).toHaveLength(20100);
  });

  test('photos still open after the documents folder moves', async () => {
    const moved = [...disk.files].map(([path, {bytes}]) => [path.replace('/A1/', '/B2/'), bytes]);
    disk.files.clear();
    disk.container = 'B2';
    moved.forEach(([path, bytes]) => putFile(path, bytes));
    const [{photoUri}] = saved(await launch()).measurements;
    expect(fileBytes(await photoSource(photoUri))).toBeDefined();
  });

  test('a launch removes what a kill left behind, and nothing else', async () => {
    const {temporary, caches, external = temporary} = appFolders();
    const leftovers = [
      `${temporary}/frame.jpg`,
      `${temporary}/react-native-image-crop-picker/crop.JPG`,
      `${external}/Pictures/crop.jpg`,
      `${caches}/backup/old.zip`,
    ].map((path) => putFile(path, [1], LONG_AGO));
    const others = [
      putFile(`${caches}/sentry/event.json`, [1], LONG_AGO),
      putFile(`${temporary}/taken-since-launch.jpg`, [1], new Date(Date.now() + 1000)),
    ];
    await launch();
    expect(storedPhotoFiles()).toEqual(filesOf(measurement.photoUri));
    expect(leftovers.filter(fileBytes)).toEqual([]);
    expect(others.filter(fileBytes)).toEqual(others);
  });

  test('photos stay when the database has gone', async () => {
    storedValues().clear();
    await launch();
    expect(storedPhotoFiles()).toHaveLength(3);
  });

  test('iOS is told to keep the database and the photos out of backups', async () => {
    resetDisk();
    const store = await launch();
    await store.dispatch(finishOnboarding('Me'));
    await store.dispatch(saveMeasurement(makeMeasurement({profileId: saved(store).profiles[0].id}), temporaryPhoto()));
    const {library, documents} = appFolders();
    const folders = [`${library}/Application Support/async-storage`, `${documents}/photos`];
    expect([...disk.excludedFromBackup]).toEqual(os === 'ios' ? folders : []);
  });
});

describe('a history too long to check at launch', () => {
  beforeEach(() => {
    resetDisk();
    seedPhone({measurements: Array.from({length: 120}, () => makeMeasurement())});
  });

  test('takes a save at once', async () => {
    const store = await openStore();
    await store.dispatch(updateSettings({remindersOn: false}));
    expect(saved(await launch())).toMatchObject({settings: {remindersOn: false}, measurements: {length: 120}});
  });

  test.each([
    ['an impossible value', {farPdMm: 900}],
    ['a damaged photo name', {photoUri: 'a/b'}],
    ['a misspelt field', {rightPdMm: undefined, rightPdMn: 31}],
  ])('with %s in its oldest record has nothing written or swept', async (_, changes) => {
    const [oldest, ...rest] = JSON.parse(storedValues().get('records/measurements/0'));
    storedValues().set('records/measurements/0', JSON.stringify([{...oldest, ...changes}, ...rest]));
    const [before, onDamage] = [everythingOnDisk(), jest.fn()];
    const store = await openStore({onDamage});
    await expect(store.dispatch(updateSettings({remindersOn: false}))).rejects.toMatchObject({code: 'unreadable'});
    expect(onDamage).toHaveBeenCalledWith(expect.objectContaining({parts: ['measurements']}));
    expect(everythingOnDisk()).toEqual(before);
  });
});
