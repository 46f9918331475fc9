import {isTypedPd} from '../optics/CurrentPd';
import {expectedErrorMm} from '../optics/ExpectedError';
import {farPdOf} from '../optics/Pd';
import {hasStrayScale, needsRedoing, scaleOfScan} from '../optics/ScaleMethods';

/** What turning a gaze at the phone into a far gaze adds to this capture or measurement. */
export const gazeCorrectionMm = (measurement) =>
  farPdOf({...measurement, gaze: 'phone'}, measurement.irisMm) -
  farPdOf({...measurement, gaze: 'far'}, measurement.irisMm);

/** A scale is called a person's own only while it is their profile's. */
function methodOf(scan, profile) {
  if (profile && hasStrayScale(scan, profile)) {
    return 'stray';
  }
  return needsRedoing(scaleOfScan(scan)) ? 'redo' : scan.scaleMethod;
}

/**
 * How a scan or a typed PD was made and how far to trust it, as sentences for screens, shared text and the report.
 * `profile` is its owner, and `mm` formats a length with its unit. A sentence that does not apply is null.
 */
export function describeMeasurement(measurement, {t, mm, profile}) {
  const error = t('pd.error', {error: mm(expectedErrorMm(measurement, profile))});
  if (isTypedPd(measurement)) {
    return {sample: null, error, method: t('pd.method.optician'), gaze: null, adjusted: null};
  }
  const {irisMm, gaze, manuallyAdjusted, placedByHand, sample} = measurement;
  return {
    sample: sample ? t('pd.sample') : null,
    error,
    method: t(`pd.method.${methodOf(measurement, profile)}`, {iris: mm(irisMm)}),
    gaze: gaze === 'phone' ? t('pd.gazeCorrected', {amount: mm(gazeCorrectionMm(measurement))}) : null,
    adjusted: manuallyAdjusted || placedByHand ? t('pd.adjusted') : t('pd.notAdjusted'),
  };
}
