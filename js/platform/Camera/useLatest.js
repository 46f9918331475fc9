import {useLayoutEffect, useRef} from 'react';

/** A ref to the newest value, so that changing a prop does not restart the camera. */
export function useLatest(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
