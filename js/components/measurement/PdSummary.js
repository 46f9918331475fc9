import {useTranslation} from 'react-i18next';
import {describeMeasurement} from '../../domain/wording/DescribeMeasurement';
import {useFormat} from '../../i18n';
import {Txt} from '../ui/Txt';
import {GazeChoice} from './GazeChoice';
import {PdFigures} from './PdFigures';

/** A PD's values and its error. With `onGaze`, the gaze's switch and what it added stand right under the far PD. */
export function PdSummary({measurement, profile, onGaze, testID}) {
  const {t} = useTranslation();
  const {error, gaze} = describeMeasurement(measurement, {t, mm: useFormat().unbrokenMm, profile});
  return (
    <PdFigures measurement={measurement} testID={testID}>
      <Txt variant="small" bold center testID={`${testID}.error`}>
        {error}
      </Txt>
      {onGaze ? (
        <GazeChoice value={measurement.gaze} onChange={onGaze} correction={gaze} testID={`${testID}.gaze`} />
      ) : null}
    </PdFigures>
  );
}
