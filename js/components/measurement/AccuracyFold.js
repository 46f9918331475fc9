import {useTranslation} from 'react-i18next';
import {isQuickScan} from '../../domain/optics/TotalSource';
import {describeMeasurement} from '../../domain/wording/DescribeMeasurement';
import {useFormat} from '../../i18n';
import {Fold} from '../ui/Fold';
import {Txt} from '../ui/Txt';
import {GazeChoice} from './GazeChoice';

/** How a PD was measured, which is what its error follows from. With `onGaze`, its gaze can be changed here. */
export function AccuracyFold({measurement, profile, onGaze, children, testID}) {
  const {t} = useTranslation();
  const {error, method, adjusted, gaze} = describeMeasurement(measurement, {t, mm: useFormat().unbrokenMm, profile});
  // Without the focal length, which format 1 could lack, a gaze cannot be converted.
  const hasGaze = onGaze && measurement.focalPx && (isQuickScan(measurement) || measurement.gazeAnswered);
  return (
    <Fold
      icon="help-circle-outline"
      label={t('pd.accuracy')}
      detail={measurement.gazeAnswered && t('pd.gazeAnswered')}
      testID={`${testID}.accuracy`}>
      <Txt testID={`${testID}.method`}>{[error, method, adjusted, gaze].filter(Boolean).join(' ')}</Txt>
      {hasGaze ? <GazeChoice value={measurement.gaze} onChange={onGaze} testID={`${testID}.gaze`} /> : null}
      {children}
    </Fold>
  );
}
