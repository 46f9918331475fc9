import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/ui/Icon';
import {IconButton} from '../../components/ui/IconButton';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {useFormat} from '../../i18n';
import {DayInput} from '../../platform/DatePicker';
import {space} from '../../theme';
import {FieldError, fieldStyles} from '../../components/ui/FieldParts';

export function DateField({name, label, clearable, children}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {field, fieldState} = useController({name});
  const {error, invalid} = fieldState;
  const testID = `editor.${name}`;
  const box = [fieldStyles.box, invalid && fieldStyles.invalid];

  const renderButton = (toggle) => {
    const text = field.value ? format.date(field.value) : t('editor.chooseDate');
    return (
      <View style={styles.line}>
        <Touch
          aria-label={`${label}: ${text}`}
          onPress={toggle}
          style={[box, styles.line, styles.button]}
          testID={testID}>
          <Icon name="calendar-month-outline" />
          <Txt color={field.value ? 'text' : 'secondary'}>{text}</Txt>
        </Touch>
        {clearable && field.value ? (
          <IconButton
            icon="close"
            label={t('editor.clear')}
            onPress={() => field.onChange('')}
            testID={`${testID}.clear`}
          />
        ) : null}
      </View>
    );
  };

  return (
    <View style={styles.field}>
      <Txt bold>{label}</Txt>
      <DayInput
        value={field.value}
        onChange={field.onChange}
        label={label}
        language={format.language}
        invalid={invalid}
        renderButton={renderButton}
        style={[box, fieldStyles.text, styles.input]}
        testID={testID}
      />
      <FieldError text={error && t(`editor.error.${error.type}`)} testID={testID} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.sm},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  button: {flex: 1},
  input: {boxSizing: 'border-box', width: '100%'},
});
