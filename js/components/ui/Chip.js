import {StyleSheet} from 'react-native';
import {border, colors, radius, size, space} from '../../theme';
import {Icon} from './Icon';
import {Touch} from './Touch';
import {Txt} from './Txt';

export function Chip({label, selected, ...props}) {
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={[styles.chip, selected && styles.selected]}>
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
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: border.thin,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.page,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.selected},
});
