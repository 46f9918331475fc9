import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {colors, space} from '../../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** White enough to light a dim face, and clear enough to find one that is outside the oval. */
const SURROUND_OPACITY = 0.86;

/** The white surround, with an oval cut out of it and a ring that fills clockwise from the top. */
export function OvalGuide({room, oval, progress, isReady}) {
  const [a, b] = [oval.width / 2, oval.height / 2];
  const outline = `M${room.width / 2} ${room.height / 2 - b}a${a} ${b} 0 0 1 0 ${2 * b}a${a} ${b} 0 0 1 0 ${-2 * b}`;
  // Ramanujan's perimeter of an ellipse.
  const length = Math.PI * (3 * (a + b) - Math.sqrt((3 * a + b) * (a + 3 * b)));
  const filled = useAnimatedProps(() => ({strokeDashoffset: length * (1 - progress.get())}));
  return (
    <Svg width={room.width} height={room.height} style={StyleSheet.absoluteFill}>
      <Path
        d={`M0 0H${room.width}V${room.height}H0Z${outline}Z`}
        fill={colors.page}
        fillOpacity={SURROUND_OPACITY}
        fillRule="evenodd"
      />
      <Path d={outline} fill="none" stroke={colors.brandLight} strokeWidth={space.xs} />
      <AnimatedPath
        d={outline}
        fill="none"
        stroke={isReady ? colors.success : colors.primary}
        strokeWidth={space.sm}
        strokeDasharray={[length, length]}
        animatedProps={filled}
      />
    </Svg>
  );
}
