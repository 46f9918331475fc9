import {useTranslation} from 'react-i18next';
import {PillButton} from '../ui/PillButton';
import {Txt} from '../ui/Txt';

/** Whatever hides the irises hides glasses too, so the person must say that they wear none. */
export function GlassesQuestion({onNoGlasses, testID}) {
  const {t} = useTranslation();
  return (
    <>
      <Txt variant="heading" center>
        {t('measure.glassesQuestion')}
      </Txt>
      <Txt center>{t('measure.hint.glasses')}</Txt>
      <PillButton label={t('measure.noGlasses')} onPress={onNoGlasses} testID={testID} />
    </>
  );
}
