import {FACE_WIDTH} from '../scan/Readiness';
import {centreOf} from '../scan/ReadFrame';
import {TAPPED} from '../scan/Tapped';
import {elevationOf, tiltOf} from './FittingHeight';
import {pupilsInFrame} from './PupilsInFrame';

/** The burst ends after the first count of frames if one has sure pupils, and otherwise waits up to the second. */
const FRAMES = {sure: 5, doubtful: 15};
/** The scale needs no iris, so the face may be as far off as an arm allows. */
const MIN_FACE_WIDTH = 0.3;

// In degrees. What is left within these is worked out of the height; beyond them, people turn their heads to the phone.
const MAX_TILT = 5;
const MAX_ELEVATION = 5;
/** The browser's detector reads level heads as −15° to +4°, so only a chin that is plainly dropped or raised shows. */
const PITCH = {min: -20, max: 12};

function postureProblem(reading, tilt) {
  const {face} = reading;
  const elevation = elevationOf(centreOf(face.contours.flat()), {...reading, tilt});
  if (Math.abs(tilt ?? 0) > MAX_TILT) {
    return 'holdUpright';
  }
  if (Math.abs(elevation) > MAX_ELEVATION) {
    return elevation > 0 ? 'raisePhone' : 'lowerPhone';
  }
  return face.pitch < PITCH.min || face.pitch > PITCH.max ? 'lookStraight' : null;
}

/** The frame to keep: the latest with sure pupils, whose eyes have had longest to settle on the lens, or else the latest. */
const bestOf = (frames) =>
  frames.findLast(({photo, placedByHand}) => photo && !placedByHand) ?? frames.findLast(({photo}) => photo);

const framesWanted = (frames) => (bestOf(frames)?.placedByHand === false ? FRAMES.sure : FRAMES.doubtful);

/**
 * The rules (see Tapped.js) of the scan for a fitting height: frame on, phone upright at eye level, eyes on the lens.
 * `readGravity` gives the phone's gravity or null, and the capture has the `tilt` that it showed, or null. Eyes that
 * cannot be made out through the lenses stop nobody, as the user then places the pupils.
 */
export function fittingScan(readGravity) {
  const tiltNow = () => {
    const gravity = readGravity();
    return gravity && tiltOf(gravity);
  };
  return {
    machine: TAPPED,
    width: {min: MIN_FACE_WIDTH, max: FACE_WIDTH.max},
    ovalShare: () => 0.5,
    prompt: 'lookAtLens',
    problem: (reading) => postureProblem(reading, tiltNow()),
    watch: (watched) => watched,
    add(frames, {eyes, face, photo, focalPx}) {
      const all = [...frames, {...pupilsInFrame(eyes, face.contours), photo, focalPx, tilt: tiltNow()}];
      const best = bestOf(all);
      // A photo is a whole frame in memory.
      return all.map((frame) => (frame === best ? frame : {...frame, photo: null}));
    },
    progress: (frames) => frames.length / framesWanted(frames),
    finish(frames, watched, isTimeUp) {
      const capture = bestOf(frames);
      return capture && (isTimeUp || frames.length >= framesWanted(frames)) ? {capture} : null;
    },
  };
}
