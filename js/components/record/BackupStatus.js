import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {dismissBackupOutcome} from '../../state';
import {Notice} from '../ui/Notice';
import {BackupProgress} from './BackupProgress';

/** How far `useBackup`'s job has come, or how it ended. A message that was shown here is not shown again on Home. */
export function BackupStatus({running, percent, message, testID}) {
  const dispatch = useDispatch();
  useFocusEffect(useCallback(() => () => dispatch(dismissBackupOutcome()), [dispatch]));
  if (percent !== null) {
    return <BackupProgress running={running} percent={percent} testID={testID} />;
  }
  return message ? <Notice {...message} testID={`${testID}.message`} /> : null;
}
