import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';

/** Buttons that share a line while their labels fit, and stack when they don't. */
export function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
