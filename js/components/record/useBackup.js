import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {describeBackup} from '../../domain/wording/DescribeBackup';
import {useFormat} from '../../i18n';
import {exportBackup, restoreBackup, selectBackupJob} from '../../state';
import {showToast} from '../ui/Toasts';

/** Starts a backup or a restore, and gives which is `running`, its `percent`, and the last one's `message`. */
export function useBackup() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {running, percent, ended} = useSelector(selectBackupJob);
  const describe = (outcome) => describeBackup(outcome, {t, format});

  const start = (kind, thunk) =>
    dispatch(thunk).then(
      (result) => {
        const message = result && describe({kind, result});
        if (message) {
          AccessibilityInfo.announceForAccessibility(message.text);
        }
      },
      // Home and Settings show a failure, but the user may be on neither by now.
      ({code}) => navigation.isFocused() || showToast(describe({kind, code}).text),
    );

  return {
    running,
    percent,
    message: ended && describe(ended),
    save: () => start('export', exportBackup()),
    sendOne: (profileId) => start('export', exportBackup(profileId)),
    restore: () => start('restore', restoreBackup({standInName: t('startup.standInName'), asks: true})),
  };
}
