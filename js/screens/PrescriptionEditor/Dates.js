import {useEffect} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Chip} from '../../components/ui/Chip';
import {DayField} from '../../components/ui/DayField';
import {PillButton} from '../../components/ui/PillButton';
import {expiryOfTerm} from '../../domain/prescription/Form';
import {useToday} from '../../hooks/useToday';
import {useFill} from './useFill';

const TERMS = {oneYear: 1, twoYears: 2};

function DateField({name, onTyped, children, ...props}) {
  const {t} = useTranslation();
  const today = useToday();
  const {field, fieldState} = useController({name});
  const {fill, confirm} = useFill();
  const problem = fieldState.error?.type;
  const testID = `editor.${name}`;
  const todayAnswer = !field.value && {id: 'today', onPress: () => fill(name, today)};
  const answer = {
    future: {id: 'confirm', onPress: () => confirm(name, field.value)},
    termNeedsIssue: todayAnswer,
    pdNeedsIssue: todayAnswer,
  }[problem];
  const change = (day) => {
    onTyped?.();
    field.onChange(day);
  };
  return (
    <DayField
      value={field.value}
      onChange={change}
      error={problem && t(`editor.error.${problem}`)}
      testID={testID}
      {...props}>
      {answer ? (
        <PillButton
          kind="secondary"
          label={t(`editor.${answer.id}`)}
          onPress={answer.onPress}
          testID={`${testID}.${answer.id}`}
        />
      ) : null}
      {children}
    </DayField>
  );
}

/** The two dates. After "+1 year" or "+2 years" the expiry follows the issue date, until it is set by hand. */
export function Dates() {
  const {t} = useTranslation();
  const {setValue, trigger} = useFormContext();
  const {fill} = useFill();
  const [issueDate, termYears] = useWatch({name: ['issueDate', 'termYears']});

  useEffect(() => {
    if (termYears) {
      setValue('expiryDate', expiryOfTerm({issueDate, termYears}), {shouldDirty: true});
      trigger(['issueDate', 'expiryDate']);
    }
  }, [issueDate, termYears, setValue, trigger]);

  const endTerm = () => {
    if (termYears) {
      fill('termYears', null);
      trigger('issueDate');
    }
  };
  return (
    <>
      <DateField name="issueDate" label={t('editor.issueDate')} clearable />
      <DateField name="expiryDate" label={t('prescription.expiryDate')} onTyped={endTerm}>
        <ButtonRow>
          {Object.entries(TERMS).map(([term, years]) => (
            <Chip
              key={term}
              selected={termYears === years}
              label={t(`editor.${term}`)}
              onPress={() => fill('termYears', years)}
              testID={`editor.${term}`}
            />
          ))}
        </ButtonRow>
      </DateField>
    </>
  );
}
