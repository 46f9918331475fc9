// Tells a bank card's round corners from the square ones of a business card, or of anything printed on a card.
import {CARD_MM} from '../Card';
import {onCard} from './Perspective';
import {edgesAlong, likeness, sampleMm} from './Profile';

/** Where a ray starts and ends, measured from the centre of the corner's curve. */
const RAY_MM = {from: 0.9, to: 6.2};
/** Where it may meet a round corner: the radius is 3.18 mm, give or take making and wear. */
const ON_CURVE_MM = {min: 2.6, max: 3.65};
/** A square corner's tip is at 4.5 mm. Blur draws it in, so the divide between round and square moves in too. */
const TIP_TO_MM = 4.9;
const DIVIDE_MM = {sharp: 3.92, perBlurMm: 0.19};
/** The rays beside the diagonal, of which most must meet the same edge on the curve. */
const FLANK_DEGREES = [13, 29, 61, 77];
const SAME_RADIUS_MM = 0.5;
const ON_SIDE_MM = 0.4;
/** Places beyond a corner at which a side should have ended. */
const PAST_MM = [0.5, 2, 3.5];

/** The edges on a line between two points of the card, each with `mm`: `fromMm` at the first point. */
function edgesBetween(view, x0, y0, x1, y1, fromMm) {
  'worklet';
  const {profile, image, perspective, flipX, flipY, stepMm} = view;
  const at = (x, y) => onCard(perspective, flipX ? CARD_MM.width - x : x, flipY ? CARD_MM.height - y : y);
  const start = at(x0, y0);
  const end = at(x1, y1);
  const steps = Math.hypot(x1 - x0, y1 - y0) / stepMm;
  const stepX = (end.x - start.x) / steps;
  const stepY = (end.y - start.y) / steps;
  const edges = edgesAlong(profile, image, start.x, start.y, stepX, stepY, Math.ceil(steps) + 1);
  edges.forEach((edge) => (edge.mm = fromMm + edge.at * stepMm));
  return edges;
}

function strongestWithin(edges, min, max) {
  'worklet';
  let best = null;
  for (let i = 0; i < edges.length; i++) {
    const edge = edges[i];
    best = edge.mm >= min && edge.mm <= max && !(best && best.strength > edge.strength) ? edge : best;
  }
  return best;
}

/** The edges on a ray from the centre of the corner's curve. At 45° it points at the corner. */
function edgesOnRay(view, degrees) {
  'worklet';
  const radius = CARD_MM.cornerRadius;
  const x = Math.cos((degrees * Math.PI) / 180);
  const y = Math.sin((degrees * Math.PI) / 180);
  const {from, to} = RAY_MM;
  return edgesBetween(view, radius - from * x, radius - from * y, radius - to * x, radius - to * y, from);
}

/** The edge on the level or upright side, `mm` from the corner, or null. */
function edgeOnSide(view, isLevel, mm) {
  'worklet';
  const reach = 2;
  const found = isLevel
    ? edgesBetween(view, mm, reach, mm, -reach, -reach)
    : edgesBetween(view, reach, mm, -reach, mm, -reach);
  return strongestWithin(found, -ON_SIDE_MM, ON_SIDE_MM);
}

/** Whether two edges are between much the same two colours. */
function matches(a, b) {
  'worklet';
  if (!a || !b) {
    return false;
  }
  const ratio = a.strength / b.strength;
  return likeness(a, b) > 0.7 && ratio > 0.3 && ratio < 3.3;
}

/**
 * What lies at corner `index` of [tl, tr, br, bl]: 'round', 'square', 'crossed' where a side carries on past it, or
 * 'hidden' where it cannot be made out.
 */
export function cornerKind(profile, image, perspective, index, pxPerMm) {
  'worklet';
  const flipX = index === 1 || index === 2;
  const view = {profile, image, perspective, flipX, flipY: index >= 2, stepMm: sampleMm(pxPerMm)};
  const level = edgeOnSide(view, true, 3.5);
  const upright = edgeOnSide(view, false, 3.5);
  const diagonal = edgesOnRay(view, 45);
  const blurShiftMm = DIVIDE_MM.perBlurMm * Math.max(level?.width ?? 0, upright?.width ?? 0) * view.stepMm;
  const divideMm = DIVIDE_MM.sharp - blurShiftMm;
  const curve = strongestWithin(diagonal, ON_CURVE_MM.min - blurShiftMm, divideMm);
  const tip = strongestWithin(diagonal, divideMm, TIP_TO_MM);
  const isOurs = (edge) => matches(edge, level) || matches(edge, upright);
  const isTip = level && upright && isOurs(tip);
  if (curve && !(isTip && tip.strength > curve.strength)) {
    const onCurve = (degrees) =>
      strongestWithin(edgesOnRay(view, degrees), ON_CURVE_MM.min - blurShiftMm / 2, ON_CURVE_MM.max);
    const flanks = FLANK_DEGREES.map(onCurve).filter(
      (flank) => matches(flank, curve) && Math.abs(curve.mm - flank.mm) < SAME_RADIUS_MM,
    );
    if (flanks.length >= (isOurs(curve) ? 3 : 4)) {
      return 'round';
    }
  }
  const runsOn = (isLevel) => {
    const edges = PAST_MM.map((mm) => edgeOnSide(view, isLevel, -mm));
    return edges.every((edge) => matches(edge, edges[1]));
  };
  if ((level && runsOn(true)) || (upright && runsOn(false))) {
    return 'crossed';
  }
  return isTip && edgeOnSide(view, true, 1) && edgeOnSide(view, false, 1) ? 'square' : 'hidden';
}
