import {centreOf} from '../scan/ReadFrame';
import {eyesProblem, ruleProblem} from '../scan/Readiness';

/** Gives a rough scale where no iris was read. */
export const TYPICAL_PD_MM = 62;
/** After this long with no pupils found, the lids' centres stand in for them until the user places them. */
const PATIENCE_MS = 6000;

/** The check for a sideways glance needs only a rough iris. */
const withRoughIris = ({eyes, ...reading}) => ({
  ...reading,
  eyes: eyes.refused ? eyes : {...eyes, irisPx: eyes.irisPx ?? eyes.irises[0].radius + eyes.irises[1].radius},
});

/**
 * The pupils of a reading made with `pupilsOnly`, `elapsedMs` after the last. Gives the new `refusedMs`, and a
 * `problem` or `eyes`: {pupils, irisPx, areGuessed}. `irisPx` is null when the irises were refused.
 */
export function readPupils(refusedMs, reading, elapsedMs, faceWidth) {
  const broken = ruleProblem(reading, faceWidth);
  const problem = broken ?? eyesProblem(withRoughIris(reading));
  // Glasses change the pupils' separation as well.
  if (broken || problem === 'glasses' || problem === 'sideways') {
    return {refusedMs, problem};
  }
  if (refusedMs >= PATIENCE_MS) {
    return {refusedMs, eyes: {pupils: reading.face.contours.map(centreOf), irisPx: null, areGuessed: true}};
  }
  const {pupils, irisPx} = reading.eyes;
  return problem
    ? {refusedMs: refusedMs + elapsedMs, problem}
    : {refusedMs: Math.max(0, refusedMs - elapsedMs), eyes: {pupils, irisPx, areGuessed: false}};
}
