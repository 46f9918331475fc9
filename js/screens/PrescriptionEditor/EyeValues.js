import {useState} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Choice} from '../../components/ui/Choice';
import {Direction} from '../../components/ui/Direction';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {COLUMNS, formatPower, formatValue} from '../../domain/prescription/Format';
import {LIMITS} from '../../domain/prescription/Limits';
import {parseValue} from '../../domain/prescription/Parse';
import {useDirection} from '../../i18n';
import {EyeGrid} from '../../components/prescription/EyeGrid';
import {FieldError} from '../../components/ui/FieldParts';
import {ValueCell} from './ValueCell';

/** Under an eye's row: what is wrong with a cell, or how its text is being read when that is not plain to see. */
function CellMessage({eye, column}) {
  const {t} = useTranslation();
  const rtl = useDirection() === 'rtl';
  const name = `${eye}.${column}`;
  const testID = `editor.${name}`;
  const {setValue} = useFormContext();
  const text = useWatch({name});
  const error = useFormState({name}).errors[eye]?.[column];
  const {value, choices} = parseValue(column, text);
  // In a right-to-left sentence, a sign stays before its number only between left-to-right marks.
  const inSentence = (number) => (rtl ? `\u200e${number}\u200e` : number);
  const named = (message) => `${t(`prescription.columnName.${column}`)}: ${message}`;

  if (!error) {
    const read = formatValue(column, value);
    return read && read !== text ? (
      <Txt variant="small" color="secondary" testID={`${testID}.read`}>
        {named(inSentence(read))}
      </Txt>
    ) : null;
  }

  const [min, max, example] = [LIMITS[column].min, LIMITS[column].max, 1.25].map(formatPower).map(inSentence);
  return (
    <>
      <FieldError text={named(t(`editor.error.${error.type}`, {min, max, example}))} testID={testID} />
      {choices ? (
        <Direction>
          <ButtonRow>
            {choices.map((choice) => (
              <PillButton
                key={choice}
                kind="secondary"
                label={formatPower(choice)}
                onPress={() => setValue(name, formatPower(choice), {shouldDirty: true, shouldValidate: true})}
                testID={`${testID}.${choice < 0 ? 'minus' : 'plus'}`}
              />
            ))}
          </ButtonRow>
        </Direction>
      ) : null}
    </>
  );
}

export function EyeValues() {
  const {t} = useTranslation();
  const [input, setInput] = useState('tiles');
  const options = [
    {value: 'tiles', label: t('editor.tiles')},
    {value: 'keyboard', label: t('editor.keyboard')},
  ];
  return (
    <>
      <Choice label={t('editor.values')} options={options} value={input} onChange={setInput} testID="editor.input" />
      <EyeGrid
        renderCell={(eye, column) => <ValueCell eye={eye} column={column} typing={input === 'keyboard'} />}
        renderBelow={(eye) => COLUMNS.map((column) => <CellMessage key={column} eye={eye} column={column} />)}
      />
    </>
  );
}
