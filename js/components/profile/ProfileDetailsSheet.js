import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {isDay} from '../../domain/calendar/Days';
import {FULL_NAME_LIMIT} from '../../domain/text/Text';
import {editProfile} from '../../state';
import {Field} from '../ui/Field';
import {Notice} from '../ui/Notice';
import {PillButton} from '../ui/PillButton';
import {Sheet} from '../ui/Sheet';
import {saveErrorText} from '../ui/Toasts';
import {BirthDateField} from './BirthDateField';

/** Edits the full name and date of birth that the report prints. Its children stand under Save. */
export function ProfileDetailsSheet({profile, title, needsName, onSaved, onClose, children}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [base] = useState(profile);
  const [fullName, setFullName] = useState(base.fullName ?? '');
  const [birthDate, setBirthDate] = useState(base.birthDate ?? '');
  const [errors, setErrors] = useState({});

  const badDate = {birthDate: t('profiles.birthDateRule')};
  const save = () => {
    if (needsName && !fullName.trim()) {
      setErrors({fullName: t('profiles.nameRule', {limit: FULL_NAME_LIMIT})});
    } else if (birthDate && !isDay(birthDate)) {
      setErrors(badDate);
    } else {
      dispatch(editProfile(base.id, {fullName, birthDate}, base)).then(onSaved, (error) =>
        setErrors(error.code === 'birthDateInvalid' ? badDate : {saving: saveErrorText(error)}),
      );
    }
  };
  return (
    <Sheet visible title={title} onClose={onClose} testID="details">
      <Field
        label={t('profiles.fullName')}
        value={fullName}
        onChangeText={setFullName}
        limit={FULL_NAME_LIMIT}
        error={errors.fullName}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        testID="details.fullName"
      />
      <BirthDateField value={birthDate} onChange={setBirthDate} error={errors.birthDate} testID="details.birthDate" />
      {errors.saving ? <Notice tone="danger" text={errors.saving} testID="details.problem" /> : null}
      <PillButton label={t('common.save')} onPress={save} testID="details.save" />
      {children}
    </Sheet>
  );
}
