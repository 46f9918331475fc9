import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../components/order/useLanguage';
import {Panel} from '../../components/ui/Panel';
import {Txt} from '../../components/ui/Txt';
import {pdEntries} from '../../domain/order/Entries';
import {describeOrigin} from '../../domain/wording/ShareText';
import {space} from '../../theme';
import {ValueTiles} from './ValueTiles';

const isOneEye = ({id}) => /^(right|left)/.test(id);

/** The PD to order with, above the two eyes' that add up to it. */
export function PdPanel({order}) {
  const {t, format} = useLanguage();
  const [single, ...others] = pdEntries(order, {t, mm: format.mm});
  return (
    <Panel title={t('pd.title')}>
      <View style={styles.values}>
        <ValueTiles entries={[single]} across={1} />
        <ValueTiles entries={others.filter(isOneEye)} across={2} />
        <ValueTiles entries={others.filter((entry) => !isOneEye(entry))} across={1} />
      </View>
      <Txt variant="small" color="secondary" testID="order.origin">
        {describeOrigin(order, {t, format})}
      </Txt>
    </Panel>
  );
}

const styles = StyleSheet.create({values: {gap: space.xs}});
