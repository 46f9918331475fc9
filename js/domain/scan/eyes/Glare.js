import {meanOfSides} from './IrisQuality';

/** Whites at the top of the scale, and this bright beside the iris, have eaten into the limbus. */
export const CLIPPED = 253;
const WASHED_OUT = 228;
/** An iris that is darker and an edge that is sharper than this leave little to eat. */
const CRISP = {iris: 75, softness: 0.125};

/** The shares of two arcs that may border on pure white, together, while the opposite whites are under `UNLIT`. */
const MOST_DAZZLED = 0.3;
const UNLIT = 220;

function isOverexposed(irises, light) {
  'worklet';
  const isCrisp = meanOfSides(irises, 'iris') < CRISP.iris && meanOfSides(irises, 'softness') < CRISP.softness;
  return !isCrisp && light.level > CLIPPED && meanOfSides(irises, 'sclera') > WASHED_OUT;
}

/** A lamp burns out one side of the irises, and leaves the white on their other side as it was. */
function isLampAt(side, otherSide, irises) {
  'worklet';
  const [first, second] = irises;
  return (
    first[side].dazzled + second[side].dazzled > MOST_DAZZLED &&
    Math.max(first[otherSide].sclera, second[otherSide].sclera) < UNLIT
  );
}

/** Whether light too bright for the camera hides where the limbus is. */
export function isDazzled(irises, light) {
  'worklet';
  return isOverexposed(irises, light) || isLampAt('left', 'right', irises) || isLampAt('right', 'left', irises);
}

/** How much brighter one side of both irises is than the other, as a share of the step up to the white. */
export function liftOf(irises) {
  'worklet';
  const lift = (irises[0].left.iris + irises[1].left.iris - irises[0].right.iris - irises[1].right.iris) / 2;
  return Math.abs(lift / (meanOfSides(irises, 'sclera') - meanOfSides(irises, 'iris')));
}
