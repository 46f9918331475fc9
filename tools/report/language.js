import {createInstance} from 'i18next';
import {createFormat} from '../../js/i18n/Format';
import {LANGUAGES} from '../../js/i18n/Languages';

/** The `language` of buildReportHtml, without React Native. `edit` may change the strings first. */
export function reportLanguage(tag, edit = (strings) => strings) {
  const language = LANGUAGES.find((candidate) => candidate.tag === tag);
  if (!language) {
    throw new Error(`There is no language ${tag}`);
  }
  language.loadDates?.();
  const i18n = createInstance();
  i18n.init({
    lng: tag,
    resources: {[tag]: {translation: edit(require(`../../json/locales/${tag}.json`))}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return {t: i18n.t, format: createFormat(language, i18n.t), direction: language.rtl ? 'rtl' : 'ltr'};
}
