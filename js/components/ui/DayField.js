import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../i18n';
import {DayInput} from '../../platform/DatePicker';
import {space} from '../../theme';
import {FieldError, fieldStyles} from './FieldParts';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Touch} from './Touch';
import {Txt} from './Txt';

/** A labelled field for one day, 'YYYY-MM-DD' or '', with its error and any children under it. */
export function DayField({label, value, onChange, error, clearable, children, testID}) {
  const {t} = useTranslation();
  const format = useFormat();
  const box = [fieldStyles.box, error && fieldStyles.invalid];

  const renderButton = (toggle) => {
    const text = value ? format.date(value) : t('editor.chooseDate');
    return (
      <View style={styles.line}>
        <Touch
          aria-label={`${label}: ${text}`}
          onPress={toggle}
          style={[box, styles.line, styles.button]}
          testID={testID}>
          <Icon name="calendar-month-outline" />
          <Txt color={value ? 'text' : 'secondary'}>{text}</Txt>
        </Touch>
        {clearable && value ? (
          <IconButton icon="close" label={t('editor.clear')} onPress={() => onChange('')} testID={`${testID}.clear`} />
        ) : null}
      </View>
    );
  };

  return (
    <View style={styles.field}>
      <Txt bold>{label}</Txt>
      <DayInput
        value={value}
        onChange={onChange}
        label={label}
        language={format.language}
        invalid={Boolean(error)}
        renderButton={renderButton}
        style={[box, fieldStyles.text, styles.input]}
        testID={testID}
      />
      <FieldError text={error} testID={testID} />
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
