import {useEffect, useState} from 'react';
import {FRAME_LIMITS} from '../../domain/frame/FrameLimits';
import {markingOf, readLength, readMarking} from '../../domain/frame/Marking';

/** A marking passes through nonsense as it is typed, so it is called wrong only after this pause. */
const PAUSE_MS = 700;

function read(texts) {
  const size = readMarking(texts.size);
  const lensHeightMm = readLength(texts.lensHeight, FRAME_LIMITS.lensHeightMm);
  return {
    frame: size && {...size, lensHeightMm},
    isWrong: {size: !size && texts.size.trim() !== '', lensHeight: !lensHeightMm && texts.lensHeight.trim() !== ''},
  };
}

/**
 * The `texts` of a frame's size and lens height, starting from the `kept` frame, with the `frame` that they give and
 * which of them `isWrong`. `onFrame` is told of each frame that is typed, and of null when the size is cleared.
 */
export function useTypedFrame(kept, onFrame) {
  const [texts, setTexts] = useState({size: kept ? markingOf(kept) : '', lensHeight: String(kept?.lensHeightMm ?? '')});
  const [shown, setShown] = useState(texts);
  useEffect(() => {
    const timer = setTimeout(() => setShown(texts), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [texts]);

  const change = (field, text) => {
    const next = {...texts, [field]: text};
    const {frame, isWrong} = read(next);
    setTexts(next);
    if (!isWrong[field]) {
      setShown(next);
    }
    if (!isWrong.size) {
      onFrame(frame);
    }
  };
  return {...read(shown), texts, change, finish: () => setShown(texts)};
}
