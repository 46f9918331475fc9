import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectActiveProfile, updateSettings} from '../../state';
import {showSaveError} from '../ui/Toasts';
import {Touch} from '../ui/Touch';
import {Initials} from './Initials';
import {ProfileSheet} from './ProfileSheet';

/** The initials disc on the top bar, which opens the list of profiles. */
export function ProfileSwitcher({testID}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const active = useSelector(selectActiveProfile);
  const [open, setOpen] = useState(false);

  const choose = (id) => dispatch(updateSettings({activeProfileId: id})).catch(showSaveError);
  return (
    <>
      <Touch
        aria-label={t('common.switchProfile', {name: active.name})}
        onPress={() => setOpen(true)}
        style={styles.disc}
        testID={testID}>
        <Initials name={active.name} />
      </Touch>
      <ProfileSheet
        visible={open}
        profileId={active.id}
        onChoose={choose}
        onClose={() => setOpen(false)}
        rowID={() => 'switcher.profile'}
      />
    </>
  );
}

const styles = StyleSheet.create({disc: {alignItems: 'center', justifyContent: 'center'}});
