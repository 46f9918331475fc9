import {fittingHeightsOf} from '../fitting/KeptHeights';
import {describeHeightError, frameFacts} from '../frame/FrameText';
import {shownErrorMm} from '../optics/ExpectedError';
import {dayOfPd, isTypedPd} from '../optics/PdRecord';
import {eyeEntries, pdEntries, withPlainMinus} from '../order/Entries';
import {paperFacts, titleOf} from '../prescription/Format';
import {asTyped, RLM} from '../text/Bidi';
import {printedName} from './PrintedName';
import {describeEyeError, describeVerdict} from './VerdictText';

/** Why an order's prescription should not be used, as a sentence, or null. */
export const describeFault = ({fault, lenses}, {t, format}) =>
  fault && t(`order.fault.${fault}`, {date: format.date(lenses.expiryDate)});

/** The exact PD behind an order's rounded ones, with its date and its error. */
export function describeOrigin({pd, glasses}, {t, format}) {
  const sentences = [
    t('order.origin', {
      pd: format.mm(pd.farPdMm),
      error: format.mm(shownErrorMm(pd.errorMm)),
      date: format.date(dayOfPd(pd)),
    }),
    describeEyeError(pd, {t, mm: format.mm}),
    // Otherwise the near PD would pass for the optician's.
    (!pd.nearPdMm || glasses === 'computer') && t('report.sheet.nearWorkedOut'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Writes "label: value". The mark keeps a label's closing "(OD)" from running on into its value. */
const lineWriter =
  ({t, direction}) =>
  (label, value) =>
    t('share.line', {label: direction === 'rtl' ? label + RLM : label, value});

/** The frame, index and fitting heights of an order, a line each, or that progressives still lack the heights. */
export function frameLines(order, language) {
  const line = lineWriter(language);
  const heights = order.glasses && fittingHeightsOf(order.lenses);
  return [
    ...frameFacts(order, language).map(({label, text}) => line(label, text)),
    heights && heights.source !== 'typed' && describeHeightError(heights, language),
    !heights && order.glasses === 'progressive' && language.t('order.needsHeight'),
  ].filter(Boolean);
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
  const {pd, verdict} = order;
  return [
    ...pdEntries(order, {t, mm: format.mm}).map(({label, text}) => line(label, text)),
    describeOrigin(order, {t, format}),
    verdict && !verdict.closeEnough && describeVerdict(verdict, {t, format, mm: format.mm}),
    isTypedPd(pd) && pd.eyesFrom !== 'scans' ? t('pd.method.optician') : t('common.disclaimer'),
  ];
}

/** An order as short text that names every number, since shops read a bare "62/59" and "32/32" in different ways. */
export function shareTextOf(order, language) {
  const {t, direction} = language;
  const {profile, pd} = order;
  const line = lineWriter(language);
  const paragraphs = [
    [printedName(profile), pd?.sample && t('pd.sample'), describeFault(order, language)],
    order.hasPowers && lensLines(order, language, line),
    frameLines(order, language),
    pd && pdLines(order, language, line),
  ];
  const text = paragraphs.filter((lines) => lines?.length).map((lines) => lines.filter(Boolean).join('\n'));
  return asTyped(text.join('\n\n'), direction);
}
