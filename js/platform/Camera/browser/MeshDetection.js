import {distanceBetween} from '../../../domain/optics/Pd';

// Landmark numbers of MediaPipe's face mesh. The iris points, from 468 up, are never read: phones have none.
const FACE_POINTS = 468;
/** The image's left eye first, each clockwise from its left corner. */
const LIDS = [
  [33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7],
  [362, 398, 384, 385, 386, 387, 388, 466, 263, 249, 390, 373, 374, 380, 381, 382],
];
const NOSE_BRIDGE = [168, 5];
const FOREHEAD = 10;
const CHIN = 152;
/** Points that mirror each other across the face, image left then image right. */
const MIRROR_PAIRS = [
  [33, 263],
  [133, 362],
  [234, 454],
  [127, 356],
  [93, 323],
  [61, 291],
  [70, 300],
  [50, 280],
  [116, 345],
  [162, 389],
];

/** Lid gap over eye width. Relaxed eyes, narrow ones included, measure 0.20 to 0.39. */
const HALF_OPEN_RATIO = 0.16;
const OPENNESS_SPREAD = 0.02;

const degrees = (opposite, adjacent) => (Math.atan2(opposite, adjacent) * 180) / Math.PI;

function boundsOf(points) {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return {x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y};
}

/** With ML Kit's signs: yaw + toward the image's right, roll + counter-clockwise, pitch + up. */
function anglesOf(points) {
  const [x, y, z] = ['x', 'y', 'z'].map((axis) =>
    MIRROR_PAIRS.reduce((sum, [left, right]) => sum + points[right][axis] - points[left][axis], 0),
  );
  return {
    yaw: degrees(z, Math.hypot(x, y)),
    roll: degrees(-y, x),
    pitch: degrees(points[FOREHEAD].z - points[CHIN].z, distanceBetween(points[FOREHEAD], points[CHIN])),
  };
}

function openProbability(lid) {
  const opening =
    (distanceBetween(lid[3], lid[13]) + distanceBetween(lid[4], lid[12]) + distanceBetween(lid[5], lid[11])) / 3;
  return 1 / (1 + Math.exp((HALF_OPEN_RATIO - opening / distanceBetween(lid[0], lid[8])) / OPENNESS_SPREAD));
}

function faceOf(mesh, width, height) {
  // The mesh gives depth on the scale of its x axis.
  const points = mesh.slice(0, FACE_POINTS).map(({x, y, z}) => ({x: x * width, y: y * height, z: z * width}));
  const flat = (index) => ({x: points[index].x, y: points[index].y});
  const contours = LIDS.map((lid) => lid.map(flat));
  return {
    bounds: boundsOf(points),
    ...anglesOf(points),
    eyesOpen: contours.map(openProbability),
    contours,
    noseBridge: NOSE_BRIDGE.map(flat),
  };
}

/** Reduces MediaPipe's meshes to what a phone's detector gives: a count, and the largest face. */
export function detectionOfMeshes(meshes, width, height) {
  const faces = meshes.map((mesh) => faceOf(mesh, width, height)).sort((a, b) => b.bounds.width - a.bounds.width);
  return {faceCount: faces.length, face: faces[0] ?? null};
}
