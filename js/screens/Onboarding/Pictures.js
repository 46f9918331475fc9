import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors, radius, size} from '../../theme';

/** A picture that takes all the height that its page leaves free. */
function Picture({children}) {
  return (
    <View style={styles.frame}>
      <Svg aria-hidden width="100%" height="100%" viewBox="20 0 200 180" style={StyleSheet.absoluteFill}>
        <G fill={colors.page} stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const PUPILS_X = [76, 164];

/** A pair of eyes, with a dimension line from the middle of one pupil to the middle of the other. */
export function PdPicture() {
  const [from, to] = PUPILS_X;
  return (
    <Picture>
      {PUPILS_X.map((x) => (
        <G key={x} transform={`translate(${x} 72)`}>
          <Path d="M-25 -29q25 -14 50 0" fill="none" strokeWidth={4} />
          <Path d="M-31 0q31 -32 62 0q-31 30 -62 0z" />
          <Circle r={13} fill={colors.brand} />
          <Circle r={6} fill={colors.text} stroke="none" />
          <Path d="M0 18v58" stroke={colors.accent} strokeDasharray="1 5" />
          <Circle r={2} fill={colors.page} stroke="none" />
        </G>
      ))}
      <Path d="M116 84q-3 14 -7 24q11 10 22 0" fill="none" />
      <Path
        d={`M${from} 138H${to}M${from + 9} 130l-9 8l9 8M${to - 9} 130l9 8l-9 8`}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3.5}
      />
    </Picture>
  );
}

/** An eye chart, with a pair of glasses in front. */
export function EyeTestPicture() {
  return (
    <Picture>
      <Rect x={76} y={22} width={88} height={122} rx={8} />
      <G fill="none" stroke={colors.primary}>
        <Path d="M131 38h-22v26h22M109 51h18" strokeWidth={5} />
        <Path d="M98 78v14h14v-14M105 92v-11M128 78h14v14h-14M142 85h-11" strokeWidth={3.5} />
        <Path d="M94 106h8M109 106h8M124 106h8M139 106h8" />
      </G>
      <Circle cx={94} cy={140} r={20} fill={colors.selected} />
      <Circle cx={146} cy={140} r={20} fill={colors.selected} />
      <Path d="M114 136q6 -6 12 0M74 136l-14 -10M166 136l14 -10" fill="none" />
    </Picture>
  );
}

/** A calendar with two marked days, and a bell. */
export function ReminderPicture() {
  return (
    <Picture>
      <Rect x={58} y={38} width={112} height={104} rx={10} />
      <Path d="M58 66v-18q0 -10 10 -10h92q10 0 10 10v18z" fill={colors.brandLight} />
      <Path d="M84 28v18M144 28v18" />
      <Path
        d="M102 84h2M126 84h2M150 84h2M78 104h2M102 104h2M150 104h2M78 124h2M102 124h2M126 124h2"
        stroke={colors.hairline}
        strokeWidth={7}
      />
      <Circle cx={79} cy={84} r={7} fill={colors.primary} stroke="none" />
      <Circle cx={127} cy={104} r={7} fill={colors.primary} stroke="none" />
      <Path d="M161 152a7 7 0 0 0 14 0" />
      <Path d="M144 151q7 -7 7 -22a17 17 0 0 1 34 0q0 15 7 22z" fill={colors.accent} />
    </Picture>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, minHeight: size.illustration, borderRadius: radius.panel, backgroundColor: colors.wash},
});
