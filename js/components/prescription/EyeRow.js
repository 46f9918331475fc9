import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {columnName, COLUMNS, fieldName} from '../../domain/prescription/Format';
import {size, space} from '../../theme';
import {Direction} from '../ui/Direction';
import {Txt} from '../ui/Txt';

/** A cell's name for a screen reader or a message, such as "Right (OD), Sphere". */
export const cellLabel = (t, kind, eye, field) => `${t(`prescription.eye.${eye}`)}, ${fieldName(t, kind, field)}`;

/** One eye's four cells, in the paper's column order in every language. Large text gets two cells a line. */
export function EyeRow({kind, eye, renderCell, children}) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const cramped = (Math.min(width, size.page) - 2 * space.xxl) / COLUMNS.length < size.thumbnail * fontScale;
  return (
    <View style={styles.eye}>
      <Txt bold>{t(`prescription.eye.${eye}`)}</Txt>
      <Direction style={styles.cells}>
        {COLUMNS.map((column) => (
          <View key={column} style={[styles.cell, cramped && styles.half]}>
            <Txt aria-hidden variant="small" color="secondary" center>
              {columnName(t, kind, column)}
            </Txt>
            {renderCell(column)}
          </View>
        ))}
      </Direction>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  eye: {gap: space.xs},
  cells: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  cell: {flexGrow: 1, flexBasis: 0, minWidth: 0, justifyContent: 'flex-end', gap: space.xxs},
  half: {flexBasis: '40%'},
});
