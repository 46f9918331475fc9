import {useTranslation} from 'react-i18next';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {Field} from '../ui/Field';
import {Fold} from '../ui/Fold';

/** A PD's note: folded while there is none, and else in view. The field has `testID`, and the fold `<testID>Fold`. */
export function NoteFold({value, onChange, testID}) {
  const {t} = useTranslation();
  return (
    <Fold
      icon="note-text-outline"
      label={t('common.note')}
      detail={value}
      startsOpen={value !== ''}
      testID={`${testID}Fold`}>
      <Field
        multiline
        label={t('common.note')}
        value={value}
        onChangeText={onChange}
        limit={NOTE_LIMIT}
        testID={testID}
      />
    </Fold>
  );
}
