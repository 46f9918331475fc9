/** ISO/IEC 7810 ID-1: bank cards, driving licences and most loyalty cards. */
export const CARD_MM = {width: 85.6, height: 53.98, cornerRadius: 3.18};

const DEGREES = 180 / Math.PI;

function cross(a, b, origin) {
  'worklet';
  return (a.x - origin.x) * (b.y - origin.y) - (a.y - origin.y) * (b.x - origin.x);
}

/**
 * A card in space, in no particular unit, from its corners [tl, tr, br, bl] in a frame {width, height, focalPx}: its
 * top left corner as `origin`, and its edges `across` and `down`, each [x, y, z] with the lens at zero.
 *
 * A rectangle's diagonals halve each other, so where they cross in the picture gives each corner's relative depth.
 */
export function cardInSpace(corners, {width, height, focalPx}) {
  'worklet';
  const [origin, topRight, , bottomLeft] = corners.map((corner, index) => {
    const [next, opposite, previous] = [1, 2, 3].map((step) => corners[(index + step) % 4]);
    const far = cross(next, previous, opposite);
    const depth = far / (far - cross(next, previous, corner));
    return [(corner.x - width / 2) * depth, (corner.y - height / 2) * depth, focalPx * depth];
  });
  const [across, down] = [topRight, bottomLeft].map((corner) => corner.map((value, axis) => value - origin[axis]));
  return {origin, across, down};
}

/**
 * How a card lies: its `yaw` and `pitch` in degrees (positive leans back), `shape`, its height over its width as a
 * share of an ID-1 card's, and `skew`, the degrees by which its corners are not square.
 */
export function cardPose(corners, frame) {
  'worklet';
  const {across, down} = cardInSpace(corners, frame);
  const [acrossLength, downLength] = [Math.hypot(...across), Math.hypot(...down)];
  const yaw = Math.asin(across[2] / acrossLength);
  const along = across[0] * down[0] + across[1] * down[1] + across[2] * down[2];
  return {
    yaw: yaw * DEGREES,
    pitch: Math.asin(-down[2] / downLength / Math.cos(yaw)) * DEGREES,
    shape: downLength / acrossLength / (CARD_MM.height / CARD_MM.width),
    skew: Math.asin(along / acrossLength / downLength) * DEGREES,
  };
}
