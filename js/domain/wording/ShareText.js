import {dayOfPd, isTypedPd} from '../optics/CurrentPd';
import {expectedErrorMm} from '../optics/ExpectedError';
import {eyeEntries, pdEntries, withPlainMinus} from '../order/Entries';
import {describeVerdict} from '../order/Verdict';
import {paperFacts, titleOf} from '../prescription/Format';
import {asTyped, RLM} from '../text/Bidi';
import {printedName} from './PrintedName';

/** Why an order's prescription should not be used, as a sentence, or null. */
export const describeFault = ({fault, lenses}, {t, format}) =>
  fault && t(`order.fault.${fault}`, {date: format.date(lenses.expiryDate)});

/** The exact PD behind an order's rounded ones, with its date and its error. */
export function describeOrigin({measurement, profile}, {t, format}) {
  const origin = t('order.origin', {
    pd: format.mm(measurement.farPdMm),
    error: format.mm(expectedErrorMm(measurement, profile)),
    date: format.date(dayOfPd(measurement)),
  });
  // Otherwise the near PD would pass for the optician's.
  return measurement.nearPdMm ? origin : `${origin} ${t('report.sheet.nearWorkedOut')}`;
}

function lensLines({lenses, changes}, {t, format}, line) {
  const eyeLines = eyeEntries(lenses, t).flatMap(({name, columns, extras}) => {
    const powers = columns.filter(({text}) => text).map(({label, text}) => `${label} ${withPlainMinus(text)}`);
    return [line(name, powers.join(', ') || '—'), ...extras.map(({label, text}) => `- ${line(label, text)}`)];
  });
  return [
    titleOf(t, lenses),
    ...eyeLines,
    ...paperFacts(lenses, {t, format}).map(({label, text}) => line(label, text)),
    ...changes.map((change) => t(`order.changed.${change}`)),
    line(t('prescription.expiryDate'), format.date(lenses.expiryDate)),
  ];
}

function pdLines(order, {t, format}, line) {
  const {measurement, verdict} = order;
  return [
    ...pdEntries(order, {t, mm: format.mm}).map(({label, text}) => line(label, text)),
    describeOrigin(order, {t, format}),
    verdict && verdict.kind !== 'closeEnough' && describeVerdict(verdict, {t, mm: format.mm}),
    isTypedPd(measurement) ? t('pd.method.optician') : t('common.disclaimer'),
  ];
}

/** An order as short text that names every number, since shops read a bare "62/59" and "32/32" in different ways. */
export function shareTextOf(order, language) {
  const {t, direction} = language;
  const {profile, measurement} = order;
  // The mark keeps a label's closing "(OD)" from running on into its value.
  const line = (label, value) => t('share.line', {label: direction === 'rtl' ? label + RLM : label, value});
  const paragraphs = [
    [printedName(profile), measurement?.sample && t('pd.sample'), describeFault(order, language)],
    order.hasPowers && lensLines(order, language, line),
    measurement && pdLines(order, language, line),
  ];
  const text = paragraphs.filter(Boolean).map((lines) => lines.filter(Boolean).join('\n'));
  return asTyped(text.join('\n\n'), direction);
}
