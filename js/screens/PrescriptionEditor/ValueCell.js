import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, TextInput} from 'react-native';
import {cellLabel} from '../../components/prescription/EyeRow';
import {fieldStyles} from '../../components/ui/FieldParts';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {useCell} from './useCell';

/** One value of the grid: a button that calls `onPick` with its path, or a text field where there is no `onPick`. */
export function ValueCell({eye, column, onPick}) {
  const {t} = useTranslation();
  const {field, fieldState, kind, showAsRead} = useCell(`${eye}.${column}`);
  const label = cellLabel(t, kind, eye, column);
  const testID = `editor.${field.name}`;
  const box = [fieldStyles.box, styles.cell, fieldState.invalid && fieldStyles.invalid];

  if (!onPick) {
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
  const pick = () => {
    Keyboard.dismiss();
    onPick(field.name);
  };
  return (
    <Touch aria-label={`${label}: ${field.value || '–'}`} onPress={pick} style={box} testID={testID}>
      <Txt center numberOfLines={1}>
        {field.value}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  cell: {justifyContent: 'center', paddingHorizontal: 0},
  input: {width: '100%', textAlign: 'center', writingDirection: 'ltr'},
});
