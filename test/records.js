// Builders of whole, valid records, in plain JavaScript for Jest, Playwright and the tools.
import {DEFAULT_SETTINGS} from '../js/domain/records/Records';
import {EMPTY_LAYOUT, planWrite} from '../js/domain/records/StoredFormat';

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
  return {id: isMe ? PROFILE_ID : id, name: 'Me', createdAt: time, calibration: null, ...overrides};
}

export function makeMeasurement(overrides = {}) {
  const {id, time} = next('measurement', overrides);
  return {
    id,
    profileId: PROFILE_ID,
    takenAt: time,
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
    focalPx: 1500,
    distanceMm: 351,
    gaze: 'far',
    yaw: 0,
    note: '',
    manuallyAdjusted: false,
    sample: false,
    ...overrides,
  };
}

export function makePrescription(overrides = {}) {
  const {id, time} = next('prescription', overrides);
  return {
    id,
    profileId: PROFILE_ID,
    createdAt: time,
    kind: 'glasses',
    issueDate: '2026-03-01',
    expiryDate: '2036-03-01',
    frontPhotoUri: `${id}-front.jpg`,
    backPhotoUri: `${id}-back.jpg`,
    rightEye: {sph: -1.25, cyl: -0.5, axis: 90, add: null},
    leftEye: {sph: -1.5, cyl: null, axis: null, add: null},
    note: '',
    reminderIds: [],
    ...overrides,
  };
}

/** The database's keys and values for these records. By default onboarding is over and there is one profile, "Me". */
export function storedEntries({profiles = [makeProfile()], measurements = [], prescriptions = [], settings} = {}) {
  const allSettings = {...DEFAULT_SETTINGS, onboarded: true, activeProfileId: profiles[0]?.id ?? null, ...settings};
  const records = {settings: allSettings, profiles, measurements, prescriptions};
  return planWrite(EMPTY_LAYOUT, {records}, `seed-${++count}`).entries;
}
