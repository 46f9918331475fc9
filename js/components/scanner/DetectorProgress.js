import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../theme';

/** How much of the browser's face detector has arrived. */
export function DetectorProgress({percent}) {
  const {t} = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      aria-valuenow={percent}
      style={styles.track}
      testID="measure.download">
      <View style={[styles.bar, {width: `${percent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.lg,
    marginTop: space.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  bar: {height: '100%', backgroundColor: colors.primary},
});
