import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cellLabel} from '../../components/prescription/EyeRow';
import {Choice} from '../../components/ui/Choice';
import {Field} from '../../components/ui/Field';
import {fieldStyles} from '../../components/ui/FieldParts';
import {FIELDS} from '../../domain/prescription/FieldTable';
import {fieldName} from '../../domain/prescription/Format';
import {isNumeric} from '../../domain/prescription/FormText';
import {FULL_NAME_LIMIT} from '../../domain/text/Text';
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
function NumberFields({eye, columns}) {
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

/** The inputs for some `fields` of the field table, of one `eye` or of the paper. Numbers of one type share a line. */
export function TableInputs({eye, fields}) {
  const {t} = useTranslation();
  const kind = useWatch({name: 'kind'});
  return fields.map((field) => {
    const {type, options, optionLabels} = FIELDS[field];
    const alike = fields.filter((other) => FIELDS[other].type === type);
    if (isNumeric(field)) {
      return field === alike[0] ? <NumberFields key={field} eye={eye} columns={alike} /> : null;
    }
    const props = {name: eye ? `${eye}.${field}` : field, label: fieldName(t, kind, field)};
    if (type === 'choice') {
      const choices = options.map((value) => ({value, label: t(`${optionLabels}.${value}`)}));
      return <ChoiceField key={field} {...props} options={choices} optional />;
    }
    const named = eye && {'aria-label': cellLabel(t, kind, eye, field)};
    return <TextField key={field} {...props} {...named} limit={FULL_NAME_LIMIT} />;
  });
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  field: {flex: 1},
  number: {width: '100%', writingDirection: 'ltr'},
});
