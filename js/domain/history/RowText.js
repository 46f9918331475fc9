import memoize from 'lodash.memoize';
import {isTypedPd} from '../optics/PdRecord';
import {expiryStatus} from '../prescription/Expiry';
import {EYES, summariseEye, titleOf} from '../prescription/Format';
import {searchable} from '../text/Loosely';
import {pdText, showsExactPd} from '../wording/PdText';
import {isPrescription} from './Timeline';

function badgeOf(pd) {
  if (pd.markedWrong) {
    return 'history.markedWrong';
  }
  return isTypedPd(pd) ? 'history.optician' : pd.sample && 'pd.sampleBadge';
}

/**
 * What History's rows say to this user today. `linesOf(record)` gives a PD's {title, near, badge}, and
 * `shownText(record)` all that a row of either kind shows of its values, for search.
 */
export function createRowText({t, format, isPremium, today}) {
  // Thousands of rows share a few hundred texts, and translating is slow.
  const word = memoize((key) => t(key));
  const [exactText, roundText] = [true, false].map((isExact) => memoize((mm) => pdText(mm, isExact, format)));
  const nearLine = memoize((value) => t('share.line', {label: word('pd.near'), value}));
  const statusText = memoize((expiryDate) => word(`prescription.status.${expiryStatus(expiryDate, today)}`));

  function linesOf(pd) {
    const textOf = showsExactPd(pd, isPremium) ? exactText : roundText;
    const badge = badgeOf(pd);
    return {
      title: textOf(pd.farPdMm),
      near: pd.nearPdMm === null ? '' : nearLine(textOf(pd.nearPdMm)),
      badge: badge ? word(badge) : '',
    };
  }

  const pdShown = memoize(
    (pd) => searchable(Object.values(linesOf(pd)).join('\n')),
    ({farPdMm, nearPdMm, source, sample, markedWrong}) => `${farPdMm} ${nearPdMm} ${source} ${sample} ${markedWrong}`,
  );
  // Without a JIT, the engine's own map is much quicker than lodash's.
  pdShown.cache = new Map();
  const prescriptionShown = memoize((record) => {
    const eyes = EYES.map((eye) => [eye, isPremium && summariseEye(word, record[eye])]).filter(([, powers]) => powers);
    const lines = [
      titleOf(word, record),
      record.replaced ? word('prescription.status.replaced') : statusText(record.expiryDate),
      ...eyes.map(([eye, powers]) => `${word(`prescription.eye.${eye}`)} ${powers}`),
    ];
    return searchable(lines.join('\n'));
  });

  return {linesOf, shownText: (record) => (isPrescription(record) ? prescriptionShown(record) : pdShown(record))};
}
