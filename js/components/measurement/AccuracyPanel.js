import {useTranslation} from 'react-i18next';
import {describeMeasurement} from '../../domain/wording/DescribeMeasurement';
import {useFormat} from '../../i18n';
import {Panel} from '../ui/Panel';
import {Txt} from '../ui/Txt';

/** How a PD was measured, which is what its error follows from. */
export function AccuracyPanel({measurement, profile, children, testID}) {
  const {t} = useTranslation();
  const {method, adjusted} = describeMeasurement(measurement, {t, mm: useFormat().unbrokenMm, profile});
  return (
    <Panel quiet title={t('pd.accuracy')}>
      <Txt testID={`${testID}.method`}>{[method, adjusted].filter(Boolean).join(' ')}</Txt>
      {children}
    </Panel>
  );
}
