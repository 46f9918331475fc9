import {useEffect, useMemo, useState} from 'react';
import {useLanguage} from '../../components/order/useLanguage';
import {reportError} from '../../platform/CrashReports';
import {discardPdf} from '../../platform/Pdf';
import {makeReport} from './MakeReport';

/**
 * Keeps a PDF of the chosen records with today's date, and removes each one that is no longer shown.
 * `pdf` is null while it is being made, so an earlier choice's PDF can never be shared.
 */
export function useReportPdf(choice, paper) {
  const {profile, measurement, measurements, prescription, readingDistanceMm, today, isWhole} = choice;
  const language = useLanguage();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});
  const job = useMemo(
    () =>
      isWhole && {
        report: {profile, measurement, measurements, prescription, readingDistanceMm, today, paper},
        language,
        attempt,
      },
    [isWhole, profile, measurement, measurements, prescription, readingDistanceMm, today, paper, language, attempt],
  );

  useEffect(() => {
    if (!job) {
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
