// Format 2 only adds fields. Each record's `id` stays first, which is how a torn page is searched for records.

const NEW_IN_PROFILE = {fullName: null, birthDate: null, updatedAt: null};
const NEW_IN_CALIBRATION = {scaleError: null};
const NEW_IN_MEASUREMENT = {source: 'scan', updatedAt: null, scaleError: null, placedByHand: false};
const NEW_IN_PRESCRIPTION = {updatedAt: null, purpose: null, prescriber: null, vertexMm: null, replaced: false};
const NEW_IN_EYE = {
  intermediateAdd: null,
  horizontalPrism: null,
  horizontalBase: null,
  verticalPrism: null,
  verticalBase: null,
  balance: false,
  brand: null,
  baseCurve: null,
  diameter: null,
  addLevel: null,
  addDesign: null,
};

// Nothing has been checked yet, so a part that is missing or damaged is passed on as it is.
const filled = (part, fields) => (part instanceof Object ? {...part, ...fields, ...part} : part);

const profileOf = (old) => ({...filled(old, NEW_IN_PROFILE), calibration: filled(old.calibration, NEW_IN_CALIBRATION)});

// When a lost root hides the version, records of format 2 pass through here too, typed PDs among them.
const measurementOf = (old) => (old.source ? old : filled(old, NEW_IN_MEASUREMENT));

const prescriptionOf = (old) => ({
  ...filled(old, NEW_IN_PRESCRIPTION),
  rightEye: filled(old.rightEye, NEW_IN_EYE),
  leftEye: filled(old.leftEye, NEW_IN_EYE),
});

/** Format 1 did not note its backups, so its records count as in none since the oldest was made. */
function settingsOf({settings, measurements, prescriptions}) {
  const times = [...measurements.map((one) => one.takenAt), ...prescriptions.map((one) => one.createdAt)];
  const oldest = times.reduce((least, time) => (least === null || time < least ? time : least), null);
  return {...settings, notBackedUpSince: oldest ?? null};
}

export const toVersion2 = (old) => ({
  ...old,
  settings: settingsOf(old),
  profiles: old.profiles.map(profileOf),
  measurements: old.measurements.map(measurementOf),
  prescriptions: old.prescriptions.map(prescriptionOf),
});
