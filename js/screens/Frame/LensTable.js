import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Direction} from '../../components/ui/Direction';
import {Icon} from '../../components/ui/Icon';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {SIDES, THIN_ENOUGH_MM} from '../../domain/frame/FrameAdvice';
import {asTyped} from '../../domain/text/Bidi';
import {useFormat} from '../../i18n';
import {border, colors, radius, space} from '../../theme';

/** A value for each eye, right first in every language. The right eye's has the plain `testID`. */
function EyeCells({textOf, testID, ...look}) {
  return (
    <Direction style={styles.cells}>
      {SIDES.map((side) => (
        <Txt key={side} center {...look} style={styles.cell} testID={side === 'right' ? testID : `${testID}.left`}>
          {asTyped(textOf(side))}
        </Txt>
      ))}
    </Direction>
  );
}

function IndexRow({row, selected, onPress}) {
  const format = useFormat();
  const id = Math.round(100 * row.index);
  const look = {bold: selected, color: selected ? 'primary' : 'text'};
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
      testID={`frame.index.${id}`}>
      <View style={styles.name}>
        <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} />
        <Txt {...look}>{format.number(row.index, 2)}</Txt>
      </View>
      <EyeCells
        {...look}
        textOf={(side) => (row[side] ? format.mm(row[side].mm) : '—')}
        testID={`frame.thickness.${id}`}
      />
    </Touch>
  );
}

function Thicknesses({advice: {thicknesses, suggested}, index, onIndex}) {
  const {t} = useTranslation();
  const format = useFormat();
  const parts = new Set(SIDES.map((side) => suggested[side]?.part).filter(Boolean));
  const title = t(`frame.thickest.${parts.size === 1 ? [...parts][0] : 'part'}`);
  const limit = format.unbrokenMm(THIN_ENOUGH_MM, 0);
  return (
    <>
      <Txt bold style={styles.heading}>
        {title}
      </Txt>
      <View role="radiogroup" aria-label={t('frame.index')}>
        {thicknesses.map((row) => (
          <IndexRow
            key={row.index}
            row={row}
            selected={row.index === (index ?? suggested.index)}
            onPress={() => onIndex(row.index)}
          />
        ))}
      </View>
      <Txt style={styles.remark} testID="frame.suggestion">
        {suggested.maxMm <= THIN_ENOUGH_MM
          ? t('frame.cheapest', {index: format.number(suggested.index, 2), limit})
          : t('frame.noneThin', {limit})}
      </Txt>
    </>
  );
}

/** Each pupil's offset, and each lens's thickness at every index. An `index` of null follows the suggestion. */
export function LensTable({advice, index, onIndex}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.name} />
        <EyeCells
          variant="small"
          color="secondary"
          textOf={(side) => t(`prescription.eye.${side}Eye`)}
          testID="frame.eye"
        />
      </View>
      <View style={[styles.row, styles.ruled]}>
        <View style={styles.name}>
          <Txt variant="small">{t('frame.offset')}</Txt>
        </View>
        <EyeCells textOf={(side) => format.mm(advice.offsets[side])} testID="frame.offset" />
      </View>
      {advice.thicknesses ? <Thicknesses advice={advice} index={index} onIndex={onIndex} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm, paddingVertical: space.xs},
  ruled: {borderColor: colors.hairline, borderTopWidth: border.thin, borderBottomWidth: border.thin},
  selected: {borderRadius: radius.tile, backgroundColor: colors.wash},
  name: {flex: 4, minWidth: 0, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
  cells: {flex: 7, minWidth: 0, flexDirection: 'row'},
  cell: {flex: 1},
  heading: {paddingTop: space.lg, paddingBottom: space.xs},
  remark: {paddingTop: space.sm},
});
