import {byCollection, COLLECTIONS} from '../records/Records';

const REFUSALS = ['foreign', 'nested', 'password', 'damaged', 'newer', 'tooLarge', 'unsafe'];
const DIFFERENCES = ['updated', 'kept', 'repairedPhotos', 'lostRecords', 'lostPhotos'];

/** The numbers of profiles, measurements and prescriptions, as a sentence takes them. */
export const shownCounts = (counts, format) => byCollection((name) => format.number(counts[name], 0));

function failureText(code, t) {
  if (REFUSALS.includes(code)) {
    return `${t(`backup.refused.${code}`)} ${t('backup.unchanged')}`;
  }
  return code === 'diskFull' ? t('common.diskFull') : t('backup.failed');
}

/** How a backup or a restore ended, as `{tone, text}`. Null where there is nothing to say. */
export function describeBackup({kind, code, result}, {t, format}) {
  if (code) {
    return {tone: 'danger', text: failureText(code, t)};
  }
  const lines = [
    // A share sheet does not tell whether the file was kept, so only a download is reported.
    result.outcome === 'downloaded' && t('backup.downloaded'),
    COLLECTIONS.some((name) => result[name]) && t('backup.restored', shownCounts(result, format)),
    ...DIFFERENCES.map((name) => result[name] && t(`backup.${name}`, {number: format.number(result[name], 0)})),
  ].filter(Boolean);
  if (lines.length === 0) {
    return kind === 'restore' ? {tone: 'success', text: t('backup.nothingNew')} : null;
  }
  return {tone: result.lostRecords || result.lostPhotos ? 'warning' : 'success', text: lines.join('\n')};
}
