// A small, upright copy of the forehead. It moves, turns and grows with the eyes, so a card that is held still on the
// forehead keeps its place in it wherever the phone goes.

/** Cells to the distance between the eyes. A cell is about a millimetre. */
export const SPAN_CELLS = 56;
export const COLUMNS = 168;
export const ROWS = 120;
/** The point midway between the eyes. */
export const EYES_CELL = {x: COLUMNS / 2, y: ROWS - 3};

/** Where the grid lies in a frame: its first cell, and the step from one column to the next. */
export function placeGrid(eyes) {
  'worklet';
  const dx = (eyes[1].x - eyes[0].x) / SPAN_CELLS;
  const dy = (eyes[1].y - eyes[0].y) / SPAN_CELLS;
  const middle = {x: (eyes[0].x + eyes[1].x) / 2, y: (eyes[0].y + eyes[1].y) / 2};
  return {
    x: middle.x - EYES_CELL.x * dx + EYES_CELL.y * dy,
    y: middle.y - EYES_CELL.x * dy - EYES_CELL.y * dx,
    dx,
    dy,
    middle,
    cellPx: Math.hypot(dx, dy),
  };
}

export function toPixels(place, {x, y}) {
  'worklet';
  return {x: place.x + x * place.dx - y * place.dy, y: place.y + x * place.dy + y * place.dx};
}

/** The same grid, moved down the face by this many distances between the eyes. */
export function lowered(place, spans) {
  'worklet';
  return {...place, ...toPixels(place, {x: 0, y: spans * SPAN_CELLS})};
}

export function toCells(place, point) {
  'worklet';
  const x = (point.x - place.x) / place.cellPx ** 2;
  const y = (point.y - place.y) / place.cellPx ** 2;
  return {x: x * place.dx + y * place.dy, y: y * place.dx - x * place.dy};
}

/** Fills `grid`, {luma, cb, cr}, from a frame. A cell outside the frame has NaN for its luma, and so shows no edge. */
export function sampleGrid(grid, image, place) {
  'worklet';
  /* eslint-disable no-bitwise -- the quickest way to round down in Hermes */
  const {luma, cb, cr} = grid;
  const {luma: pixels, stride, chroma} = image;
  const {cb: blues, cr: reds, stride: chromaStride, step} = chroma;
  const {dx, dy} = place;
  // Four pixels spread over the cell are averaged.
  const gap = Math.max(1, Math.round(place.cellPx / 2));
  const down = gap * stride;
  const lastX = image.width - gap;
  const lastY = image.height - gap;
  const columns = COLUMNS;
  for (let row = 0, cell = 0; row < ROWS; row++) {
    let x = place.x - row * dy - gap / 2;
    let y = place.y + row * dx - gap / 2;
    for (const end = cell + columns; cell < end; cell++, x += dx, y += dy) {
      if (x >= 0 && y >= 0 && x < lastX && y < lastY) {
        const at = (y | 0) * stride + (x | 0);
        const colourAt = ((y + gap / 2) >> 1) * chromaStride + ((x + gap / 2) >> 1) * step;
        luma[cell] = (pixels[at] + pixels[at + gap] + pixels[at + down] + pixels[at + down + gap]) / 4;
        cb[cell] = blues[colourAt];
        cr[cell] = reds[colourAt];
      } else {
        luma[cell] = NaN;
      }
    }
  }
  /* eslint-enable no-bitwise */
}
