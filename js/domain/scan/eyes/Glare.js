import {meanOfSides} from './IrisQuality';

/** Whites at the top of the scale, and this bright beside the iris, have eaten into the limbus. */
export const CLIPPED = 253;
const WASHED_OUT = 228;
/** An iris that is darker and an edge that is sharper than this leave little to eat. */
const CRISP = {iris: 75, softness: 0.125};

/** Glints cover less of an iris than this. */
const MOST_COVERED = 0.25;
const MOST_DAZZLED = 0.15;
const MOST_VEIL = 0.14;
const MOST_LIFT = 0.35;

function isOverexposed(irises, light) {
  'worklet';
  const isCrisp = meanOfSides(irises, 'iris') < CRISP.iris && meanOfSides(irises, 'softness') < CRISP.softness;
  return !isCrisp && light.level > CLIPPED && meanOfSides(irises, 'sclera') > WASHED_OUT;
}

/** A lamp shows at the same side of both lenses of a pair of glasses, where a face's own light is mirrored. */
function isDazzledAt(side, otherSide, irises) {
  'worklet';
  return irises.every((iris) => iris[side].dazzled > MOST_DAZZLED && iris[otherSide].sclera < WASHED_OUT);
}

/** Whether bright light hides part of the irises. */
export function showsGlare(irises, light) {
  'worklet';
  return (
    isOverexposed(irises, light) ||
    isDazzledAt('left', 'right', irises) ||
    isDazzledAt('right', 'left', irises) ||
    irises.some((iris) => iris.covered > MOST_COVERED)
  );
}

/** A faint reflection lifts and washes out one side of an iris, and not its mirror image in the other eye. */
export function isVeiled(irises) {
  'worklet';
  const lift = (irises[0].left.iris + irises[1].left.iris - irises[0].right.iris - irises[1].right.iris) / 2;
  return (
    Math.abs(lift) > MOST_LIFT * (meanOfSides(irises, 'sclera') - meanOfSides(irises, 'iris')) ||
    Math.abs(irises[0].left.contrast - irises[1].right.contrast) > MOST_VEIL ||
    Math.abs(irises[0].right.contrast - irises[1].left.contrast) > MOST_VEIL
  );
}
