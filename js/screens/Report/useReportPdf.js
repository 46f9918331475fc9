import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDirection, useFormat} from '../../i18n';
import {reportError} from '../../platform/CrashReports';
import {discardPdf} from '../../platform/Pdf';
import {makeReport} from './MakeReport';

/**
 * Keeps a PDF of the chosen records, and removes each one that is no longer shown.
 * `pdf` is null while it is being made, so an earlier choice's PDF can never be shared.
 */
export function useReportPdf({profile, measurement, prescription}, paper) {
  const {t} = useTranslation();
  const format = useFormat();
  const direction = useDirection();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});
  const job = useMemo(
    () => ({records: {profile, measurement, prescription}, paper, language: {t, format, direction}, attempt}),
    [profile, measurement, prescription, paper, t, format, direction, attempt],
  );

  useEffect(() => {
    if (!job.records.measurement) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const making = makeReport({...job, signal}).catch((error) => {
      reportError(error);
      return null;
    });
    making.then((pdf) => signal.aborted || setOutcome({job, pdf, failed: !pdf}));
    return () => {
      controller.abort();
      making.then((pdf) => pdf && discardPdf(pdf));
    };
  }, [job]);

  const {pdf = null, failed = false} = outcome.job === job ? outcome : {};
  return {pdf, failed, fail: () => setOutcome({job, failed: true}), retry: () => setAttempt(attempt + 1)};
}
