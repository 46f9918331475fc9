import {expectedErrorMm} from '../optics/ExpectedError';
import {farPdOf} from '../optics/Pd';

/** What turning a gaze at the phone into a far gaze adds to this capture or measurement. */
export const gazeCorrectionMm = (measurement) =>
  farPdOf({...measurement, gaze: 'phone'}, measurement.irisMm) -
  farPdOf({...measurement, gaze: 'far'}, measurement.irisMm);

/**
 * How a measurement was made and how far to trust it, as sentences for screens, shared text and the report.
 * `mm` formats a length with its unit. A sentence that does not apply is null.
 */
export function describeMeasurement(measurement, {t, mm}) {
  const {scaleMethod, irisMm, gaze, manuallyAdjusted, sample} = measurement;
  return {
    sample: sample ? t('pd.sample') : null,
    error: t('pd.error', {error: mm(expectedErrorMm(measurement))}),
    method: t(`pd.method.${scaleMethod}`, {iris: mm(irisMm)}),
    gaze: gaze === 'phone' ? t('pd.gazeCorrected', {amount: mm(gazeCorrectionMm(measurement))}) : null,
    adjusted: manuallyAdjusted ? t('pd.adjusted') : t('pd.notAdjusted'),
  };
}
