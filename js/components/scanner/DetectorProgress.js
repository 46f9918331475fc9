import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Txt} from '../ui/Txt';
import {colors, radius, space} from '../../theme';

/** How much of the browser's face detector has arrived. */
export function DetectorProgress({percent, style}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.block, style]}>
      <Txt variant="display" center maxFontSizeMultiplier={1.4} testID="measure.status">
        {t('common.loading')}
      </Txt>
      <View
        role="progressbar"
        aria-label={t('common.loading')}
        aria-valuenow={percent}
        style={styles.track}
        testID="measure.download">
        <View style={[styles.bar, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {justifyContent: 'center', gap: space.md},
  track: {
    width: '70%',
    height: space.lg,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  bar: {height: '100%', backgroundColor: colors.primary},
});
