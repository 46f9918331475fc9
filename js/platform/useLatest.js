import {useLayoutEffect, useRef} from 'react';

/** A ref to the newest value, for callbacks that outlive a render and must not be made again when it changes. */
export function useLatest(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
