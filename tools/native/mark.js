export const COLORS = {brand: '#1db3b3', accent: '#0f7777', ink: '#062e2e', white: '#ffffff'};

/** The mark is drawn on Android's adaptive icon grid, and stays inside the 66-unit circle that every mask keeps. */
export const GRID = 108;

const circle = (x, y, r) => `M${x - r},${y}a${r},${r} 0 1,0 ${2 * r},0a${r},${r} 0 1,0 ${-2 * r},0z`;
const atBothEyes = (radius) => circle(39, 62, radius) + circle(69, 62, radius);

/** Two irises, their pupils, and a ruled bracket from one pupil's centre to the other's. A shape with no stroke is filled. */
const SHAPES = [
  {path: atBothEyes(10), color: COLORS.white, stroke: 3.5},
  {path: atBothEyes(5), color: COLORS.ink},
  {path: 'M39,45V35H69V45', color: COLORS.ink, stroke: 3},
  {path: 'M46.5,35v4M54,35v6.5M61.5,35v4', color: COLORS.ink, stroke: 2},
];

/** The middle `side` units of the grid as SVG, on a teal tile when `radius` is given. */
export function markSvg({side, radius}) {
  const from = (GRID - side) / 2;
  const tile = `<rect x="${from}" y="${from}" width="${side}" height="${side}" rx="${radius}" fill="${COLORS.brand}"/>`;
  const paths = SHAPES.map(({path, color, stroke}) =>
    stroke
      ? `<path d="${path}" fill="none" stroke="${color}" stroke-width="${stroke}" stroke-linecap="round" stroke-linejoin="round"/>`
      : `<path d="${path}" fill="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${from} ${from} ${side} ${side}">
  ${(radius === undefined ? paths : [tile, ...paths]).join('\n  ')}
</svg>
`;
}

/** The middle `side` units of the grid as an Android vector drawable, all in `tint` when that is given. */
export function markDrawable({side, dp, tint}) {
  const shift = (side - GRID) / 2;
  const paths = SHAPES.map(({path, color, stroke}) => {
    const paint = stroke
      ? `android:strokeColor="${tint ?? color}" android:strokeWidth="${stroke}" android:strokeLineCap="round" android:strokeLineJoin="round"`
      : `android:fillColor="${tint ?? color}"`;
    return `<path android:pathData="${path}" ${paint} />`;
  });
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}
