import {useEffect, useState} from 'react';
import {FRAME_LIMITS} from '../../domain/frame/FrameLimits';
import {frameSizeOf, markingOf, readLength, readMarking} from '../../domain/frame/Marking';

/** A marking passes through nonsense as it is typed, so it is called wrong only after this pause. */
const PAUSE_MS = 700;

// Each size has its own lens height, so that one frame's is never ordered with another.
const typedFrom = (kept) => ({
  marking: kept ? markingOf(kept) : '',
  lensHeights: kept?.lensHeightMm ? {[frameSizeOf(kept)]: String(kept.lensHeightMm)} : {},
});

function read({marking, lensHeights}) {
  const size = readMarking(marking);
  const lensHeight = lensHeights[frameSizeOf(size)] ?? '';
  const lensHeightMm = readLength(lensHeight, FRAME_LIMITS.lensHeightMm);
  return {
    frame: size && {...size, lensHeightMm},
    texts: {size: marking, lensHeight},
    isWrong: {size: !size && marking.trim() !== '', lensHeight: !lensHeightMm && lensHeight.trim() !== ''},
  };
}

/**
 * The `frame` that is typed, starting from the `kept` one, and `fieldFor(name, error)`: the props of its 'size' or
 * 'lensHeight' field. `onFrame` is told of each frame that is typed, and of null when the size is cleared.
 */
export function useTypedFrame(kept, onFrame) {
  const [typed, setTyped] = useState(() => typedFrom(kept));
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const {frame, isWrong} = read(settled);

  const change = (name, text) => {
    const next =
      name === 'size'
        ? {...typed, marking: text}
        : {...typed, lensHeights: {...typed.lensHeights, [frameSizeOf(frame)]: text}};
    const outcome = read(next);
    setTyped(next);
    if (!outcome.isWrong[name]) {
      setSettled(next);
    }
    if (!outcome.isWrong.size) {
      onFrame(outcome.frame);
    }
  };
  const fieldFor = (name, error) => ({
    value: read(typed).texts[name],
    onChangeText: (text) => change(name, text),
    onBlur: () => setSettled(typed),
    error: isWrong[name] ? error : null,
    testID: `frame.${name}`,
  });
  return {frame, fieldFor};
}
