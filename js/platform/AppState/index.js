import {AppState} from 'react-native';

/** Calls `listener` with 'active', 'inactive' or 'background' at each change. Returns a function that stops it. */
export function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const onReturnToApp = (listener) => onAppStateChange((state) => state === 'active' && listener());

export const currentAppState = () => AppState.currentState;
