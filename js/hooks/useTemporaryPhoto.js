import {useEffect} from 'react';
import {discardTemporaryPhoto} from '../platform/Photos';

/** Removes a capture's temporary photo when the screen that shows it goes. */
export function useTemporaryPhoto(uri) {
  useEffect(
    () => () => {
      discardTemporaryPhoto(uri);
    },
    [uri],
  );
}
