import {fittingHeightsOf} from '../fitting/KeptHeights';
import {isTooShallow} from '../fitting/ShallowFrame';
import {SIDES} from '../frame/FrameAdvice';
import {describeHeightError, describeShallow, frameFacts} from '../frame/FrameText';
import {markup} from './Html';
import {band, detail, fact, GAP, originOf, sentence, unbroken, withFencedMm} from './Parts';

function details(order, heights, language) {
  const {t, format} = language;
  const figure = (label, text, origin) =>
    detail(label, markup`<span class="figure">${unbroken(text)}</span>${origin && originOf(origin, t)}`);
  return frameFacts(order, language).map(({id, label, text}) => {
    if (id === 'heights') {
      const eyes = SIDES.map(
        (side) =>
          markup`<div dir="${language.direction}">${figure(`${label} · ${t(`prescription.eye.${side}Eye`)}`, format.mm(heights[`${side}Mm`]))}</div>`,
      );
      return markup`<div class="eyes" dir="ltr">${eyes}</div>`;
    }
    const isSuggested = id === 'index' && !order.lenses.lensIndex;
    return figure(label, id === 'frame' ? markup`<span dir="ltr">${text}</span>` : text, isSuggested && 'workedOut');
  });
}

/** Where the fitting heights came from, and whatever would keep a lab from cutting progressives. */
function remark({lenses, glasses}, heights, language) {
  const {t} = language;
  const wording = withFencedMm(language);
  const isProgressive = glasses === 'progressive';
  const isSample = heights?.source === 'sample';
  const origin = heights && describeHeightError(heights, wording);
  const faults = sentence(
    isSample && origin,
    isProgressive && !heights && t('order.needsHeight'),
    isProgressive && isTooShallow(lenses.frame, heights) && describeShallow(wording),
  );
  return fact(t('fitting.title'), markup`<div>${sentence(!isSample && origin)} <b>${faults}</b></div>`);
}

/** The frame, the index and the fitting heights, or false when an order has none and needs none. */
export function frameSection(order, language) {
  const heights = order.glasses && fittingHeightsOf(order.lenses);
  const figures = details(order, heights, language);
  const hasRemark = Boolean(heights) || order.glasses === 'progressive';
  return (
    (figures.length > 0 || hasRemark) && [
      [GAP, GAP, band(language.t('frame.title'))],
      figures.length > 0 && [GAP, markup`<div class="details even">${figures}</div>`],
      hasRemark && remark(order, heights, language),
    ]
  );
}
