import {useEffect, useRef} from 'react';
import {discardTemporaryPhoto} from '../../platform/Photos';

/**
 * Discards the photos given to `keep` when the screen closes, or at once if it has closed already.
 * `during(promise)` holds that back while a save may still be reading them.
 */
export function useTemporaryPhotos() {
  const life = useRef({uris: [], closed: false, saving: null}).current;

  useEffect(() => {
    life.closed = false;
    return () => {
      life.closed = true;
      Promise.allSettled([life.saving]).then(() => life.uris.splice(0).forEach((uri) => discardTemporaryPhoto(uri)));
    };
  }, [life]);

  return {
    keep: (uri) => (life.closed ? discardTemporaryPhoto(uri) : life.uris.push(uri)),
    during: (promise) => (life.saving = promise),
  };
}
