import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PillButton} from '../ui/PillButton';
import {Txt} from '../ui/Txt';
import {size} from '../../theme';

function Advice({scan, tip, onNoGlasses}) {
  const {t} = useTranslation();
  if (scan.status === 'glasses') {
    return (
      <PillButton kind="secondary" label={t('measure.noGlasses')} onPress={onNoGlasses} testID="measure.noGlasses" />
    );
  }
  if (scan.offersByHand) {
    return (
      <PillButton kind="secondary" label={t('measure.byHand')} onPress={scan.captureByHand} testID="measure.byHand" />
    );
  }
  return (
    <Txt variant="small" color="secondary" center maxFontSizeMultiplier={1.4} testID="measure.tip">
      {tip}
    </Txt>
  );
}

/** The line above Capture: the way on for someone whom the scan refuses, or else a tip. */
export function ScanAdvice(props) {
  return (
    <View style={styles.slot}>
      <Advice {...props} />
    </View>
  );
}

// As tall as a button, so that the oval keeps its place when one appears.
const styles = StyleSheet.create({slot: {minHeight: size.button, justifyContent: 'center'}});
