import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../ui/IconButton';
import {PillButton} from '../ui/PillButton';
import {space} from '../../theme';

/** Capture, beside the switch to the other camera if there is an `onSwitchCamera`. */
export function CaptureRow({scan, isBack, onSwitchCamera}) {
  const {t} = useTranslation();
  const isBusy = scan.phase !== 'aligning';
  return (
    <View style={styles.row}>
      <PillButton
        label={t('measure.capture')}
        disabled={scan.status !== 'ready'}
        busy={isBusy}
        onPress={scan.capture}
        style={styles.capture}
        testID="measure.capture"
      />
      {onSwitchCamera ? (
        <IconButton
          outlined
          icon="camera-flip-outline"
          label={isBack ? t('measure.frontCamera') : t('measure.backCamera')}
          disabled={isBusy}
          onPress={onSwitchCamera}
          testID="measure.switchCamera"
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  capture: {flex: 1},
});
