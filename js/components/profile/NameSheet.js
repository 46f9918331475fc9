import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isDay} from '../../domain/calendar/Days';
import {NAME_LIMIT} from '../../domain/text/Text';
import {Field} from '../ui/Field';
import {PillButton} from '../ui/PillButton';
import {Sheet} from '../ui/Sheet';
import {saveErrorText} from '../ui/Toasts';
import {BirthDateField} from './BirthDateField';

function nameErrorText(t, {code}) {
  if (code === 'nameTaken') {
    return t('profiles.nameTaken');
  }
  return code?.startsWith('name') ? t('profiles.nameRule', {limit: NAME_LIMIT}) : null;
}

/**
 * Asks for a profile's name, and offers a date of birth for a new one, which has no `initialName`. It stays open with the
 * reason if `onSave(name, {birthDate})` rejects.
 */
export function NameSheet({title, initialName = '', onSave, onClose}) {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  const [birthDate, setBirthDate] = useState('');
  const [errors, setErrors] = useState({});
  const badDate = {birthDate: t('profiles.birthDateRule')};
  const showFailure = (failure) =>
    setErrors(
      failure.code === 'birthDateInvalid' ? badDate : {name: nameErrorText(t, failure) ?? saveErrorText(failure)},
    );
  const save = () =>
    birthDate && !isDay(birthDate) ? setErrors(badDate) : onSave(name, {birthDate}).then(onClose, showFailure);
  return (
    <Sheet visible title={title} onClose={onClose} testID="name">
      <Field
        autoFocus
        label={t('profiles.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        limit={NAME_LIMIT}
        error={errors.name}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        testID="name.field"
      />
      {initialName ? null : (
        <BirthDateField value={birthDate} onChange={setBirthDate} error={errors.birthDate} testID="name.birthDate" />
      )}
      <PillButton label={t('common.save')} onPress={save} testID="name.save" />
    </Sheet>
  );
}
