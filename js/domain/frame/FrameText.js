import {fittingHeightsOf} from '../fitting/KeptHeights';
import {PROGRESSIVE_MIN_MM} from '../fitting/ShallowFrame';
import {indexOf} from './FrameAdvice';
import {markingOf} from './Marking';

/** A length as frames are marked: whole unless it has a fraction. */
export const frameMm = (value, format) => format.mm(value, Number.isInteger(value) ? 0 : 1);

export const describeShallow = ({t, format}) =>
  t('frame.tooShallow', {
    lens: frameMm(PROGRESSIVE_MIN_MM.lensHeight, format),
    fitting: frameMm(PROGRESSIVE_MIN_MM.fittingHeight, format),
  });

/** "Right (OD) 21.5 mm · Left (OS) 22.0 mm". */
export const describeHeights = ({rightMm, leftMm}, {t, format}) =>
  `${t('prescription.eye.rightEye')} ${format.mm(rightMm)} · ${t('prescription.eye.leftEye')} ${format.mm(leftMm)}`;

/** What an order says of its frame, index and fitting heights, as [{id, label, text}]. Empty when it says nothing. */
export function frameFacts(order, language) {
  const {t, format} = language;
  if (order.lenses?.kind !== 'glasses') {
    return [];
  }
  const {frame} = order.lenses;
  const index = indexOf(order);
  const heights = fittingHeightsOf(order.lenses);
  return [
    frame && {id: 'frame', label: t('frame.size'), text: markingOf(frame)},
    frame?.lensHeightMm && {id: 'lensHeight', label: t('frame.lensHeight'), text: frameMm(frame.lensHeightMm, format)},
    index && {id: 'index', label: t('frame.index'), text: format.number(index, 2)},
    heights && {id: 'heights', label: t('fitting.title'), text: describeHeights(heights, language)},
  ].filter(Boolean);
}

/** Where heights came from, and for measured ones how far to trust them. */
export function describeHeightError({source, errorMm}, {t, format}) {
  return source === 'sample' ? t('pd.sample') : t(`fitting.source.${source}`, {error: errorMm && format.mm(errorMm)});
}
