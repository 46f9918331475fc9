import {useSyncExternalStore} from 'react';
import {downloadEvents, downloadPercent} from './DetectorFiles.web';

function subscribe(onChange) {
  downloadEvents.addEventListener('change', onChange);
  return () => downloadEvents.removeEventListener('change', onChange);
}

/** The percentage of the face detector that has arrived, or null unless it is being fetched. */
export const useDetectorProgress = () => useSyncExternalStore(subscribe, downloadPercent);
