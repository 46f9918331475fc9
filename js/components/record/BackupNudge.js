import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {backupNudgeOf} from '../../domain/backup/Nudge';
import {useToday} from '../../hooks/useToday';
import {mayBeEvicted} from '../../platform/Storage';
import {dismissBackupOutcome, selectMeasurements, selectPrescriptions, selectSettings} from '../../state';
import {Notice} from '../ui/Notice';
import {PillButton} from '../ui/PillButton';
import {Touch} from '../ui/Touch';
import {Txt} from '../ui/Txt';
import {BackupProgress} from './BackupProgress';
import {useBackup} from './useBackup';

// The drawn face's measurements are nobody's loss.
const selectHasRecords = (state) =>
  selectPrescriptions(state).length > 0 || selectMeasurements(state).some(({sample}) => !sample);

function useNudge() {
  const settings = useSelector(selectSettings);
  const hasRecords = useSelector(selectHasRecords);
  const today = useToday();
  const [isEvictable, setIsEvictable] = useState(false);
  // A browser is asked to keep the data at each save, so its answer may change with the settings.
  useEffect(() => {
    mayBeEvicted().then(setIsEvictable, () => {});
  }, [settings]);
  return backupNudgeOf({settings, hasRecords, mayBeEvicted: isEvictable, today});
}

/** For Home: a running backup or restore, how it ended, or a quiet word that one is due. Nothing when all is well. */
export function BackupNudge() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const nudge = useNudge();
  const {running, percent, message, save} = useBackup();

  if (isFocused && percent !== null) {
    return <BackupProgress running={running} percent={percent} testID="nudge" />;
  }
  if (isFocused && message) {
    return (
      <Notice {...message} testID="nudge.message">
        <PillButton
          kind="link"
          label={t('common.close')}
          onPress={() => dispatch(dismissBackupOutcome())}
          testID="nudge.close"
        />
      </Notice>
    );
  }
  return nudge ? (
    <Touch disabled={Boolean(running)} onPress={save} style={styles.quiet} testID="nudge.export">
      <Txt variant="small" color="secondary" center testID="nudge.due">
        {t(`backup.due.${nudge}`)}
      </Txt>
      <Txt variant="small" color="primary" bold center>
        {t('backup.export')}
      </Txt>
    </Touch>
  ) : null;
}

const styles = StyleSheet.create({quiet: {justifyContent: 'center'}});
