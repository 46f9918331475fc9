// Codes that systems still report under an older or broader name.
const ALIASES = {iw: 'he', in: 'id', no: 'nb', nn: 'nb', tl: 'fil'};
const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)/i;

/** The first of the user's languages that the app has, else English. */
export function matchLanguage(wantedTags, availableTags) {
  for (const wanted of wantedTags) {
    const code = wanted.split('-')[0].toLowerCase();
    const chinese = TRADITIONAL_CHINESE.test(wanted) ? 'zh-Hant' : 'zh-Hans';
    const tag = code === 'zh' ? chinese : (ALIASES[code] ?? code);
    if (availableTags.includes(tag)) {
      return tag;
    }
  }
  return 'en';
}
