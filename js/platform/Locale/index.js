import {getCountry, getLocales} from 'react-native-localize';

/** The user's languages as tags, best first. */
export const systemLanguages = () =>
  getLocales().map(({languageCode, scriptCode, countryCode}) =>
    [languageCode, scriptCode, countryCode].filter(Boolean).join('-'),
  );

export const deviceRegion = () => getCountry();

/** View props that lay a subtree out in a direction. Unlike I18nManager, this needs no restart. */
export const directionProps = (direction) => ({style: {direction}});

export const pageLanguageProps = (tag) => ({accessibilityLanguage: tag});
