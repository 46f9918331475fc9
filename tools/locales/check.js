// What makes a translation whole. The tests run this on every file in json/locales.
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Short labels and units are often the same as in English; sentences are not. */
const SENTENCE_WORDS = 4;
const MAX_SAME_SHARE = 0.15;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const baseOf = (key) => key.replace(PLURAL_SUFFIX, '');
const placeholdersOf = (text) => [...new Set(text.match(/\{\{.*?\}\}|[{}]|\$t\(/g))].sort().join(' ');
const wordCount = (text) => text.replace(/\{\{.*?\}\}/g, '').match(/[a-z]{2,}/gi)?.length ?? 0;

/** Whether a plural form stands for just one number, so that a language may say it as a word. */
function isSingleNumber(rules, category) {
  return Array.from({length: 200}, (_, count) => rules.select(count)).filter((form) => form === category).length === 1;
}

/** Everything that is wrong with a language's strings, given the English ones. */
function localeProblems(tag, strings, english) {
  const rules = new Intl.PluralRules(tag);
  const source = new Map(flatten(english));
  const given = new Map(flatten(strings));
  const wanted = new Map(
    [...source].flatMap(([key, text]) =>
      key === baseOf(key)
        ? [[key, text]]
        : rules
            .resolvedOptions()
            .pluralCategories.map((form) => [`${baseOf(key)}_${form}`, source.get(`${baseOf(key)}_other`)]),
    ),
  );

  const problems = [...given.keys()].filter((key) => !wanted.has(key)).map((key) => `${key}: not wanted`);
  let same = 0;
  for (const [key, original] of wanted) {
    const text = given.get(key);
    const form = key.match(PLURAL_SUFFIX)?.[1];
    const implied = form && isSingleNumber(rules, form) ? '{{count}}' : '';
    if (!text?.trim()) {
      problems.push(`${key}: missing`);
    } else if (placeholdersOf(text + implied) !== placeholdersOf(original)) {
      problems.push(`${key}: needs the placeholders "${placeholdersOf(original)}"`);
    } else if (tag !== 'en' && text === original) {
      same++;
      problems.push(...(wordCount(text) >= SENTENCE_WORDS ? [`${key}: left in English`] : []));
    }
  }
  return same > MAX_SAME_SHARE * wanted.size ? [...problems, `${same} strings are left in English`] : problems;
}

module.exports = {baseOf, flatten, localeProblems};
