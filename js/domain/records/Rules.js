import {countCharacters, NAME_LIMIT, NOTE_LIMIT} from '../text/Text';
import {RecordsError} from './Errors';
import {DEFAULT_SETTINGS} from './Records';

export const READING_DISTANCE_MM = {min: 300, max: 500};

// One character can carry any number of combining marks. The longest emoji takes 15 code units.
const MOST_UNITS_A_CHARACTER = 16;

export function fitsLimit(text, limit) {
  return text.length <= limit || (text.length <= limit * MOST_UNITS_A_CHARACTER && countCharacters(text) <= limit);
}

export function isReadingDistance(value) {
  return Number.isInteger(value) && value >= READING_DISTANCE_MM.min && value <= READING_DISTANCE_MM.max;
}

export function checkedName(typed) {
  const name = (typed ?? '').trim();
  if (!name) {
    throw new RecordsError('nameEmpty');
  }
  if (!fitsLimit(name, NAME_LIMIT)) {
    throw new RecordsError('nameTooLong');
  }
  return name;
}

export function checkedNote(typed) {
  const note = typed ?? '';
  if (!fitsLimit(note, NOTE_LIMIT)) {
    throw new RecordsError('noteTooLong');
  }
  return note;
}

export function checkedSettings(changes) {
  const known = Object.entries(changes).every(([key, value]) => key in DEFAULT_SETTINGS && value !== undefined);
  if (!known || ('readingDistanceMm' in changes && !isReadingDistance(changes.readingDistanceMm))) {
    throw new RecordsError('invalid');
  }
  return changes;
}

function checkedTime(value) {
  const time = new Date(value ?? NaN);
  if (Number.isNaN(time.getTime())) {
    throw new RecordsError('invalid');
  }
  return time.toISOString();
}

function pick(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source?.[field] ?? null]));
}

const point = (source) => pick(source, ['x', 'y']);
const eye = (source) => pick(source, ['sph', 'cyl', 'axis', 'add']);

export function storedCalibration(draft) {
  return draft ? {...pick(draft, ['irisMm', 'method']), calibratedAt: checkedTime(draft.calibratedAt)} : null;
}

/** A measurement as it is stored, less its photo: known fields only, and null for whatever is absent. */
export function storedMeasurement(draft) {
  if (!draft.id || ![draft.farPdMm, draft.nearPdMm].every(Number.isFinite)) {
    throw new RecordsError('invalid');
  }
  return {
    ...pick(draft, ['id', 'profileId', 'farPdMm', 'nearPdMm', 'rightPdMm', 'leftPdMm', 'readingDistanceMm']),
    ...pick(draft, ['photoWidth', 'photoHeight', 'irisPx', 'irisMm', 'scaleMethod', 'focalPx', 'distanceMm']),
    ...pick(draft, ['gaze', 'yaw']),
    takenAt: checkedTime(draft.takenAt),
    rightPupil: point(draft.rightPupil),
    leftPupil: point(draft.leftPupil),
    noseBridge: draft.noseBridge ? point(draft.noseBridge) : null,
    note: checkedNote(draft.note),
    manuallyAdjusted: Boolean(draft.manuallyAdjusted),
    sample: Boolean(draft.sample),
  };
}

/** A prescription as it is stored, less its photos. An edit keeps the time of creation and the reminders. */
export function storedPrescription(draft, before, now) {
  if (!draft.id || !draft.expiryDate) {
    throw new RecordsError('invalid');
  }
  return {
    ...pick(draft, ['id', 'profileId', 'kind', 'issueDate', 'expiryDate']),
    createdAt: before?.createdAt ?? checkedTime(draft.createdAt ?? now),
    rightEye: eye(draft.rightEye),
    leftEye: eye(draft.leftEye),
    note: checkedNote(draft.note),
    reminderIds: before?.reminderIds ?? [],
  };
}
