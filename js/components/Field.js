import {StyleSheet, TextInput, View} from 'react-native';
import {countCharacters, limitCharacters} from '../domain/text/Text';
import {border, colors, radius, size, space, type} from '../theme';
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
        onChangeText={(text) => onChangeText(limit ? limitCharacters(text, limit) : text)}
        multiline={multiline}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        testID={testID}
        {...props}
        style={[styles.input, multiline && styles.multiline, error && styles.invalid, style]}
      />
      {error ? (
        <Txt role="alert" variant="small" color="danger" testID={`${testID}.error`}>
          {error}
        </Txt>
      ) : null}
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
  input: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: border.thin,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.page,
    color: colors.text,
  },
  multiline: {minHeight: size.note, textAlignVertical: 'top'},
  invalid: {borderWidth: border.thick, borderColor: colors.danger},
  counter: {alignSelf: 'flex-end'},
});
