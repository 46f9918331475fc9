import {EYES} from '../prescription/Format';

// Powers come in quarters and eighths, but a cylinder may be typed as 0.12 or 0.37.
const sum = (a, b) => Math.round(((a ?? 0) + (b ?? 0)) * 100) / 100;

const withEyes = (prescription, change) => ({
  ...prescription,
  ...Object.fromEntries(EYES.map((eye) => [eye, change(prescription[eye])])),
});

const eitherHas = (prescription, field) => EYES.some((eye) => prescription[eye][field] !== null);

export const hasCylinder = (prescription) => EYES.some((eye) => prescription[eye].cyl);

/** The same lenses written with the other cylinder sign. */
export const transposed = (prescription) =>
  withEyes(prescription, (eye) =>
    eye.cyl ? {...eye, sph: sum(eye.sph, eye.cyl), cyl: -eye.cyl, axis: eye.axis + (eye.axis > 90 ? -90 : 90)} : eye,
  );

/** The glasses that a prescription can make, the likeliest first. Contact lenses make none. */
export function glassesChoices(prescription) {
  if (prescription?.kind !== 'glasses') {
    return [];
  }
  const {purpose} = prescription;
  const [hasAdd, hasIntermediateAdd] = ['add', 'intermediateAdd'].map((field) => eitherHas(prescription, field));
  // With no add, a paper for reading or the computer has that power in its sphere. The lone add on a paper for the
  // computer is the one for the screen.
  const hasNearAdd = hasAdd && (purpose !== 'computer' || hasIntermediateAdd);
  const canMake = {
    progressive: hasNearAdd,
    distance: hasAdd || hasIntermediateAdd || !purpose || purpose === 'progressive',
    reading: hasNearAdd,
    computer: hasIntermediateAdd,
  };
  return [...new Set([purpose, ...Object.keys(canMake).filter((glasses) => canMake[glasses])])].filter(Boolean);
}

/** The field that holds the add which these glasses need, or null. */
export function addFieldOf(prescription, glasses) {
  if (glasses === 'computer' && eitherHas(prescription, 'intermediateAdd')) {
    return 'intermediateAdd';
  }
  return glasses === 'progressive' || (glasses !== 'distance' && eitherHas(prescription, 'add')) ? 'add' : null;
}

/** The prescription as it is ordered for one of `glassesChoices`. Single vision lenses take their add into the sphere. */
export function lensesFor(prescription, glasses) {
  if (glasses === 'progressive') {
    return {...prescription, purpose: glasses};
  }
  const field = addFieldOf(prescription, glasses);
  const singleVision = (eye) => ({
    ...eye,
    add: null,
    intermediateAdd: null,
    sph: field && eye[field] !== null && !eye.balance ? sum(eye.sph, eye[field]) : eye.sph,
  });
  return {...withEyes(prescription, singleVision), purpose: glasses};
}

/** What a lab would ask for before it made these glasses: 'rightEye', 'leftEye', 'add', 'oneAdd' or null. */
export function missingValue(prescription, glasses) {
  const seeing = EYES.filter((eye) => !prescription[eye].balance);
  const lacking = (...fields) => seeing.filter((eye) => fields.every((field) => prescription[eye][field] === null));
  const [blankEye] = lacking('sph', 'cyl', 'add', 'intermediateAdd');
  const field = addFieldOf(prescription, glasses);
  const withoutAdd = field ? lacking(field).length : 0;
  if (blankEye || withoutAdd === 0) {
    return blankEye ?? null;
  }
  // Papers often write one add for both eyes, and it may then have been typed for only one.
  return withoutAdd < seeing.length ? 'oneAdd' : 'add';
}
