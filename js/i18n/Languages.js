/** Every language, under its own name. `load` and `loadDates` evaluate its files only when it is used. */
export const LANGUAGES = [
  {
    tag: 'en',
    name: 'English',
    dates: 'en',
    load: () => ({
      ...require('../../json/locales/en.json'),
      ...require('../../json/strings/measure.json'),
      ...require('../../json/strings/backup.json'),
      ...require('../../json/strings/prescriptions.json'),
      ...require('../../json/strings/report.json'),
    }),
  },
];
