import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {Txt} from '../../components/ui/Txt';
import {eyeEntries} from '../../domain/order/Entries';
import {COLUMNS, titleOf} from '../../domain/prescription/Format';
import {useFormat} from '../../i18n';
import {space} from '../../theme';
import {ValueTiles} from './ValueTiles';

const isColumn = ({field}) => COLUMNS.includes(field);

/** The powers to order, and a sentence for each way in which they differ from the paper. */
export function LensPanel({order: {lenses, changes}}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Panel title={titleOf(t, lenses)} testID="order.lenses">
      {eyeEntries(lenses, t).map(({eye, name, entries}) => (
        <View key={eye} style={styles.eye}>
          <Txt bold>{name}</Txt>
          <ValueTiles entries={entries.filter(isColumn)} across={entries.filter(isColumn).length} owner={name} />
          <ValueTiles entries={entries.filter((entry) => !isColumn(entry))} across={2} owner={name} />
        </View>
      ))}
      {lenses.vertexMm ? (
        <Txt variant="small" color="secondary" testID="order.vertex">
          {t('share.line', {label: t('prescription.columnName.vertexMm'), value: format.mm(lenses.vertexMm)})}
        </Txt>
      ) : null}
      {changes.map((change) => (
        <Notice key={change} text={t(`order.changed.${change}`)} testID={`order.changed.${change}`} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({eye: {gap: space.xs}});
