import {isKey, isSigned} from './Tokens';
import {Unreadable} from './Unreadable';

const ofType = (tokens, type) => tokens.filter((token) => token.type === type);
const withoutRepeats = (keys) =>
  keys.filter(
    (key, at) => key.value !== keys[at - 1]?.value || (['other', 'prism'].includes(key.value) && !key.bracketed),
  );
const filled = (values) => values.filter(({type}) => type !== 'blank');

/** Splits tokens into runs of keys (eyes, labels and sections), each with the values that follow it. */
function groupsOf(tokens) {
  const groups = [];
  for (const token of tokens) {
    if (groups.length === 0 || (isKey(token) && groups.at(-1).values.length > 0)) {
      groups.push({keys: [], values: []});
    }
    const {keys, values} = groups.at(-1);
    (isKey(token) ? keys : values).push(token);
  }
  return groups.map(({keys, values}) => {
    const eyes = ofType(keys, 'eye');
    const named = eyes.some(({heading}) => !heading) ? eyes.filter(({heading}) => !heading) : eyes.slice(-1);
    return {keys, values, eyes: withoutRepeats(named), labels: withoutRepeats(ofType(keys, 'label'))};
  });
}

/** The labels that head a table's columns, as opposed to labels that were left with no value. */
function headerOf({keys, labels, values}) {
  const last = labels.at(-1);
  const ownsValue = last === keys.at(-1) && filled(values).length === 1;
  const inline = last?.line === values[0]?.line && labels.some(({line}) => line !== last.line);
  const header = inline ? labels.filter(({line}) => line !== last.line) : labels;
  const standsAlone =
    keys.find(({line}) => line === header[0]?.line)?.first && header.every(({line}) => line === header[0].line);
  if (header.length < 2 || (!header.some(({value}) => value === 'sph') && !standsAlone)) {
    return [];
  }
  if (ownsValue && !inline && (last.line === values[0].line || last.first)) {
    if (last.line !== values[0].line && header.length > 2) {
      throw new Unreadable('unclear');
    }
    return [];
  }
  return header;
}

/** A header that is there twice, for each eye or in two languages, gives its columns once. */
function columnsOf(header) {
  const fields = header.map(({value}) => value);
  const again = fields.indexOf(fields[0], 1);
  return again > 1 && fields[again + 1] === fields[1] && fields[0] !== 'prism' ? fields.slice(0, again) : fields;
}

/** Gives a label its value: the first, or all that are like it where a PD or a prism comes in pairs. */
function labelled(label, values) {
  const [first = values[0], ...rest] = filled(values);
  const isPair = (value) => ['pd', 'nearPd', 'other'].includes(label.value) && !isSigned(value) && !value.field;
  const field = first.base ? 'prism' : label.value;
  const others = rest.map((value) => (isPair(value) ? {...value, field} : value));
  const isOwn = label.value !== 'other' || !isSigned(first);
  return [isOwn ? {...first, field, label} : first, ...others];
}

/** Whether "Add OD +2.00 OS +2.25" starts here: a label, then each eye with its one value. */
function leadsEyes(label, {eyes, values}, next) {
  const isSingle = (some) => filled(some).length <= 1 || ['prism', 'other'].includes(label.value);
  const hasPartner = next?.labels.length === 0 && next.eyes.length === 1 && isSingle(next.values);
  return label.line === eyes[0].line ? label.first || isSingle(values) : label.first && isSingle(values) && hasPartner;
}

/**
 * Sorts tokens into rows of `{eyes, section, columns, values}`. A row has two eyes where they stand side by side, and
 * none where the text names none. `assumedEye` is the eye of values that come before any is named.
 */
export function rowsOf(tokens, assumedEye) {
  const rows = [];
  const groups = groupsOf(tokens).filter(({values}) => values.length > 0);
  let [eyes, section, columns, carriedLabel] = [assumedEye ? [assumedEye] : [], 'far', null, null];

  groups.forEach((group, at) => {
    const {keys, values} = group;
    const header = headerOf(group);
    const lastEye = group.eyes.at(-1);
    const sections = ofType(keys, 'section');
    let label = group.labels.filter((one) => !header.includes(one)).at(-1);
    columns = header.length > 0 ? columnsOf(header) : columns;
    section = sections.at(-1)?.value ?? section;

    if (label && lastEye && keys.lastIndexOf(label) < keys.indexOf(group.eyes[0]) && keys.at(-1).type !== 'label') {
      label = leadsEyes(label, group, groups[at + 1]) ? label : undefined;
      carriedLabel = group.eyes.length === 1 && label;
    } else {
      const carries = carriedLabel && lastEye && !label && header.length === 0 && lastEye.value !== eyes[0];
      label =
        carries && (filled(values).length <= 1 || ['prism', 'other'].includes(carriedLabel.value))
          ? carriedLabel
          : label;
      carriedLabel = null;
    }

    if (lastEye) {
      const pair = group.eyes.slice(-2);
      const isPair = pair.length === 2 && pair.every(({value}) => value !== 'both');
      const sideBySide = isPair && (pair[0].line === lastEye.line || lastEye.line !== values[0].line);
      eyes = (sideBySide ? pair : [lastEye]).map(({value}) => value);
    }
    if (eyes.length === 2) {
      const together = lastEye?.line === values[0].line;
      rows.push({eyes, section, columns, label, together, values});
      return;
    }
    if (lastEye || sections.length > 0 || header.length > 0 || rows.length === 0) {
      rows.push({eyes, section, columns, line: keys.at(-1)?.line, values: []});
    }
    rows.at(-1).values.push(...(label ? labelled(label, values) : values));
  });
  return rows;
}
