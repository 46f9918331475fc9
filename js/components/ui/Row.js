import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, space} from '../../theme';
import {Icon} from './Icon';
import {Touch} from './Touch';
import {Txt} from './Txt';

/**
 * A list row with a grey second line. With `selected` true or false it is one choice among several. While `busy` it
 * shows a spinner and takes no taps.
 */
export function Row({label, detail, icon, leading, trailing, selected, danger, busy, disabled, ...props}) {
  const isChoice = selected !== undefined;
  const ink = danger ? 'danger' : 'primary';
  const mark = isChoice ? (
    <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} />
  ) : (
    <Icon name="chevron-right" color="secondary" points />
  );
  return (
    <Touch
      {...(isChoice && {role: 'radio', 'aria-checked': selected})}
      aria-busy={busy}
      disabled={busy || disabled}
      {...props}
      style={styles.row}>
      {icon ? <Icon name={icon} color={ink} /> : leading}
      <View style={styles.text}>
        <Txt bold={selected} color={selected || danger ? ink : 'text'}>
          {label}
        </Txt>
        {detail ? (
          <Txt variant="small" color="secondary">
            {detail}
          </Txt>
        ) : null}
      </View>
      {busy ? <ActivityIndicator aria-hidden color={colors.primary} /> : (trailing ?? mark)}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs},
  text: {flex: 1},
});
