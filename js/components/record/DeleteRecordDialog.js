import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {isPrescription} from '../../domain/history';
import {isTypedPd} from '../../domain/optics/PdRecord';
import {deleteMeasurement, deletePrescription, undoDelete} from '../../state';
import {ConfirmDialog} from '../ui/ConfirmDialog';
import {showSaveError, showToast} from '../ui/Toasts';

/** Asks before deleting a measurement or a prescription, deletes it and offers Undo. It is shown while there is a `record`. */
export function DeleteRecordDialog({record, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);
  if (!record) {
    return null;
  }
  const [kind, remove] = isPrescription(record)
    ? ['prescription', deletePrescription]
    : ['measurement', deleteMeasurement];
  const offerUndo = () => {
    const undo = () => dispatch(undoDelete(record.id)).catch(showSaveError);
    showToast(t('history.deleted'), {label: t('history.undo'), onPress: undo});
  };
  const confirm = async () => {
    setBusy(true);
    await dispatch(remove(record.id)).then(offerUndo, showSaveError);
    setBusy(false);
    onClose();
  };
  return (
    <ConfirmDialog
      visible
      title={t(`history.delete.${kind}`)}
      text={isTypedPd(record) ? null : t('history.deleteText')}
      busy={busy}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
