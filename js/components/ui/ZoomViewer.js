import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures} from 'react-native-gesture-handler';
import {Portal} from 'react-native-paper';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {clamp} from '../../domain/numbers/Numbers';
import {colors, space} from '../../theme';
import {Direction} from './Direction';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';

const MAX_ZOOM = 6;
const ZOOM_STEP = 1.6;

/**
 * Its children in a box of `width` and `height`, to pinch and pan, with buttons that zoom. It fills its parent, whose
 * size is needed as `room` where the box is the taller.
 */
export function ZoomStage({width, height, room = {width, height}, buttonsStyle, moreButtons, children}) {
  const {t} = useTranslation();
  const view = useSharedValue({zoom: 1, x: 0, y: 0});

  const move = (factor, dx, dy) => {
    'worklet';
    const before = view.get();
    const zoom = clamp(before.zoom * factor, Math.min(1, room.height / height), MAX_ZOOM);
    const grown = zoom / before.zoom;
    const reachX = Math.max(0, width * zoom - room.width) / 2;
    const reachY = Math.max(0, height * zoom - room.height) / 2;
    view.set({
      zoom,
      x: clamp(before.x * grown + dx, -reachX, reachX),
      y: clamp(before.y * grown + dy, -reachY, reachY),
    });
  };
  const pinch = usePinchGesture({onUpdate: (event) => move(event.scaleChange, 0, 0)});
  const pan = usePanGesture({onUpdate: (event) => move(1, event.changeX, event.changeY)});
  const gesture = useSimultaneousGestures(pinch, pan);
  const placed = useAnimatedStyle(() => {
    const {zoom, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale: zoom}]};
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.stage} collapsable={false}>
          <Animated.View style={[{width, height}, styles.picture, placed]} testID="viewer.picture">
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <Direction style={[styles.buttons, buttonsStyle]}>
        <IconButton
          outlined
          repeats
          icon="magnify-minus-outline"
          label={t('common.zoomOut')}
          onPress={() => move(1 / ZOOM_STEP, 0, 0)}
          testID="viewer.zoomOut"
        />
        <IconButton
          outlined
          repeats
          icon="magnify-plus-outline"
          label={t('common.zoomIn')}
          onPress={() => move(ZOOM_STEP, 0, 0)}
          testID="viewer.zoomIn"
        />
        {moreButtons}
      </Direction>
    </>
  );
}

function Zoomable({label, onClose, aspectRatio, children}) {
  const {t} = useTranslation();
  const window = useWindowDimensions();
  const {bottom} = useSafeAreaInsets();
  const width = aspectRatio ? Math.min(window.width, window.height * aspectRatio) : window.width;
  return (
    <View role="dialog" aria-label={label} style={styles.fill}>
      <ZoomStage
        width={width}
        height={aspectRatio ? width / aspectRatio : window.height}
        buttonsStyle={[styles.foot, {bottom: bottom + space.lg}]}
        moreButtons={
          <IconButton outlined icon="close" label={t('common.close')} onPress={onClose} testID="viewer.close" />
        }>
        {children}
      </ZoomStage>
    </View>
  );
}

/** Shows its children over the whole screen, to pinch and pan. Without `aspectRatio` their box is the screen. */
export function ZoomViewer({visible, ...props}) {
  return visible ? (
    <Portal>
      <Overlay onDismiss={props.onClose} style={styles.layer} contentContainerStyle={styles.fill}>
        <Zoomable {...props} />
      </Overlay>
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({
  layer: {marginTop: 0, marginBottom: 0},
  fill: {flex: 1, backgroundColor: colors.black},
  stage: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  picture: {pointerEvents: 'none'},
  buttons: {position: 'absolute', pointerEvents: 'box-none'},
  foot: {alignSelf: 'center', flexDirection: 'row', gap: space.lg},
});
