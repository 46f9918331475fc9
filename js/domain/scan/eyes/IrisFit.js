import {findLimbusEdges, RAY_REACH} from './LimbusEdges';
import {isInside} from './Sampling';

const MOST_PASSES = 5;
/** A pass that moves the circle less than this share of its radius is the last. */
const SETTLED = 0.01;
/** Edges further than these shares of the radius from the circle are ignored, round by round. */
const TOLERANCES = [0.2, 0.12, 0.08, 0.06, 0.06, 0.06];

/** Fits a circle to the edges, as an offset from where the rays were cast. Lashes, lids and glints fall out. */
function fitCircle(rays, radius) {
  'worklet';
  const fit = {along: 0, down: 0, radius};
  for (let round = 0; round < TOLERANCES.length; round++) {
    const tolerance = TOLERANCES[round] * radius;
    let n = 0,
      a = 0,
      d = 0,
      aa = 0,
      ad = 0,
      dd = 0,
      r = 0,
      ar = 0,
      dr = 0;
    for (let i = 0; i < rays.length; i++) {
      const ray = rays[i];
      const {along, down, distance} = ray;
      ray.residual = distance - fit.radius - fit.along * along - fit.down * down;
      const closeness = 1 - (ray.residual * ray.residual) / (tolerance * tolerance);
      const weight = closeness > 0 ? ray.trust * closeness * closeness : 0;
      ray.weight = weight;
      n += weight;
      a += weight * along;
      d += weight * down;
      r += weight * distance;
      aa += weight * along * along;
      ad += weight * along * down;
      dd += weight * down * down;
      ar += weight * along * distance;
      dr += weight * down * distance;
    }
    aa -= (a * a) / n;
    ad -= (a * d) / n;
    dd -= (d * d) / n;
    ar -= (a * r) / n;
    dr -= (d * r) / n;
    const determinant = aa * dd - ad * ad;
    if (!(determinant > 1e-3)) {
      return null;
    }
    fit.along = (ar * dd - dr * ad) / determinant;
    fit.down = (dr * aa - ar * ad) / determinant;
    fit.radius = (r - fit.along * a - fit.down * d) / n;
  }
  return fit;
}

function describeFit(rays, circle) {
  'worklet';
  const support = [0, 0];
  let possible = 0,
    squares = 0,
    inner = 0,
    outer = 0,
    slope = 0;
  for (let i = 0; i < rays.length; i++) {
    const ray = rays[i];
    support[ray.side] += ray.weight;
    possible += ray.prior / 2;
    squares += ray.weight * ray.residual * ray.residual;
    inner += ray.weight * ray.inner;
    outer += ray.weight * ray.outer;
    slope += ray.weight * ray.softness;
  }
  const total = support[0] + support[1];
  return {
    x: circle.x,
    y: circle.y,
    radius: circle.radius,
    support: Math.min(support[0], support[1]) / possible,
    scatter: Math.sqrt(squares / total) / circle.radius,
    inner: inner / total,
    outer: outer / total,
    softness: (outer - inner) / slope / 30,
  };
}

/** Refines a rough circle until it rests on the limbus; null when it finds none. */
export function fitIris(buffers, image, lids, start) {
  'worklet';
  const circle = {x: start.x, y: start.y, radius: start.radius};
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    if (!isInside(image, circle.x, circle.y, RAY_REACH * Math.abs(circle.radius))) {
      return null;
    }
    findLimbusEdges(buffers, image, lids, circle);
    const fit = fitCircle(buffers.rays, circle.radius);
    if (!fit) {
      return null;
    }
    const moved = Math.hypot(fit.along, fit.down / 2, fit.radius - circle.radius);
    circle.x += fit.along * lids.cos - fit.down * lids.sin;
    circle.y += fit.along * lids.sin + fit.down * lids.cos;
    circle.radius = fit.radius;
    if (moved < SETTLED * circle.radius) {
      break;
    }
  }
  return describeFit(buffers.rays, circle);
}
