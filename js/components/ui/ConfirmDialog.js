import {useTranslation} from 'react-i18next';
import {ButtonRow} from './ButtonRow';
import {PillButton} from './PillButton';
import {Sheet} from './Sheet';
import {Txt} from './Txt';

/** Asks before something that cannot be undone. Its buttons are `confirm.yes` and `confirm.no`. */
export function ConfirmDialog({visible, title, text, confirmLabel, cancelLabel, busy, onConfirm, onCancel}) {
  const {t} = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} testID="confirm">
      {text ? <Txt>{text}</Txt> : null}
      <ButtonRow>
        <PillButton kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} testID="confirm.no" />
        <PillButton
          kind="danger"
          label={confirmLabel ?? t('common.delete')}
          busy={busy}
          onPress={onConfirm}
          testID="confirm.yes"
        />
      </ButtonRow>
    </Sheet>
  );
}
