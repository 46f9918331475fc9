import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Direction} from '../../components/ui/Direction';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {textOfTiles, tileRows, tilesOfText} from '../../domain/prescription/Tiles';
import {border, colors, radius, size, space} from '../../theme';

/** Builds one value from a tile of each row. The last row finishes; closing the sheet changes nothing. */
export function TileSheet({title, column, kind, text, onDone, onClose}) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(() => tilesOfText(column, text, kind));
  const rows = tileRows(column, kind);
  const result = textOfTiles(column, chosen);
  const needsSign = rows[0].name === 'sign' && !chosen.sign;

  const renderTile = (row, tile) => {
    const next = {...chosen, [row.name]: tile};
    const finishes = row === rows[rows.length - 1];
    const selected = chosen[row.name] === tile;
    return (
      <Touch
        key={tile}
        role="radio"
        aria-checked={selected}
        disabled={finishes && textOfTiles(column, next) === null}
        onPress={() => (finishes ? onDone(textOfTiles(column, next)) : setChosen(next))}
        style={[styles.tile, row.tiles.length <= 4 && styles.wide, selected && styles.selected]}
        testID={`tiles.${row.name}.${tile}`}>
        <Txt variant={row.name === 'sign' ? 'heading' : 'large'} bold={selected} color={selected ? 'primary' : 'text'}>
          {tile}
        </Txt>
      </Touch>
    );
  };

  const renderRow = (row) => (
    <Direction key={row.name} role="radiogroup" style={styles.row}>
      {row.tiles.map((tile) => renderTile(row, tile))}
    </Direction>
  );

  // The last row never scrolls out of sight, so that Done is not pressed with a quarter missing.
  const footer = (
    <>
      {renderRow(rows[rows.length - 1])}
      <ButtonRow>
        <PillButton kind="secondary" label={t('editor.clear')} onPress={() => onDone('')} testID="tiles.clear" />
        <PillButton
          label={t('editor.done')}
          disabled={result === null}
          onPress={() => onDone(result)}
          testID="tiles.done"
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet visible title={title} onClose={onClose} footer={footer} testID="tiles">
      <Direction style={styles.readout}>
        <Txt
          aria-live="polite"
          variant={result ? 'display' : 'body'}
          color={result ? 'text' : 'secondary'}
          center
          testID="tiles.value">
          {result ?? (needsSign ? t('editor.error.sign') : t('editor.tilesHint'))}
        </Txt>
      </Direction>
      {rows.slice(0, -1).map(renderRow)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  readout: {minHeight: size.touch, justifyContent: 'center'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: border.thin,
    borderColor: colors.hairline,
  },
  tile: {
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: border.thin,
    borderColor: colors.fieldEdge,
  },
  wide: {flexGrow: 1},
  selected: {borderWidth: border.thick, borderColor: colors.primary, backgroundColor: colors.selected},
});
