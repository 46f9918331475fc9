import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useProfile} from '../../hooks/useProfile';
import {space} from '../../theme';
import {Icon} from '../ui/Icon';
import {Touch} from '../ui/Touch';
import {UserText} from '../ui/UserText';
import {ProfileSheet} from './ProfileSheet';

/**
 * One line that names the person, and opens the list of profiles. It never changes the active profile.
 * The line has `testID`, and each choice `<testID>.<profile id>`. `color` is a theme colour.
 */
export function WhoIsMeasured({profileId, onChange, disabled, color = 'primary', testID = 'who'}) {
  const {t} = useTranslation();
  const {id, name} = useProfile(profileId);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch
        aria-label={t('common.switchProfile', {name})}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={styles.line}
        testID={testID}>
        <Icon name="account-circle-outline" color={color} />
        <UserText variant="title" color={color} center testID={`${testID}.name`}>
          {name}
        </UserText>
        <Icon name="chevron-down" color={color} />
      </Touch>
      <ProfileSheet
        visible={open}
        profileId={id}
        onChoose={onChange}
        onClose={() => setOpen(false)}
        rowID={(each) => `${testID}.${each}`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
});
