import {useEffect, useMemo, useState} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {arrowFor} from '../../domain/scan/Arrow';
import {UNIT_PREVIEW, isOutOfView, layOutGuide, pupilMarks} from '../../domain/scan/Preview';
import {ringProgress, startSession, statusOf} from '../../domain/scan/Session';
import {canCaptureByHand, secondsLeft} from '../../domain/scan/Tapped';
import {useLatest} from '../../platform/useLatest';
import {size, space} from '../../theme';
import {createScanRunner} from './ScanRunner';

const RING_MS = 150;
/** Until the room is measured. The camera starts at once, as it does not wait on the layout. */
const FIRST_ROOM = {width: 2 * size.loupe, height: 2 * size.loupe};

const shownOf = (session, lens) => ({
  ovalShare: session.rules.ovalShare(lens, session.state),
  step: session.rules.stepOf?.(session.state),
  prompt: session.rules.prompt,
  phase: session.phase,
  status: statusOf(session),
  seconds: secondsLeft(session),
  failure: session.failure,
  offersByHand: canCaptureByHand(session),
  isByHand: session.isByHand,
});

/**
 * A scan for a screen. What changes with every frame is in the shared values `progress` and `marks`, so the screen
 * renders only when its words change. `onWords` is given them at every step of an active scan.
 * A new `source` of frames starts a new scan.
 */
export function useScan(rules, {active, source, ...options}) {
  const [shown, setShown] = useState(() => shownOf(startSession(rules)));
  const [room, setRoom] = useState(FIRST_ROOM);
  const guide = layOutGuide(room, shown.ovalShare, space.md);
  const progress = useSharedValue(0);
  const marks = useSharedValue(null);
  const latest = useLatest(options);

  const runner = useMemo(() => {
    let last = null;
    let lens = null;
    return createScanRunner(rules, {
      onChange(session, reading, isRunning) {
        const {isMirrored, onWords} = latest.current;
        progress.set(withTiming(ringProgress(session), {duration: RING_MS}));
        marks.set(reading && pupilMarks(reading, UNIT_PREVIEW, isMirrored));
        lens ??= reading && reading.focalPx / reading.width;
        const next = shownOf(session, lens);
        // A status outlasts its cause a little, and its arrow stays with it.
        next.arrow =
          arrowFor(next.status, reading?.face, isMirrored) ?? (next.status === last?.status ? last.arrow : null);
        if (JSON.stringify(next) !== JSON.stringify(last)) {
          last = next;
          setShown(next);
        }
        if (isRunning) {
          onWords(last);
        }
      },
      onCapture: (capture) => latest.current.onCapture(capture),
    });
  }, [rules, latest, marks, progress]);

  useEffect(() => {
    if (!active) {
      return undefined;
    }
    runner.start(source);
    return runner.stop;
  }, [active, runner, source]);

  return {
    ...shown,
    guide,
    setRoom,
    progress,
    marks,
    read: (reading) => runner.read({...reading, isOutOfView: isOutOfView(reading, guide)}),
    capture: runner.capture,
    captureByHand: runner.captureByHand,
  };
}
