import {useEffect, useMemo, useState} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {UNIT_PREVIEW, pupilMarks} from '../../domain/scan/Preview';
import {ringProgress, secondsLeft, startSession, statusOf} from '../../domain/scan/Session';
import {useLatest} from '../../platform/useLatest';
import {createScanRunner} from './ScanRunner';

const RING_MS = 150;

const shownOf = (session, lens) => ({
  ovalShare: session.kind.ovalShare(lens, session.state),
  step: session.kind.stepOf?.(session.state),
  phase: session.phase,
  status: statusOf(session),
  seconds: secondsLeft(session),
  failure: session.failure,
});

/**
 * A scan for a screen. What changes with every frame is in the shared values `progress` and `marks`, so the screen
 * renders only when its words change. A new `source` of frames starts a new scan.
 */
export function useScan(kind, {active, source, onCapture}) {
  const [shown, setShown] = useState(() => shownOf(startSession(kind)));
  const progress = useSharedValue(0);
  const marks = useSharedValue(null);
  const latestOnCapture = useLatest(onCapture);

  const runner = useMemo(() => {
    let words = null;
    let lens = null;
    return createScanRunner(kind, {
      onChange(session, reading) {
        progress.set(withTiming(ringProgress(session), {duration: RING_MS}));
        marks.set(reading && pupilMarks(reading, UNIT_PREVIEW));
        lens ??= reading && reading.focalPx / reading.width;
        const next = shownOf(session, lens);
        if (words !== JSON.stringify(next)) {
          words = JSON.stringify(next);
          setShown(next);
        }
      },
      onCapture: (capture) => latestOnCapture.current(capture),
    });
  }, [kind, latestOnCapture, marks, progress]);

  useEffect(() => {
    if (!active) {
      return undefined;
    }
    runner.start();
    return runner.stop;
  }, [active, runner, source]);

  return {...shown, progress, marks, read: runner.read, capture: runner.capture};
}
