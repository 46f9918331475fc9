import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native-paper';
import {useBrowserBack} from '../../platform/BackButton';

/** Paper's modal, open for as long as it is mounted. Back, or a tap beside it, calls `onDismiss`. */
export function Overlay(props) {
  const {t} = useTranslation();
  useBrowserBack(1, props.onDismiss);
  return <Modal visible overlayAccessibilityLabel={t('common.close')} {...props} />;
}
