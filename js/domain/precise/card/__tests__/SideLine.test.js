import {settleLine} from '../SideLine';

const SIDE = {middle: {x: 0, y: 0}, along: {x: 0, y: 1}, out: {x: 1, y: 0}, halfMm: 27, rays: 56, isLevel: false};

test.each([
  ['one stub keeps the slope of the guess', [20, 21, 22, 23, 24, 25], 0],
  ['a stub at each end has its own slope', [-25, -24, -23, 23, 24, 25], 0.02],
])('a side that shows %s', (_, places, slope) => {
  const points = places.map((along) => ({along, arch: 0, out: 0.02 * along, weight: 1, vote: 1, edge: {}}));
  expect(settleLine(points, {offset: 0, slope: 0.02, bow: 0}, SIDE).slope).toBeCloseTo(slope, 4);
});
