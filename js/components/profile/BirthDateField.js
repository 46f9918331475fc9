import {useTranslation} from 'react-i18next';
import {DayField} from '../ui/DayField';
import {Txt} from '../ui/Txt';

/** An optional date of birth, with the reason for giving one. */
export function BirthDateField(props) {
  const {t} = useTranslation();
  return (
    <DayField clearable label={t('profiles.birthDate')} {...props}>
      <Txt variant="small" color="secondary">
        {t('profiles.birthDateWhy')}
      </Txt>
    </DayField>
  );
}
