import {sampleLine} from './Sampling';

// Rays leave the iris over its two side arcs, in degrees below the line between the eyes.
const FIRST_ANGLE = -24;
const LAST_ANGLE = 44;
const RAYS_PER_SIDE = 18;
const FULL_WEIGHT_ANGLE = 10;
const TAPER = 1;

// Along a ray, in samples.
const SAMPLES_PER_RADIUS = 30;
const SLACK = 4;
const LEVEL_FROM = 3;
const LEVEL_TO = 6;
const MIDDLE = 1;
const HALF_LENGTH = SLACK + LEVEL_TO;
const LENGTH = 2 * HALF_LENGTH + 1;

/** How far from the centre the rays read, in radii. */
export const RAY_REACH = 1 + HALF_LENGTH / SAMPLES_PER_RADIUS;

export function createRays() {
  'worklet';
  const rays = [];
  for (let side = 0; side < 2; side++) {
    for (let i = 0; i < RAYS_PER_SIDE; i++) {
      const degrees = FIRST_ANGLE + ((LAST_ANGLE - FIRST_ANGLE) * i) / (RAYS_PER_SIDE - 1);
      const angle = (degrees * Math.PI) / 180;
      const reach = degrees < FULL_WEIGHT_ANGLE ? FULL_WEIGHT_ANGLE - FIRST_ANGLE : LAST_ANGLE - FULL_WEIGHT_ANGLE;
      rays.push({
        side,
        along: (side === 0 ? -1 : 1) * Math.cos(angle),
        down: Math.sin(angle),
        prior: 1 - TAPER * ((degrees - FULL_WEIGHT_ANGLE) / (reach + 4)) ** 2,
        distance: 0,
        inner: 0,
        outer: 0,
        softness: 0,
        trust: 0,
        weight: 0,
        residual: 0,
      });
    }
  }
  return {rays, profile: new Float64Array(LENGTH), sums: new Float64Array(LENGTH + 1)};
}

/** Finds the strongest place on a profile whose brightness is halfway between the levels on either side of it. */
function findHalfway(ray, profile, sums) {
  'worklet';
  let total = 0;
  for (let i = 0; i < LENGTH; i++) {
    total += profile[i];
    sums[i + 1] = total;
  }
  const levelCount = LEVEL_TO - LEVEL_FROM + 1;
  const middleCount = 2 * MIDDLE + 1;
  let lastExcess = 0;
  let lastInner = 0;
  let lastOuter = 0;
  let found = -1;
  ray.inner = 0;
  ray.outer = 0;
  for (let i = LEVEL_TO; i < LENGTH - LEVEL_TO; i++) {
    const inner = (sums[i - LEVEL_FROM + 1] - sums[i - LEVEL_TO]) / levelCount;
    const outer = (sums[i + LEVEL_TO + 1] - sums[i + LEVEL_FROM]) / levelCount;
    const excess = (sums[i + MIDDLE + 1] - sums[i - MIDDLE]) / middleCount - (inner + outer) / 2;
    if (lastExcess < 0 && excess >= 0 && outer - inner > ray.outer - ray.inner) {
      const part = lastExcess / (lastExcess - excess);
      found = i - 1 + part;
      ray.inner = lastInner + part * (inner - lastInner);
      ray.outer = lastOuter + part * (outer - lastOuter);
      ray.softness = (sums[i + 2] - 2 * sums[i] + sums[i - 2]) / 4;
    }
    lastExcess = excess;
    lastInner = inner;
    lastOuter = outer;
  }
  return found;
}

/** Casts every ray across a circle, and notes on each how far out the limbus is and how far to trust that. */
export function findLimbusEdges(buffers, image, lids, circle) {
  'worklet';
  const {rays, profile, sums} = buffers;
  const step = circle.radius / SAMPLES_PER_RADIUS;
  const start = circle.radius - HALF_LENGTH * step;
  const contrasts = [0, 0];
  for (let i = 0; i < rays.length; i++) {
    const ray = rays[i];
    const dx = ray.along * lids.cos - ray.down * lids.sin;
    const dy = ray.along * lids.sin + ray.down * lids.cos;
    sampleLine(image, circle.x + start * dx, circle.y + start * dy, step * dx, step * dy, LENGTH, profile, 0);
    ray.distance = start + findHalfway(ray, profile, sums) * step;
    contrasts[ray.side] = Math.max(contrasts[ray.side], ray.outer - ray.inner);
  }
  for (let i = 0; i < rays.length; i++) {
    const ray = rays[i];
    const contrast = ray.outer - ray.inner;
    ray.trust = contrast > 0 ? ray.prior * (contrast / contrasts[ray.side]) ** 2 : 0;
  }
}
