import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

// The library has one flag, and a screen that opens may ask before the one that closes lets go.
let holders = 0;

/** Keeps the screen on until the returned function is called. */
export function keepAwake() {
  holders += 1;
  activateKeepAwake();
  return () => {
    holders -= 1;
    if (holders === 0) {
      deactivateKeepAwake();
    }
  };
}
