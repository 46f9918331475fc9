import {fakeSpeaker} from '@mhpdev/react-native-speech';
import {describePhones} from '../../../../test/describePhones';
import {speak, stopSpeaking} from '..';
import {pickVoice} from '../PickVoice';

const settled = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  fakeSpeaker.reset();
});

describePhones('speech', () => {
  test.each([
    ['de', ['de-DE']],
    ['ar', ['ar-001']],
    ['ja', []],
  ])("in %s uses %j, and never another language's voice", async (tag, languages) => {
    speak('2', tag);
    await settled();
    expect(fakeSpeaker.heard.map(({language}) => language)).toEqual(languages);
  });

  test('drops a line that was interrupted before it began', async () => {
    speak('Move closer', 'en');
    stopSpeaking();
    speak('Ready', 'en');
    await settled();
    expect(fakeSpeaker.heard.map(({text}) => text)).toEqual(['Ready']);
  });
});

test.each([
  ['fi', 'fi-FI'],
  ['he', 'iw-IL'],
  ['zh-Hant', 'zh-TW'],
  ['en', undefined],
])('the voice for %s is %s', (tag, language) => {
  const voices = ['fil-PH', 'fi-FI', 'iw-IL', 'zh-CN', 'zh-TW', 'sw-KE'].map((each) => ({language: each}));
  expect(pickVoice(voices, tag)?.language).toBe(language);
});
