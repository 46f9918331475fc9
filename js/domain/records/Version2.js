import {withNewFields} from './NewFields';

export const NEW_FIELDS = {
  profile: {fullName: null, birthDate: null, updatedAt: null},
  calibration: {scaleError: null},
  scan: {source: 'scan', updatedAt: null, scaleError: null, placedByHand: false},
  prescription: {updatedAt: null, purpose: null, prescriber: null, vertexMm: null, replaced: false},
  eye: {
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
  },
};

/** Format 1 did not note its backups, so its records count as in none since the oldest was made. */
function settingsOf({settings, measurements, prescriptions}) {
  const times = [...measurements.map((one) => one.takenAt), ...prescriptions.map((one) => one.createdAt)];
  const oldest = times.reduce((least, time) => (least === null || time < least ? time : least), null);
  return {...settings, notBackedUpSince: oldest ?? null};
}

export const toVersion2 = (old) => ({...withNewFields(old, NEW_FIELDS), settings: settingsOf(old)});
