import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {PrescriptionSummary} from '../../components/prescription/PrescriptionSummary';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {showSaveError} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {useFormat} from '../../i18n';
import {setReplaced} from '../../state';

/** Once a renewal is saved, offers to mark the `old` prescription replaced. */
export function RenewalSheet({old, onDone}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);
  const replace = async () => {
    setBusy(true);
    await dispatch(setReplaced(old.id, true)).then(onDone, showSaveError);
    setBusy(false);
  };
  return (
    <Sheet visible title={t('editor.renewal.title')} onClose={onDone} testID="renewal">
      <Panel quiet>
        <PrescriptionSummary prescription={old} testID="renewal.old" />
        <Txt color="secondary">{t('vault.expiry', {date: format.date(old.expiryDate)})}</Txt>
      </Panel>
      <Txt>{t('prescription.replacedHint')}</Txt>
      <ButtonRow>
        <PillButton kind="secondary" label={t('editor.renewal.no')} onPress={onDone} testID="renewal.no" />
        <PillButton label={t('editor.renewal.yes')} busy={busy} onPress={replace} testID="renewal.yes" />
      </ButtonRow>
    </Sheet>
  );
}
