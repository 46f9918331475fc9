import {describePhones} from '../../../test/describePhones';
import {disk, resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd, PROFILE_ID} from '../../../test/records';
import {seedPhone, storedPhotoFiles} from '../../../test/seedPhone';
import * as state from '..';
import {everythingOnDisk, launch, saved} from './support';

describePhones('editing', () => {
  const ada = makeProfile({name: 'Ada Lovelace'});
  const [scan, typed, prescription] = [makeMeasurement(), makeTypedPd(), makePrescription()];
  let store;
  const expectRefusal = (thunk, code) => expect(store.dispatch(thunk)).rejects.toMatchObject({code});
  const storedAda = async () => state.selectProfileById((await launch()).getState(), ada.id);

  async function start() {
    resetDisk();
    seedPhone({profiles: [makeProfile(), ada], measurements: [scan, typed], prescriptions: [prescription]});
    store = await launch();
  }

  beforeEach(start);

  test.each([
    'Ada Lovelace',
    ' ada  LOVELACE',
    'Ada\u00a0Love\u200blace',
    'Ａda Lovelace\u200f',
    'Ada\tLovelace\u{e0041}',
  ])('%j is taken', async (name) => {
    await expectRefusal(state.addProfile(name), 'nameTaken');
    await expectRefusal(state.renameProfile(PROFILE_ID, name), 'nameTaken');
  });

  test.each(['\u200b', '\u3164 \u2800', '\u200d\ufe0f', '\u00ad\u202e', '\0'])('%j is no name', (name) =>
    expectRefusal(state.addProfile(name), 'nameEmpty'),
  );

  test('a profile may change the case of its own name, and an accent makes another name', async () => {
    await store.dispatch(state.renameProfile(ada.id, 'ADA Lovelace'));
    await store.dispatch(state.addProfile('Adá Lovelace'));
    expect(saved(store).profiles).toHaveLength(3);
  });

  test('a full name and a date of birth are set, checked and cleared', async () => {
    await store.dispatch(state.editProfile(ada.id, {fullName: ' Ada King ', birthDate: '1985-12-10'}));
    expect(await storedAda()).toMatchObject({name: 'Ada Lovelace', fullName: 'Ada King', birthDate: '1985-12-10'});
    await expectRefusal(state.editProfile(ada.id, {birthDate: '2999-01-01'}), 'birthDateInvalid');
    await expectRefusal(state.editProfile(ada.id, {birthDate: '0085-12-10'}), 'birthDateInvalid');
    await expectRefusal(state.editProfile(ada.id, {fullName: 'a'.repeat(81)}), 'fullNameTooLong');
    await store.dispatch(state.editProfile(ada.id, {fullName: '', birthDate: null}));
    expect(await storedAda()).toMatchObject({fullName: null, birthDate: null});
  });

  test('two open editors keep each other’s changes, and cannot both change one field', async () => {
    const other = await launch();
    const form = {name: ada.name, fullName: '', birthDate: null};
    await other.dispatch(state.editProfile(ada.id, {...form, fullName: 'Ada King'}, ada));
    await store.dispatch(state.editProfile(ada.id, {...form, name: 'Ada'}, ada));
    await expectRefusal(state.editProfile(ada.id, {...form, fullName: 'Ada Byron'}, ada), 'changedElsewhere');
    expect(await storedAda()).toMatchObject({name: 'Ada', fullName: 'Ada King'});
  });

  test('an edit is stamped, later each time, and reminder ids and unchanged saves are not', async () => {
    await store.dispatch(state.setReminderIds({[prescription.id]: ['a']}));
    await store.dispatch(state.renameProfile(ada.id, ada.name));
    expect(saved(store)).toMatchObject({prescriptions: [{updatedAt: null}], settings: {notBackedUpSince: null}});
    expect((await storedAda()).updatedAt).toBeNull();

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2030, 0, 2));
    await store.dispatch(state.updateMeasurement(scan.id, {note: 'One'}));
    clock.mockReturnValue(Date.UTC(2030, 0, 1));
    await store.dispatch(state.updateMeasurement(scan.id, {note: 'Two'}));
    clock.mockRestore();
    expect(state.selectMeasurementById(store.getState(), scan.id).updatedAt).toBe('2030-01-02T00:00:00.001Z');
    expect(saved(store).settings.notBackedUpSince).toBe('2030-01-02T00:00:00.000Z');
  });

  test.each([
    ['a scan', state.deleteMeasurement, scan],
    ['a typed PD', state.deleteMeasurement, typed],
    ['a prescription', state.deletePrescription, prescription],
  ])('Undo brings back %s with its photos, once', async (_, remove, {id}) => {
    const [{settings, ...records}, {files}] = [saved(store), everythingOnDisk()];
    await store.dispatch(remove(id));
    await Promise.all([store.dispatch(state.undoDelete(id)), store.dispatch(state.undoDelete(id))]);
    expect(saved(await launch())).toMatchObject(records);
    expect(everythingOnDisk().files).toEqual(files);
  });

  test('Undo is refused for an earlier delete, and once the owner has gone', async () => {
    await store.dispatch(state.deleteMeasurement(scan.id));
    await store.dispatch(state.deletePrescription(prescription.id));
    await expectRefusal(state.undoDelete(scan.id), 'notFound');
    await store.dispatch(state.deleteProfile(PROFILE_ID));
    await expectRefusal(state.undoDelete(prescription.id), 'notFound');
    expect(storedPhotoFiles()).toEqual([]);
  });

  test("deleting a profile leaves everyone else's records and photos", async () => {
    const files = storedPhotoFiles();
    await store.dispatch(state.deleteProfile(ada.id));
    expect(saved(await launch())).toMatchObject({measurements: [typed, scan], prescriptions: [prescription]});
    expect(storedPhotoFiles()).toEqual(files);
  });

  test('a kill at any call of Undo leaves the record with all its photos, or neither', async () => {
    for (let killAt = 0, isDone = false; !isDone; killAt++) {
      await start();
      await store.dispatch(state.deletePrescription(prescription.id));
      let calls = 0;
      disk.intercept = () => (calls++ < killAt ? undefined : Promise.reject(new Error('The process has ended')));
      isDone = !(await store.dispatch(state.undoDelete(prescription.id)).catch((error) => error));
      disk.intercept = null;
      expect(saved(await launch()).prescriptions).toEqual(isDone ? [prescription] : []);
      expect(storedPhotoFiles()).toHaveLength(isDone ? 6 : 2);
    }
  });
});
