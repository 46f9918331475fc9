import {centreOf} from '../scan/ReadFrame';
import {CARD_MM, cardInSpace, cardPose} from './IdCard';
import {clearanceOverEyes} from './EyeBand';
import {nearestCard} from './NearestCard';

const MAX_TILT_DEGREES = {yaw: 16, pitch: 42};
/** A business card's shape is 9% low. An unknown focal length, or a corner placed by hand, moves it by half that. */
const SHAPE = {usual: {min: 0.95, max: 1.1}, strict: {min: 0.98, max: 1.02}};
const MAX_SKEW_DEGREES = 5;
const DEGREES = 180 / Math.PI;

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = ([ax, ay, az], [bx, by, bz]) => [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
const scaled = (vector, factor) => vector.map((value) => value * factor);
const sum = (a, b, factor = 1) => a.map((value, axis) => value + b[axis] * factor);
const unit = (vector) => scaled(vector, 1 / Math.hypot(...vector));

/**
 * Why four corners [tl, tr, br, bl] cannot be measured: 'cardUnderNose', 'cardWrongShape', 'cardLow', 'cardTilted', or
 * null. `isStrict` is for an outline that no second view confirms, which may be a panel printed on the card.
 */
export function outlineProblem(corners, pupils, frame, {isStrict = false} = {}) {
  if (centreOf(corners).y > centreOf(pupils).y) {
    return 'cardUnderNose';
  }
  const {min, max} = isStrict ? SHAPE.strict : SHAPE.usual;
  const {yaw, pitch, shape, skew} = cardPose(corners, frame);
  const isUpright = corners[0].x < corners[1].x && corners[0].y < corners[3].y;
  if (!(isUpright && shape >= min && shape <= max && Math.abs(skew) <= MAX_SKEW_DEGREES)) {
    return 'cardWrongShape';
  }
  if (clearanceOverEyes(corners, pupils) < 0) {
    return 'cardLow';
  }
  return Math.abs(yaw) > MAX_TILT_DEGREES.yaw || Math.abs(pitch) > MAX_TILT_DEGREES.pitch ? 'cardTilted' : null;
}

/**
 * The pupils as measured on the card's plane, continued down past the eyes.
 *
 * - `spanMm`: the pupils' separation on the plane, square to the line of sight. It needs no focal length.
 * - `distanceMm`: from the lens to the plane, between the eyes.
 * - `asideMm`, `aboveMm`: from between the eyes to the middle of the card's bottom edge, along the plane.
 * - `lean`, `roll`: degrees, against the line of sight and the line through the pupils.
 */
export function viewOfCard(corners, pupils, frame) {
  const {origin, across, down} = cardInSpace(nearestCard(corners, frame), frame);
  const normal = cross(across, down);
  const rays = pupils.map(({x, y}) => unit([x - frame.width / 2, y - frame.height / 2, frame.focalPx]));
  const hits = rays.map((ray) => scaled(ray, dot(origin, normal) / dot(ray, normal)));
  const [right, left] = hits.map((hit) => {
    const fromCorner = sum(hit, origin, -1);
    return {
      x: (CARD_MM.width * dot(cross(fromCorner, down), normal)) / dot(normal, normal),
      y: (CARD_MM.height * dot(cross(across, fromCorner), normal)) / dot(normal, normal),
    };
  });
  const between = sum(hits[1], hits[0], -1);
  const toMm = Math.hypot(left.x - right.x, left.y - right.y) / Math.hypot(...between);
  const sight = unit(sum(...rays));
  return {
    spanMm: toMm * Math.hypot(...cross(between, sight)),
    distanceMm: (toMm * dot(sum(...hits), sight)) / 2,
    asideMm: (CARD_MM.width - right.x - left.x) / 2,
    aboveMm: (right.y + left.y) / 2 - CARD_MM.height,
    lean: Math.asin(-dot(unit(down), sight)) * DEGREES,
    roll: Math.atan2(left.y - right.y, left.x - right.x) * DEGREES,
  };
}
