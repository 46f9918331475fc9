import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/ui/Toasts';
import {shareFile} from '../../platform/Share';

/**
 * Shares the report once it is ready, and gives up if it `failed`. `pdf` must be read in the same render as the records
 * and the date, so that a name typed a moment ago, or a day that has just begun, is in the file that goes out.
 */
export function useReportShare({pdf, failed}) {
  const {t} = useTranslation();
  const [stage, setStage] = useState('idle');
  const send = useEffectEvent(async () => {
    setStage('sharing');
    try {
      if (pdf && (await shareFile({uri: pdf.uri, name: pdf.name, type: 'application/pdf'})) === 'downloaded') {
        showToast(t('report.downloaded'));
      }
    } catch {
      showToast(t('report.shareFailed'));
    }
    setStage('idle');
  });
  const isDue = stage === 'wanted' && Boolean(pdf || failed);
  useEffect(() => {
    if (isDue) {
      send();
    }
  }, [isDue]);
  return {share: () => setStage('wanted'), sharing: stage !== 'idle'};
}
