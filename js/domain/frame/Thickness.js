// A lens's thickness from the exact sags of its two surfaces. Lengths are in millimetres and powers in dioptres. On the
// lens, x runs from the pupil toward the temple and y upward.

const MIN_EDGE_MM = 1;
/** Ordinary plastic needs a thicker centre than the stronger, high-index ones. */
const minCentreMm = (index) => (index < 1.55 ? 2 : 1.5);
const MIN_BASE_CURVE = 0.5;

const DIRECTIONS = 72;
const RINGS = 8;
/** The back surface depends a little on the thickness, which depends on it in turn. */
const PASSES = 4;

/** How far a surface of this power has fallen away at `radiusMm`, or NaN where its sphere ends before that. */
export function sagMm(power, index, radiusMm) {
  const curvature = power / (1000 * (index - 1));
  return (curvature * radiusMm ** 2) / (1 + Math.sqrt(1 - (curvature * radiusMm) ** 2));
}

/** Vogel's rule for the front surface's power. */
function baseCurveOf({sph, cyl}) {
  const meanPower = sph + cyl / 2;
  return Math.max(MIN_BASE_CURVE, 6 + (meanPower > 0 ? meanPower : meanPower / 2));
}

/** The pupil, and points on rings out to the edge of an oval lens. `reach` is 1 on the edge. */
function pointsOn({widthMm, heightMm, offsetMm}) {
  const points = [{x: 0, y: 0, reach: 0}];
  for (let step = 0; step < DIRECTIONS; step++) {
    const angle = (2 * Math.PI * step) / DIRECTIONS;
    const [x, y] = [offsetMm + (widthMm / 2) * Math.cos(angle), (heightMm / 2) * Math.sin(angle)];
    for (let ring = 1; ring <= RINGS; ring++) {
      const reach = ring / RINGS;
      points.push({x: x * reach, y: y * reach, reach});
    }
  }
  return points;
}

function powersOf(eye, side) {
  const axis = ((eye.axis ?? 0) * Math.PI) / 180;
  return {
    sph: eye.sph ?? 0,
    cyl: eye.cyl ?? 0,
    // An axis is counted from the wearer's left, which is the right eye's nose and the left eye's temple.
    axis: side === 'right' ? Math.PI - axis : axis,
    prismOut: (eye.horizontalPrism ?? 0) * (eye.horizontalBase === 'in' ? -1 : 1),
    prismUp: (eye.verticalPrism ?? 0) * (eye.verticalBase === 'down' ? -1 : 1),
  };
}

/** How much thicker the lens is at a point than at the pupil, where it is `centreMm` thick. */
function gainAt({x, y}, powers, index, centreMm) {
  const {sph, cyl, axis, prismOut, prismUp} = powers;
  const front = baseCurveOf(powers);
  const power = sph + cyl * Math.sin(Math.atan2(y, x) - axis) ** 2;
  const back = front / (1 - (centreMm / 1000 / index) * front) - power;
  const radiusMm = Math.hypot(x, y);
  // A prism dioptre turns light by 1 in 100, for which the lens thickens toward the base by 1 in 100 (n − 1).
  const wedgeMm = (prismOut * x + prismUp * y) / (100 * (index - 1));
  return sagMm(back, index, radiusMm) - sagMm(front, index, radiusMm) + wedgeMm;
}

/**
 * The thickest part of one eye's lens, as {mm, part: 'edge' or 'centre'}, or null when its curves are too steep to
 * span the lens. `lens` is {side, widthMm, heightMm, offsetMm}, with the pupil `offsetMm` in from the lens's middle.
 */
export function thickestPart(eye, lens, index) {
  const powers = powersOf(eye, lens.side);
  const points = pointsOn(lens);
  const floors = points.map(({reach}) => minCentreMm(index) + (MIN_EDGE_MM - minCentreMm(index)) * reach ** 2);
  let centreMm = minCentreMm(index);
  let gains;
  for (let pass = 0; pass < PASSES; pass++) {
    gains = points.map((point) => gainAt(point, powers, index, centreMm));
    centreMm = Math.max(...gains.map((gainMm, at) => floors[at] - gainMm));
  }
  if (Number.isNaN(centreMm)) {
    return null;
  }
  const maxGainMm = Math.max(...gains);
  return {mm: centreMm + maxGainMm, part: points[gains.indexOf(maxGainMm)].reach === 1 ? 'edge' : 'centre'};
}
