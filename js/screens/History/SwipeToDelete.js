import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Direction} from '../../components/ui/Direction';
import {Icon} from '../../components/ui/Icon';
import {useDirection} from '../../i18n';
import {colors, size, space} from '../../theme';

const bin = () => (
  <View style={styles.bin}>
    <Icon name="delete-outline" color="onPrimary" size={size.iconLarge} />
  </View>
);

/** A swipe against the line of reading calls `onDelete`, which should ask first, and the row slides back. */
export function SwipeToDelete({onDelete, onSwiping, children, testID}) {
  const direction = useDirection();
  const swipeable = useRef(null);
  const ask = () => {
    swipeable.current.close();
    onDelete();
  };
  // Swipeable measures its actions from the left, so it is laid out that way in every language.
  return (
    <Direction>
      <Swipeable
        ref={swipeable}
        {...(direction === 'rtl' ? {renderLeftActions: bin} : {renderRightActions: bin})}
        onSwipeableOpenStartDrag={() => onSwiping(true)}
        onSwipeableClose={() => onSwiping(false)}
        onSwipeableWillOpen={ask}
        testID={testID}>
        <Direction value={direction}>{children}</Direction>
      </Swipeable>
    </Direction>
  );
}

const styles = StyleSheet.create({
  bin: {
    marginVertical: space.xxs,
    width: size.note,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
});
