import {is, isFilled, isKey} from './Tokens';
import {Unreadable} from './Unreadable';

const ofType = (tokens, type) => tokens.filter((one) => is(one, type));
const withoutRepeats = (keys) =>
  keys.filter((key, at) => key.value !== keys[at - 1]?.value || ['other', 'prism'].includes(key.value));

/** Splits tokens into runs of keys (eyes, labels and sections), each with the values that follow it. */
function groupsOf(tokens) {
  const groups = [];
  for (const one of tokens) {
    if (groups.length === 0 || (isKey(one) && groups.at(-1).values.length > 0)) {
      groups.push({keys: [], values: []});
    }
    groups.at(-1)[isKey(one) ? 'keys' : 'values'].push(one);
  }
  return groups
    .filter(({values}) => values.length > 0)
    .map((group) => ({
      ...group,
      // Of "Right eye" above "OD", the one beside the values is kept.
      eyes: withoutRepeats(ofType(group.keys, 'eye').reverse()).reverse(),
      labels: withoutRepeats(ofType(group.keys, 'label')),
      count: group.values.filter((one) => isFilled(one) && !is(one, 'pd')).length,
    }));
}

/** The labels that head a table's columns, as opposed to labels that were left with no value. */
function headerOf({keys, labels, values, count}) {
  const last = labels.at(-1);
  const isInline = last?.line === values[0].line;
  const header = isInline && labels[0].line !== last.line ? labels.filter(({line}) => line !== last.line) : labels;
  const isOneLine = header.every(({line}) => line === header[0].line);
  if (
    header.length < 2 ||
    !(header.some(({value}) => value === 'sph') || (isOneLine && keys[0].line !== values[0].line))
  ) {
    return [];
  }
  // One value under the last of several labels is that label's, or else the only value of a table's row.
  if (header === labels && last === keys.at(-1) && count === 1 && (isInline || !isOneLine)) {
    if (!isInline && header.length > 2) {
      throw new Unreadable('unclear');
    }
    return [];
  }
  return header;
}

/** A header that is there twice, for each eye or in two languages, gives its columns once. */
function tableOf(header) {
  const fields = header.map(({value}) => value);
  const again = fields.indexOf(fields[0], 1);
  const isTwice = again > 1 && fields[again + 1] === fields[1] && fields[0] !== 'prism';
  return {columns: isTwice ? fields.slice(0, again) : fields, isTwice};
}

/** Pairs values with their label. It owns the first, and also the rest of a list such as two acuities or two PDs. */
function itemsOf(values, label) {
  const first = values.find(isFilled) ?? values[0];
  const isList = ['pd', 'nearPd', 'other'].includes(label?.value);
  const owns = (one) => (isList ? !/^[+±-] ?\d*\.\d\d/.test(one.text) && (one === first || !one.value) : one === first);
  const kept = label ? values.filter((one) => one === first || isFilled(one)) : values;
  return kept.map((one) => ({token: one, label: label && owns(one) && !is(one, 'pd') ? label : undefined}));
}

const takesAll = (label, {count}) => count <= 1 || ['prism', 'other'].includes(label.value);

/**
 * Sorts tokens into rows of `{eyes, section, table, items}`, where an item is a value's `token` with its `label`, if it
 * has one. A row has two eyes where they stand side by side, and none before the text has named any.
 */
export function rowsOf(tokens, assumedEyes) {
  const rows = [];
  let [eyes, section, table, leading] = [assumedEyes, 'far', null, null];

  groupsOf(tokens).forEach((group, at, groups) => {
    const {keys, values} = group;
    const header = headerOf(group);
    const [eye, newSection] = [group.eyes.at(-1), ofType(keys, 'section').at(-1)];
    let label = group.labels.filter((one) => !header.includes(one)).at(-1);
    table = header.length > 0 ? tableOf(header) : table;
    section = newSection?.value ?? section;

    // In "Add OD +2.00 OS +2.25" one label serves both eyes. Otherwise a label before an eye was left empty.
    const isPartner = (other, shared) =>
      other?.labels.length === 0 && other.eyes.length === 1 && takesAll(shared, other);
    const leads = label && eye && keys.indexOf(label) < keys.indexOf(eye);
    if (leads && label.line !== eye.line && !(takesAll(label, group) && isPartner(groups[at + 1], label))) {
      label = undefined;
    }
    [label, leading] = [leading && isPartner(group, leading) ? leading : label, leads && label];

    if (eye) {
      const pair = group.eyes.slice(-2).filter(({value}) => value !== 'both');
      eyes = pair.length === 2 && (pair[0].line === eye.line || eye.line !== values[0].line) ? pair : [eye];
    }
    if (eye || newSection || header.length > 0 || rows.length === 0 || eyes.length === 2) {
      rows.push({eyes, section, table, items: []});
    }
    // Before any eye is named, a "Hi" or a "Plan" with no label is the everyday word.
    const own = eyes.length > 0 || label ? values : values.filter(({weak}) => !weak);
    rows.at(-1).items.push(...(eyes.length === 2 ? own.map((one) => ({token: one, label})) : itemsOf(own, label)));
  });
  return rows;
}
