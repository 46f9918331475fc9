import fc from 'fast-check';
import {describePhones} from '../../../test/describePhones';
import {disk, fileBytes, resetDisk} from '../../../test/fakeDisk';
import {drawGrid, readJpeg} from '../../../test/fakeJpeg';
import {makeMeasurement, makePrescription, makeProfile, PROFILE_ID} from '../../../test/records';
import {photoPath, seedPhone, storedPhotoFiles, temporaryPhoto} from '../../../test/seedPhone';
import {filesOf} from '../../domain/photos/PhotoFiles';
import {photoNamesOf} from '../../domain/records/Records';
import * as state from '..';
import {idle, launch, saved} from './support';

const RUNS = 1000;

const LATEST_FAULTY_CALL = 10;

// The model maps each id to what the user should find there. A photo is known by its shade, which both files must show.
function shadeOf(name) {
  const shades = name ? filesOf(name).map((file) => readJpeg(fileBytes(photoPath(file)) ?? [])?.grid[0]) : [null, null];
  return shades[0] === shades[1] && shades[0] !== undefined ? shades[0] : 'broken';
}

function modelOf({profiles, measurements, prescriptions}) {
  const owned = (type, {id, profileId, note}, ...photos) => [id, {type, profileId, note, photos: photos.map(shadeOf)}];
  const entries = [
    ...profiles.map(({id, name}) => [id, {type: 'profile', name}]),
    ...measurements.map((one) => owned('measurement', one, one.photoUri)),
    ...prescriptions.map((one) => owned('prescription', one, one.frontPhotoUri, one.backPhotoUri)),
  ];
  return sorted(Object.fromEntries(entries));
}

const sorted = (model) => Object.fromEntries(Object.entries(model).sort(([a], [b]) => (a < b ? -1 : 1)));
const without = (model, id) =>
  Object.fromEntries(Object.entries(model).filter(([key, {profileId}]) => key !== id && profileId !== id));
const photo = (shade) => temporaryPhoto({grid: drawGrid(() => shade)});

/** Each gives a thunk and the model after it, or nothing if it does not apply. */
const STEPS = {
  saveMeasurement: ({model, choose, id, note, shade}) => [
    state.saveMeasurement(makeMeasurement({id, profileId: choose('profile'), note}), photo(shade)),
    {...model, [id]: {type: 'measurement', profileId: choose('profile'), note, photos: [shade]}},
  ],
  editMeasurement: ({model, choose, note}, id = choose('measurement'), profileId = choose('profile')) =>
    id && [state.updateMeasurement(id, {note, profileId}), {...model, [id]: {...model[id], note, profileId}}],
  deleteMeasurement: ({model, choose}, id = choose('measurement')) =>
    id && [state.deleteMeasurement(id), without(model, id)],
  savePrescription: ({model, choose, id, note, shade}, profileId = choose('profile')) => [
    state.savePrescription(makePrescription({id, profileId, note}), {front: photo(shade), back: photo(shade + 1)}),
    {...model, [id]: {type: 'prescription', profileId, note, photos: [shade, shade + 1]}},
  ],
  editPrescription: ({model, choose, note, shade}, id = choose('prescription')) =>
    id && [
      state.savePrescription(makePrescription({id, profileId: model[id].profileId, note}), {
        front: photo(shade),
        back: null,
      }),
      {...model, [id]: {...model[id], note, photos: [shade, null]}},
    ],
  deletePrescription: ({model, choose}, id = choose('prescription')) =>
    id && [state.deletePrescription(id), without(model, id)],
  renameProfile: ({model, choose, note}, id = choose('profile')) => [
    state.renameProfile(id, note),
    {...model, [id]: {type: 'profile', name: note}},
  ],
  deleteProfile: ({model}) => model.ada && [state.deleteProfile('ada'), without(model, 'ada')],
};

