import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Direction} from '../../components/ui/Direction';
import {showToast} from '../../components/ui/Toasts';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {asTyped} from '../../domain/text/Bidi';
import {copyText} from '../../platform/Clipboard';
import {colors, radius, space} from '../../theme';

function ValueTile({entry: {id, label, text, copy}, owner, variant, style}) {
  const {t} = useTranslation();
  const name = owner ? `${owner}, ${label}` : label;
  const words = (
    <>
      <Txt variant="small" color="secondary" center>
        {label}
      </Txt>
      <Txt bold center variant={variant} testID={`order.${id}`}>
        {asTyped(text || '—')}
      </Txt>
    </>
  );
  if (!text) {
    return <View style={[styles.tile, styles.blank, style]}>{words}</View>;
  }
  const copyValue = () =>
    copyText(copy).then(
      () => showToast(asTyped(t('order.copied', {value: copy}))),
      () => showToast(t('order.copyFailed')),
    );
  return (
    <Touch
      aria-label={t('order.copy', {label: name, value: text})}
      onPress={copyValue}
      style={[styles.tile, style]}
      testID={`order.copy.${id}`}>
      {words}
    </Touch>
  );
}

/**
 * Boxes that each copy their value when tapped, left to right as on a prescription. `across` is how many share a line
 * while their text fits, and `owner` names their eye for a screen reader.
 */
export function ValueTiles({entries, across, owner, variant}) {
  const width = {minWidth: `${Math.floor(100 / across) - 3}%`};
  return entries.length > 0 ? (
    <Direction style={styles.tiles}>
      {entries.map((entry) => (
        <ValueTile key={entry.id} entry={entry} owner={owner} variant={variant} style={width} />
      ))}
    </Direction>
  ) : null;
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'space-between',
    padding: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.wash,
  },
  blank: {backgroundColor: colors.page},
});
