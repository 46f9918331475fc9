import {screen, waitFor} from '@testing-library/react-native';
import moment from 'moment';
import {fakeLocalize} from 'react-native-localize';
import {resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement} from '../../../test/records';
import {find, press, renderApp} from '../../../test/renderApp';
import {seedPhone} from '../../../test/seedPhone';
import {applyLanguage, currentDirection, currentFormat, i18n, LANGUAGES} from '../index';
import {matchLanguage} from '../MatchLanguage';

const tags = LANGUAGES.map(({tag}) => tag);

afterEach(() => fakeLocalize.setLocales());

test("only the language in use is loaded, and not the system's when another is chosen", async () => {
  fakeLocalize.setLocales([{languageCode: 'fr', countryCode: 'FR', languageTag: 'fr-FR'}]);
  await renderApp({settings: {language: 'en'}});
  expect(Object.keys(i18n.store.data)).toEqual(['en']);
  expect(moment.locales()).not.toContain('fr');
});

test('of two languages chosen in quick succession the later stays', async () => {
  await Promise.all([applyLanguage('fi'), applyLanguage('en')]);
  expect(i18n.language).toBe('en');
});

test.each([
  [['de-AT', 'en'], 'de'],
  [['eu-ES', 'es-ES'], 'es'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['iw-IL'], 'he'],
  [['no'], 'nb'],
  [['xx'], 'en'],
])('a system set to %j gets %s', (wanted, tag) => {
  expect(matchLanguage(wanted, tags)).toBe(tag);
});

test.each(LANGUAGES.map((language) => [language.tag, language]))(
  '%s has its own dates, and never changes how dates are stored',
  async (tag, {dates}) => {
    await applyLanguage(tag);
    expect(moment().locale(dates).locale()).toBe(dates);
    expect(currentFormat().date('2027-11-30')).toMatch(/30.*2027|2027.*30/);
    expect(currentFormat().mm(62.8)).toMatch(/62[.,]8/);
    expect(currentFormat().unbrokenMm(62.8)).toMatch(/^[^ ]*62[.,]8[^ ]*$/);
    expect(moment('2027-11-30').format('YYYY-MM-DD')).toBe('2027-11-30');
    expect(currentDirection()).toBe(['ar', 'fa', 'he', 'ur'].includes(tag) ? 'rtl' : 'ltr');
  },
);

test('plurals work without a built-in Intl.PluralRules', async () => {
  await applyLanguage('ru');
  const words = [1, 2, 5, 21].map((count) => i18n.t('prescription.daysLeft', {count}).match(/д[а-я]+/)[0]);
  expect(words).toEqual(['день', 'дня', 'дней', 'день']);
});

test('the app follows the system until a language is chosen', async () => {
  resetDisk();
  seedPhone({measurements: [makeMeasurement()]});
  fakeLocalize.setLocales([{languageCode: 'de', countryCode: 'DE'}]);
  await renderApp({premium: true});
  expect(await find('home.farPd')).toHaveTextContent('62,8 mm');

  await press('home.settings');
  await press('settings.language');
  expect(await find('language.ja')).toHaveTextContent(/日本語/);
  await press('language.he');
  await waitFor(() => expect(screen.getByTestId('app')).toHaveStyle({direction: 'rtl'}));
});
