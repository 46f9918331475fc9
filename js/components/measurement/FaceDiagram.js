import Svg, {Circle, G, Path} from 'react-native-svg';
import {colors, size} from '../../theme';

const EYES_X = [99, 141];

/** A line drawing of a person, with the PD marked from pupil to pupil unless it is `plain`. */
export function FaceDiagram({plain}) {
  return (
    <Svg aria-hidden width="100%" height={size.diagram} viewBox="0 0 240 180">
      <Circle cx={120} cy={92} r={86} fill={colors.wash} />
      <G fill={colors.page} stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M66 178q4 -26 38 -30h32q34 4 38 30z" fill={colors.brandLight} />
        <Path d="M106 130v19q14 13 28 0v-19" />
        <Path d="M75 80q-12 -3 -9 11q2 10 11 10M165 80q12 -3 9 11q-2 10 -11 10" />
        <Path d="M75 62q0 -38 45 -38t45 38v28q-3 48 -45 50q-42 -2 -45 -50z" />
        <Path
          d="M75 80q-11 -50 20 -61q20 -14 46 -3q36 8 24 64q-7 -14 -7 -34q-30 4 -64 -9q-14 12 -19 43z"
          fill={colors.primary}
        />
        <Path d="M91 72q9 -5 17 -1M132 71q8 -4 17 1M106 118q14 12 28 0" fill="none" />
      </G>
      {EYES_X.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={86} r={5} fill={colors.text} />
          <Circle cx={x + 1.6} cy={84.4} r={1.5} fill={colors.page} />
        </G>
      ))}
      {plain ? (
        <Path d="M117 103q3 3 6 0" fill="none" stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
      ) : (
        <Path
          d="M99 95v14M141 95v14M99 104h42M104 99l-5 5l5 5M136 99l5 5l-5 5"
          fill="none"
          stroke={colors.brand}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
