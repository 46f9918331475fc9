import {cross, moved, toRadians, unit} from './Projection';
import {curve, filled, frameOf, gradient, mix, shade, stroked, tag} from './Svg';

const SCLERA = '#f1ebe6';
/** Where the lids meet, below the line between the eye's corners. */
const SHUT_MM = 3.5;
const LID_STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8];

function gazeDirection(centre, {gaze, gazeUp}) {
  if (gaze === 'phone') {
    return unit(centre.map((value) => -value));
  }
  return unit([Math.tan(toRadians(gaze === 'far' ? 0 : gaze)), -Math.tan(toRadians(gazeUp)), -1]);
}

/** Both lids from the image's left to its right, in the head's own millimetres. */
function lidsOf(centreX, {blink, scale, eye}) {
  const side = Math.sign(centreX);
  const halfWidth = 13.6 * Math.sqrt(scale);
  const lid = (heightMm) =>
    LID_STEPS.map((step) => {
      const along = -Math.cos((step * Math.PI) / 8) * 0.5 + (step / 4 - 1) * 0.5;
      const arch = (1 - along * along) ** 0.9;
      return [centreX + side * 0.4 + along * halfWidth, 1 - side * along * 0.8 + heightMm * arch, 2 * along * along];
    });
  const towardShut = (openMm) => lid(openMm + (SHUT_MM - openMm) * blink);
  return {upper: towardShut(-eye.upperLidMm), lower: towardShut(eye.lowerLidMm)};
}

function drawIris(id, transform, {irisMm, irisColour, eye}) {
  const radius = irisMm / 2 + eye.limbusBandMm * (1 - eye.limbusMarkedAt);
  const rim = shade(irisColour, 0.72);
  const band = [0, 0.25, 0.5, 0.75, 1].map((share) => [
    (radius - eye.limbusBandMm * (1 - share)) / radius,
    rim,
    1 - share * share * (3 - 2 * share),
  ]);
  return tag('g', {transform}, [
    gradient('radial', {id}, [[0.3, shade(irisColour, 0.85)], [0.5, shade(irisColour, 1.1)], [0.76, rim], ...band]),
    tag('circle', {r: radius, fill: `url(#${id})`}),
    tag('circle', {r: eye.pupilMm / 2, fill: '#0d0b0c'}),
    tag('circle', {cx: -1.7, cy: -1.8, r: 0.75, fill: '#ffffff'}),
  ]);
}

/** One eye, `centreX` millimetres from the midline. The eyeball turns about its centre; the lids stay on the head. */
export function drawEye(id, centreX, {pose, pinhole, pxPerMm}, look) {
  const aheadMm = look.eye.rotationDepthMm - look.eye.pupilDepthMm;
  const centre = pose([centreX, 0, aheadMm]);
  const direction = gazeDirection(centre, look);
  const pupil = moved(centre, direction, aheadMm);
  const across = unit(cross(direction, moved(pose([0, 1, 0]), pose([0, 0, 0]), -1)));
  const seen = (axis, mm) => pinhole(moved(pupil, axis, mm));
  const [left, right] = [-1, 1].map((side) => seen(across, (side * look.irisMm) / 2));

  const project = (points, downMm = 0) => points.map(([x, y, z]) => pinhole(pose([x, y + downMm, z])));
  const {upper, lower} = lidsOf(centreX, look);
  const opening = curve(project([...upper, ...[...lower].reverse()]), true);
  const crease = lidsOf(centreX, {...look, blink: 0}).upper.slice(1, -1);
  const svg = [
    stroked(curve(project(crease, -3)), shade(look.skin, 0.74), 0.7 * pxPerMm, 0.8),
    stroked(curve(project(lower.slice(2, -2), 3.2)), shade(look.skin, 0.88), 0.6 * pxPerMm, 0.6),
    tag('clipPath', {id: `${id}-opening`}, [tag('path', {d: opening})]),
    tag('g', {'clip-path': `url(#${id}-opening)`}, [
      filled(opening, SCLERA),
      drawIris(`${id}-iris`, frameOf(pinhole(pupil), seen(across, 1), seen(cross(across, direction), 1)), look),
      stroked(curve(project(upper)), '#2b1a14', 2.2 * pxPerMm, 0.2),
    ]),
    stroked(curve(project(lower, 0.25)), mix(shade(look.skin, 0.7), '#a8524e', 0.3), 0.55 * pxPerMm),
    stroked(curve(project(upper, -0.5)), '#26160f', 1.2 * pxPerMm),
  ].join('');

  return {
    svg,
    pupil: pinhole(pupil),
    irisPx: Math.hypot(right.x - left.x, right.y - left.y),
    contour: project([...upper, ...lower.slice(1, -1).reverse()]),
  };
}
