import {useTranslation} from 'react-i18next';
import {PillButton} from '../ui/PillButton';

/** Leads to the precise measurement. */
export function ImproveButton({testID, ...props}) {
  const {t} = useTranslation();
  return <PillButton icon="target" label={t('calibration.title')} testID={`${testID}.improve`} {...props} />;
}