/** Counts down to one faulty call. After a kill no call has any effect until the restart. */
function armFault({atCall, effect, kills}) {
  const fault = {struck: false, isDead: false};
  let countdown = atCall;
  disk.intercept = () => {
    if (fault.isDead) {
      throw new Error('The process has ended');
    }
    if (countdown-- !== 0) {
      return undefined;
    }
    Object.assign(fault, {struck: true, isDead: kills});
    if (effect === 'none') {
      throw new Error('Input/output error');
    }
    return effect;
  };
  return fault;
}

function seed() {
  resetDisk();
  const records = {
    profiles: [makeProfile(), makeProfile({id: 'ada', name: 'Ada'})],
    // One short of a full page, so that saves cross into the next.
    measurements: Array.from({length: 19}, (_, at) => makeMeasurement({profileId: at % 2 ? 'ada' : PROFILE_ID})),
    prescriptions: [makePrescription(), makePrescription({profileId: 'ada'})],
  };
  seedPhone(records);
  return modelOf(records);
}

const fault = fc.record({
  atCall: fc.noBias(fc.nat(LATEST_FAULTY_CALL)),
  effect: fc.constantFrom('none', 'half', 'after'),
  kills: fc.boolean(),
});
const step = fc.record({name: fc.constantFrom(...Object.keys(STEPS)), pick: fc.nat(20), fault: fc.option(fault)});

describePhones('faults', () => {
  test(`${RUNS} runs of changes with failures and kills lose nothing and bring nothing back`, async () => {
    const struck = {kills: 0, failures: 0, runs: 0};
    const property = fc.asyncProperty(fc.array(step, {minLength: 3, maxLength: 6}), fault, async (steps, atLaunch) => {
      let model = seed();
      let store = await launch();
      let wasStruck = false;

      for (const [index, {name, pick, fault: planned}] of steps.entries()) {
        const choose = (type) => {
          const ids = Object.keys(model).filter((id) => model[id].type === type);
          return ids[pick % ids.length];
        };
        const given = {model, choose, id: `new-${index}`, note: `note ${index}`, shade: 2 * index + 1};
        const [thunk, after] = STEPS[name](given) || [];
        if (!thunk) {
          continue;
        }

        const armed = armFault(planned ?? {atCall: -1});
        const error = await store.dispatch(thunk).then(
          () => null,
          (thrown) => thrown,
        );
        disk.intercept = null;
        wasStruck ||= armed.struck;
        struck[armed.isDead ? 'kills' : 'failures'] += Number(armed.struck);
        expect(error && !armed.struck ? error : null).toBeNull();

        // A write that landed unconfirmed may show, whole, after a restart. Any other failure leaves no trace.
        const isInDoubt = Boolean(error) && planned.effect === 'after';
        if (armed.isDead || isInDoubt) {
          store = await launch();
        }
        const found = JSON.stringify(modelOf(saved(store)));
        const landed = !error || (isInDoubt && found === JSON.stringify(sorted(after)));
        model = landed ? sorted(after) : model;
        expect(found).toBe(JSON.stringify(model));
      }

      // The restart is itself struck, in its load or its clean-up, before one that works.
      const armed = armFault(atLaunch);
      await state.openStore().catch(() => {});
      await idle();
      disk.intercept = null;
      struck.runs += Number(wasStruck || armed.struck);

      const records = saved(await launch());
      expect(JSON.stringify(modelOf(records))).toBe(JSON.stringify(model));
      expect(records.measurements.length + records.prescriptions.length + records.profiles.length).toBe(
        Object.keys(model).length,
      );
      expect(storedPhotoFiles().join()).toBe(photoNamesOf(records).flatMap(filesOf).sort().join());
    });

    await fc.assert(property, {numRuns: RUNS});
    expect(struck.runs).toBe(RUNS);
    expect(Math.min(struck.kills, struck.failures)).toBeGreaterThan(RUNS / 2);
  }, 240000);
});
