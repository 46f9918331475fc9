import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {Txt} from '../../components/ui/Txt';
import {eyeEntries} from '../../domain/order/Entries';
import {hasCylinder} from '../../domain/order/Lenses';
import {titleOf} from '../../domain/prescription/Format';
import {useFormat} from '../../i18n';
import {space} from '../../theme';
import {ValueTiles} from './ValueTiles';

/** The powers to order, and a sentence for each way in which they differ from the paper. */
export function LensPanel({order: {lenses, changes}, onOtherSign}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Panel title={titleOf(t, lenses)} testID="order.lenses">
      {eyeEntries(lenses, t).map(({eye, name, columns, extras}) => (
        <View key={eye} style={styles.eye}>
          <Txt bold>{name}</Txt>
          <ValueTiles entries={columns} across={columns.length} owner={name} />
          <ValueTiles entries={extras} across={2} owner={name} />
        </View>
      ))}
      {lenses.vertexMm ? (
        <Txt variant="small" color="secondary" testID="order.vertex">
          {t('share.line', {label: t('prescription.columnName.vertexMm'), value: format.mm(lenses.vertexMm)})}
        </Txt>
      ) : null}
      {lenses.kind === 'glasses' && hasCylinder(lenses) ? (
        <ToggleRow
          label={t('order.otherSign')}
          detail={t('order.otherSignWhen')}
          value={changes.includes('otherSign')}
          onChange={onOtherSign}
          testID="order.otherSign"
        />
      ) : null}
      {changes.map((change) => (
        <Notice key={change} text={t(`order.changed.${change}`)} testID={`order.changed.${change}`} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({eye: {gap: space.xs}});
