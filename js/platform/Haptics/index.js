import {trigger} from 'react-native-haptic-feedback';

const EFFECTS = {
  ready: 'impactMedium',
  tick: 'impactHeavy',
  done: 'notificationSuccess',
  failed: 'notificationError',
};

/** Plays 'ready', 'tick', 'done' or 'failed'. The user is looking away, so an old iPhone vibrates instead. */
export const playHaptic = (name) => trigger(EFFECTS[name], {enableVibrateFallback: true});
