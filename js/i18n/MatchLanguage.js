// Codes that systems still report under an older or broader name.
const ALIASES = {iw: 'he', in: 'id', no: 'nb', nn: 'nb', tl: 'fil'};
const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)/i;

/** A system's language tag in the form that the app uses: `pt-BR` is `pt`, and `zh-TW` is `zh-Hant`. */
export function appTagOf(systemTag) {
  const code = systemTag.split('-')[0].toLowerCase();
  const chinese = TRADITIONAL_CHINESE.test(systemTag) ? 'zh-Hant' : 'zh-Hans';
  return code === 'zh' ? chinese : (ALIASES[code] ?? code);
}

/** The first of the user's languages that the app has, else English. */
export const matchLanguage = (wantedTags, availableTags) =>
  wantedTags.map(appTagOf).find((tag) => availableTags.includes(tag)) ?? 'en';
