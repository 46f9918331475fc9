import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {useFormat} from '../../i18n';
import {exportBackup, restoreBackup} from '../../state';

const REFUSALS = ['foreign', 'damaged', 'newer', 'tooLarge', 'unsafe'];

function failureText(t, {code}) {
  if (REFUSALS.includes(code)) {
    return `${t(`backup.refused.${code}`)} ${t('backup.unchanged')}`;
  }
  return code === 'diskFull' ? t('common.diskFull') : t('backup.failed');
}

function restoredText(t, format, counts) {
  if (Object.values(counts).every((count) => count === 0)) {
    return t('backup.nothingNew');
  }
  const shown = Object.entries(counts).map(([name, count]) => [name, format.number(count, 0)]);
  return t('backup.restored', Object.fromEntries(shown));
}

export function BackupPanel() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const [running, setRunning] = useState(null);
  const [percent, setPercent] = useState(null);
  const [message, setMessage] = useState(null);
  // A second tap can arrive before the buttons are drawn as disabled.
  const isRunning = useRef(false);

  async function run(name, thunk, successText) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setRunning(name);
    setMessage(null);
    try {
      const text = successText(await dispatch(thunk((share) => setPercent(Math.floor(share * 100)))));
      if (text) {
        setMessage({tone: 'success', text});
        AccessibilityInfo.announceForAccessibility(text);
      }
    } catch (error) {
      setMessage({tone: 'danger', text: failureText(t, error)});
    }
    isRunning.current = false;
    setRunning(null);
    setPercent(null);
  }

  const labelOf = (name, label) =>
    running === name && percent !== null ? t('backup.progress', {percent: format.number(percent, 0)}) : label;

  return (
    <Panel quiet title={t('backup.title')} testID="backup.panel">
      <Txt testID="backup.noCloud">{t('backup.noCloud')}</Txt>
      <Txt variant="small" color="secondary">
        {t('backup.keepPrivate')}
      </Txt>
      {message ? <Notice {...message} testID="backup.message" /> : null}
      <PillButton
        kind="secondary"
        icon="tray-arrow-up"
        label={labelOf('export', t('backup.export'))}
        busy={running === 'export'}
        disabled={Boolean(running)}
        // A share sheet does not tell whether the file was kept, so only a download is reported.
        onPress={() => run('export', exportBackup, (outcome) => outcome === 'downloaded' && t('backup.downloaded'))}
        testID="backup.export"
      />
      <PillButton
        kind="secondary"
        icon="backup-restore"
        label={labelOf('restore', t('backup.restore'))}
        busy={running === 'restore'}
        disabled={Boolean(running)}
        onPress={() => run('restore', restoreBackup, (counts) => counts && restoredText(t, format, counts))}
        testID="backup.restore"
      />
    </Panel>
  );
}
