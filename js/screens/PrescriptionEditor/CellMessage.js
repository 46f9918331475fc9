import {get, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Direction} from '../../components/ui/Direction';
import {FieldError} from '../../components/ui/FieldParts';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {fieldName, formatEyeValue, formatValue} from '../../domain/prescription/Format';
import {prismText, readCell} from '../../domain/prescription/FormText';
import {FIELDS} from '../../domain/prescription/FieldTable';
import {parseValue} from '../../domain/prescription/Parse';
import {useDirection} from '../../i18n';
import {useFill} from './useFill';

const EXAMPLE_POWER = 1.25;

/** The buttons that settle a question about a value: its sign, its base, or whether it is meant. */
function useAnswers(name, field, {error, value, amount, choices = [], unusual}) {
  const {t} = useTranslation();
  const {fill, confirm} = useFill();
  if (unusual) {
    return [{id: 'confirm', label: t('editor.confirm'), onPress: () => confirm(name, value)}];
  }
  return choices.map((choice) => {
    if (error === 'base') {
      const text = prismText(field, amount, choice);
      return {id: choice, label: t(`prescription.base.${choice}`), onPress: () => fill(name, text)};
    }
    const text = formatValue(field, choice);
    return {id: choice < 0 ? 'minus' : 'plus', label: text, onPress: () => fill(name, text)};
  });
}

/** Under a cell: what is wrong with it, or how its text is being read when that is not plain to see. */
export function CellMessage({name}) {
  const {t} = useTranslation();
  const rtl = useDirection() === 'rtl';
  const field = name.split('.').pop();
  const testID = `editor.${name}`;
  const [text, kind] = useWatch({name: [name, 'kind']});
  const {errors} = useFormState({name});
  const parsed = parseValue(field, text, kind);
  const answers = useAnswers(name, field, parsed);
  // A prism is typed as a number, and its base is asked for at once.
  const problem = parsed.error === 'base' ? 'base' : get(errors, name)?.type;
  // In a right-to-left sentence, a sign stays before its number only between left-to-right marks.
  const inSentence = (number) => (rtl ? `\u200e${number}\u200e` : number);
  const named = (message) => `${fieldName(t, kind, field)}: ${message}`;

  if (!problem) {
    const read = formatEyeValue(t, readCell(field, text, kind) ?? {}, field);
    return read && read !== text ? (
      <Txt variant="small" color="secondary" testID={`${testID}.read`}>
        {named(inSentence(read))}
      </Txt>
    ) : null;
  }

  const [min, max, example, value] = [
    FIELDS[field].min,
    FIELDS[field].max,
    FIELDS[field].example ?? EXAMPLE_POWER,
    parsed.value ?? (problem === 'meant' ? parsed.choices?.[0] : null),
  ].map((number) => inSentence(formatValue(field, number)));
  return (
    <>
      <FieldError text={named(t(`editor.error.${problem}`, {min, max, example, value}))} testID={testID} />
      {answers.length > 0 ? (
        <Direction>
          <ButtonRow>
            {answers.map(({id, ...button}) => (
              <PillButton key={id} kind="secondary" {...button} testID={`${testID}.${id}`} />
            ))}
          </ButtonRow>
        </Direction>
      ) : null}
    </>
  );
}
