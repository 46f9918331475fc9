import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {BigText} from '../ui/BigText';
import {Txt} from '../ui/Txt';
import {colors, size, space} from '../../theme';

const FRAME = 'M2 12h84M8 12v10a15 15 0 0 0 30 0v-10M50 12v10a15 15 0 0 0 30 0v-10';

/** Spectacles, heavy enough to make out without any. `off` strikes them through. */
export function GlassesSign({off, width}) {
  return (
    <Svg aria-hidden width={width} height={width / 2} viewBox="0 0 88 44" style={styles.sign}>
      <Path d={FRAME} fill="none" stroke={colors.text} strokeWidth={7} />
      {off ? <Path d="M22 39L66 5" stroke={colors.danger} strokeWidth={10} strokeLinecap="round" /> : null}
    </Svg>
  );
}

/** Says to take glasses `off`, or to put them back on. It is `large` where nothing can be done until they are. */
export function GlassesLine({off, large, testID}) {
  const {t} = useTranslation();
  const text = t(off ? 'measure.glassesOff' : 'measure.glassesOn');
  return (
    <View style={large ? styles.stack : styles.line}>
      <GlassesSign off={off} width={large ? size.diagram : size.sign} />
      {large ? (
        <BigText text={text} testID={testID} />
      ) : (
        <Txt variant="display" testID={testID}>
          {text}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {flexShrink: 0},
  stack: {alignItems: 'center'},
  line: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, paddingBottom: space.xs},
});
