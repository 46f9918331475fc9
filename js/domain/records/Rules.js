import {READING_DISTANCE_MM} from '../optics/Pd';
import {fitsLimit, NAME_LIMIT, NOTE_LIMIT} from '../text/Text';
import {RecordsError} from './Errors';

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

const isFlag = (value) => typeof value === 'boolean';
const isText = (value) => typeof value === 'string';
const SETTING_RULES = {
  readingDistanceMm: isReadingDistance,
  remindersOn: isFlag,
  analyticsOn: isFlag,
  onboarded: isFlag,
  activeProfileId: isText,
  language: (value) => value === null || isText(value),
};

export function checkedSettings(changes) {
  if (!Object.entries(changes).every(([key, value]) => SETTING_RULES[key]?.(value))) {
    throw new RecordsError('invalid');
  }
  return changes;
}

/** A Date, a number or any ISO text, as the UTC text that is stored. */
export function storedTime(value) {
  const time = new Date(value ?? NaN);
  if (Number.isNaN(time.getTime())) {
    throw new RecordsError('invalid');
  }
  return time.toISOString();
}
