import {useTranslation} from 'react-i18next';
import {EmptyState} from '../ui/EmptyState';
import {PillButton} from '../ui/PillButton';
import {Txt} from '../ui/Txt';

/** Why there is no picture, and the way out. `code` is one of CameraView's error codes. */
export function CameraTrouble({code, access, onRetry}) {
  const {t} = useTranslation();
  const isDenied = code === 'denied';
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t(`measure.cameraTitle.${code}`)}
      text={t(`measure.cameraText.${code}`)}
      testID="measure.trouble">
      {isDenied && !access.canOpenSettings ? <Txt center>{t('measure.allowInBrowser')}</Txt> : null}
      {isDenied && access.canOpenSettings ? (
        <PillButton label={t('common.openSettings')} onPress={access.openSettings} testID="measure.openSettings" />
      ) : (
        <PillButton label={t('common.retry')} icon="refresh" onPress={onRetry} testID="measure.retry" />
      )}
    </EmptyState>
  );
}
