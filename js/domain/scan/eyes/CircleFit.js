/** A fit is repeated this often, each time with less weight on the edges that the last one missed. */
const ROUNDS = 3;

/**
 * One place where a circle's edge is looked for. `along` and `down` point to it from the circle's centre, in the face's
 * own axes. Whoever looks sets `distance` and `trust`; the fit sets `residual` and `weight`.
 */
export function createEdge(angle) {
  'worklet';
  return {along: Math.cos(angle), down: Math.sin(angle), distance: 0, trust: 0, residual: 0, weight: 0};
}

function reweigh(edges, fit, tolerance) {
  'worklet';
  for (let i = 0; i < edges.length; i++) {
    const edge = edges[i];
    const residual = edge.distance - fit.radius - fit.along * edge.along - fit.down * edge.down;
    const closeness = 1 - (residual * residual) / (tolerance * tolerance);
    edge.residual = residual;
    edge.weight = closeness > 0 ? edge.trust * closeness * closeness : 0;
  }
}

/** Weighted least squares for distance = radius + offset · direction, which holds while the offset is small. */
function solve(edges, fit) {
  'worklet';
  let total = 0;
  let a = 0;
  let d = 0;
  let r = 0;
  let aa = 0;
  let ad = 0;
  let dd = 0;
  let ar = 0;
  let dr = 0;
  for (let i = 0; i < edges.length; i++) {
    const {along, down, distance, weight} = edges[i];
    total += weight;
    a += weight * along;
    d += weight * down;
    r += weight * distance;
    aa += weight * along * along;
    ad += weight * along * down;
    dd += weight * down * down;
    ar += weight * along * distance;
    dr += weight * down * distance;
  }
  aa -= (a * a) / total;
  ad -= (a * d) / total;
  dd -= (d * d) / total;
  ar -= (a * r) / total;
  dr -= (d * r) / total;
  const determinant = aa * dd - ad * ad;
  fit.along = (ar * dd - dr * ad) / determinant;
  fit.down = (dr * aa - ar * ad) / determinant;
  fit.radius = (r - fit.along * a - fit.down * d) / total;
  fit.total = total;
  fit.alongGain = Math.sqrt(dd / determinant);
  fit.radiusGain = Math.sqrt(1 / total + (a * a * dd - 2 * a * d * ad + d * d * aa) / (determinant * total * total));
  return determinant > 1e-3;
}

/**
 * Fits a circle to edges, ignoring round by round those further from it than `tolerance` (in radii). Gives its radius,
 * its centre's offset (`along`, `down`), the edges' `scatter` about it, and the gains that turn that scatter into
 * the standard errors of `radius` and `along`. Null when the edges do not fix a circle.
 */
export function fitCircle(edges, radius, tolerance, rounds) {
  'worklet';
  const fit = {along: 0, down: 0, radius, total: 0, scatter: 0, alongGain: 0, radiusGain: 0};
  for (let round = 0; round < (rounds ?? ROUNDS); round++) {
    reweigh(edges, fit, tolerance * radius);
    if (!solve(edges, fit)) {
      return null;
    }
  }
  let squares = 0;
  for (let i = 0; i < edges.length; i++) {
    squares += edges[i].weight * edges[i].residual * edges[i].residual;
  }
  fit.scatter = Math.sqrt(squares / fit.total);
  return fit;
}

/** A stretch of edge too short to show a curve counts as following the circle. */
const SHORT_ARC = 0.002;

/**
 * How far the fitted edges from `first` to `end` curve away from the circle: 0 when they follow it, 1 when they run
 * straight, and more when they curve the other way, as round a reflection.
 */
export function bendOf(edges, first, end, radius) {
  'worklet';
  let total = 0;
  let middle = 0;
  for (let i = first; i < end; i++) {
    total += edges[i].weight;
    middle += edges[i].weight * edges[i].down;
  }
  middle /= total;
  let dd = 0;
  let ddd = 0;
  let dddd = 0;
  let r = 0;
  let dr = 0;
  let ddr = 0;
  for (let i = first; i < end; i++) {
    const {weight, residual} = edges[i];
    const d = edges[i].down - middle;
    const square = weight * d * d;
    dd += square;
    ddd += square * d;
    dddd += square * d * d;
    r += weight * residual;
    dr += weight * d * residual;
    ddr += square * residual;
  }
  // The squared term of the parabola that fits the residuals best.
  const curve = (ddr - (dd * r) / total - (ddd * dr) / dd) / (dddd - (dd * dd) / total - (ddd * ddd) / dd + SHORT_ARC);
  return (2 * curve) / radius;
}
