import {StyleSheet, TextInput, View} from 'react-native';
import {countCharacters, limitEdit} from '../domain/text/Text';
import {colors, size, space} from '../theme';
import {FieldError, fieldStyles} from './FieldParts';
import {Txt} from './Txt';

/** A labelled text field with its error under it. `limit` counts whole characters, and shows a counter. */
export function Field({label, hideLabel, value, onChangeText, error, limit, multiline, style, testID, ...props}) {
  return (
    <View style={styles.field}>
      {hideLabel ? null : <Txt bold>{label}</Txt>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={(text) => onChangeText(limit ? limitEdit(value, text, limit) : text)}
        multiline={multiline}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        testID={testID}
        {...props}
        style={[
          fieldStyles.box,
          fieldStyles.text,
          styles.input,
          multiline && styles.multiline,
          error && fieldStyles.invalid,
          style,
        ]}
      />
      <FieldError text={error} testID={testID} />
      {limit ? (
        <Txt variant="small" color="secondary" style={styles.counter}>
          {`${countCharacters(value)}/${limit}`}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  input: {paddingVertical: space.sm},
  multiline: {minHeight: size.note, textAlignVertical: 'top'},
  counter: {alignSelf: 'flex-end'},
});
