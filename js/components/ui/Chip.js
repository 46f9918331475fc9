import {StyleSheet} from 'react-native';
import {border, colors, radius, size, space} from '../../theme';
import {Icon} from './Icon';
import {Touch} from './Touch';
import {Txt} from './Txt';

/** One choice among several. It is a filled box, since a pill is a button and an outlined box is a field. */
export function Chip({label, selected, style, ...props}) {
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={[styles.chip, selected && styles.selected, style]}>
      {selected ? <Icon name="check" size={size.iconSmall} /> : null}
      <Txt bold={selected} color={selected ? 'primary' : 'text'}>
        {label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    borderWidth: border.thin,
    borderColor: colors.transparent,
    backgroundColor: colors.grouped,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.selected},
});
