import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, TextInput} from 'react-native';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {cellLabel} from '../../components/prescription/EyeRow';
import {fieldStyles} from '../../components/ui/FieldParts';
import {TileSheet} from './TileSheet';
import {useCell} from './useCell';

/** One value of the grid: a text field while `typing`, and otherwise a button that opens the tiles. */
export function ValueCell({eye, column, typing}) {
  const {t} = useTranslation();
  const [picking, setPicking] = useState(false);
  const {field, fieldState, kind, showAsRead} = useCell(`${eye}.${column}`);
  const label = cellLabel(t, kind, eye, column);
  const testID = `editor.${field.name}`;
  const box = [fieldStyles.box, styles.cell, fieldState.invalid && fieldStyles.invalid];

  if (typing) {
    return (
      <TextInput
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={showAsRead}
        // Number pads lack a minus, a plus or a comma. Android answers this type with its full keyboard.
        keyboardType={column === 'axis' ? 'number-pad' : 'numbers-and-punctuation'}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        style={[box, fieldStyles.text, styles.input]}
        testID={testID}
      />
    );
  }
  return (
    <>
      <Touch
        aria-label={`${label}: ${field.value || '–'}`}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
        style={box}
        testID={testID}>
        <Txt center numberOfLines={1}>
          {field.value}
        </Txt>
      </Touch>
      {picking ? (
        <TileSheet
          title={label}
          column={column}
          kind={kind}
          text={field.value}
          onClose={() => setPicking(false)}
          onDone={(text) => {
            field.onChange(text);
            setPicking(false);
          }}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {justifyContent: 'center', paddingHorizontal: 0},
  input: {width: '100%', textAlign: 'center', writingDirection: 'ltr'},
});
