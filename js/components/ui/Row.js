import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Icon} from './Icon';
import {Touch} from './Touch';
import {Txt} from './Txt';

/** A list row with a grey second line. With `selected` true or false it is one choice among several. */
export function Row({label, detail, icon, leading, trailing, selected, ...props}) {
  const isChoice = selected !== undefined;
  const mark = isChoice ? (
    <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} />
  ) : (
    <Icon name="chevron-right" color="secondary" points />
  );
  return (
    <Touch {...(isChoice && {role: 'radio', 'aria-checked': selected})} {...props} style={styles.row}>
      {icon ? <Icon name={icon} /> : leading}
      <View style={styles.text}>
        <Txt bold={selected} color={selected ? 'primary' : 'text'}>
          {label}
        </Txt>
        {detail ? (
          <Txt variant="small" color="secondary">
            {detail}
          </Txt>
        ) : null}
      </View>
      {trailing ?? mark}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs},
  text: {flex: 1},
});
