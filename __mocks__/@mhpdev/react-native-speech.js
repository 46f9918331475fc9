// After RNSpeech.mm, and RNSpeechModule.kt with our patch, in version 1.4.1.
import {Platform} from 'react-native';

const VOICES = ['en-GB', 'en-US', 'de-DE', 'ar-001'].map((language) => ({
  name: language,
  identifier: `${language}-local`,
  language,
  quality: 'Default',
}));

/** `heard` lists what came out of the speaker, as {text, language, isOnDevice, speed}. `queued` has not been stopped. */
export const fakeSpeaker = {
  reset: () => Object.assign(fakeSpeaker, {heard: [], queued: [], isSilenced: false, hasEngine: true}),
};
fakeSpeaker.reset();

function requireEngine() {
  if (!fakeSpeaker.hasEngine) {
    throw new Error('Failed to initialize TTS engine');
  }
}

export default {
  async getAvailableVoices() {
    requireEngine();
    return VOICES;
  },

  async speak(text, {language = 'en-US', voice, rate = 0.5, silentMode = 'obey'} = {}) {
    requireEngine();
    const isIos = Platform.OS === 'ios';
    // Android plays speech as media, whatever the ringer's mode.
    if (!(isIos && fakeSpeaker.isSilenced && silentMode !== 'ignore')) {
      const isOnDevice = isIos || VOICES.some(({identifier}) => identifier === voice);
      fakeSpeaker.heard.push({text, language, isOnDevice, speed: isIos ? 2 * rate : rate});
      fakeSpeaker.queued.push(text);
    }
    return String(fakeSpeaker.heard.length);
  },

  async stop() {
    requireEngine();
    fakeSpeaker.queued = [];
  },
};
