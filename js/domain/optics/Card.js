/** ISO/IEC 7810 ID-1: bank cards, driving licences and most loyalty cards. */
export const CARD_MM = {width: 85.6, height: 53.98, cornerRadius: 3.18};
/** How far a card on the forehead lies ahead of the pupils. */
export const CARD_AHEAD_MM = 15;

const DEGREES = 180 / Math.PI;

function cross(a, b, origin) {
  'worklet';
  return (a.x - origin.x) * (b.y - origin.y) - (a.y - origin.y) * (b.x - origin.x);
}

/**
 * How the card lies in space, from its corners [tl, tr, br, bl] in a frame {width, height, focalPx}: its `yaw` and
 * `pitch` in degrees, and `shape`, its height over its width as a share of an ID-1 card's.
 *
 * A rectangle's diagonals halve each other, so where they cross in the picture gives each corner's relative depth.
 */
export function cardPose(corners, {width, height, focalPx}) {
  'worklet';
  const [topLeft, topRight, , bottomLeft] = corners.map((corner, index) => {
    const [next, opposite, previous] = [1, 2, 3].map((step) => corners[(index + step) % 4]);
    const far = cross(next, previous, opposite);
    const depth = far / (far - cross(next, previous, corner));
    return [(corner.x - width / 2) * depth, (corner.y - height / 2) * depth, focalPx * depth];
  });
  const [across, down] = [topRight, bottomLeft].map((corner) => corner.map((value, axis) => value - topLeft[axis]));
  const [acrossLength, downLength] = [Math.hypot(...across), Math.hypot(...down)];
  const yaw = Math.asin(across[2] / acrossLength);
  return {
    yaw: yaw * DEGREES,
    pitch: Math.asin(-down[2] / downLength / Math.cos(yaw)) * DEGREES,
    shape: downLength / acrossLength / (CARD_MM.height / CARD_MM.width),
  };
}

/**
 * The unrounded iris width that a card capture gives. The card's width gives its distance, the eyes lie a little
 * behind it, and their distance turns pixels into millimetres. Markers count only by how far apart they are along
 * `cardAxis`, so one that is dragged up or down its edge changes nothing.
 */
export function irisBesideCardMm(cardCapture) {
  const {cardEdges, cardAxis, cardYaw, rightPupil, leftPupil, irisPx, focalPx, width, height} = cardCapture;
  const slopeOf = ({x, y}) => ((x - width / 2) * cardAxis.x + (y - height / 2) * cardAxis.y) / focalPx;
  const [start, end] = cardEdges.map(slopeOf);
  const turn = cardYaw / DEGREES;
  const cardDistanceMm = (CARD_MM.width * (Math.cos(turn) - (Math.sin(turn) * (start + end)) / 2)) / (end - start);
  // An iris that is turned to the lens from off its axis is drawn out across the picture.
  const stretch = (Math.hypot(1, slopeOf(rightPupil)) + Math.hypot(1, slopeOf(leftPupil))) / 2;
  return (irisPx * (cardDistanceMm + CARD_AHEAD_MM)) / focalPx / stretch;
}
