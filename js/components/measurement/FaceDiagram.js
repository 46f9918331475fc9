import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors, size} from '../../theme';

const EYES_X = [99, 141];

/** A line drawing of a person: with the PD marked between their pupils, or `withCard` held on their forehead. */
export function FaceDiagram({withCard}) {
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
        <Path d="M91 72q9 -5 17 -1M132 71q8 -4 17 1M117 103q3 3 6 0M106 116q14 13 28 0" fill="none" />
      </G>
      {EYES_X.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={86} r={5} fill={colors.text} />
          <Circle cx={x + 1.6} cy={84.4} r={1.5} fill={colors.page} />
        </G>
      ))}
      {withCard ? (
        <G stroke={colors.text} strokeWidth={2.5} strokeLinejoin="round">
          <Rect x={92} y={30} width={56} height={35} rx={3} fill={colors.accent} />
          <Path d="M114 -4v36a6 6 0 0 0 12 0v-36" fill={colors.page} />
        </G>
      ) : (
        <Path
          d="M108 86h24M113 81l-5 5l5 5M127 81l5 5l-5 5"
          fill="none"
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
