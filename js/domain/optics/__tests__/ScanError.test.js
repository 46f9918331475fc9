import fc from 'fast-check';
import {scanErrorShare} from '../ScanError';

it("is 0.7% of the PD for a phone's selfie, and 1% for a 720p webcam", () => {
  expect(scanErrorShare({irisPx: 45})).toBeCloseTo(0.007, 3);
  expect(scanErrorShare({irisPx: 26})).toBeCloseTo(0.01, 3);
});

it('grows as the iris gets fewer pixels, and is wider for markers placed by hand', () => {
  const property = fc.property(fc.integer({min: 10, max: 300}), fc.boolean(), (irisPx, placedByHand) => {
    expect(scanErrorShare({irisPx, placedByHand})).toBeGreaterThan(scanErrorShare({irisPx: irisPx + 1, placedByHand}));
    expect(scanErrorShare({irisPx, placedByHand: true})).toBeGreaterThan(scanErrorShare({irisPx}));
  });
  fc.assert(property, {seed: 1});
});
