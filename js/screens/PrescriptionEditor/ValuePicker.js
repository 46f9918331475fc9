import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {cellLabel} from '../../components/prescription/EyeRow';
import {Direction} from '../../components/ui/Direction';
import {Overlay} from '../../components/ui/Overlay';
import {PillButton} from '../../components/ui/PillButton';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {columnName, COLUMNS, EYES} from '../../domain/prescription/Format';
import {cellAfter, tilesOf} from '../../domain/prescription/Tiles';
import {border, colors, radius, size, space} from '../../theme';
import {PaperPane} from './PaperPane';

/** As papers shorten the eyes in any language. */
const EYE_INITIALS = {rightEye: 'OD', leftEye: 'OS'};

function Key({label, selected, style, variant = 'body', color = 'text', ...props}) {
  return (
    <Touch aria-label={label} {...props} style={[styles.key, style, selected && styles.selected]}>
      <Txt variant={variant} bold={selected} color={selected ? 'primary' : color}>
        {label}
      </Txt>
    </Touch>
  );
}

/** Both eyes' values so far. The one being chosen is marked, and a tap goes to another. */
function Table({values, path, onPath}) {
  const {t} = useTranslation();
  return EYES.map((eye) => (
    <View key={eye} style={styles.row}>
      <Txt aria-hidden variant="small" bold style={styles.eye}>
        {EYE_INITIALS[eye]}
      </Txt>
      {COLUMNS.map((column) => (
        <Key
          key={column}
          label={values[eye][column] || columnName(t, values.kind, column)}
          aria-label={`${cellLabel(t, values.kind, eye, column)}: ${values[eye][column] || '–'}`}
          variant="small"
          color={values[eye][column] ? 'text' : 'secondary'}
          selected={path === `${eye}.${column}`}
          onPress={() => onPath(`${eye}.${column}`)}
          style={styles.cell}
          testID={`tiles.cell.${eye}.${column}`}
        />
      ))}
    </View>
  ));
}

function Tiles({tiles, isSigned, opened, text, onOpen, onPick}) {
  if (opened) {
    return opened.rows.map((row) => (
      <View key={String(row)} style={styles.row}>
        {row.map((one) => (
          <Key
            key={one}
            label={one}
            selected={one === text}
            onPress={() => onPick(one)}
            style={styles.value}
            testID={`tiles.value.${one}`}
          />
        ))}
      </View>
    ));
  }
  return (
    <View style={styles.row}>
      {tiles.map((tile) => {
        const texts = tile.rows.flat();
        return (
          <Key
            key={tile.label}
            label={isSigned ? `±${tile.label}` : tile.label}
            selected={texts.includes(text)}
            onPress={() => (texts.length === 1 ? onPick(texts[0]) : onOpen(tile))}
            testID={`tiles.first.${tile.label}`}
          />
        );
      })}
    </View>
  );
}

/**
 * Fills the form's `values` from the cell `firstPath` on, under the paper's photo. Each choice is kept at once, through
 * `onChange(path, text)`, and leads to the next cell.
 */
export function ValuePicker({firstPath, values, onChange, onClose}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [{path, opened}, setStep] = useState({path: firstPath});
  // The tiles' room never shrinks, so that the photo does not move between one tap and the next.
  const [tilesHeight, setTilesHeight] = useState(3 * size.touch + 2 * space.xs);
  const [eye, column] = path.split('.');
  const label = cellLabel(t, values.kind, eye, column);

  const pick = (text) => {
    onChange(path, text);
    if (column === 'cyl' && !text) {
      onChange(`${eye}.axis`, '');
    }
    const next = cellAfter(path, text);
    return next ? setStep({path: next}) : onClose();
  };

  return (
    <Portal>
      <Overlay
        onDismiss={onClose}
        style={styles.layer}
        contentContainerStyle={[styles.page, values.front && styles.full]}>
        <View
          role="dialog"
          aria-label={t('editor.values')}
          style={[
            styles.shrink,
            values.front && [styles.full, {paddingTop: insets.top}],
            {paddingBottom: insets.bottom},
          ]}
          testID="tiles">
          {values.front ? <PaperPane front={values.front} back={values.back} /> : null}
          <ScrollView style={styles.keys} contentContainerStyle={styles.body}>
            <Direction style={styles.rows}>
              <Table values={values} path={path} onPath={(next) => setStep({path: next})} />
            </Direction>
            <Txt aria-live="polite" variant="small" bold center color="primary" testID="tiles.title">
              {label}
            </Txt>
            <Direction
              style={[styles.rows, styles.tiles, {minHeight: tilesHeight}]}
              onLayout={({nativeEvent}) => setTilesHeight(nativeEvent.layout.height)}>
              <Tiles
                tiles={tilesOf(column, values.kind)}
                isSigned={['sph', 'cyl'].includes(column)}
                opened={opened}
                text={values[eye][column]}
                onOpen={(tile) => setStep({path, opened: tile})}
                onPick={pick}
              />
            </Direction>
          </ScrollView>
          <View style={styles.buttons}>
            {opened ? (
              <PillButton
                kind="secondary"
                label={t('common.back')}
                onPress={() => setStep({path})}
                style={styles.button}
                testID="tiles.back"
              />
            ) : (
              <PillButton
                kind="secondary"
                label={t('editor.none')}
                onPress={() => pick('')}
                style={styles.button}
                testID="tiles.clear"
              />
            )}
            <PillButton label={t('editor.done')} onPress={onClose} style={styles.button} testID="tiles.done" />
          </View>
        </View>
      </Overlay>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: {justifyContent: 'flex-end', marginTop: 0, marginBottom: 0},
  page: {width: '100%', maxWidth: size.page, maxHeight: '100%', alignSelf: 'center', backgroundColor: colors.page},
  full: {flex: 1},
  shrink: {flexShrink: 1},
  keys: {flexGrow: 0, borderTopWidth: border.thin, borderColor: colors.hairline},
  body: {gap: space.xs, padding: space.xs},
  rows: {gap: space.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.xs},
  tiles: {justifyContent: 'center'},
  eye: {minWidth: size.iconLarge, textAlign: 'center'},
  key: {
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: border.thin,
    borderColor: colors.fieldEdge,
  },
  cell: {
    minWidth: '20.5%',
    paddingHorizontal: 0,
    borderColor: colors.transparent,
    backgroundColor: colors.grouped,
  },
  value: {minWidth: '18%', minHeight: size.thumbnail, paddingHorizontal: space.sm},
  selected: {borderColor: colors.primary, backgroundColor: colors.selected},
  buttons: {flexDirection: 'row', gap: space.sm, padding: space.sm, paddingTop: space.xs},
  button: {flex: 1, minHeight: size.touch},
});
