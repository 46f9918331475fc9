import 'intl-pluralrules';
import {createInstance} from 'i18next';
import moment from 'moment';
import {initReactI18next, useTranslation} from 'react-i18next';
import {deviceRegion, systemLanguages} from '../platform/Locale';
import {createFormat} from './Format';
import {LANGUAGES} from './Languages';
import {matchLanguage} from './MatchLanguage';

export {LANGUAGES};

// Inserted text hides its `{` and `$` until the sentence is whole, so a name such as {{count}} stays a name.
const hideSyntax = (value) => String(value).replace(/\{/g, '\ufdd0').replace(/\$/g, '\ufdd1');
const showSyntax = {
  type: 'postProcessor',
  name: 'showSyntax',
  process: (text) => text.replace(/\ufdd0/g, '{').replace(/\ufdd1/g, '$'),
};

export const i18n = createInstance();
i18n
  .use(initReactI18next)
  .use(showSyntax)
  .init({
    lng: 'en',
    resources: {},
    fallbackLng: false,
    initAsync: false,
    interpolation: {escape: hideSyntax},
    postProcess: showSyntax.name,
  });

const DAY_FIRST_ENGLISH = {dates: 'en-gb', loadDates: () => require('moment/locale/en-gb')};

const formats = new Map();

async function loadLanguage(tag) {
  if (formats.has(tag)) {
    return;
  }
  const language = LANGUAGES.find((candidate) => candidate.tag === tag);
  i18n.addResourceBundle(tag, 'translation', (await language.load()).default);
  // English outside the United States puts the day first.
  const {dates, loadDates} = tag === 'en' && deviceRegion() !== 'US' ? DAY_FIRST_ENGLISH : language;
  loadDates?.();
  // Loading a moment locale makes it the global one, which would put its digits into stored dates.
  moment.locale('en');
  formats.set(tag, createFormat({tag, dates}, i18n.getFixedT(tag)));
}

let latestRequest = 0;

/**
 * Switches to a language, or with null to the system's. If the browser cannot fetch it, the language in use stays, and
 * at the start English stands in.
 */
export async function applyLanguage(chosenTag) {
  const request = ++latestRequest;
  let tag = matchLanguage(
    chosenTag ? [chosenTag] : systemLanguages(),
    LANGUAGES.map((language) => language.tag),
  );
  await loadLanguage(tag).catch(() => loadLanguage((tag = i18n.language)));
  if (request === latestRequest && i18n.language !== tag) {
    i18n.changeLanguage(tag);
  }
}

/** The current language's formatters: number, mm, date and dateTime. */
export const currentFormat = () => formats.get(i18n.language);

export function useFormat() {
  useTranslation();
  return currentFormat();
}

/** 'ltr' or 'rtl', for the current language. */
export const currentDirection = () => (LANGUAGES.find(({tag}) => tag === i18n.language).rtl ? 'rtl' : 'ltr');

export function useDirection() {
  useTranslation();
  return currentDirection();
}
