import {describePhones} from '../../../test/describePhones';
import {disk, fileBytes, resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile, PROFILE_ID} from '../../../test/records';
import {seedPhone, storedPhotoFiles, temporaryPhoto} from '../../../test/seedPhone';
import {filesOf} from '../../domain/photos/PhotoFiles';
import * as state from '..';
import {everythingOnDisk, failCalls, launch, saved} from './support';

describePhones('saving', () => {
  let store;
  const expectSameAfterRestart = async () => expect(saved(await launch())).toEqual(saved(store));
  const expectRefusal = (thunk, code) => expect(store.dispatch(thunk)).rejects.toMatchObject({code});

  async function start(records) {
    resetDisk();
    seedPhone(records);
    store = await launch();
  }

  beforeEach(() => start());

  test('onboarding makes one profile, even on a double tap', async () => {
    resetDisk();
    store = await launch();
    await Promise.all([store.dispatch(state.finishOnboarding('Me')), store.dispatch(state.finishOnboarding('Me'))]);
    expect(state.selectProfiles(store.getState())).toEqual([state.selectActiveProfile(store.getState())]);
    expect(state.selectSettings(store.getState())).toMatchObject({onboarded: true, analyticsOn: false});
    await expectSameAfterRestart();
  });

  test('a measurement keeps every value, names its photo and leaves no temporary file', async () => {
    const draft = makeMeasurement({note: 'For VR'});
    const uri = temporaryPhoto();
    const record = await store.dispatch(state.saveMeasurement(draft, uri));
    expect(record).toEqual({...draft, photoUri: expect.stringMatching(/^[\w-]+\.jpg$/)});
    expect(state.selectMeasurementById(store.getState(), draft.id)).toBe(record);
    expect(storedPhotoFiles()).toEqual(filesOf(record.photoUri));
    expect(fileBytes(uri)).toBeUndefined();
    await expectSameAfterRestart();
  });

  test('screens see a change only once it is on disk', async () => {
    const seenDuringWrite = [];
    disk.intercept = ({name}) => {
      if (name === 'setMany') {
        seenDuringWrite.push(state.selectMeasurements(store.getState()));
      }
    };
    await store.dispatch(state.saveMeasurement(makeMeasurement(), temporaryPhoto()));
    expect(seenDuringWrite).toEqual([[]]);
  });

  test('a double tap saves once', async () => {
    const thunks = [
      state.saveMeasurement(makeMeasurement(), temporaryPhoto()),
      state.savePrescription(makePrescription(), {front: temporaryPhoto(), back: temporaryPhoto()}),
      state.addProfile('Ada'),
    ];
    await Promise.all([...thunks, ...thunks].map(store.dispatch));
    const {profiles, measurements, prescriptions} = saved(store);
    expect([profiles.length, measurements.length, prescriptions.length]).toEqual([2, 1, 1]);
    expect(storedPhotoFiles()).toHaveLength(6);
  });

  test('changes made at once all land, newest first', async () => {
    const drafts = Array.from({length: 45}, () => makeMeasurement());
    const shuffled = [...drafts.filter((_, at) => at % 2), ...drafts.filter((_, at) => at % 2 === 0)];
    await Promise.all(shuffled.map((draft) => store.dispatch(state.saveMeasurement(draft, temporaryPhoto()))));
    expect(saved(store).measurements.map(({id}) => id)).toEqual(drafts.map(({id}) => id).reverse());
    await expectSameAfterRestart();
  });

  test('a full disk is named, changes nothing and allows another try', async () => {
    const save = state.saveMeasurement(makeMeasurement(), temporaryPhoto());
    const before = everythingOnDisk();
    disk.isFull = true;
    await expectRefusal(save, 'diskFull');
    await expectRefusal(state.addProfile('Ada'), 'diskFull');
    expect(everythingOnDisk()).toEqual(before);
    disk.isFull = false;
    await store.dispatch(save);
    expect(saved(store)).toMatchObject({profiles: [{name: 'Me'}], measurements: [{farPdMm: 62.8}]});
  });

  test('a change that failed takes its photo back and does not ride along with the next', async () => {
    failCalls('setMany');
    await expectRefusal(state.saveMeasurement(makeMeasurement(), temporaryPhoto()), 'storage');
    expect(storedPhotoFiles()).toEqual([]);
    disk.intercept = null;
    await store.dispatch(state.updateSettings({readingDistanceMm: 350}));
    expect(saved(await launch())).toMatchObject({settings: {readingDistanceMm: 350}, measurements: []});
  });

  test('a save writes one page and the root, however many records there are', async () => {
    await start({measurements: Array.from({length: 990}, () => makeMeasurement()), photos: false});
    const written = [];
    disk.intercept = ({name, target}) => name === 'setMany' && written.push(Object.keys(target));
    await store.dispatch(state.saveMeasurement(makeMeasurement(), temporaryPhoto()));
    expect(written).toEqual([['records/measurements/49', 'records/root']]);
  });

  test('a measurement takes a new note, moves to another profile and is deleted with its photo', async () => {
    const [ada, record] = [makeProfile({name: 'Ada'}), makeMeasurement()];
    await start({profiles: [makeProfile(), ada], measurements: [record]});
    await store.dispatch(state.updateMeasurement(record.id, {note: 'Reading glasses'}));
    await store.dispatch(state.updateMeasurement(record.id, {profileId: ada.id}));
    expect(saved(store).measurements).toEqual([
      {...record, note: 'Reading glasses', profileId: ada.id, updatedAt: expect.any(String)},
    ]);
    await expectRefusal(state.updateMeasurement(record.id, {profileId: 'nobody'}), 'notFound');
    await store.dispatch(state.deleteMeasurement(record.id));
    await expectRefusal(state.updateMeasurement(record.id, {note: 'Late'}), 'notFound');
    expect(storedPhotoFiles()).toEqual([]);
    await expectSameAfterRestart();
  });

  test('editing a prescription keeps, replaces or removes each photo', async () => {
    const record = makePrescription({reminderIds: ['a']});
    await start({prescriptions: [record]});
    const edit = {...record, note: 'Edited', createdAt: undefined, reminderIds: []};
    expect(await store.dispatch(state.savePrescription(edit))).toEqual({...record, note: 'Edited'});
    const edited = await store.dispatch(state.savePrescription(edit, {front: temporaryPhoto(), back: null}));
    expect(edited.backPhotoUri).toBeNull();
    expect(edited.frontPhotoUri).not.toBe(record.frontPhotoUri);
    expect(storedPhotoFiles()).toEqual(filesOf(edited.frontPhotoUri));
    await expectRefusal(state.savePrescription(makePrescription()), 'photoRequired');
  });

  test('reminder ids are written only when they differ', async () => {
    const record = makePrescription();
    await start({prescriptions: [record]});
    await store.dispatch(state.setReminderIds({[record.id]: ['a', 'b'], gone: ['c']}));
    const {prescriptions} = saved(store);
    await store.dispatch(state.setReminderIds({[record.id]: ['a', 'b']}));
    expect(prescriptions).toEqual([{...record, reminderIds: ['a', 'b']}]);
    expect(saved(store).prescriptions).toBe(prescriptions);
  });

  test('deleting a profile removes its records and photos, and the last one stays', async () => {
    const ada = makeProfile({name: 'Ada'});
    const hers = makeMeasurement({profileId: ada.id});
    await start({
      profiles: [makeProfile(), ada],
      measurements: [makeMeasurement(), hers],
      prescriptions: [makePrescription()],
    });
    await store.dispatch(state.deleteProfile(PROFILE_ID));
    expect(saved(store)).toMatchObject({settings: {activeProfileId: ada.id}, measurements: [hers], prescriptions: []});
    expect(storedPhotoFiles()).toEqual(filesOf(hers.photoUri));
    await expectRefusal(state.deleteProfile(ada.id), 'lastProfile');
    await expectRefusal(state.saveMeasurement(makeMeasurement(), temporaryPhoto()), 'notFound');
    await expectSameAfterRestart();
  });

  test('names hold 1 to 40 characters and notes 500, an emoji counting as one', async () => {
    const family = '👨‍👩‍👧‍👦';
    const withNote = (note) => state.saveMeasurement(makeMeasurement({note}), temporaryPhoto());
    await store.dispatch(state.renameProfile(PROFILE_ID, ` ${family.repeat(40)} `));
    await store.dispatch(withNote(family.repeat(500)));
    expect(saved(store).profiles[0].name).toBe(family.repeat(40));
    await expectRefusal(state.addProfile('  '), 'nameEmpty');
    await expectRefusal(state.renameProfile(PROFILE_ID, 'a'.repeat(41)), 'nameTooLong');
    await expectRefusal(withNote('a'.repeat(501)), 'noteTooLong');
    await expectRefusal(withNote(`a${'\u0301'.repeat(1e6)}`), 'noteTooLong');
  });

  test.each(['<img src=x onerror=alert(1)>', 'O\'Neil & "Sons"', '../../x', '{{count}}', '__proto__', 'مريم', '👓'])(
    '%s stays that text',
    async (text) => {
      const {id} = await store.dispatch(state.addProfile(text));
      await store.dispatch(state.saveMeasurement(makeMeasurement({profileId: id, note: text}), temporaryPhoto()));
      expect(saved(await launch())).toMatchObject({profiles: [{}, {name: text}], measurements: [{note: text}]});
    },
  );

  test('settings and measurements that make no sense are refused', async () => {
    await expectRefusal(state.updateSettings({readingDistanceMm: 299}), 'invalid');
    await expectRefusal(state.updateSettings({premium: true}), 'invalid');
    await expectRefusal(state.updateSettings({activeProfileId: 'nobody'}), 'notFound');
    await expectRefusal(state.saveMeasurement(makeMeasurement({farPdMm: NaN}), temporaryPhoto()), 'invalid');
  });

  test('a calibration is set and cleared', async () => {
    const calibration = {irisMm: 12.1, method: 'card', scaleError: 0.006, calibratedAt: '2026-05-01T10:00:00.000Z'};
    await store.dispatch(state.setCalibration(PROFILE_ID, calibration));
    expect(saved(await launch()).profiles[0].calibration).toEqual(calibration);
    await store.dispatch(state.setCalibration(PROFILE_ID, null));
    expect(saved(await launch()).profiles[0].calibration).toBeNull();
  });

  test('two stores on one disk keep each other’s records', async () => {
    const other = await launch();
    await Promise.all(
      [store, other].map((one) => one.dispatch(state.saveMeasurement(makeMeasurement(), temporaryPhoto()))),
    );
    expect(saved(await launch()).measurements).toHaveLength(2);
    expect(storedPhotoFiles()).toHaveLength(4);
  });

  test('the entitlement is never written with the records', async () => {
    store.dispatch(state.entitlementChanged({premium: true, source: 'lifetime'}));
    await store.dispatch(state.addProfile('Ada'));
    expect(state.selectEntitlement(store.getState()).premium).toBe(true);
    expect(state.selectEntitlement((await launch()).getState()).premium).toBe(false);
  });
});
