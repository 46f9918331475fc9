import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {border, colors, space} from '../../theme';
import {Icon} from './Icon';
import {Row} from './Row';

/** A row that opens to show side matter. Its `detail` sums that up while it is closed. */
export function Fold({icon, label, detail, children, testID}) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.fold}>
      <Row
        aria-expanded={open}
        icon={icon}
        label={label}
        detail={open ? null : detail}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} color="secondary" />}
        onPress={() => setOpen(!open)}
        testID={testID}
      />
      {open ? <View style={styles.body}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: {borderTopWidth: border.thin, borderColor: colors.hairline},
  body: {gap: space.md, paddingBottom: space.md},
});
