import {useTranslation} from 'react-i18next';
import {describeMeasurement} from '../../domain/wording/DescribeMeasurement';
import {useFormat} from '../../i18n';
import {Panel} from '../ui/Panel';
import {Txt} from '../ui/Txt';

/** How far off a measurement may be, and why. */
export function AccuracyPanel({measurement, children, testID}) {
  const {t} = useTranslation();
  const {error, method, gaze, adjusted} = describeMeasurement(measurement, {t, mm: useFormat().mm});
  return (
    <Panel quiet title={t('pd.accuracy')}>
      <Txt bold testID={`${testID}.error`}>
        {error}
      </Txt>
      <Txt testID={`${testID}.method`}>{`${method} ${adjusted}`}</Txt>
      {gaze ? <Txt testID={`${testID}.gazeCorrection`}>{gaze}</Txt> : null}
      {children}
    </Panel>
  );
}
