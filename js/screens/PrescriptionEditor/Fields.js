import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cellLabel} from '../../components/prescription/EyeRow';
import {Choice} from '../../components/ui/Choice';
import {Field} from '../../components/ui/Field';
import {fieldStyles} from '../../components/ui/FieldParts';
import {fieldName} from '../../domain/prescription/Format';
import {space} from '../../theme';
import {CellMessage} from './CellMessage';
import {useCell} from './useCell';

export function TextField({name, ...props}) {
  const {field} = useController({name});
  return <Field value={field.value} onChangeText={field.onChange} testID={`editor.${name}`} {...props} />;
}

/** A second tap on the chosen option of an `optional` choice lets it go. */
export function ChoiceField({name, optional, ...props}) {
  const {field} = useController({name});
  const choose = (value) => field.onChange(optional && value === field.value ? '' : value);
  return <Choice value={field.value} onChange={choose} testID={`editor.${name}`} {...props} />;
}

function NumberField({eye, column}) {
  const {t} = useTranslation();
  const {field, fieldState, kind, showAsRead} = useCell(eye ? `${eye}.${column}` : column);
  return (
    <View style={styles.field}>
      <Field
        label={fieldName(t, kind, column)}
        {...(eye && {'aria-label': cellLabel(t, kind, eye, column)})}
        aria-invalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={showAsRead}
        keyboardType="decimal-pad"
        style={[styles.number, fieldState.invalid && fieldStyles.invalid]}
        testID={`editor.${field.name}`}
      />
    </View>
  );
}

/** Typed numbers that need no sign, side by side, with their messages under them. */
export function NumberFields({eye, columns}) {
  return (
    <>
      <View style={styles.row}>
        {columns.map((column) => (
          <NumberField key={column} eye={eye} column={column} />
        ))}
      </View>
      {columns.map((column) => (
        <CellMessage key={column} name={eye ? `${eye}.${column}` : column} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  field: {flex: 1},
  number: {width: '100%', writingDirection: 'ltr'},
});
