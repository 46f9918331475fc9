const GRID = 12;
/** Out of 255. A frame is dark when under a tenth of it is brighter than this, which allows for a lamp in view. */
const DIM_LEVEL = 50;
const LIT_SHARE = 0.1;

/** Whether the whole picture is so dark that a face in it could have been missed. */
export function isDarkFrame({luma, width, height, stride}) {
  'worklet';
  let lit = 0;
  for (let row = 0.5; row < GRID; row++) {
    const start = Math.floor((row * height) / GRID) * stride;
    for (let column = 0.5; column < GRID; column++) {
      lit += luma[start + Math.floor((column * width) / GRID)] > DIM_LEVEL ? 1 : 0;
    }
  }
  return lit < LIT_SHARE * GRID * GRID;
}
