const number = (value) => Number(value.toFixed(3));
const pair = ({x, y}) => `${number(x)} ${number(y)}`;

export const tag = (name, attributes, children = []) =>
  `<${name} ${Object.entries(attributes)
    .map(([key, value]) => `${key}="${typeof value === 'number' ? number(value) : value}"`)
    .join(' ')}>${children.join('')}</${name}>`;

export const svgDocument = (width, height, children) =>
  tag('svg', {xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: `0 0 ${width} ${height}`}, children);

export const polygon = (points) => `M${points.map(pair).join('L')}Z`;

/** A Catmull-Rom curve through the points. A point given twice makes a corner. */
export function curve(points, closed = false) {
  const count = points.length;
  const at = (index) => points[closed ? (index + count) % count : Math.max(0, Math.min(count - 1, index))];
  const handle = (point, from, to) => ({x: point.x + (to.x - from.x) / 6, y: point.y + (to.y - from.y) / 6});
  const spans = points.slice(0, closed ? count : -1).map((start, index) => {
    const end = at(index + 1);
    const handles = [handle(start, at(index - 1), end), handle(end, at(index + 2), start)];
    return start.x === end.x && start.y === end.y ? '' : `C${[...handles, end].map(pair).join(' ')}`;
  });
  return `M${pair(points[0])}${spans.join('')}${closed ? 'Z' : ''}`;
}

export const filled = (d, fill, opacity = 1) => tag('path', {d, fill, 'fill-opacity': opacity});

export const stroked = (d, stroke, width, opacity = 1) =>
  tag('path', {d, fill: 'none', stroke, 'stroke-opacity': opacity, 'stroke-width': width, 'stroke-linecap': 'round'});

/** `stops` are [offset, colour, opacity]. */
export const gradient = (kind, attributes, stops) =>
  tag(
    `${kind}Gradient`,
    attributes,
    stops.map(([offset, colour, opacity = 1]) => tag('stop', {offset, 'stop-color': colour, 'stop-opacity': opacity})),
  );

/** The transform that carries (0, 0), (1, 0) and (0, 1) to the three points. */
export const frameOf = (centre, right, down) =>
  `matrix(${[right.x - centre.x, right.y - centre.y, down.x - centre.x, down.y - centre.y, centre.x, centre.y]
    .map(number)
    .join(' ')})`;

const channelsOf = (colour) => [1, 3, 5].map((start) => parseInt(colour.slice(start, start + 2), 16));
const colourOf = (channels) =>
  `#${channels.map((value) => Math.min(255, Math.round(value)).toString(16).padStart(2, '0')).join('')}`;

export const shade = (colour, factor) => colourOf(channelsOf(colour).map((value) => value * factor));

export function mix(from, to, share) {
  const target = channelsOf(to);
  return colourOf(channelsOf(from).map((value, index) => value + (target[index] - value) * share));
}

/** The same drawing under more or less light. */
export const lit = (svg, light) =>
  light === 1 ? svg : svg.replace(/"(#[0-9a-f]{6})"/gi, (_, colour) => `"${shade(colour, light)}"`);
