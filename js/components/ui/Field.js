import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {countCharacters, fitsLimit} from '../../domain/text/Text';
import {colors, size, space} from '../../theme';
import {FieldError, fieldStyles} from './FieldParts';
import {Txt} from './Txt';

/**
 * A labelled text field with its error under it.
 * `limit` counts whole characters. An edit that would pass it is refused whole, so no text is cut. A note always shows
 * its count, and one line once it is half full.
 */
export function Field({label, hideLabel, value, onChangeText, error, limit, multiline, style, testID, ...props}) {
  const {t} = useTranslation();
  const [refused, setRefused] = useState(false);
  const problem = refused ? t('common.tooLong', {limit}) : error;
  const change = (typed) => {
    // Pasted text often brings a space or line break at its ends.
    const text = limit ? [typed, typed.trim()].find((each) => fitsLimit(each, limit)) : typed;
    setRefused(text === undefined);
    if (text !== undefined) {
      onChangeText(text);
    }
  };
  return (
    <View style={styles.field}>
      {hideLabel ? null : <Txt bold>{label}</Txt>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        value={value}
        onChangeText={change}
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
          problem && fieldStyles.invalid,
          style,
        ]}
      />
      <FieldError text={problem} testID={testID} />
      {limit && (multiline || countCharacters(value) >= limit / 2) ? (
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
