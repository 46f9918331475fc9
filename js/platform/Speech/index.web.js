import {pickVoice} from './PickVoice';

// Android's web views have none.
const {speechSynthesis} = window;

/** Other voices send the text to a server. Chrome for Android writes `en_US`. */
const localVoices = () =>
  (speechSynthesis?.getVoices() ?? [])
    .filter((voice) => voice.localService)
    .sort((a, b) => b.default - a.default)
    .map((voice) => ({voice, language: voice.lang.replace(/_/g, '-')}));

// Chrome starts to list its voices only when first asked.
localVoices();

/** A page cannot tell that the device is silenced or that a screen reader is on. */
export function speak(text, tag) {
  const picked = pickVoice(localVoices(), tag);
  if (picked) {
    const utterance = new window.SpeechSynthesisUtterance(text);
    speechSynthesis.speak(Object.assign(utterance, {voice: picked.voice, lang: picked.language}));
  }
}

export const stopSpeaking = () => speechSynthesis?.cancel();
