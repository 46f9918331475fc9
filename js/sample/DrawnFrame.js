import {toRadians} from './Projection';
import {polygon, stroked, tag} from './Svg';

/** A frame as it is worn, in millimetres and degrees. */
export const FRAME_DEFAULTS = {
  shape: 'rectangle',
  lensWidthMm: 50,
  lensHeightMm: 36,
  bridgeMm: 18,
  rimMm: 2.2,
  colour: '#30343c',
  /** From the pupils down to the lenses' lowest points. */
  fittingHeightMm: 21,
  /** From the pupils forward to the lenses. */
  aheadMm: 16,
  /** The bottom leans in toward the cheeks by `tilt`, and the sides back toward the ears by `wrap`. */
  tilt: 8,
  wrap: 4,
};

const STEPS = 96;
const rounded = (angle, squareness) =>
  [Math.cos(angle), Math.sin(angle)].map((value) => Math.sign(value) * Math.abs(value) ** (2 / squareness));
const skewed = ([x, y], drop) => [x, y + drop * x * (1 + y)];

/** Points round a lens at each angle, with x toward the temple and y down. */
export const SHAPES = {
  round: (angle) => rounded(angle, 2),
  rectangle: (angle) => rounded(angle, 3.6),
  aviator: (angle) => skewed(rounded(angle, 2.3), 0.2),
  catEye: (angle) => skewed(rounded(angle, 2.5), -0.16),
};

/** One lens's outline inside its rim, as points of the head: from between the pupils, with z toward the back. */
export function lensOutline(frame, side, growMm = 0) {
  const {shape, lensWidthMm, lensHeightMm, bridgeMm, fittingHeightMm, aheadMm, tilt, wrap} = frame;
  const points = Array.from({length: STEPS}, (_, step) => SHAPES[shape]((2 * Math.PI * step) / STEPS));
  const ys = points.map(([, y]) => y);
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return points.map(([across, down]) => {
    const out = (lensWidthMm + bridgeMm) / 2 + across * (lensWidthMm / 2 + growMm);
    const y = fittingHeightMm + growMm - ((bottom - down) / (bottom - top)) * (lensHeightMm + 2 * growMm);
    const back = y * Math.tan(toRadians(tilt)) + (out - (lensWidthMm + bridgeMm) / 2) * Math.tan(toRadians(wrap));
    return [side * out, y, back - aheadMm];
  });
}

const best = (points, score) => points.reduce((a, b) => (score(b) > score(a) ? b : a));

/** A frame with clear lenses. Its `truth` has the lenses' lowest points in the picture, the right lens first. */
export function drawFrame(changes, {pose, pinhole, pxPerMm}) {
  const frame = {...FRAME_DEFAULTS, ...changes};
  const seen = (point) => pinhole(pose(point));
  const outline = (points) => polygon(points.map(seen));
  const lenses = [-1, 1].map((side) => lensOutline(frame, side));
  const rims = [-1, 1].map((side) => lensOutline(frame, side, frame.rimMm));
  const bridge = rims.map((rim) => best(rim, ([x, y]) => -Math.abs(x) - 0.35 * Math.abs(y + 6)));
  const arms = rims.map((rim) => {
    const [x, y, z] = best(rim, (point) => Math.abs(point[0]) - 0.35 * Math.abs(point[1] + 8));
    return [
      [x, y, z],
      [1.18 * x, y, z + 40],
    ];
  });
  const svg = [
    tag('path', {d: [...rims, ...lenses].map(outline).join(''), fill: frame.colour, 'fill-rule': 'evenodd'}),
    stroked([bridge, ...arms].map(outline).join(''), frame.colour, frame.rimMm * pxPerMm),
  ].join('');
  const bottoms = lenses.map((lens) => seen(best(lens, ([, y]) => y)));
  return {svg, truth: {bottoms, fittingHeightMm: frame.fittingHeightMm}};
}
