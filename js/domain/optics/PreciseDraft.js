import {CORNERS, guessCorners} from '../precise/HandCorners';
import {pdFromSweep} from '../precise/PdFromSweep';
import {irisThatReads} from './Calibration';
import {draftOnScale} from './Draft';
import {solvedErrorMmOf} from './ExpectedError';
import {PUPILS} from './MarkerEdits';
import {AVERAGE_IRIS_MM, roundToTenth} from './Pd';

/**
 * The draft (see Draft.js) of a card's or a depth camera's result. Only the band of the eyes is kept of its photo. The
 * PD is the one that was solved; the stored iris size is made to fit it, so that the markers reproduce the PD.
 */
export function draftPrecise(result, choices) {
  const {method, irisMm, scaleError, eyeBand, noseBridge, focalPx, gaze, yaw, takenAt, sample} = result;
  if (!result.irisPx && !choices.saidNoGlasses) {
    return {refused: 'glassesUnsure'};
  }
  const inBand = ({x, y}) => ({x: x - eyeBand.x, y: y - eyeBand.y});
  const markers = {rightPupil: inBand(result.rightPupil), leftPupil: inBand(result.leftPupil), focalPx, gaze, yaw};
  const mmPerPx = irisThatReads({...markers, irisPx: 1}, roundToTenth(result.farPdMm));
  const calibration = irisMm ? {method, irisMm, scaleError, calibratedAt: takenAt} : null;
  const scan = {
    ...markers,
    photo: eyeBand,
    irisPx: (irisMm ?? AVERAGE_IRIS_MM) / mmPerPx,
    noseBridge: noseBridge && inBand(noseBridge),
    totalFrom: method,
    solvedErrorMm: solvedErrorMmOf(result),
    takenAt,
    sample,
  };
  return {
    ...draftOnScale(scan, calibration, choices),
    // The drawn face does not have this person's iris.
    calibration: sample ? null : calibration,
    crop: eyeBand,
    widenedBy: result.widenedBy,
  };
}

/** A sweep's corners and pupils by name, with the user's `edits`. */
export function cardMarkers(sweep, edits) {
  const {rightPupil, leftPupil} = sweep;
  const corners = (sweep.corners ?? guessCorners(sweep)).map((corner, index) => [CORNERS[index], corner]);
  return {...Object.fromEntries(corners), rightPupil, leftPupil, ...edits};
}

export function draftCardScan(sweep, choices) {
  const {edits} = choices;
  const markers = cardMarkers(sweep, edits);
  const isMoved = (name) => name in edits;
  // A first guess counts only once each of its points has been moved.
  const placed = (names, isGuess) =>
    (isGuess ? names.every(isMoved) : names.some(isMoved)) ? names.map((name) => markers[name]) : undefined;
  const result = pdFromSweep(sweep, {
    corners: placed(CORNERS, !sweep.corners),
    pupils: placed(PUPILS, sweep.arePupilsGuessed),
  });
  if (result.refused === 'noPupils') {
    return {refused: 'unplaced', marker: PUPILS.find((name) => !isMoved(name))};
  }
  return result.refused ? result : draftPrecise({...result, takenAt: sweep.takenAt, sample: sweep.sample}, choices);
}
