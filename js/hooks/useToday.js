import {useSyncExternalStore} from 'react';
import {addDays, atLocalHour, dayOf} from '../domain/calendar/Days';
import {onReturnToApp} from '../platform/AppState';

const today = () => dayOf(Date.now());

// Timers sleep in the background, so a return to the app counts as well as midnight.
function onNewDay(listener) {
  let timer;
  const waitForMidnight = () => {
    clearTimeout(timer);
    timer = setTimeout(check, atLocalHour(addDays(today(), 1), 0) - Date.now());
  };
  const check = () => {
    listener();
    waitForMidnight();
  };
  const stopWatching = onReturnToApp(check);
  waitForMidnight();
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The local day as 'YYYY-MM-DD'. A phone keeps an app open for days, so whatever depends on the date takes it here. */
export const useToday = () => useSyncExternalStore(onNewDay, today);
