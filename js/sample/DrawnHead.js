import {curve, filled, frameOf, gradient, mix, shade, stroked, tag} from './Svg';

// Points are millimetres on an adult head, from midway between the pupils. Negative z is toward the lens.
const flipped = (points) => points.map(([x, y, z]) => [-x, y, z]);
/** A whole outline from its half on the image's right, which starts and ends on the midline. */
const whole = (half) => [...half, ...flipped(half.slice(1, -1)).reverse()];
/** Reads `x y z, x y z, ...`. */
const points = (text) => text.split(',').map((point) => point.trim().split(/\s+/).map(Number));

const FACE = whole(points('0 -92 5, 44 -82 12, 68 -48 18, 74 -5 20, 72 35 20, 62 72 16, 40 101 6, 19 113 0, 0 116 -2'));
const NECK = whole(points('0 80 45, 44 80 45, 44 125 45, 56 158 45, 50 190 45, 0 200 45'));
const SHIRT = whole(
  points(
    '0 186 40, 36 177 42, 56 152 45, 56 152 45, 110 172 50, 178 198 55, 216 262 55, 232 380 55, 238 620 55, 240 900 55, 0 900 55',
  ),
);
const HAIR_BACK = whole(
  points('0 -136 45, 56 -122 45, 95 -76 45, 107 -10 45, 113 60 45, 108 112 45, 76 134 45, 0 120 45'),
);
const FRINGE = points(
  '-22 -77 0, -22 -77 0, 8 -66 0, 42 -52 6, 64 -30 14, 74 8 18, 74 8 18, 85 -36 22, 66 -88 20, 0 -110 14, ' +
    '-66 -88 20, -85 -36 22, -74 8 18, -74 8 18, -66 -32 14, -48 -59 6',
);
const STRANDS = [
  '-14 -90 8, 22 -82 8, 56 -62 12, 74 -34 18',
  '-16 -104 20, 30 -103 22, 70 -76 28, 88 -34 34',
  '-36 -88 10, -60 -68 14, -77 -34 20',
].map(points);
const EAR = points('70 0 30, 80 -7 32, 85 6 32, 82 28 32, 75 42 30, 68 38 30');
const BROW = points('13 -17 -13, 15 -21.5 -13, 30 -25 -11, 43 -24 -5, 53 -17 2, 53 -17 2, 42 -20.2 -5, 29 -20.4 -11');
const NOSE_SIDE = points('7 4 -11, 8 15 -13, 11 26 -13');
const NOSE_WING = points('13 28 -13, 16.5 34 -10, 14.5 39 -10');
const NOSE_BASE = points('-11 39 -13, -6 39.5 -17, 0 41.5 -19, 6 39.5 -17, 11 39 -13');
const LIPS = whole(points('0 62.5 -15, 6 61 -14, 16 62.5 -11, 28 62 -4, 28 62 -4, 20 72.5 -9, 9 78 -13, 0 78.7 -14'));
const TEETH = whole(points('0 66.6 -14, 12 65.8 -12, 24 63.6 -6, 24 63.6 -6, 13 70 -11, 0 71.6 -13'));
const DIMPLE = points('27.5 58.5 -4, 30 61 -3, 30.5 64 -3');

const NOSE_BRIDGE = points('0 -4 -14.2, 0 24 -19.8');
const BOUNDS = points('-74 0 20, 74 0 20, 0 -66 0, 0 116 -2');

/** The head without its eyes, in two layers that go under and over them. */
export function drawHead(id, {pose, pinhole, pxPerMm}, {skin, hair, shirt, scale}) {
  const project = (shape) => shape.map((point) => pinhole(pose(point.map((mm) => mm * scale))));
  const area = (shape, colour, opacity) => filled(curve(project(shape), true), colour, opacity);
  const line = (shape, colour, widthMm, opacity) => stroked(curve(project(shape)), colour, widthMm * pxPerMm, opacity);
  const glow = (name, [x, y, z], rx, ry, opacity) => {
    const axes = project([
      [x, y, z],
      [x + rx, y, z],
      [x, y + ry, z],
    ]);
    return tag('circle', {r: 1, transform: frameOf(...axes), fill: `url(#${id}-${name})`, 'fill-opacity': opacity});
  };
  const glowColours = {shadow: shade(skin, 0.7), shine: shade(skin, 1.14), blush: mix(skin, '#e2574f', 0.55)};
  const crease = mix(shade(skin, 0.72), '#9a4426', 0.3);
  const lips = mix(shade(skin, 0.85), '#c2464d', 0.55);

  const under = [
    ...Object.entries(glowColours).map(([name, colour]) =>
      gradient('radial', {id: `${id}-${name}`}, [
        [0, colour, 1],
        [0.5, colour, 0.55],
        [1, colour, 0],
      ]),
    ),
    gradient('radial', {id: `${id}-skin`, r: 0.62, cy: 0.46}, [
      [0.5, skin],
      [1, shade(skin, 0.86)],
    ]),
    area(HAIR_BACK, shade(hair, 0.8)),
    area(NECK, mix(shade(skin, 0.92), '#a9603a', 0.15)),
    glow('shadow', [0, 128, 45], 46, 30, 0.8),
    area(SHIRT, shirt),
    ...[EAR, flipped(EAR)].map((ear) => area(ear, shade(skin, 0.86))),
    area(FACE, `url(#${id}-skin)`),
    ...[-1, 1].flatMap((side) => {
      const sided = (shape) => (side > 0 ? shape : flipped(shape));
      return [
        glow('shadow', [side * 28, -5, 0], 24, 14, 0.3),
        glow('blush', [side * 43, 36, 0], 24, 18, 0.45),
        area(sided(BROW), hair),
        line(sided(NOSE_SIDE), crease, 2.4, 0.1),
        line(sided(NOSE_WING), crease, 1.1, 0.7),
        line(sided(DIMPLE), crease, 0.9, 0.55),
      ];
    }),
    glow('shine', [0, 20, -19], 6, 24, 0.7),
    glow('shadow', [0, 42, -14], 17, 6, 0.5),
    line(NOSE_BASE, crease, 1.5),
    glow('shadow', [0, 84, -8], 16, 5, 0.4),
    area(LIPS, lips),
    area(TEETH, '#fbf7f2'),
  ];
  const over = [area(FRINGE, hair), ...STRANDS.map((strand) => line(strand, mix(hair, '#ffffff', 0.12), 1.6, 0.7))];

  const [left, right, top, chin] = project(BOUNDS);
  const width = Math.hypot(right.x - left.x, right.y - left.y);
  return {
    under: under.join(''),
    over: over.join(''),
    noseBridge: project(NOSE_BRIDGE),
    bounds: {x: (left.x + right.x - width) / 2, y: top.y, width, height: chin.y - top.y},
  };
}
