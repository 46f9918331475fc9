import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from '../../components/ui/ConfirmDialog';
import {Row} from '../../components/ui/Row';
import {showSaveError, showToast} from '../../components/ui/Toasts';
import {eraseDamagedData, hasDamagedData, selectProfiles} from '../../state';

/** Shown only while something that could not be read is being kept. */
export function EraseDamaged() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const [isKept, setKept] = useState(false);
  const [isAsking, setAsking] = useState(false);
  // Deleting a person can take the last of it.
  useEffect(() => {
    dispatch(hasDamagedData()).then(setKept, () => {});
  }, [dispatch, profiles]);

  const erase = () => {
    setAsking(false);
    dispatch(eraseDamagedData()).then(() => {
      setKept(false);
      showToast(t('history.deleted'));
    }, showSaveError);
  };
  return isKept ? (
    <>
      <Row
        danger
        icon="delete-outline"
        label={t('settings.eraseDamaged')}
        onPress={() => setAsking(true)}
        testID="settings.eraseDamaged"
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('settings.eraseDamaged')}
        text={t('settings.eraseDamagedText')}
        onConfirm={erase}
        onCancel={() => setAsking(false)}
      />
    </>
  ) : null;
}
