// Tells a bank card's round corners from the square ones of a business card, or of anything printed on a card.
import {CARD_MM} from '../IdCard';
import {onCard} from './Perspective';
import {edgesAlong, likeness, sampleMm} from './RayEdges';
import {CORNERS, EDGES} from './Tuning';

/** The edges on a line between two points of the card, each with `mm`: `fromMm` at the first point. */
function edgesBetween(view, x0, y0, x1, y1, fromMm) {
  'worklet';
  const {profile, image, perspective, flipX, flipY, stepMm} = view;
  const at = (x, y) => onCard(perspective, flipX ? CARD_MM.width - x : x, flipY ? CARD_MM.height - y : y);
  const start = at(x0, y0);
  const end = at(x1, y1);
  const steps = Math.hypot(x1 - x0, y1 - y0) / stepMm;
  const step = {x: (end.x - start.x) / steps, y: (end.y - start.y) / steps};
  const edges = edgesAlong(profile, image, start.x, start.y, step.x, step.y, Math.ceil(steps) + 1);
  edges.forEach((edge) => (edge.mm = fromMm + edge.at * stepMm));
  return edges;
}

function strongestWithin(edges, min, max) {
  'worklet';
  const isBetter = (edge, best) => edge.mm >= min && edge.mm <= max && !(best?.strength > edge.strength);
  return edges.reduce((best, edge) => (isBetter(edge, best) ? edge : best), null);
}

/** The edges on a ray from the centre of the corner's curve. At 45° it points at the corner. */
function edgesOnRay(view, degrees) {
  'worklet';
  const radius = CARD_MM.cornerRadius;
  const x = Math.cos((degrees * Math.PI) / 180);
  const y = Math.sin((degrees * Math.PI) / 180);
  const [from, to] = [radius / 3, 2 * radius];
  return edgesBetween(view, radius - from * x, radius - from * y, radius - to * x, radius - to * y, from);
}

/** The edge on the level or upright side, `mm` from the corner, or null. */
function edgeOnSide(view, isLevel, mm) {
  'worklet';
  const found = isLevel ? edgesBetween(view, mm, 2, mm, -2, -2) : edgesBetween(view, 2, mm, -2, mm, -2);
  return strongestWithin(found, -CORNERS.toleranceMm, CORNERS.toleranceMm);
}

/** What lies at corner `index` of [tl, tr, br, bl]: 'round', 'square', or 'hidden' where it cannot be made out. */
export function cornerKind(profile, image, perspective, index, pxPerMm) {
  'worklet';
  const view = {profile, image, perspective, flipX: index % 3 > 0, flipY: index >= 2, stepMm: sampleMm(pxPerMm)};
  const {cornerRadius: radius} = CARD_MM;
  const {toleranceMm} = CORNERS;
  const [level, upright] = [true, false].map((isLevel) => edgeOnSide(view, isLevel, radius + toleranceMm / 2));
  const diagonal = edgesOnRay(view, 45);
  const blursMm = [level, upright].map((edge) => (edge?.width ?? 0) * view.stepMm);
  const blurShiftMm = CORNERS.blurShift * Math.max(...blursMm);
  const divideMm = CORNERS.divideMm - blurShiftMm;
  const curve = strongestWithin(diagonal, radius - toleranceMm - blurShiftMm, divideMm);
  const tip = strongestWithin(diagonal, divideMm, Math.SQRT2 * radius + toleranceMm);
  const matches = (a, b) => a && b && likeness(a, b) > EDGES.minLikeness;
  const isOurs = (edge) => matches(edge, level) || matches(edge, upright);
  const isTip = level && upright && isOurs(tip);
  if (curve && Math.min(...blursMm) < CORNERS.maxBlurMm && !(isTip && tip.strength > curve.strength)) {
    const onCurve = (degrees) =>
      strongestWithin(edgesOnRay(view, degrees), radius - toleranceMm - blurShiftMm / 2, radius + toleranceMm);
    const flanks = CORNERS.flankDegrees
      .flatMap((degrees) => [onCurve(degrees), onCurve(90 - degrees)])
      .filter((flank) => matches(flank, curve) && Math.abs(curve.mm - flank.mm) < toleranceMm);
    if (flanks.length >= (isOurs(curve) ? 3 : 4)) {
      return 'round';
    }
  }
  return isTip && edgeOnSide(view, true, 1) && edgeOnSide(view, false, 1) ? 'square' : 'hidden';
}
