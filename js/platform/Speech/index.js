import Speech from '@mhpdev/react-native-speech';
import pLimit from 'p-limit';
import {AccessibilityInfo, Platform} from 'react-native';
import {getSystemHapticStatus} from 'react-native-haptic-feedback';
import {pickVoice} from './PickVoice';

const OPTIONS = {
  // Given a language, iOS takes the voice that the user chose for it. All of its voices are on the device.
  ios: ({language}) => ({language, silentMode: 'respect'}),
  // Android's own choice may be a network voice, which our patch leaves out of the list. The library's rate is half speed.
  android: ({language, identifier}) => ({language, voice: identifier, rate: 1}),
};

const inTurn = pLimit(1);
/** Counts interruptions, so that a line which was still waiting at one is dropped. */
let stops = 0;

/** iOS gives no ringer mode, and silences the voice itself. A screen reader already reads the instructions out. */
async function mustBeSilent() {
  const [{ringerMode}, hasScreenReader] = await Promise.all([
    getSystemHapticStatus(),
    AccessibilityInfo.isScreenReaderEnabled(),
  ]);
  return hasScreenReader || ringerMode === 'silent' || ringerMode === 'vibrate';
}

// The scan goes on without a voice, as on a phone that has no speech engine.
const attempt = (work) => inTurn(work).catch(() => {});

/** Says a line after those before it, with an on-device voice for the app's language `tag`. */
export function speak(text, tag) {
  const stopsBefore = stops;
  attempt(async () => {
    const voice = !(await mustBeSilent()) && pickVoice(await Speech.getAvailableVoices(), tag);
    if (voice && stops === stopsBefore) {
      await Speech.speak(text, OPTIONS[Platform.OS](voice));
    }
  });
}

export function stopSpeaking() {
  stops++;
  attempt(() => Speech.stop());
}
