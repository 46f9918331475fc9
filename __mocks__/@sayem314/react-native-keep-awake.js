// Both phones hold one flag, not a count: the last call wins.
let awake = false;

export function activateKeepAwake() {
  awake = true;
}

export function deactivateKeepAwake() {
  awake = false;
}

export const fakeScreen = {isKeptAwake: () => awake};
