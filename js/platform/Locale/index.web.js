export const systemLanguages = () => navigator.languages;

export const deviceRegion = () => new Intl.Locale(navigator.language).maximize().region;

export const directionProps = (direction) => ({dir: direction});

export const pageLanguageProps = (tag) => ({lang: tag});
