import {meanOfSides} from './IrisQuality';

/** A burnt-out white hides how bright it is, so the halfway point moves into the iris. This share of the arcs may be. */
const MOST_BURNT = 0.6;

/** The shares of two arcs that may border on pure white, together, while the opposite whites are under `UNLIT`. */
const MOST_DAZZLED = 0.3;
const UNLIT = 220;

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
export function isDazzled(irises) {
  'worklet';
  return (
    meanOfSides(irises, 'dazzled') > MOST_BURNT ||
    isLampAt('left', 'right', irises) ||
    isLampAt('right', 'left', irises)
  );
}

/** How much brighter one side of both irises is than the other, as a share of the step up to the white. */
export function liftOf(irises) {
  'worklet';
  const lift = (irises[0].left.iris + irises[1].left.iris - irises[0].right.iris - irises[1].right.iris) / 2;
  return Math.abs(lift / (meanOfSides(irises, 'sclera') - meanOfSides(irises, 'iris')));
}
