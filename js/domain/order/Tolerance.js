import {roundToTenth} from '../optics/Pd';
import {EYES} from '../prescription/Format';

// The limits to which lenses are made, from ANSI Z80.1.
const UNWANTED_PRISM = 0.67;
export const MIN_TOLERANCE_MM = 2.5;
export const PROGRESSIVE_EYE_MM = 1;

/** A lens's power from side to side, which is the only one that a wrong PD turns into prism. */
const horizontalPower = ({sph, cyl, axis}) => (sph ?? 0) + (cyl ?? 0) * Math.sin(((axis ?? 0) * Math.PI) / 180) ** 2;

/**
 * How far off the whole PD may be for single vision lenses: Infinity when they have no power from side to side, and
 * null when no power is stored. An eye with none, such as a balance eye, gets a lens like the other's.
 */
export function singleVisionToleranceMm(prescription) {
  const eyes = EYES.map((eye) => prescription[eye]).filter(({sph, cyl}) => sph !== null || cyl !== null);
  if (eyes.length === 0) {
    return null;
  }
  const power = eyes.reduce((sum, eye) => sum + Math.abs(horizontalPower(eye)), 0) / eyes.length;
  // Prentice's rule: a dioptre, 10 mm off centre, makes one prism dioptre.
  return power < 0.01 ? Infinity : roundToTenth(Math.max(MIN_TOLERANCE_MM, (10 * UNWANTED_PRISM) / power));
}
