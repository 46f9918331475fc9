import {useTranslation} from 'react-i18next';
import {PillButton} from '../../ui/PillButton';

export function AdjustButton({onPress, testID}) {
  const {t} = useTranslation();
  return (
    <PillButton
      kind="link"
      icon="crosshairs"
      label={t('markers.adjust')}
      onPress={onPress}
      testID={`${testID}.adjust`}
    />
  );
}
