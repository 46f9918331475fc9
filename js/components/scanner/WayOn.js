import {useTranslation} from 'react-i18next';
import {PillButton} from '../ui/PillButton';

/** The way on for someone whom the scan refuses, or nothing. */
export function WayOn({scan, onNoGlasses}) {
  const {t} = useTranslation();
  if (scan.status === 'glasses') {
    return (
      <PillButton kind="secondary" label={t('measure.noGlasses')} onPress={onNoGlasses} testID="measure.noGlasses" />
    );
  }
  return scan.offersByHand ? (
    <PillButton kind="secondary" label={t('measure.byHand')} onPress={scan.captureByHand} testID="measure.byHand" />
  ) : null;
}
