import {expectedErrorMm} from '../optics/ExpectedError';
import {gazeCorrectionMm} from '../optics/Pd';
import {hasStrayScale, needsRedoing, scaleOfScan} from '../optics/ScaleMethods';
import {isQuickScan, totalSourceOf} from '../optics/TotalSource';

/** A scale is called a person's own only while it is their profile's. */
function scaleNameOf(scan, profile) {
  if (profile && hasStrayScale(scan, profile)) {
    return 'stray';
  }
  return needsRedoing(scaleOfScan(scan)) ? 'redo' : scan.scaleMethod;
}

/** What was added for eyes on the phone, and whether the gaze is only an answer. Null for an observed far gaze. */
function describeGaze(scan, {t, mm}) {
  const sentences = [
    scan.gaze === 'phone' && t('pd.gazeCorrected', {amount: mm(gazeCorrectionMm(scan))}),
    scan.gazeAnswered && t('pd.gazeAnswered'),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/**
 * How a scan or a typed PD was made and how far to trust it, as sentences for screens, shared text and the report.
 * `profile` is its owner, and `mm` formats a length with its unit. A sentence that does not apply is null.
 */
export function describeMeasurement(measurement, {t, mm, profile}) {
  const error = t('pd.error', {error: mm(expectedErrorMm(measurement, profile))});
  const source = totalSourceOf(measurement);
  if (source === 'optician') {
    return {sample: null, error, method: t('pd.method.optician'), gaze: null, adjusted: null};
  }
  const {irisMm, manuallyAdjusted, placedByHand, sample} = measurement;
  const isQuick = isQuickScan(measurement);
  return {
    sample: sample ? t('pd.sample') : null,
    error,
    method: isQuick ? t(`pd.method.${scaleNameOf(measurement, profile)}`, {iris: mm(irisMm)}) : t(`pd.total.${source}`),
    gaze: isQuick ? describeGaze(measurement, {t, mm}) : null,
    adjusted: manuallyAdjusted || placedByHand ? t('pd.adjusted') : t('pd.notAdjusted'),
  };
}
