import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Whether this screen is the one in front, in an app that is in front. iOS is 'inactive' under its own prompts. */
export function useOnStage() {
  const isFocused = useIsFocused();
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return isFocused && appState !== 'background';
}
