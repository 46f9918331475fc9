import {HEADSETS, headsetSetting} from '../Headsets';

test.each([
  ['quest2', 58, 1.5, {best: 1, from: 1, to: 1, fits: true}],
  ['quest2', 61.2, 1, {best: 1, from: 1, to: 2, fits: true}],
  ['quest2', 63.6, 1.5, {best: 2, from: 2, to: 2, fits: true}],
  ['quest2', 66.6, 1.5, {best: 3, from: 2, to: 3, fits: true}],
  ['quest2', 50, 1, {best: 1, from: 1, to: 1, fits: false}],
  ['quest3', 62.8, 4.5, {best: 63, from: 58, to: 68, fits: true}],
  ['quest3', 55, 1, {best: 58, from: 58, to: 58, fits: true}],
  ['index', 72, 1, {best: 70, from: 70, to: 70, fits: false}],
  ['pico4', 60, 3, {best: 62, from: 62, to: 63, fits: false}],
  ['quest2', 63, 6.4, {best: 2, from: 1, to: 3, spansAll: true, fits: true}],
  ['quest3', 64, 6.4, {best: 64, from: 58, to: 70, spansAll: true, fits: true}],
])('%s, for %p ± %p mm', (id, farPdMm, errorMm, setting) => {
  expect(headsetSetting(HEADSETS[id], farPdMm, errorMm)).toEqual({spansAll: false, ...setting});
});
