import {EYES} from '../prescription/Format';

// Powers come in quarters and eighths, but a cylinder may be typed as 0.12 or 0.37.
const sum = (a, b) => Math.round(((a ?? 0) + (b ?? 0)) * 100) / 100;

const withEyes = (prescription, change) => ({
  ...prescription,
  ...Object.fromEntries(EYES.map((eye) => [eye, change(prescription[eye])])),
});

export const hasAdd = (prescription) => EYES.some((eye) => prescription[eye].add !== null);

/** Papers often write one add for both eyes, and it may then have been typed for only one. */
export const lacksAnAdd = (prescription) =>
  hasAdd(prescription) && EYES.some((eye) => prescription[eye].add === null && !prescription[eye].balance);

export const hasCylinder = (prescription) => EYES.some((eye) => prescription[eye].cyl);

/** An add with no stated purpose counts too, since progressives are the usual lens for one and ask the most. */
export const isProgressive = (prescription) =>
  prescription.purpose === 'progressive' || (!prescription.purpose && hasAdd(prescription));

/** The same lenses written with the other cylinder sign. */
export const transposed = (prescription) =>
  withEyes(prescription, (eye) =>
    eye.cyl ? {...eye, sph: sum(eye.sph, eye.cyl), cyl: -eye.cyl, axis: eye.axis + (eye.axis > 90 ? -90 : 90)} : eye,
  );

const NO_ADD = {add: null, intermediateAdd: null};

/** Single vision glasses from a prescription with an add. `purpose` is 'distance' or 'reading'. */
export const singleVision = (prescription, purpose) => ({
  ...withEyes(prescription, (eye) => ({
    ...eye,
    ...NO_ADD,
    sph: purpose === 'reading' && eye.add !== null && !eye.balance ? sum(eye.sph, eye.add) : eye.sph,
  })),
  purpose,
});
