import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {currentAppState, onAppStateChange} from '../../platform/AppState';

/** Whether this screen is the one in front, in an app that is in front. iOS is 'inactive' under its own prompts. */
export function useIsInFront() {
  const isFocused = useIsFocused();
  const [appState, setAppState] = useState(currentAppState);
  useEffect(() => onAppStateChange(setAppState), []);
  return isFocused && appState !== 'background';
}
