import {StyleSheet, View} from 'react-native';
import {border, colors, radius, shadows, size, space} from '../../theme';
import {Icon} from './Icon';
import {Touch} from './Touch';
import {Txt} from './Txt';

/** A raised tile. With `selected` true or false it is one choice among several; `corner` is a small icon. */
export function Tile({label, icon, corner, selected, style, children, ...props}) {
  const choice = selected === undefined ? {} : {role: 'radio', 'aria-checked': selected};
  return (
    <Touch {...choice} {...props} style={[styles.tile, selected && styles.selected, style]}>
      {icon ? <Icon name={icon} size={size.iconLarge} /> : null}
      <Txt center bold={selected || Boolean(icon)} color={selected ? 'primary' : 'text'}>
        {label}
      </Txt>
      {children}
      {corner ? (
        <View style={styles.corner}>
          <Icon name={corner} color="secondary" size={size.iconSmall} />
        </View>
      ) : null}
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadows.tile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: border.panel,
    borderColor: colors.grouped,
    backgroundColor: colors.page,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.selected},
  corner: {position: 'absolute', top: space.sm, end: space.sm},
});
