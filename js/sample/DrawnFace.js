import {TYPICAL_EYE} from './Anatomy';
import {drawCard} from './DrawnCard';
import {drawEye} from './DrawnEye';
import {drawFrame} from './DrawnFrame';
import {drawHead} from './DrawnHead';
import {createPinhole, createPose, toDegrees} from './Projection';
import {gradient, lit, shade, svgDocument, tag} from './Svg';

export const SKIN_COLOURS = ['#f6d9c6', '#ebbd9a', '#d9a47c', '#b97e56', '#8d5a3b', '#5f3b28'];
export const IRIS_COLOURS = ['#2e1c14', '#5b3a22', '#7d6434', '#5c7a55', '#5585ad', '#93a7b4'];

export const FACE_DEFAULTS = {
  width: 960,
  height: 1280,
  /** Null is 0.72 of the frame's long side. */
  focalPx: null,
  pdMm: 62.8,
  /** From the midline to each pupil. Null is half of `pdMm`. */
  rightPdMm: null,
  leftPdMm: null,
  irisMm: 11.7,
  eye: TYPICAL_EYE,
  irisColour: '#5b3a22',
  skin: '#ebbd9a',
  hair: '#4a2c20',
  shirt: '#e0a23b',
  background: '#cfe6e4',
  /** From the lens to the plane of the pupils. */
  distanceMm: 245,
  /** Millimetres from the lens's axis to midway between the eyes. */
  offset: {x: 0, y: -14},
  yaw: 0,
  pitch: 0,
  roll: 0,
  /** 'far', 'phone', or degrees of a far gaze toward the image's right. */
  gaze: 'far',
  /** Degrees that a far gaze is raised. */
  gazeUp: 0,
  /** From 0 (open) to 1 (shut); true is 1. */
  blink: 0,
  /** Multiplies the brightness of the people and, unless `backgroundLight` is given, of the wall. */
  light: 1,
  backgroundLight: null,
  /** True, or options of a second person. */
  secondFace: null,
  /** True, or any of CARD_DEFAULTS. */
  card: null,
  /** True, or any of FRAME_DEFAULTS. */
  frame: null,
};

const SECOND_FACE = {
  distanceMm: 440,
  offset: {x: 152, y: 200},
  skin: '#b97e56',
  hair: '#1f1714',
  shirt: '#4a6fa5',
};

function drawPerson(id, pinhole, focalPx, options) {
  const {pdMm, distanceMm, offset, yaw, pitch, roll} = options;
  const rightPdMm = options.rightPdMm ?? pdMm / 2;
  const leftPdMm = options.leftPdMm ?? pdMm / 2;
  // Heads grow with the PD, though less than in proportion.
  const look = {...options, blink: Number(options.blink), scale: ((rightPdMm + leftPdMm) / FACE_DEFAULTS.pdMm) ** 0.7};
  const pose = createPose({origin: [offset.x, offset.y, distanceMm], yaw, pitch, roll});
  const view = {pose, pinhole, pxPerMm: focalPx / distanceMm};

  const head = drawHead(id, view, look);
  const eyes = [drawEye(`${id}-right`, -rightPdMm, view, look), drawEye(`${id}-left`, leftPdMm, view, look)];
  const card = options.card ? drawCard({...options.card}, view, options.skin) : null;
  const frame = options.frame ? drawFrame({...options.frame}, view) : null;
  const open = Math.max(0.02, 0.99 - look.blink);
  return {
    svg: [head.under, ...eyes.map((eye) => eye.svg), head.over, card?.svg, frame?.svg].join(''),
    truth: {
      pdMm: rightPdMm + leftPdMm,
      rightPdMm,
      leftPdMm,
      irisMm: options.irisMm,
      distanceMm,
      pupils: eyes.map((eye) => eye.pupil),
      irisPx: (eyes[0].irisPx + eyes[1].irisPx) / 2,
      card: card?.truth ?? null,
      frame: frame?.truth ?? null,
    },
    face: {
      bounds: head.bounds,
      // A detector sees how the head is turned from its line of sight, not from the lens's axis.
      yaw: yaw + toDegrees(Math.atan2(offset.x, distanceMm)),
      pitch: pitch - toDegrees(Math.atan2(offset.y, distanceMm)),
      roll,
      eyesOpen: [open, open],
      contours: eyes.map((eye) => eye.contour),
      noseBridge: head.noseBridge,
    },
  };
}

/**
 * A face built in millimetres and seen through a pinhole camera, upright and not mirrored. `truth` holds what was
 * drawn, with `pupils` in image order (the person's right eye first), and the `detection` of a perfect detector.
 */
export function drawFace(changes = {}) {
  const options = {...FACE_DEFAULTS, ...changes};
  const {width, height, light, background, secondFace} = options;
  const focalPx = options.focalPx ?? 0.72 * Math.max(width, height);
  const pinhole = createPinhole({width, height, focalPx});
  const person = drawPerson('first', pinhole, focalPx, options);
  const second =
    secondFace && drawPerson('second', pinhole, focalPx, {...FACE_DEFAULTS, ...SECOND_FACE, ...secondFace});

  const wall = [
    gradient('linear', {id: 'wall', x2: 0, y2: 1}, [
      [0, shade(background, 1.05)],
      [1, shade(background, 0.92)],
    ]),
    tag('rect', {width, height, fill: 'url(#wall)'}),
  ].join('');
  const people = second ? person.svg + second.svg : person.svg;
  return {
    svg: svgDocument(width, height, [lit(wall, options.backgroundLight ?? light), lit(people, light)]),
    width,
    height,
    truth: {...person.truth, focalPx, detection: {faceCount: second ? 2 : 1, face: person.face}},
  };
}
