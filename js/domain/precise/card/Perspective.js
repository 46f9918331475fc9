import {CARD_MM} from '../IdCard';
import {distanceBetween} from '../../optics/Pd';
import {VIEW} from './Tuning';

/** Focal lengths tried between a lens's shortest and longest. */
const FOCAL_STEPS = 10;

export function widthOf(corners) {
  'worklet';
  return (distanceBetween(corners[0], corners[1]) + distanceBetween(corners[3], corners[2])) / 2;
}

/** The perspective map that carries millimetres from a card's top left corner to corners [tl, tr, br, bl]. */
export function perspectiveOf(corners) {
  'worklet';
  const [p, q, r, s] = corners;
  const bendX = p.x - q.x + r.x - s.x;
  const bendY = p.y - q.y + r.y - s.y;
  const area = (q.x - r.x) * (s.y - r.y) - (s.x - r.x) * (q.y - r.y);
  const g = (bendX * (s.y - r.y) - bendY * (s.x - r.x)) / area;
  const h = (bendY * (q.x - r.x) - bendX * (q.y - r.y)) / area;
  const {width, height} = CARD_MM;
  return {
    origin: p,
    across: {x: (q.x * (1 + g) - p.x) / width, y: (q.y * (1 + g) - p.y) / width, z: g / width},
    down: {x: (s.x * (1 + h) - p.x) / height, y: (s.y * (1 + h) - p.y) / height, z: h / height},
  };
}

export function onCard({origin, across, down}, x, y) {
  'worklet';
  const depth = 1 + across.z * x + down.z * y;
  return {x: (origin.x + across.x * x + down.x * y) / depth, y: (origin.y + across.y * x + down.y * y) / depth};
}

/**
 * How far four corners are from any view of a bank card: 0.02 is 2% in its proportions, or 0.02 radians out of square.
 * `lens` is {centres, shortest, longest}: where its axis may meet the picture, and the range of its focal length.
 */
export function shapeError(corners, lens) {
  'worklet';
  const {across, down} = perspectiveOf(corners);
  const growth = (lens.longest / lens.shortest) ** (2 / FOCAL_STEPS);
  let smallest = Infinity;
  for (let i = 0; i < lens.centres.length; i++) {
    const {x, y} = lens.centres[i];
    const ax = across.x - x * across.z;
    const ay = across.y - y * across.z;
    const dx = down.x - x * down.z;
    const dy = down.y - y * down.z;
    for (let step = 0, focal2 = lens.shortest ** 2; step <= FOCAL_STEPS; step++, focal2 *= growth) {
      const aa = ax * ax + ay * ay + focal2 * across.z * across.z;
      const dd = dx * dx + dy * dy + focal2 * down.z * down.z;
      const skew = (ax * dx + ay * dy + focal2 * across.z * down.z) / aa;
      const stretch = Math.sqrt(dd / aa) - 1;
      const error = skew * skew + stretch * stretch;
      const isUpright = focal2 * down.z * down.z < VIEW.maxLeanSine ** 2 * dd;
      smallest = isUpright && error < smallest ? error : smallest;
    }
  }
  return Math.sqrt(smallest);
}
