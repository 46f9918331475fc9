import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {colors, size} from '../../theme';

const EYES_X = [96, 144];

/** A line drawing of a face: with the PD marked between its pupils, or `withCard` held on its forehead. */
export function FaceDiagram({withCard}) {
  return (
    <Svg aria-hidden width="100%" height={size.diagram} viewBox="0 0 240 180">
      <Ellipse cx={120} cy={90} rx={72} ry={86} fill={colors.wash} stroke={colors.brand} strokeWidth={3} />
      <G fill="none" stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M120 104l-6 20h9M103 141q17 12 34 0" />
        {EYES_X.map((x) => (
          <G key={x}>
            <Path d={`M${x - 17} 96q17 -17 34 0q-17 15 -34 0z`} fill={colors.page} />
            <Circle cx={x} cy={95.5} r={7} fill={colors.brand} stroke="none" />
            <Circle cx={x} cy={95.5} r={3} fill={colors.text} stroke="none" />
          </G>
        ))}
        {withCard ? (
          <G>
            <Rect x={86} y={30} width={68} height={43} rx={4} fill={colors.accent} />
            <Path d="M112 -4v38a7 7 0 0 0 14 0v-38" fill={colors.page} />
          </G>
        ) : (
          <Path
            d="M96 80v-28M144 80v-28M96 60h48M103 55l-7 5l7 5M137 55l7 5l-7 5"
            stroke={colors.primary}
            strokeWidth={3}
          />
        )}
      </G>
    </Svg>
  );
}
