import {isSigned, isWhole} from './Tokens';

const is = (token, type, value) => token?.type === type && (value === undefined || token.value === value);
const isPdSized = (token) => is(token, 'number') && Number(token.text) >= 20;

/** Each rule may change the tokens `kept` so far, and says whether it has used the token up. */
const RULES = [
  function units(token, kept) {
    const last = kept.at(-1);
    if (!is(token, 'unit')) {
      return false;
    }
    if (token.value === 'sph') {
      kept.push({type: 'blank'});
    } else if (is(last, 'number')) {
      last.unit = token.value;
      last.field ??= {cyl: 'cyl', prism: 'prism'}[token.value];
    } else if (token.value === 'prism' && !is(last, 'label', 'prism')) {
      kept.push({type: 'label', value: 'prism'});
    }
    return true;
  },
  // "+2.00 D" and "HIGH N" have a design letter. "D -2.00" on a box is its power, and "N" begins a German near row.
  function letters(token, kept, next) {
    if (!is(token, 'letter')) {
      return false;
    }
    const last = kept.at(-1);
    const isPowerLabel =
      token.text === 'd' && isSigned(next) && !isSigned(last) && !is(last, 'zero') && Number(last?.text) !== 0;
    if (isPowerLabel) {
      kept.push({type: 'label', value: 'sph'});
    } else if (is(last, 'number') || is(last, 'level')) {
      last.letter = token.text;
    } else if (token.text === 'n' && kept.every((one) => is(one, 'eye') || is(one, 'blank'))) {
      kept.push({type: 'section', value: 'near'});
    }
    return true;
  },
  // In "-2.00 sph -0.50 cyl" each label follows its value. In "-2.00 SPH" and "Cyl: SPH" it means no cylinder.
  function labelsAfterValues(token, kept, next) {
    const [before, last] = [kept.at(-2), kept.at(-1)];
    const isBare = (isSigned(last) || is(last, 'zero')) && !last.field && !is(before, 'label');
    if (is(token, 'label', 'sph') && !next && kept.length > 0 && kept.every((one) => is(one, 'label', 'cyl'))) {
      return kept.push({type: 'blank'});
    }
    if (is(token, 'label', 'sph') && !token.weak && kept.some((one) => isSigned(one) || is(one, 'zero'))) {
      if (isBare || (!is(next, 'number') && !is(next, 'zero') && !is(next, 'balance') && !is(next, 'eye'))) {
        return kept.push({type: 'blank', closesSphere: isBare});
      }
      return false;
    }
    if (is(token, 'label', 'cyl') && isBare && before?.closesSphere) {
      kept.splice(-2, 2, {...last, field: 'cyl'});
      return true;
    }
    if (is(token, 'label', 'add') && isBare && last.text[0] === '+' && (!next || is(next, 'eye'))) {
      if (kept.length === 1 && !next) {
        return kept.unshift(token);
      }
      // With no sphere before it, "OD +2.00 ADD" could also be a sphere and an add that was left empty.
      return Object.assign(last, kept.slice(0, -1).some(isSigned) ? {field: 'add'} : {type: 'damaged'});
    }
    return false;
  },
  // "1.5 base in" is one value. Elsewhere "in" and "up" are words.
  function bases(token, kept, next, line) {
    if (!is(token, 'base')) {
      return false;
    }
    const labelled = is(kept.at(-1), 'label', 'base');
    const amount = kept.at(labelled ? -2 : -1);
    if (is(amount, 'number') && !amount.base && !is(kept.at(labelled ? -3 : -2), 'label', 'axis')) {
      kept.length -= Number(labelled);
      return Object.assign(amount, {field: 'prism', base: token.value});
    }
    const isAlone = line.every((one) => !is(one, 'word'));
    return !labelled && !isAlone && !/^b[ioud]$/.test(token.text) && kept.push({type: 'word'});
  },
  // A box can give the range of an add beside its level: "ADD +2.50 HI", "LOW (+1.25)".
  function levels(token, kept) {
    if (is(token, 'level') && is(kept.at(-1), 'number') && is(kept.at(-2), 'label', 'add')) {
      kept.pop();
    }
    return is(token, 'number') && token.text[0] === '+' && is(kept.at(-1), 'level') && is(kept.at(-2), 'label', 'add');
  },
  // "Near add" and "PD (near)" are one label each, and start no near row.
  function twoWordLabels(token, kept, next, line) {
    const last = kept.at(-1);
    const [section, label] = is(token, 'section') ? [token, last] : [last, token];
    const isPd = is(token, 'section') && isPdSized(next) && line.some((one) => is(one, 'label', 'pd'));
    const pairs = is(section, 'section') && (is(label, 'label', 'add') || is(label, 'label', 'pd')) && !label.joined;
    // In a header such as "Add Near PD", the section belongs to the label after it.
    if ((!pairs && !isPd) || (section === token && (is(next, 'label', 'add') || is(next, 'label', 'pd')))) {
      return false;
    }
    const field = pairs ? label.value : 'pd';
    const value = {'near pd': 'nearPd', 'middle pd': 'other', 'middle add': 'intermediateAdd'}[
      `${section.value} ${field}`
    ];
    kept.length -= Number(pairs);
    return kept.push({type: 'label', value: value ?? field, joined: true});
  },
  // A whole number among words is part of them: "90 pack", "Suite 12".
  function counts(token, kept, next) {
    const last = kept.at(-1);
    const amongWords = is(last, 'word') || (is(next, 'word') && (!last || is(last, 'eye') || is(last, 'brand')));
    return isWhole(token) && token.text !== '0' && amongWords && kept.push({type: 'word'});
  },
];

/** Joins a line's tokens into labels and whole values: a number takes its unit, its base, its letter and its brackets. */
export function joinValues(tokens) {
  let depth = 0;
  const line = tokens.flatMap((token) => {
    depth = Math.max(0, depth + is(token, 'open') - is(token, 'close'));
    return ['open', 'close', 'filler'].includes(token.type) ? [] : [{...token, bracketed: depth > 0}];
  });
  const kept = [];
  line.forEach((token, at) => {
    if (!RULES.some((rule) => rule(token, kept, line[at + 1], line))) {
      kept.push(token);
    }
  });
  return kept;
}
