import {shownErrorMm} from '../optics/ExpectedError';
import {dayOfPd} from '../optics/PdRecord';
import {pdText, showsExactPd} from './PdText';

/** How far off each eye of a person's PD may be, and where the split came from; null when it has none. */
export const describeEyeError = ({eyeErrorMm, eyesFrom}, {t, mm}) =>
  eyesFrom && t(`order.eyes.${eyesFrom}`, {error: mm(shownErrorMm(eyeErrorMm))});

/** A record's far PD as this user may see it, and its date. */
export const datedPd = (record, {mm, format, isPremium = true}) => ({
  pd: pdText(record.farPdMm, showsExactPd(record, isPremium), {mm}),
  date: format.date(dayOfPd(record)),
});

function mainSentence({kind, errorMm, toleranceMm, records, missing}, language) {
  const {t, mm} = language;
  if (kind === 'missing') {
    return missing === 'oneAdd' ? t('order.changed.oneAdd') : t(`order.missing.${missing}`);
  }
  if (kind === 'disagreement') {
    const [first, second] = records.map((record) => datedPd(record, language));
    return t('order.verdict.disagreement', {...first, otherPd: second.pd, otherDate: second.date});
  }
  return t(`order.verdict.${kind}`, {
    error: errorMm && mm(shownErrorMm(errorMm)),
    tolerance: Number.isFinite(toleranceMm) && mm(toleranceMm),
  });
}

/**
 * A verdict in plain sentences. `mm` formats a length with its unit, and `isPremium` false rounds the scans it quotes.
 * A verdict on a new scan has `kept`, the record that stays the person's PD, if that is another; it may have no `kind`.
 */
export function describeVerdict(verdict, language) {
  const {t} = language;
  const {kind, kept, moreScans} = verdict;
  const sentences = [
    kept && t('order.verdict.kept', datedPd(kept, language)),
    kind && mainSentence(verdict, language),
    moreScans && t('order.verdict.moreScans', {count: moreScans}),
  ];
  return sentences.filter(Boolean).join(' ');
}
