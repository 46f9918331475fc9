import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../components/ui/ConfirmDialog';

/** Asks before a screen with unsaved work is left. Render `dialog`; call `allowLeaving` once the work is saved. */
export function useLeaveGuard(hasUnsavedWork) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState(null);

  usePreventRemove(hasUnsavedWork, ({data}) =>
    allowed.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  const dialog = (
    <ConfirmDialog
      visible={held !== null}
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onCancel={() => setHeld(null)}
      onConfirm={() => {
        setHeld(null);
        navigation.dispatch(held);
      }}
    />
  );
  const allowLeaving = () => {
    allowed.current = true;
  };
  return {dialog, allowLeaving};
}
