import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NAME_LIMIT} from '../../domain/text/Text';
import {Field} from '../ui/Field';
import {PillButton} from '../ui/PillButton';
import {Sheet} from '../ui/Sheet';
import {saveErrorText} from '../ui/Toasts';

function nameErrorText(t, {code}) {
  if (code === 'nameTaken') {
    return t('profiles.nameTaken');
  }
  return code?.startsWith('name') ? t('profiles.nameRule', {limit: NAME_LIMIT}) : null;
}

/** Asks for a profile's name, and stays open with the reason if `onSave` rejects. */
export function NameSheet({title, initialName = '', onSave, onClose}) {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState(null);
  const save = () =>
    onSave(name).then(onClose, (failure) => setError(nameErrorText(t, failure) ?? saveErrorText(failure)));
  return (
    <Sheet visible title={title} onClose={onClose} testID="name">
      <Field
        autoFocus
        label={t('profiles.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        limit={NAME_LIMIT}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        testID="name.field"
      />
      <PillButton label={t('common.save')} onPress={save} testID="name.save" />
    </Sheet>
  );
}
