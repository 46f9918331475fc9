import {createPose} from './Projection';
import {curve, filled, gradient, polygon, shade, stroked, tag} from './Svg';

// ISO/IEC 7810 ID-1. Typed here again so that the drawing does not depend on the code it tests.
const HALF_WIDTH = 85.6 / 2;
const HALF_HEIGHT = 53.98 / 2;
const CORNER_RADIUS = 3.18;
const FRAME_RADIUS = 2.5;
const THICKNESS = 0.76;
const SHADOW_LAYERS = 8;
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

export const CARD_DEFAULTS = {
  /** From the plane of the pupils to the card's centre. */
  aheadMm: 15,
  /** The card's centre, from midway between the pupils. */
  x: 0,
  y: -46,
  yaw: 0,
  pitch: 0,
  roll: 0,
  colour: '#1f5fa8',
  ink: '#f2f2f2',
  /** How far the shadow falls beside and below the card, and how dark it is. `layers: 1` makes it crisp. */
  shadow: {x: 0.6, y: 1.6, opacity: 0.25},
  /** Any of CARD_PATTERNS. */
  patterns: ['chip', 'logo'],
  /** A panel with round corners, {insetMm}, or with `lineMm` just its outline. */
  frame: null,
  cornerMm: CORNER_RADIUS,
  /** [width, height] of a card that is not bank-sized. */
  sizeMm: null,
  /** How far the card's middle bows out toward the lens. */
  bowMm: 0,
  /** A second colour that the card fades to, from left to right. */
  fadeTo: null,
  /** More print, as [{points: [[x, y]], colour, opacity}], in millimetres from the centre. */
  artwork: [],
  /** A lamp's reflection, {x, y, radiusMm, opacity}. */
  glare: null,
  /** Print rubbed off along the edge, in dashes: {widthMm, opacity}. */
  wear: null,
  /** The colour of the card's 0.76 mm thickness, which shows when it is seen from aside. */
  core: null,
  /** Each is {edge: 'top' | 'left' | 'right', along: -1 to 1, overMm: how far it covers the card, slant?, skin?}. */
  fingers: [{edge: 'top', along: 0, overMm: 14}],
};

const box = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];
const times = (count, make) => Array.from({length: count}, (_, index) => make(index));
const arc = (x, y, radius, from, turns, count) =>
  times(count, (step) => {
    const angle = 2 * Math.PI * (from + (turns * step) / (count - 1));
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });

const roundedBox = (insetMm, radius) =>
  CORNERS.flatMap(([x, y], index) =>
    arc(x * (HALF_WIDTH - insetMm - radius), y * (HALF_HEIGHT - insetMm - radius), radius, 0.5 + index / 4, 0.25, 6),
  );

/** The same polygon with more points on its long sides, so that they can bend. */
const subdivided = (points) =>
  points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    const count = Math.ceil(Math.abs(nextX - x) / 8) || 1;
    return times(count, (step) => [x + ((nextX - x) * step) / count, y + ((nextY - y) * step) / count]);
  });

/** Printed shapes, as polygons on the card. */
const PATTERNS = {
  chip: [box(-33, -8, -22, 1)],
  logo: [arc(25, 15, 6, 0, 1, 20), arc(33, 15, 6, 0, 1, 20)],
  text: times(16, (index) => {
    const left = -35 + index * 3.7 + Math.floor(index / 4) * 3.2;
    return box(left, 5, left + 2.4, 9.5);
  }),
  magneticStripe: [box(-45, -22, 45, -10)],
  barcode: times(14, (index) => box(-26 + index * 3.8, 2, -25.2 + index * 3.8 + (index % 3) * 0.7, 21)),
  sideBand: [box(22, -30, 45, 30)],
  border: [box(-39.5, -23.5, 39.5, -22.5), box(-39.5, 22.5, 39.5, 23.5)].concat(
    [-39.5, 38.5].map((left) => box(left, -23.5, left + 1, 23.5)),
  ),
  panel: [box(-38.8, -23, 38.8, 23)],
  diagonals: times(5, (index) => box(-62 + index * 26, -30, -54 + index * 26, 30).map(([x, y]) => [x - y * 0.7, y])),
  swoosh: [arc(38, 34, 46, 0, 1, 48)],
};
export const CARD_PATTERNS = Object.keys(PATTERNS);

function drawFrame({frame, ink}, project, pxPerMm) {
  const path = polygon(project(roundedBox(frame.insetMm, FRAME_RADIUS)));
  return frame.lineMm ? stroked(path, ink, frame.lineMm * pxPerMm) : filled(path, ink);
}

