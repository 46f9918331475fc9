import {useTranslation} from 'react-i18next';
import {MarkerProblem} from '../../components/measurement/MarkerEditor/MarkerProblem';
import {PupilEditor} from '../../components/measurement/MarkerEditor/PupilEditor';
import {pdText} from '../../domain/wording/PdText';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {areMarkersUsable} from '../../domain/optics/MarkerEdits';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useFormat} from '../../i18n';

/** The markers, open to correction. What they give stands in the footer, so that nothing shifts under a finger. */
export function AdjustPage({capture, edits, onEdit, draft, isOutOfRange, withBridge, onDone}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {isPremium} = usePremiumGate();
  const footer = (
    <>
      <MarkerProblem capture={capture} edits={edits} testID="result" />
      {isOutOfRange ? <Notice tone="danger" text={t('common.unreliable')} testID="result.unreliable" /> : null}
      {draft ? (
        <Txt aria-live="polite" variant="title" center testID="result.adjusted">
          {t('share.line', {label: t('pd.far'), value: pdText(draft.farPdMm, isPremium, format)})}
        </Txt>
      ) : null}
      {areMarkersUsable(capture, edits) ? (
        <PillButton icon="check" label={t('editor.done')} onPress={onDone} testID="result.done" />
      ) : null}
    </>
  );
  return (
    <Screen title={t('markers.adjust')} footer={footer}>
      <PupilEditor open capture={capture} edits={edits} onEdit={onEdit} withBridge={withBridge} testID="result" />
    </Screen>
  );
}
