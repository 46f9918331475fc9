const DEFAULT = [{languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false}];
let locales = DEFAULT;

export const getLocales = () => locales;
export const getCountry = () => locales[0].countryCode;

export const fakeLocalize = {
  setLocales: (next = DEFAULT) => {
    locales = next;
  },
};
