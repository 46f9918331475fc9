import {hasEyePds, isOutgrown, isTypedPd} from '../optics/CurrentPd';
import {expectedErrorMm} from '../optics/ExpectedError';
import {lacksOwnScale, usesScaleOf} from '../optics/ScaleMethods';
import {isProgressive, singleVision} from './Lenses';
import {PROGRESSIVE_EYE_MM, singleVisionToleranceMm} from './Tolerance';

/** How well a scan's split between the eyes repeats, on top of the error in the whole PD. */
const SPLIT_ERROR_MM = 0.5;

function forProgressives(measurement, errorMm) {
  const eyeErrorMm = Math.hypot(errorMm / 2, isTypedPd(measurement) ? 0 : SPLIT_ERROR_MM);
  const tooRough = eyeErrorMm > PROGRESSIVE_EYE_MM;
  const closeEnough = !tooRough && hasEyePds(measurement);
  const lacking = tooRough ? 'progressiveTooRough' : 'progressiveNoEyes';
  return {kind: closeEnough ? 'progressive' : lacking, closeEnough, toleranceMm: PROGRESSIVE_EYE_MM};
}

function forSingleVision(prescription, errorMm) {
  const lenses = prescription.purpose === 'reading' ? singleVision(prescription, 'reading') : prescription;
  const toleranceMm = singleVisionToleranceMm(lenses);
  const closeEnough = errorMm <= toleranceMm;
  return toleranceMm && {kind: closeEnough ? 'closeEnough' : 'tooRough', closeEnough, toleranceMm};
}

function remedyFor(measurement, profile) {
  if (measurement.sample) {
    return 'measure';
  }
  // An optician's PD can lack only each eye's share, which a scan calibrated with it gives.
  if (isTypedPd(measurement) || lacksOwnScale(profile)) {
    return 'calibration';
  }
  return usesScaleOf(measurement, profile) && hasEyePds(measurement) ? 'typedPd' : 'measure';
}

/**
 * Sets a PD's error against the making tolerance of a prescription's lenses. `profile` is the PD's owner.
 * Gives {kind, closeEnough, errorMm, toleranceMm, remedy}, or null when there is nothing to judge: no PD, contact
 * lenses or no stored powers. The sample face never passes, and is null where it would. Nor does a child's PD
 * that is over a year old `today`.
 * `remedy` is null, or the way to a better PD: 'calibration', 'measure'
 * with the scale that the person has by now, or else 'typedPd' from an optician.
 */
export function pdVerdict({measurement, prescription, profile, today}) {
  if (!measurement || prescription?.kind !== 'glasses') {
    return null;
  }
  const errorMm = expectedErrorMm(measurement, profile);
  if (isOutgrown(measurement, profile, today)) {
    return {kind: 'outgrown', closeEnough: false, errorMm, toleranceMm: null, remedy: 'measure'};
  }
  const verdict = isProgressive(prescription)
    ? forProgressives(measurement, errorMm)
    : forSingleVision(prescription, errorMm);
  if (!verdict || (measurement.sample && verdict.closeEnough)) {
    return null;
  }
  return {...verdict, errorMm, remedy: verdict.closeEnough ? null : remedyFor(measurement, profile)};
}

/** A verdict as one plain sentence. `mm` formats a length with its unit. */
export function describeVerdict({kind, closeEnough, errorMm, toleranceMm}, {t, mm}) {
  return t(`order.verdict.${kind}`, {
    error: mm(errorMm),
    tolerance: closeEnough || !toleranceMm ? '' : mm(toleranceMm),
  });
}
