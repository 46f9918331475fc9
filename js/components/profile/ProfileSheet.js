import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {addProfile, selectProfiles} from '../../state';
import {PillButton} from '../ui/PillButton';
import {Row} from '../ui/Row';
import {Sheet} from '../ui/Sheet';
import {Initials} from './Initials';
import {NameSheet} from './NameSheet';

/** The list of profiles to choose from, where one that is added is chosen too. `rowID(id)` gives each row's test id. */
export function ProfileSheet({visible, profileId, onChoose, onClose, rowID}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [adding, setAdding] = useState(false);
  const profiles = useSelector(selectProfiles);
  const closeAnd = (action) => () => {
    onClose();
    action();
  };
  if (adding) {
    const add = async (name, details) => onChoose((await dispatch(addProfile(name, details))).id);
    return <NameSheet title={t('profiles.add')} onSave={add} onClose={closeAnd(() => setAdding(false))} />;
  }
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
        icon="plus"
        label={t('profiles.add')}
        onPress={() => setAdding(true)}
        testID="switcher.add"
      />
      <PillButton
        kind="link"
        icon="account-multiple-outline"
        label={t('common.manageProfiles')}
        onPress={closeAnd(() => navigation.navigate('profiles'))}
        testID="switcher.manage"
      />
    </Sheet>
  );
}
