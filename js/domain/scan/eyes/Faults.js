import {blackOf, maxOfSides, meanOfSides, minOfSides, softnessBelowOf} from './IrisQuality';
import {divergenceOf} from './Lids';
import {PUPILS_ONLY_ROOM, USUAL_SHARE_OF_EYE, WHITE} from './Tuning';

function detailOf([first, second], key) {
  'worklet';
  // One level of detail stands in where a dark iris shows none.
  return first.detail[key] + second.detail[key] + 1;
}

/**
 * Blur fades the thin dark rim of a pale iris, which moves the edge outward and leaves it looking fairly sharp. The pupil
 * and the glints show such blur: from side to side, they keep their coarse detail and lose the fine.
 */
function paleBlurOf(irises) {
  'worklet';
  const black = blackOf(irises);
  const paleness = Math.max(0, (meanOfSides(irises, 'iris') - black) / (meanOfSides(irises, 'sclera') - black));
  const coarseness = Math.sqrt(detailOf(irises, 'coarse') / detailOf(irises, 'across'));
  return paleness * coarseness * meanOfSides(irises, 'softness');
}

/** The contrast of the faintest side, counted from the blackest spot, since haze lifts all levels and moves no edge. */
function faintestOf(irises) {
  'worklet';
  const black = blackOf(irises);
  const contrastOf = ({iris, sclera}) => Math.max(0, sclera - iris) / Math.max(1, sclera - Math.min(black, iris));
  const [first, second] = irises;
  return Math.min(contrastOf(first.left), contrastOf(first.right), contrastOf(second.left), contrastOf(second.right));
}

/** A lamp burns out one side of the irises, and leaves the white on their other side as it was. */
function lampAt(side, otherSide, [first, second]) {
  'worklet';
  const isOneSided = Math.max(first[otherSide].sclera, second[otherSide].sclera) < WHITE.unlit;
  return isOneSided ? (first[side].burntOut + second[side].burntOut) / 2 : 0;
}

/** A reflected window that lies across the limbus brightens the same side of both irises. */
function patchOf(irises) {
  'worklet';
  const lift = (irises[0].left.iris + irises[1].left.iris - irises[0].right.iris - irises[1].right.iris) / 2;
  return Math.abs(lift / (meanOfSides(irises, 'sclera') - meanOfSides(irises, 'iris')));
}

/** The size of everything that may be wrong with two fitted irises, with 1 for its limit. Tuning.js describes each. */
export function faultsOf(irises, lids, limits) {
  'worklet';
  const [first, second] = irises;
  const across = meanOfSides(irises, 'softness');
  const below = softnessBelowOf(irises);
  // Shading moves a faint edge as a whole, which its scatter does not show.
  const ragged = Math.hypot(first.error, second.error) / 2 / Math.sqrt(faintestOf(irises));
  // A reflection lies at the same side of both eyes.
  const bend = Math.max(0, first.left.bend + second.left.bend, first.right.bend + second.right.bend) / 2;
  const unlike = Math.abs(Math.log(first.circle.radius / second.circle.radius));
  const softest = maxOfSides(irises, 'softness');
  const shareOfEye = (2 * (first.circle.radius + second.circle.radius)) / (lids.eyes[0].width + lids.eyes[1].width);
  const small = Math.max(0, Math.log(USUAL_SHARE_OF_EYE / shareOfEye));
  return {
    softEdge: softest / limits.softEdge,
    shakeAcross: Math.max(0, across - below / 2) / limits.shakeAcross,
    shakeUpward: Math.max(0, below - across / 2) / limits.shakeUpward,
    shakeOnSlant: Math.abs(Math.log(detailOf(irises, 'falling') / detailOf(irises, 'rising'))) / limits.shakeOnSlant,
    paleBlur: paleBlurOf(irises) / limits.paleBlur,
    raggedEdge: ragged / limits.raggedEdge,
    straightEdge: bend / limits.straightEdge,
    hiddenEdge: 1 / minOfSides(irises, 'support') / limits.hiddenEdge,
    burntOut: meanOfSides(irises, 'burntOut') / limits.burntOut,
    lampOnEdge: Math.max(lampAt('left', 'right', irises), lampAt('right', 'left', irises)) / limits.lampOnEdge,
    patchOnEdge: patchOf(irises) / limits.patchOnEdge,
    lowContrast: 1 / Math.max(0, meanOfSides(irises, 'contrast')) / limits.lowContrast,
    unlikeIrises: unlike / limits.unlikeIrises,
    unlikeEdges: (unlike * (softest - minOfSides(irises, 'softness') + small)) / limits.unlikeEdges,
    smallCircle: small / limits.smallCircle,
    divergence: divergenceOf(first.circle, second.circle, lids) / limits.divergence,
  };
}

/** How much wider another of the searched `pairs` is than the chosen one, scaled down as that other is more doubtful. */
export function widerRivalOf(chosen, pairs) {
  'worklet';
  const sizes = pairs.map(({irisPx, doubt}) => (Math.log(irisPx / chosen.irisPx) * chosen.doubt) / doubt || 0);
  return Math.max(0, ...sizes);
}

/** All the faults as one number, with 1 for the limit. Small ones hardly count, and several near their limits add up. */
export function doubtOf(faults) {
  'worklet';
  let total = 0;
  for (const name in faults) {
    const square = faults[name] * faults[name];
    total += square * square;
  }
  // A fault that could not be measured is past any limit.
  return total >= 0 ? Math.sqrt(Math.sqrt(total)) : Infinity;
}

/** Whether the circles' centres can be trusted, whatever their widths. Blur and glare move both sides of a circle alike. */
export function areCentresSound(faults) {
  'worklet';
  const edges = Math.max(faults.raggedEdge, faults.hiddenEdge, faults.straightEdge) / PUPILS_ONLY_ROOM;
  return Math.max(edges, faults.smallCircle, faults.unlikeIrises, faults.divergence, faults.lowContrast) < 1;
}
