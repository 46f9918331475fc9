// A detector's eyes wobble. The card lies well above them, so a slight turn or stretch of the line between them moves
// its guessed corners by millimetres, and as far as a printed border.

/** A change in that line this large, as a share of its length, is all real. Of a smaller one, less is believed. */
const REAL_CHANGE = 0.06;
const LEAST_BELIEVED = 0.2;

/** The eyes with the same midpoint, and with the line between them steadied by the `last` result, if there is one. */
export function steadyEyes(eyes, last) {
  'worklet';
  const [right, left] = eyes;
  const [lastRight, lastLeft] = last ?? eyes;
  const lastX = lastLeft.x - lastRight.x;
  const lastY = lastLeft.y - lastRight.y;
  const changeX = left.x - right.x - lastX;
  const changeY = left.y - right.y - lastY;
  const change = Math.hypot(changeX, changeY) / Math.hypot(lastX, lastY);
  if (!(change < REAL_CHANGE)) {
    return eyes;
  }
  const undone = (1 - Math.max(LEAST_BELIEVED, (change / REAL_CHANGE) ** 3)) / 2;
  return [
    {x: right.x + undone * changeX, y: right.y + undone * changeY},
    {x: left.x - undone * changeX, y: left.y - undone * changeY},
  ];
}
