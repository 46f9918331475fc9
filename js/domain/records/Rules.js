import {READING_DISTANCE_MM} from '../optics/Pd';
import {fitsLimit, FULL_NAME_LIMIT, NAME_LIMIT, NOTE_LIMIT} from '../text/Text';
import {RecordsError} from './Errors';
import {nameKey} from './ProfileNames';
import {DEFAULT_SETTINGS} from './Records';

export function isReadingDistance(value) {
  return Number.isInteger(value) && value >= READING_DISTANCE_MM.min && value <= READING_DISTANCE_MM.max;
}

/** A profile's name, which none of the `others` may have. */
export function checkedName(typed, others) {
  const name = (typed ?? '').trim();
  if (!fitsLimit(name, NAME_LIMIT)) {
    throw new RecordsError('nameTooLong');
  }
  const key = nameKey(name);
  if (!key) {
    throw new RecordsError('nameEmpty');
  }
  if (others.some((other) => nameKey(other.name) === key)) {
    throw new RecordsError('nameTaken');
  }
  return name;
}

/** Null for one that shows nothing. */
export function checkedFullName(typed) {
  const name = (typed ?? '').trim();
  if (!fitsLimit(name, FULL_NAME_LIMIT)) {
    throw new RecordsError('fullNameTooLong');
  }
  return nameKey(name) ? name : null;
}

const EARLIEST_BIRTH = '1900-01-01';

export function checkedBirthDate(day, today) {
  if (day && !(day >= EARLIEST_BIRTH && day <= today)) {
    throw new RecordsError('birthDateInvalid');
  }
  return day || null;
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
  voiceOn: isFlag,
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

/** Stored settings, with the default in place of any that is missing or makes no sense. */
export function soundSettings(stored) {
  const isSound = ([key, value]) => SETTING_RULES[key]?.(value) ?? true;
  return {...DEFAULT_SETTINGS, ...Object.fromEntries(Object.entries(stored).filter(isSound))};
}

/** A Date, a number or any ISO text, as the UTC text that is stored. */
export function storedTime(value) {
  const time = new Date(value ?? NaN);
  if (Number.isNaN(time.getTime())) {
    throw new RecordsError('invalid');
  }
  return time.toISOString();
}
