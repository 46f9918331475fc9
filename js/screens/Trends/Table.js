import {StyleSheet, View} from 'react-native';
import {Direction} from '../../components/ui/Direction';
import {Icon} from '../../components/ui/Icon';
import {Txt} from '../../components/ui/Txt';
import {useFormat} from '../../i18n';
import {border, colors, size, space} from '../../theme';

/**
 * A chart's values, newest first. Each of `columns` is {label, textOf(point), mark}, where `mark` is its line's
 * {icon, color} and makes the heading a key to the chart. A screen reader says a row whole, with its labels.
 */
export function Table({columns, points, testID}) {
  const format = useFormat();
  return (
    <Direction role="list">
      <View aria-hidden style={styles.row}>
        <View style={styles.day} />
        {columns.map(({label, mark}) => (
          <View key={label} style={styles.cell}>
            {mark ? <Icon name={mark.icon} color={mark.color} size={size.iconSmall} /> : null}
            <Txt variant="small" color="secondary" center>
              {label}
            </Txt>
          </View>
        ))}
      </View>
      {[...points].reverse().map((point) => (
        <View
          key={point.day}
          accessible
          role="listitem"
          aria-label={[format.date(point.day), ...columns.map(({label, textOf}) => `${label} ${textOf(point)}`)].join(
            ', ',
          )}
          style={[styles.row, styles.ruled]}
          testID={testID}>
          <Txt variant="small" style={styles.day}>
            {format.date(point.day)}
          </Txt>
          {columns.map(({label, textOf}) => (
            <View key={label} style={styles.cell}>
              <Txt variant="small" bold center>
                {textOf(point)}
              </Txt>
            </View>
          ))}
        </View>
      ))}
    </Direction>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.sm},
  ruled: {borderTopWidth: border.thin, borderColor: colors.hairline},
  day: {flex: 1.2},
  cell: {flex: 1, alignItems: 'center'},
});
