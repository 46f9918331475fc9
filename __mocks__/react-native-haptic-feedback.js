import {fakeSpeaker} from '@mhpdev/react-native-speech';
import {Platform} from 'react-native';

/** Its calls are the effects that the phone played. */
export const trigger = jest.fn();

export async function getSystemHapticStatus() {
  const ringerMode = fakeSpeaker.isSilenced ? 'vibrate' : 'normal';
  return {vibrationEnabled: true, ringerMode: Platform.OS === 'ios' ? null : ringerMode};
}

export default {trigger};
