import {leastSquares} from './LeastSquares';
import {CARD_MM, cardInSpace} from './IdCard';

const SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

function cornersAt([x, y, z, roll, yaw, lean], {width, height, focalPx}) {
  return SIGNS.map(([right, down]) => {
    const [u, v] = [(right * CARD_MM.width) / 2, (down * CARD_MM.height) / 2];
    const [leanedY, leanedZ] = [v * Math.cos(lean), -v * Math.sin(lean)];
    const [turnedX, turnedZ] = [
      u * Math.cos(yaw) - leanedZ * Math.sin(yaw),
      u * Math.sin(yaw) + leanedZ * Math.cos(yaw),
    ];
    const scale = focalPx / (z + turnedZ);
    return {
      x: width / 2 + scale * (x + turnedX * Math.cos(roll) - leanedY * Math.sin(roll)),
      y: height / 2 + scale * (y + turnedX * Math.sin(roll) + leanedY * Math.cos(roll)),
    };
  });
}

/**
 * The corners of the true ID-1 card that lies nearest to these. Its known shape steadies the lean, which the
 * narrowing of its sides alone gives poorly at arm's length.
 */
export function nearestCard(corners, frame) {
  const {origin, across, down} = cardInSpace(corners, frame);
  const acrossLength = Math.hypot(...across);
  const guess = [
    ...origin.map((value, axis) => ((value + (across[axis] + down[axis]) / 2) * CARD_MM.width) / acrossLength),
    Math.atan2(across[1], across[0]),
    Math.asin(across[2] / acrossLength),
    Math.asin(-down[2] / Math.hypot(...down)),
  ];
  const missesOf = (pose) =>
    cornersAt(pose, frame).flatMap(({x, y}, index) => [x - corners[index].x, y - corners[index].y]);
  return cornersAt(leastSquares(missesOf, guess), frame);
}
