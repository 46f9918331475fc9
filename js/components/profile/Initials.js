import {StyleSheet, View} from 'react-native';
import {initialsOf} from '../../domain/text/Text';
import {colors, size, space} from '../../theme';
import {Txt} from '../ui/Txt';

const DIAMETER = size.touch - space.xs;

/** A profile's disc: white on the top bar, tinted on a page. */
export function Initials({name, onBar}) {
  return (
    <View aria-hidden style={[styles.disc, onBar && styles.onBar]}>
      <Txt bold color="primary" numberOfLines={1} allowFontScaling={false}>
        {initialsOf(name)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
  onBar: {backgroundColor: colors.page},
});
