import {compareText} from '../text/Compare';

export const COLLECTIONS = ['profiles', 'measurements', 'prescriptions'];

export const byCollection = (make) => Object.fromEntries(COLLECTIONS.map((name) => [name, make(name)]));

export const DEFAULT_SETTINGS = {
  readingDistanceMm: 400,
  remindersOn: true,
  voiceOn: true,
  analyticsOn: false,
  language: null,
  onboarded: false,
  activeProfileId: null,
  // The profile that onboarding made, until it is edited.
  starterProfileId: null,
  // The user's own profile, once a restore has brought others. See `ownProfileOf`.
  ownProfileId: null,
  backedUpAt: null,
  // When a PD or a prescription was first added or edited after the last backup.
  notBackedUpSince: null,
};

export const NO_RECORDS = {settings: DEFAULT_SETTINGS, profiles: [], measurements: [], prescriptions: []};

/** The fields of each collection that name a photo. */
export const PHOTO_FIELDS = {measurements: ['photoUri'], prescriptions: ['frontPhotoUri', 'backPhotoUri']};

/** The field that orders each collection. It holds an ISO time in UTC, which sorts as text. */
export const TIME_FIELD = {profiles: 'createdAt', measurements: 'takenAt', prescriptions: 'createdAt'};

/** Profiles run oldest first, the rest newest first. */
export function orderOf(collection) {
  const field = TIME_FIELD[collection];
  const direction = collection === 'profiles' ? 1 : -1;
  return (a, b) => direction * (compareText(a[field], b[field]) || compareText(a.id, b.id));
}

// `indexOf` is native code, where `find` calls back into the interpreter for each record. Lists never change.
const idsByList = new WeakMap();

function idsOf(list) {
  if (!idsByList.has(list)) {
    idsByList.set(
      list,
      list.map((record) => record.id),
    );
  }
  return idsByList.get(list);
}

export function findById(list, id) {
  return list[idsOf(list).indexOf(id)];
}

/** One person's profile, measurements and prescriptions. */
export const recordsOf = (records, profileId) =>
  byCollection((name) => records[name].filter((record) => (record.profileId ?? record.id) === profileId));

/** The names of the photos that these measurements and prescriptions refer to. */
export function photoNamesOf(records) {
  return Object.entries(PHOTO_FIELDS)
    .flatMap(([collection, fields]) => fields.flatMap((field) => (records[collection] ?? []).map((one) => one[field])))
    .filter(Boolean);
}

function inserted(items, at, item) {
  const next = items.slice();
  next.splice(at, 0, item);
  return next;
}

function insertInOrder(list, record, order) {
  const later = list.findIndex((other) => order(record, other) < 0);
  const at = later < 0 ? list.length : later;
  const next = inserted(list, at, record);
  idsByList.set(next, inserted(idsOf(list), at, record.id));
  return next;
}

function changeList(list, order, {add = [], update = [], remove = []}) {
  const replaced = new Set([...update, ...remove].map((record) => record.id));
  const kept = replaced.size ? list.filter((record) => !replaced.has(record.id)) : list;
  const put = [...add, ...update];
  if (put.length === 0) {
    return kept;
  }
  return put.length === 1 ? insertInOrder(kept, put[0], order) : kept.concat(put).sort(order);
}

/**
 * The records after a change: `{settings, profiles, measurements, prescriptions}`, each optional, where a collection
 * is `{add, update, remove}` with lists of records. Whatever is untouched keeps its identity.
 */
export function applyChange(records, change) {
  const next = {...records};
  if (change.settings) {
    next.settings = {...records.settings, ...change.settings};
  }
  for (const collection of COLLECTIONS.filter((name) => change[name])) {
    next[collection] = changeList(records[collection], orderOf(collection), change[collection]);
  }
  return next;
}
