import {useEffect, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {size} from '../../theme';
import {Direction} from './Direction';

// A tap often opens or closes something, and the second half of a double tap would land on whatever is there now. So
// for a moment after each tap a shield lies over that spot. Taps anywhere else go through at once.

/** Slower than a phone's own double tap, as many people's are. */
const SHIELD_MS = 500;
const REACH = size.touch * 0.75;

let spot = null;
let redraw = null;

function shield(next) {
  spot = next;
  redraw?.();
}

function subscribe(listener) {
  redraw = listener;
  return () => {
    redraw = null;
    spot = null;
  };
}

/** Wraps a press handler so that a double tap calls it once, and presses nothing else. */
export const guarded = (onPress) => (event) => {
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  // Presses by a keyboard or a screen reader have no place on the screen.
  if ((x || y) && redraw) {
    // A phone picks a touch's target at once, perhaps before the shield is drawn.
    if (spot && Math.abs(x - spot.x) < REACH && Math.abs(y - spot.y) < REACH) {
      return;
    }
    shield({x, y});
  }
  onPress?.(event);
};

/** Draws the shield. It lies over the whole app, sheets included. */
export function DoubleTapGuard() {
  const at = useSyncExternalStore(subscribe, () => spot);
  useEffect(() => {
    if (at) {
      const timer = setTimeout(() => shield(null), SHIELD_MS);
      return () => clearTimeout(timer);
    }
  }, [at]);

  return (
    at && (
      <Direction style={styles.layer}>
        <View
          collapsable={false}
          style={[styles.shield, {transform: [{translateX: at.x - REACH}, {translateY: at.y - REACH}]}]}
          testID="app.shield"
        />
      </Direction>
    )
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, overflow: 'hidden', pointerEvents: 'box-none'},
  // A browser would take the second tap as a double click, and select the whole page.
  shield: {width: 2 * REACH, height: 2 * REACH, userSelect: 'none'},
});
