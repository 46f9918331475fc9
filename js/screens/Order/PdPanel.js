import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../components/order/useLanguage';
import {Panel} from '../../components/ui/Panel';
import {Txt} from '../../components/ui/Txt';
import {pdEntries} from '../../domain/order/Entries';
import {describeOrigin} from '../../domain/wording/ShareText';
import {space} from '../../theme';
import {ValueTiles} from './ValueTiles';

const isOneEye = ({id}) => /^(right|left)/.test(id);

/** The PD to order with, above the two eyes' that add up to it. Its children say whether it will do. */
export function PdPanel({order, children}) {
  const {t, format} = useLanguage();
  const [single, ...others] = pdEntries(order, {t, mm: format.mm});
  return (
    <Panel style={styles.panel} testID="order.pd">
      <View style={styles.values}>
        <ValueTiles entries={[single]} across={1} variant="display" />
        <ValueTiles entries={others.filter(isOneEye)} across={2} />
        <ValueTiles entries={others.filter((entry) => !isOneEye(entry))} across={1} />
      </View>
      {children}
      <Txt variant="small" color="secondary" testID="order.origin">
        {describeOrigin(order, {t, format})}
      </Txt>
    </Panel>
  );
}

const styles = StyleSheet.create({panel: {padding: space.md}, values: {gap: space.xs}});
