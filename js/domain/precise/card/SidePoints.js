// The edges that short rays meet as they cross a guess at one side of the card. Places are in millimetres: `along`
// the guess from its middle, and `out` from it, away from the card.
import {CARD_MM} from '../IdCard';
import {edgesAlong, likeness} from './RayEdges';
import {EDGES, TRACE} from './Tuning';

/** The rays stop this far from the corners, a little way into their curves. */
const END_MM = 2;

/** How far inside the straight side the card's edge is, at a distance from the corner. */
function curveAt(mm) {
  'worklet';
  const radius = CARD_MM.cornerRadius;
  return mm < radius ? radius - Math.sqrt(radius * radius - (radius - mm) ** 2) : 0;
}

/**
 * Gives points {along, arch, out, weight, vote, edge}. The vote is the weight squared, or a finger's soft shadow would
 * outvote the card. `side` has the guess's `middle`, a millimetre `along` and `out`, `halfMm`, `rays` and `stepMm`.
 */
export function readSidePoints(profile, image, side, reachMm) {
  'worklet';
  const {middle, along, out, halfMm, rays, stepMm} = side;
  const startMm = -reachMm - 2 * stepMm;
  const count = Math.ceil((-2 * startMm) / stepMm) + 1;
  const spacingMm = (2 * (halfMm - END_MM)) / (rays - 1);
  const {binMm: joinMm, minRunMm} = TRACE;
  const {minLikeness, halfVote} = EDGES;
  const points = [];
  for (let ray = 0, lastFirst = 0; ray < rays; ray++) {
    const mm = ray * spacingMm - halfMm + END_MM;
    const arch = 1 - (mm / halfMm) ** 2;
    const x = middle.x + along.x * mm + out.x * startMm;
    const y = middle.y + along.y * mm + out.y * startMm;
    const edges = edgesAlong(profile, image, x, y, out.x * stepMm, out.y * stepMm, count);
    const baseMm = startMm + curveAt(halfMm - Math.abs(mm));
    const first = points.length;
    for (let i = 0; i < edges.length; i++) {
      const edge = edges[i];
      const place = baseMm + edge.at * stepMm;
      let run = null;
      for (let j = lastFirst; j < first && !run; j++) {
        const gap = points[j].out - place;
        run = gap < joinMm && gap > -joinMm && likeness(points[j].edge, edge) > minLikeness ? points[j].run : null;
      }
      run = run ?? {from: mm, to: mm};
      run.to = mm;
      const weight = edge.strength / (edge.strength + halfVote);
      points.push({along: mm, arch, out: place, weight, vote: weight * weight, edge, run});
    }
    lastFirst = first;
  }
  return points.filter(({run}) => run.to - run.from >= minRunMm);
}
