import {differingFields} from '../records/Edits';
import {PHOTO_FIELDS} from '../records/Records';
import {STAND_IN_TIME} from '../records/Soundness';
import {compareText} from '../text/Compare';

const PHOTOS = Object.values(PHOTO_FIELDS).flat();
const PD_FIGURES = ['farPdMm', 'nearPdMm', 'rightPdMm', 'leftPdMm'];

const wasStandIn = (record) => record.createdAt === STAND_IN_TIME;

/** A profile made for records whose own was lost, and not edited since. */
export const isStandIn = (record) => wasStandIn(record) && !record.updatedAt;

const isBlank = (value) => [undefined, null, '', false].includes(value);

/** Whether putting `next` in the place of `value` would blank it, or any part of it, such as an eye's prism. */
function wouldBlank(value, next) {
  if (isBlank(value) || isBlank(next)) {
    return !isBlank(value);
  }
  return value instanceof Object && Object.keys(value).some((key) => wouldBlank(value[key], next[key]));
}

/** A scan's numbers are worked out together, so a blank among them is a result and not a loss. */
const isWorkedOut = (record, field) => record.source === 'scan' && typeof record[field] === 'number';

/** The groups of fields that make sense only as one copy has them. */
const tiedFields = (a, b) => [
  a.source ? PD_FIGURES : [],
  a.kind === b.kind ? [] : ['kind', 'rightEye', 'leftEye'],
  a.issueDate >= b.expiryDate || b.issueDate >= a.expiryDate ? ['issueDate', 'expiryDate'] : [],
];

const taking = (record, fields, from) => ({...record, ...Object.fromEntries(fields.map((one) => [one, from[one]]))});

/** The later copy, less whatever would blank a field here or displace a photo that is on the device. */
function updated(here, theirs, isOnDevice) {
  const stays = (field) =>
    (wouldBlank(here[field], theirs[field]) && !isWorkedOut(here, field)) ||
    (PHOTOS.includes(field) && isOnDevice(here[field]));
  const staying = Object.keys(here).filter(stays);
  const tied = tiedFields(here, theirs).filter((group) => group.some((field) => staying.includes(field)));
  return taking(theirs, [...staying, ...tied.flat()], here);
}

/** The copy here, with the fields that only the other has. */
function completed(here, theirs) {
  const tied = tiedFields(here, theirs).flat();
  const isLacking = (field) => isBlank(here[field]) && !tied.includes(field) && !isWorkedOut(theirs, field);
  return taking(here, differingFields(here, theirs).filter(isLacking), theirs);
}

const newerCalibration = ({calibration: mine}, {calibration: other}) =>
  !mine || other?.calibratedAt > mine.calibratedAt ? other : mine;

/** Two profiles of one person as one, under the id of `theirs`. The details `here` win. */
export const joinProfiles = (here, theirs, name) => ({
  ...completed(here, theirs),
  id: theirs.id,
  name,
  createdAt: wasStandIn(theirs) ? here.createdAt : theirs.createdAt,
  updatedAt: compareText(here.updatedAt ?? '', theirs.updatedAt ?? '') > 0 ? here.updatedAt : theirs.updatedAt,
  calibration: newerCalibration(here, theirs),
});

/**
 * One record from its copy `here` and `theirs` in a backup. The later edit wins, but blanks nothing here and removes
 * no photo. Where neither is later, the copy here stays and takes only what it lacks.
 */
export function mergeRecord(here, theirs, {isOnDevice, standInName}) {
  if (wasStandIn(here) !== wasStandIn(theirs)) {
    // A stand-in's edits were made without the real details, so they are no sign that those were removed.
    const isUnnamed = isStandIn(here) || (wasStandIn(here) && here.name.startsWith(standInName));
    return joinProfiles(here, theirs, isUnnamed ? theirs.name : here.name);
  }
  const order = compareText(here.updatedAt ?? '', theirs.updatedAt ?? '');
  const merged = order > 0 ? here : order < 0 ? updated(here, theirs, isOnDevice) : completed(here, theirs);
  // A calibration has a time of its own. One that was removed here later stays away, if that is all that differs.
  const wasRemoved = order > 0 && !here.calibration && differingFields(here, theirs).length === 1;
  return {
    ...merged,
    ...('calibration' in here && {calibration: wasRemoved ? null : newerCalibration(here, theirs)}),
    ...('reminderIds' in here && {reminderIds: here.reminderIds}),
  };
}
