import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import english from '../../../json/locales/en.json';
import {baseOf, flatten, localeProblems} from '../../../tools/locales/check';
import {LANGUAGES} from '../index';

const root = path.join(__dirname, '../../..');
const source = readdirSync(path.join(root, 'js'), {recursive: true})
  .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
  .map((file) => readFileSync(path.join(root, 'js', file), 'utf8'))
  .join('\n');
const captured = (pattern) => [...source.matchAll(pattern)].map((match) => match[1]);
const keys = flatten(english).map(([key]) => baseOf(key));

test('there are at least 42 languages, each with one file', () => {
  const files = readdirSync(path.join(root, 'json/locales'));
  expect(files.length).toBeGreaterThanOrEqual(42);
  expect(LANGUAGES.map(({tag}) => `${tag}.json`).sort()).toEqual(files.sort());
});

test.each(LANGUAGES.map((language) => [language.tag, language]))('%s is whole', async (tag, {load}) => {
  const {default: strings} = await load();
  expect(strings).toEqual(JSON.parse(readFileSync(path.join(root, `json/locales/${tag}.json`), 'utf8')));
  expect(localeProblems(tag, strings, english)).toEqual([]);
});

test('the check finds missing and extra keys, wrong placeholders and plural forms, and English', () => {
  const original = {
    a: 'Hello {{name}}',
    b: 'Nothing has been saved yet',
    c: 'Yes',
    n_one: '{{count}} day',
    n_other: '{{count}} days',
  };
  const russian = {
    a: 'Привет, {{имя}}',
    b: original.b,
    d: 'Да',
    n_one: 'день',
    n_few: '{{count}} дня',
    n_other: '{{count}} дня',
  };
  expect(localeProblems('ru', russian, original)).toEqual([
    'd: not wanted',
    'a: needs the placeholders "{{name}}"',
    'b: left in English',
    'c: missing',
    'n_one: needs the placeholders "{{count}}"',
    'n_many: missing',
  ]);
});

test('every key that the code names exists', () => {
  const exact = captured(/\bt\(\s*'([^']+)'/g);
  const prefixes = captured(/\bt\(\s*`([\w.]+)\$\{/g);
  expect(exact.length).toBeGreaterThan(100);
  expect(exact.filter((key) => !keys.includes(key))).toEqual([]);
  expect(prefixes.filter((prefix) => !keys.some((key) => key.startsWith(prefix)))).toEqual([]);
});

test('every key is used', () => {
  const prefixes = captured(/\bt\(\s*`([\w.]+\.)\$\{/g);
  // The end of a key that is put together is a name in the code: a status, an error code or the like.
  const isBuilt = (key) =>
    prefixes.some((prefix) => key.startsWith(prefix)) && new RegExp(`\\b${key.split('.').pop()}\\b`).test(source);
  // The permission prompts go into the native projects.
  const isNative = (key) => key.startsWith('permissions.');
  expect(keys.filter((key) => !source.includes(`'${key}'`) && !isBuilt(key) && !isNative(key))).toEqual([]);
});
