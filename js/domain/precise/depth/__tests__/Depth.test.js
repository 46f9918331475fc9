import fc from 'fast-check';
import {renderDepth} from '../../../../../tools/face/renderDepth';
import {drawFace} from '../../../../sample/DrawnFace';
import {pdFromDepth} from '../PdFromDepth';
import {createPairing} from '../Pairing';

const VIEW = {width: 960, height: 1280, focalPx: 900, offset: {x: 10, y: -10}, distanceMm: 280, pdMm: 62, irisMm: 12};
const MAP = {width: 240, height: 320};
/** Two lids, and the white of the eye between them. */
const lids = (x, y) => (Math.abs(y) < 4 ? -3.8 : y < 0 ? 0.3 : -1.6);

function measure(heightAt, changes = {}, size = MAP) {
  const view = {...VIEW, gaze: 'far', ...changes};
  return pdFromDepth(renderDepth({heightAt}, view, size), view, drawFace(view).truth, view.gaze);
}

test('depth on the lids gives the PD at any distance and gaze, whatever the cornea reads', () => {
  const views = fc.record({
    distanceMm: fc.integer({min: 200, max: 480}),
    yaw: fc.integer({min: -5, max: 5}),
    roll: fc.integer({min: -5, max: 5}),
    gaze: fc.constantFrom('far', 'phone'),
  });
  fc.assert(
    fc.property(views, fc.constantFrom(NaN, -20), (view, cornea) => {
      const heightAt = (x, y) => (Math.hypot(Math.abs(x) - 31, y) < 6 ? cornea : lids(x, y));
      expect(Math.abs(measure(heightAt, view).farPdMm - VIEW.pdMm)).toBeLessThan(0.13);
    }),
    {seed: 3, numRuns: 10},
  );
});

test.each([NaN, -15])('whites that read %d are left out', (white) => {
  const heightAt = (x, y) => (Math.abs(y) < 4 ? white : lids(x, y));
  expect(Math.abs(measure(heightAt).farPdMm - VIEW.pdMm)).toBeLessThan(0.13);
});

test.each([
  ['holes on one lower lid', (x, y) => (x < 0 && y > 0 ? NaN : lids(x, y)), MAP],
  ['a fringe over the upper lids', (x, y) => (y < 0 ? 22 : lids(x, y)), MAP],
  ['a map of another shape', lids, {width: 180, height: 320}],
])('%s gives no PD', (_, heightAt, size) => {
  expect(measure(heightAt, {}, size)).toBeNull();
});

test('a reading is paired with the map of its moment, whichever comes first', () => {
  const pairs = [];
  const pairing = createPairing(({timeMs, depth}) => pairs.push([timeMs, depth?.timeMs]));
  [0, 33, 67].forEach((timeMs) => pairing.addMap({timeMs}));
  pairing.addReading({timeMs: 34});
  pairing.addReading({timeMs: 100});
  pairing.addMap({timeMs: 101});
  pairing.addReading({timeMs: 133});
  pairing.addMap({timeMs: 167});
  pairing.addReading({timeMs: 167});
  expect(pairs).toEqual([
    [34, 33],
    [100, 101],
    [133, undefined],
    [167, 167],
  ]);
});
