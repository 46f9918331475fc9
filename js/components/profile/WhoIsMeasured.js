import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useProfile} from '../../hooks/useProfile';
import {space} from '../../theme';
import {Icon} from '../ui/Icon';
import {Touch} from '../ui/Touch';
import {UserText} from '../ui/UserText';
import {ProfileSheet} from './ProfileSheet';

const ONE_LINE = {numberOfLines: 1, maxFontSizeMultiplier: 1.4};

/**
 * One line that names the person, and opens the list of profiles. It never changes the active profile.
 * The line has `testID`, and each choice `<testID>.<profile id>`. `onBar` it is white and keeps to one line, so
 * that a long name leaves room for the page. A null `profileId` names nobody, and asks. `onChoosing` is told while the
 * list is open.
 */
export function WhoIsMeasured({profileId, onChange, onChoosing, onBar, testID = 'who'}) {
  const {t} = useTranslation();
  const profile = useProfile(profileId);
  const {id, name} = profileId === null ? {id: null, name: t('result.whoQuestion')} : profile;
  const [open, setOpen] = useState(false);
  const show = (isOpen) => {
    setOpen(isOpen);
    onChoosing?.(isOpen);
  };
  const color = onBar ? 'onPrimary' : 'primary';
  return (
    <>
      <Touch
        aria-label={id ? t('common.switchProfile', {name}) : name}
        onPress={() => show(true)}
        style={styles.line}
        testID={testID}>
        <Icon name="account-circle-outline" color={color} />
        <UserText variant="title" color={color} center {...(onBar && ONE_LINE)} testID={`${testID}.name`}>
          {name}
        </UserText>
        <Icon name="chevron-down" color={color} />
      </Touch>
      <ProfileSheet
        visible={open}
        profileId={id}
        onChoose={onChange}
        onClose={() => show(false)}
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
