import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {pdText} from '../../domain/wording/PdText';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useFormat} from '../../i18n';
import {needsMarkers, DraftRefusal} from './DraftRefusal';

/** The markers, open to correction. What they give stands in the footer, so that nothing shifts under a finger. */
export function AdjustPage({draft, onDone, children}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {isPremium} = usePremiumGate();
  const footer = (
    <>
      <DraftRefusal draft={draft} />
      {draft.measurement ? (
        <Txt aria-live="polite" variant="title" center testID="result.adjusted">
          {t('share.line', {label: t('pd.far'), value: pdText(draft.measurement.farPdMm, isPremium, format)})}
        </Txt>
      ) : null}
      {needsMarkers(draft) ? null : (
        <PillButton icon="check" label={t('editor.done')} onPress={onDone} testID="result.done" />
      )}
    </>
  );
  return (
    <Screen title={t('markers.adjust')} footer={footer}>
      {children}
    </Screen>
  );
}
