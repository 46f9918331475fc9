import {clamp} from '../numbers/Numbers';
import {AVERAGE_IRIS_MM, distanceBetween} from '../optics/Pd';
import {centreOf} from './ReadFrame';
import {eyesProblem} from './Readiness';

const FRAMES = 5;
/** An iris's width over its eye's, from corner to corner: the median of 51 labelled adult faces. */
const IRIS_SHARE = 0.43;
/** The guess stays well inside the range that is accepted, so that the Result can show it. */
const GUESS_MM = {min: 52, max: 70};

function widthOf(contour) {
  const xs = contour.map(({x}) => x);
  return Math.max(...xs) - Math.min(...xs);
}

/** Where the markers start, from the lids alone. */
function firstGuess({contours}) {
  const [rightPupil, leftPupil] = contours.map(centreOf);
  const irisPxFor = (pdMm) => (distanceBetween(rightPupil, leftPupil) * AVERAGE_IRIS_MM) / pdMm;
  const irisPx = (IRIS_SHARE * (widthOf(contours[0]) + widthOf(contours[1]))) / 2;
  return {rightPupil, leftPupil, irisPx: clamp(irisPx, irisPxFor(GUESS_MM.max), irisPxFor(GUESS_MM.min))};
}

/**
 * The burst for eyes that the scan cannot measure: it only picks a photo, on which the user places the markers.
 * The gaze cannot be checked, so the Result asks.
 */
export const HAND_SCAN = {
  problem(reading) {
    const problem = eyesProblem(reading);
    return problem === 'glasses' || problem === 'sideways' ? problem : null;
  },
  add: (frames, reading) => [...frames, reading],
  progress: (frames) => frames.length / FRAMES,
  finish(frames, watched, isTimeUp) {
    const [widestOpen] = frames.filter((frame) => frame.photo).sort((a, b) => b.face.eyesOpen - a.face.eyesOpen);
    if (!widestOpen || (frames.length < FRAMES && !isTimeUp)) {
      return null;
    }
    const {photo, face, focalPx} = widestOpen;
    return {
      capture: {
        ...firstGuess(face),
        photo,
        focalPx,
        gaze: 'unsure',
        yaw: face.yaw,
        noseBridge: null,
        placedByHand: true,
      },
    };
  },
};
