import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {space} from '../../theme';
import {Field} from '../ui/Field';
import {Icon} from '../ui/Icon';
import {Row} from '../ui/Row';

/** A PD's note. While there is none it is one row, `<testID>Fold`, which a tap turns into the field, `testID`. */
export function NoteFold({value, onChange, testID}) {
  const {t} = useTranslation();
  const [wasOpened, setWasOpened] = useState(false);
  if (!wasOpened && value === '') {
    return (
      <Row
        icon="note-text-outline"
        label={t('common.note')}
        trailing={<Icon name="plus" color="secondary" />}
        onPress={() => setWasOpened(true)}
        testID={`${testID}Fold`}
      />
    );
  }
  const type = (text) => {
    setWasOpened(true);
    onChange(text);
  };
  return (
    <View style={styles.open}>
      <Field
        multiline
        autoFocus={value === ''}
        label={t('common.note')}
        value={value}
        onChangeText={type}
        limit={NOTE_LIMIT}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({open: {paddingBottom: space.sm}});
