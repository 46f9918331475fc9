// Builders of whole, valid records, in plain JavaScript for Jest, Playwright and the tools.
import {DEFAULT_SETTINGS} from '../js/domain/records/Records';
import {EMPTY_LAYOUT, planWrite} from '../js/domain/records/StoredFormat';
import {NEW_FIELDS as NEW_IN_VERSION_2} from '../js/domain/records/Version2';
import {NEW_FIELDS} from '../js/domain/records/Version3';

/** The id of the profile that records belong to unless told otherwise. */
export const PROFILE_ID = 'profile-me';

/** Local noon, so that the records show the same day in every time zone. */
const FIRST_TIME = new Date(2026, 2, 14, 12).getTime();
let count = 0;

/** Each record is a minute newer than the one built before it. */
function next(prefix, overrides) {
  count++;
  return {id: overrides.id ?? `${prefix}-${count}`, time: new Date(FIRST_TIME + count * 60000).toISOString()};
}

/** With no name and no id this is "Me", the owner of the other builders' records. */
export function makeProfile(overrides = {}) {
  const {id, time} = next('profile', overrides);
  const isMe = (overrides.name ?? 'Me') === 'Me';
  return {
    id: isMe ? PROFILE_ID : id,
    name: 'Me',
    fullName: null,
    birthDate: null,
    createdAt: time,
    updatedAt: null,
    calibration: null,
    ...NEW_FIELDS.profile,
    ...overrides,
  };
}

export function makeMeasurement(overrides = {}) {
  const {id, time} = next('measurement', overrides);
  return {
    id,
    profileId: PROFILE_ID,
    source: 'scan',
    takenAt: time,
    updatedAt: null,
    farPdMm: 62.8,
    nearPdMm: 58.8,
    rightPdMm: null,
    leftPdMm: null,
    readingDistanceMm: 400,
    photoUri: `${id}.jpg`,
    photoWidth: 1080,
    photoHeight: 1440,
    rightPupil: {x: 406, y: 640},
    leftPupil: {x: 674, y: 640},
    noseBridge: null,
    irisPx: 50,
    irisMm: 11.7,
    scaleMethod: 'average',
    scaleError: null,
    focalPx: 1500,
    distanceMm: 351,
    gaze: 'far',
    yaw: 0,
    note: '',
    manuallyAdjusted: false,
    placedByHand: false,
    sample: false,
    ...NEW_FIELDS.scan,
    ...overrides,
  };
}

/** A precise measurement, with a card. */
export const makePrecisePd = (overrides = {}) =>
  makeMeasurement({totalFrom: 'card', solvedErrorMm: 1.2, scaleMethod: 'card', scaleError: 0.01, ...overrides});

/** A PD typed in from an optician's paper. */
export function makeTypedPd(overrides = {}) {
  const {id, time} = next('typed', overrides);
  return {
    id,
    profileId: PROFILE_ID,
    source: 'optician',
    takenAt: time,
    measuredOn: '2026-03-14',
    updatedAt: null,
    farPdMm: 62,
    nearPdMm: null,
    rightPdMm: 30.5,
    leftPdMm: 31.5,
    note: '',
    ...NEW_FIELDS.typedPd,
    ...overrides,
  };
}

export const makeEye = (values) => ({
  sph: null,
  cyl: null,
  axis: null,
  add: null,
  ...NEW_IN_VERSION_2.eye,
  ...NEW_FIELDS.eye,
  ...values,
});

export function makePrescription(overrides = {}) {
  const {id, time} = next('prescription', overrides);
  return {
    id,
    profileId: PROFILE_ID,
    createdAt: time,
    updatedAt: null,
    kind: 'glasses',
    purpose: null,
    prescriber: null,
    vertexMm: null,
    issueDate: '2026-03-01',
    expiryDate: '2036-03-01',
    replaced: false,
    frontPhotoUri: `${id}-front.jpg`,
    backPhotoUri: `${id}-back.jpg`,
    note: '',
    reminderIds: [],
    ...NEW_FIELDS.prescription,
    ...overrides,
    rightEye: makeEye(overrides.rightEye ?? {sph: -1.25, cyl: -0.5, axis: 90}),
    leftEye: makeEye(overrides.leftEye ?? {sph: -1.5}),
  };
}

/** The database's keys and values for these records. By default onboarding is over and there is one profile, "Me". */
export function storedEntries({profiles = [makeProfile()], measurements = [], prescriptions = [], settings} = {}) {
  const allSettings = {...DEFAULT_SETTINGS, onboarded: true, activeProfileId: profiles[0]?.id ?? null, ...settings};
  const records = {settings: allSettings, profiles, measurements, prescriptions};
  return planWrite(EMPTY_LAYOUT, {records}, `seed-${++count}`).entries;
}
