/**
 * Nothing has been checked yet, so a part that is missing or damaged is passed on as it is. A field that is already
 * there keeps its value: when a lost root hides the version, records of a later format pass through here too. `id`
 * stays first, which is how a torn page is searched for records.
 */
const filled = (part, fields) => (part instanceof Object ? {...part, ...fields, ...part} : part);

/** The records with the default of each field that a format added, given for each kind of record or part of one. */
export const withNewFields = (old, {profile, calibration, scan, typedPd, prescription, eye}) => ({
  ...old,
  profiles: old.profiles.map((one) => ({...filled(one, profile), calibration: filled(one.calibration, calibration)})),
  measurements: old.measurements.map((one) => filled(one, one.source === 'optician' ? typedPd : scan)),
  prescriptions: old.prescriptions.map((one) => ({
    ...filled(one, prescription),
    rightEye: filled(one.rightEye, eye),
    leftEye: filled(one.leftEye, eye),
  })),
});
