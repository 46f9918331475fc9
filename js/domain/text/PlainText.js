import {toAsciiNumberText} from './Digits';
import {foldForSearch} from './Loosely';

const QUARTERS = {'¼': '.25', '½': '.5', '¾': '.75', '1/4': '.25', '1/2': '.5', '3/4': '.75'};
const FRACTION_SIGN = /(\d+|(?<![\d.,])\d )?([¼½¾])/g;
/** "1 1/2" is a fraction only as a prism's amount. Elsewhere a slash parts two values. */
const PRISM_FRACTION = /(?<![\d.,/])(\d[ -])?(1\/[24]|3\/4)(?= ?(?:$|[Δ∆△^]|(?:b[iuod]|base|up|down|in|out)\b))/gi;
const toDecimal = (_, whole = '0', part) => parseInt(whole, 10) + QUARTERS[part];

/** What an optician writes, in one spelling: lower case, no accents, ASCII digits and signs, and "od" for "O.D.". */
export function plainText(text) {
  const decimal = text.replace(FRACTION_SIGN, toDecimal).replace(PRISM_FRACTION, toDecimal);
  return foldForSearch(toAsciiNumberText(decimal.replace(/[º˚]/g, '°').replace(/(\d)[·‧'’](?=\d)/g, '$1.')))
    .replace(/\b(?:[a-z]\.(?=[a-z]\b)|o\. (?=[a-z]\.))/g, (initial) => initial[0])
    .replace(/\b([rln])pd\b/g, (_, side) => `${side === 'n' ? 'near' : side} pd`);
}
