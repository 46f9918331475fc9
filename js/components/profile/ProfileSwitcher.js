import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectActiveProfile, selectProfiles, updateSettings} from '../../state';
import {Initials} from './Initials';
import {PillButton} from '../ui/PillButton';
import {Row} from '../ui/Row';
import {Sheet} from '../ui/Sheet';
import {showSaveError} from '../ui/Toasts';
import {Touch} from '../ui/Touch';

/** The initials disc on the top bar, which opens the list of profiles. */
export function ProfileSwitcher({testID}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const active = useSelector(selectActiveProfile);
  const [open, setOpen] = useState(false);

  const choose = (id) => {
    setOpen(false);
    dispatch(updateSettings({activeProfileId: id})).catch(showSaveError);
  };
  const manage = () => {
    setOpen(false);
    navigation.navigate('profiles');
  };
  return (
    <>
      <Touch
        aria-label={t('common.switchProfile', {name: active.name})}
        onPress={() => setOpen(true)}
        style={styles.disc}
        testID={testID}>
        <Initials name={active.name} onBar />
      </Touch>
      <Sheet visible={open} title={t('common.profile')} onClose={() => setOpen(false)} testID="switcher">
        <View role="radiogroup" aria-label={t('common.profile')}>
          {profiles.map(({id, name}) => (
            <Row
              key={id}
              label={name}
              leading={<Initials name={name} />}
              selected={id === active.id}
              onPress={() => choose(id)}
              testID="switcher.profile"
            />
          ))}
        </View>
        <PillButton
          kind="secondary"
          icon="account-multiple-outline"
          label={t('common.manageProfiles')}
          onPress={manage}
          testID="switcher.manage"
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({disc: {alignItems: 'center', justifyContent: 'center'}});