function drawFinger({edge, along, overMm, slant = 0.15, skin}, project, pxPerMm) {
  const side = edge === 'left' ? -1 : 1;
  const at = (outMm) => {
    const beyond = outMm - overMm;
    return edge === 'top'
      ? [along * 30 + outMm * slant, -HALF_HEIGHT - beyond, -6]
      : [side * (HALF_WIDTH + beyond), along * 20 - outMm * slant, -6];
  };
  const path = (from, to) => curve(project([at(from), at(to)]));
  return [
    ...[21, 19.5, 18].map((widthMm) => stroked(path(8, 90), '#000000', widthMm * pxPerMm, 0.05)),
    stroked(path(8, 90), shade(skin, 0.72), 16.5 * pxPerMm),
    stroked(path(130, 700), shade(skin, 0.92), 52 * pxPerMm),
    stroked(path(100, 122), shade(skin, 0.97), 72 * pxPerMm),
    stroked(path(8, 90), shade(skin, 0.97), 14.5 * pxPerMm),
    stroked(path(6.5, 10), shade(skin, 1.12), 9 * pxPerMm),
  ].join('');
}

function drawGlare({x, y, radiusMm, opacity}, project) {
  const stops = [0, 0.4, 1].map((offset) => [offset, '#ffffff', offset < 1 ? opacity : 0]);
  const patch = polygon(project(arc(x, y, radiusMm, 0, 1, 24)));
  return gradient('radial', {id: 'card-glare'}, stops) + filled(patch, 'url(#card-glare)');
}

function drawWear({widthMm, opacity}, outline, pxPerMm) {
  const dashes = [9, 2, 3, 6, 14, 1, 1, 4].map((lengthMm) => lengthMm * pxPerMm).join(' ');
  const stroke = {stroke: '#e9e6df', 'stroke-opacity': opacity, 'stroke-width': 2 * widthMm * pxPerMm};
  return tag('path', {d: outline, fill: 'none', ...stroke, 'stroke-dasharray': dashes});
}

/** A bank-sized card held on the forehead of the head that `pose` places. `corners` are where its edges would meet. */
export function drawCard(options, {pose, pinhole, pxPerMm}, skin) {
  const card = {...CARD_DEFAULTS, ...options};
  const onHead = createPose({...card, origin: [card.x, card.y, -card.aheadMm]});
  const [wide, tall] = card.sizeMm ? [card.sizeMm[0] / 2 / HALF_WIDTH, card.sizeMm[1] / 2 / HALF_HEIGHT] : [1, 1];
  const bowAt = (x) => card.bowMm * Math.max(0, 1 - (x / HALF_WIDTH) ** 2);
  const project = (shape) => shape.map(([x, y, z = 0]) => pinhole(pose(onHead([x * wide, y * tall, z - bowAt(x)]))));
  const edge = subdivided(roundedBox(0, card.cornerMm));
  const outline = polygon(project(edge));
  // Layers that reach less and less far make a soft shadow, darkest against the card.
  const {layers = SHADOW_LAYERS} = card.shadow;
  const shadow = times(layers, (layer) => {
    const reach = layers === 1 ? 1 : (2 * (layer + 1)) / layers;
    const spread = layers === 1 ? 0 : reach;
    const cast = edge.map(([x, y]) => [
      x * (1 + spread / 50) + card.shadow.x * reach,
      y * (1 + spread / 32) + card.shadow.y * reach,
    ]);
    return filled(polygon(project(cast)), '#000000', card.shadow.opacity / layers);
  });
  const svg = [
    ...shadow,
    card.core ? filled(polygon(project(edge.map(([x, y]) => [x, y, THICKNESS]))), card.core) : '',
    gradient('linear', {id: 'card-sheen', y2: 0.6}, [
      [0, shade(card.colour, 1.06)],
      [1, shade(card.fadeTo ?? card.colour, 0.92)],
    ]),
    filled(outline, 'url(#card-sheen)'),
    tag('clipPath', {id: 'card-outline'}, [tag('path', {d: outline})]),
    tag('g', {'clip-path': 'url(#card-outline)'}, [
      ...card.artwork.map(({points, colour, opacity}) => filled(polygon(project(points)), colour, opacity)),
      ...card.patterns.flatMap((name) => PATTERNS[name].map((shape) => filled(polygon(project(shape)), card.ink))),
      card.frame ? drawFrame(card, project, pxPerMm) : '',
      card.wear ? drawWear(card.wear, outline, pxPerMm) : '',
      card.glare ? drawGlare(card.glare, project) : '',
    ]),
    ...card.fingers.map((finger) => drawFinger({skin, ...finger}, project, pxPerMm)),
  ].join('');

  const [left, right] = project([-1, 1].map((side) => [side * HALF_WIDTH, 0]));
  return {
    svg,
    truth: {
      corners: project(CORNERS.map(([x, y]) => [x * HALF_WIDTH, y * HALF_HEIGHT])),
      widthPx: Math.hypot(right.x - left.x, right.y - left.y),
    },
  };
}
