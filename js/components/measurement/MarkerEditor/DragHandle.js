import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {size} from '../../../theme';

/**
 * An unseen, thumb-sized grip centred `at` a share of its parent. `onGrab` returns the function that is then told
 * how far the finger has moved, in points. Screen readers use the editor's buttons instead.
 */
export function DragHandle({at, onGrab, testID}) {
  const follow = useRef(null);
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    testID,
    onBegin: () => {
      follow.current = onGrab();
    },
    onUpdate: ({translationX, translationY}) => follow.current({x: translationX, y: translationY}),
  });
  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        collapsable={false}
        testID={testID}
        style={[styles.grip, {left: `${100 * at.x}%`, top: `${100 * at.y}%`}]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    marginLeft: -size.touch / 2,
    marginTop: -size.touch / 2,
    cursor: 'pointer',
  },
});
