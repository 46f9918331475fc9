import {roundToTenth} from '../optics/Pd';
import {FRAME_LIMITS, LENS_INDICES} from './FrameLimits';
import {thickestPart} from './Thickness';

/** How far in from its lens's middle a pupil may sit before the far edge grows needlessly thick. */
const MAX_OFFSET_MM = {strong: 3, ordinary: 5};
const STRONG_DIOPTRES = 4;
/** About what the rim of a plastic frame hides. */
export const THIN_ENOUGH_MM = 5;
/** A lens's height over its width, where the height was not typed. */
const USUAL_LENS_SHAPE = 0.72;
/** An ordinary bridge, as a share of the lens width and bridge together. */
const USUAL_BRIDGE_SHARE = 0.26;

export const SIDES = ['right', 'left'];
export const bySide = (valueOf) => ({right: valueOf('right'), left: valueOf('left')});

export const lensHeightOf = (frame) => frame.lensHeightMm ?? USUAL_LENS_SHAPE * frame.lensWidthMm;

const hasPower = (eye) => eye.sph !== null || eye.cyl !== null;

/** Each eye's powers, or null where there are none. A balance eye gets a lens like the other's. */
function powersOf(lenses) {
  return bySide((side) => {
    const [own, other] = side === 'right' ? [lenses?.rightEye, lenses?.leftEye] : [lenses?.leftEye, lenses?.rightEye];
    const eye = own?.balance && !hasPower(own) ? other : own;
    return eye && hasPower(eye) ? eye : null;
  });
}

const isStrong = (eye) => eye !== null && Math.max(Math.abs(eye.sph), Math.abs(eye.sph + eye.cyl)) >= STRONG_DIOPTRES;

/** The sums of lens width and bridge that suit, and one frame among them with room to spare on neither side. */
function sizesFor(eyePds, powers) {
  const maxOffsetMm = MAX_OFFSET_MM[Object.values(powers).some(isStrong) ? 'strong' : 'ordinary'];
  const minMm = Math.ceil(2 * Math.max(eyePds.right, eyePds.left));
  // The wider side decides for a very uneven face, since a pupil beyond its lens's middle is the worse fault.
  const maxMm = Math.max(minMm + 2, Math.floor(2 * (Math.min(eyePds.right, eyePds.left) + maxOffsetMm)));
  const sumMm = Math.max(maxMm - 1, FRAME_LIMITS.lensWidthMm.min + FRAME_LIMITS.bridgeMm.min);
  const lensWidthMm = Math.max(FRAME_LIMITS.lensWidthMm.min, Math.round((1 - USUAL_BRIDGE_SHARE) * sumMm));
  return {minMm, maxMm, example: {lensWidthMm, bridgeMm: sumMm - lensWidthMm, armMm: null, lensHeightMm: null}};
}

const offsetsIn = (frame, eyePds) => bySide((side) => (frame.lensWidthMm + frame.bridgeMm) / 2 - eyePds[side]);

function fitOf(frame, offsets, sizes) {
  if (Math.min(offsets.right, offsets.left) < 0) {
    return 'tooNarrow';
  }
  return frame.lensWidthMm + frame.bridgeMm > sizes.maxMm ? 'tooWide' : 'suits';
}

function thicknessesIn(frame, offsets, powers) {
  const sides = SIDES.filter((side) => powers[side]);
  const shape = {widthMm: frame.lensWidthMm, heightMm: lensHeightOf(frame)};
  const rowAt = (index) => {
    const parts = bySide(
      (side) => powers[side] && thickestPart(powers[side], {...shape, side, offsetMm: offsets[side]}, index),
    );
    const canBeMade = sides.every((side) => parts[side]);
    const maxMm = canBeMade ? roundToTenth(Math.max(...sides.map((side) => parts[side].mm))) : Infinity;
    return {index, ...parts, maxMm};
  };
  return sides.length > 0 ? LENS_INDICES.map(rowAt) : null;
}

/** The PDs that an order's lenses are cut to. Where each eye's is not known, a lab halves the total. */
function eyePdsOf({pds, usesNearPd}) {
  const {both, ...eyes} = usesNearPd ? pds.near : pds.far;
  return bySide((side) => eyes[side] ?? both / 2);
}

/**
 * How a frame suits an order's PD and powers, or null with no PD. It always has `eyePds` and the `sizes` to look for.
 * With a frame it has each pupil's `offsets` toward the nose and the `fit`: 'suits', 'tooWide' or 'tooNarrow'. With
 * powers too it has `thicknesses`, a row {index, right, left, maxMm} for each index, and the `suggested` row: the
 * cheapest that is thin enough, or else the thinnest.
 */
export function adviseOnFrame(order, frame) {
  if (!order.pds) {
    return null;
  }
  const eyePds = eyePdsOf(order);
  const powers = powersOf(order.lenses);
  const sizes = sizesFor(eyePds, powers);
  if (!frame) {
    return {eyePds, sizes};
  }
  const offsets = offsetsIn(frame, eyePds);
  const thicknesses = thicknessesIn(frame, offsets, powers);
  const suggested = thicknesses?.find(({maxMm}) => maxMm <= THIN_ENOUGH_MM) ?? thicknesses?.at(-1);
  return {eyePds, sizes, offsets, fit: fitOf(frame, offsets, sizes), thicknesses, suggested};
}

/** The index to order: the one that was chosen, or else the one suggested for the order's frame. Null if neither. */
export const indexOf = (order) =>
  order.lenses.lensIndex ?? adviseOnFrame(order, order.lenses.frame)?.suggested?.index ?? null;
