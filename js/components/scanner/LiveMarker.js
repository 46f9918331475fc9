import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {border, colors, size} from '../../theme';

const RADIUS = size.icon / 2;
const HALF = size.icon;

/** A ring round one iris with a dot on its pupil. It follows `marks` without a render. */
export function LiveMarker({marks, index, previewWidth}) {
  const place = useAnimatedStyle(() => {
    const mark = marks.get()?.[index];
    return {
      opacity: mark ? 1 : 0,
      transform: [
        {translateX: mark ? mark.x * previewWidth - HALF : 0},
        {translateY: mark ? mark.y * previewWidth - HALF : 0},
        {scale: mark ? (mark.radius * previewWidth) / RADIUS : 1},
      ],
    };
  });
  return (
    <Animated.View style={[styles.marker, place]} testID={`measure.marker.${index === 0 ? 'right' : 'left'}`}>
      <Svg width={2 * HALF} height={2 * HALF}>
        <Circle cx={HALF} cy={HALF} r={RADIUS} fill="none" stroke={colors.markerHalo} strokeWidth={2 * border.panel} />
        <Circle cx={HALF} cy={HALF} r={RADIUS} fill="none" stroke={colors.marker} strokeWidth={border.panel} />
        <Circle cx={HALF} cy={HALF} r={border.panel} fill={colors.marker} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({marker: {position: 'absolute', width: 2 * HALF, height: 2 * HALF}});
