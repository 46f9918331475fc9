import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectProfiles} from '../../state';
import {PillButton} from '../ui/PillButton';
import {Row} from '../ui/Row';
import {Sheet} from '../ui/Sheet';
import {Initials} from './Initials';

/** The list of profiles to choose from, with a way to add one. `rowID(id)` gives each row's test id. */
export function ProfileSheet({visible, profileId, onChoose, onClose, rowID}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profiles = useSelector(selectProfiles);
  const closeAnd = (action) => () => {
    onClose();
    action();
  };
  return (
    <Sheet visible={visible} title={t('common.profile')} onClose={onClose} testID="switcher">
      <View role="radiogroup" aria-label={t('common.profile')}>
        {profiles.map(({id, name}) => (
          <Row
            key={id}
            label={name}
            leading={<Initials name={name} />}
            selected={id === profileId}
            onPress={closeAnd(() => onChoose(id))}
            testID={rowID(id)}
          />
        ))}
      </View>
      <PillButton
        kind="secondary"
        icon="account-multiple-outline"
        label={t('common.manageProfiles')}
        onPress={closeAnd(() => navigation.navigate('profiles'))}
        testID="switcher.manage"
      />
    </Sheet>
  );
}
