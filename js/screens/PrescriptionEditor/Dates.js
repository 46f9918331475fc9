import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {DayField} from '../../components/ui/DayField';
import {PillButton} from '../../components/ui/PillButton';
import {expiryAfterYears} from '../../domain/prescription/Expiry';
import {isPlausibleDay} from '../../domain/prescription/Form';
import {useFill} from './useFill';

const TERMS = {oneYear: 1, twoYears: 2};

export function DateField({name, children, ...props}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  const {confirm} = useFill();
  const problem = fieldState.error?.type;
  const testID = `editor.${name}`;
  return (
    <DayField
      value={field.value}
      onChange={field.onChange}
      error={problem && t(`editor.error.${problem}`)}
      testID={testID}
      {...props}>
      {problem === 'future' ? (
        <PillButton
          kind="secondary"
          label={t('editor.confirm')}
          onPress={() => confirm(name, field.value)}
          testID={`${testID}.confirm`}
        />
      ) : null}
      {children}
    </DayField>
  );
}

/** Sets the expiry to the usual one or two years after the issue date. */
export function TermButtons() {
  const {t} = useTranslation();
  const {getValues} = useFormContext();
  const {fill} = useFill();
  const expireAfter = (years) => {
    const issueDate = getValues('issueDate');
    fill('expiryDate', expiryAfterYears(isPlausibleDay(issueDate) ? issueDate : null, years));
  };
  return (
    <ButtonRow>
      {Object.entries(TERMS).map(([term, years]) => (
        <PillButton
          key={term}
          kind="secondary"
          label={t(`editor.${term}`)}
          onPress={() => expireAfter(years)}
          testID={`editor.${term}`}
        />
      ))}
    </ButtonRow>
  );
}
