import {createRandom} from '../../../../../tools/face/Random';
import {steadyEyes} from '../SteadyEyes';

const eyesAt = (x, y, span, drop = 0) => [
  {x: x - span / 2, y: y - drop / 2},
  {x: x + span / 2, y: y + drop / 2},
];

test('takes most of the wobble out of the line between the eyes, and never moves its middle', () => {
  const random = createRandom(3);
  const squares = {given: 0, steadied: 0};
  let last;
  for (let frame = 0; frame < 200; frame++) {
    const [x, y, drop] = [random.between(300, 500), random.between(400, 600), random.normal(0, 2)];
    last = steadyEyes(eyesAt(x, y, random.normal(200, 2), drop), last);
    expect((last[0].x + last[1].x) / 2).toBeCloseTo(x);
    expect((last[0].y + last[1].y) / 2).toBeCloseTo(y);
    squares.given += drop ** 2;
    squares.steadied += (last[1].y - last[0].y) ** 2;
  }
  expect(Math.sqrt(squares.steadied / squares.given)).toBeLessThan(0.5);
});

test.each([
  ['the first frame', undefined],
  ['a tilt of the head', eyesAt(400, 500, 200, 30)],
  ['a stretch of the arm', eyesAt(400, 500, 240)],
  ['eyes that last lay on one point', eyesAt(400, 500, 0)],
])('believes the detector at once after %s', (_, last) => {
  expect(steadyEyes(eyesAt(400, 500, 200), last)).toEqual(eyesAt(400, 500, 200));
});
