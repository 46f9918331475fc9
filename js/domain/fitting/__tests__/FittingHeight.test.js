import fc from 'fast-check';
import {makePrescription} from '../../../../test/records';
import {drawFace} from '../../../sample/DrawnFace';
import {SHAPES} from '../../../sample/DrawnFrame';
import {fittingHeights, heightsProblem, tiltOf} from '../FittingHeight';
import {fittingHeightsOf, withOrderChoices} from '../KeptHeights';
import {guessBottoms, judgeMarkers} from '../LensBottoms';
import {pupilsInFrame} from '../PupilsInFrame';
import {isTooShallow} from '../ShallowFrame';

const PD = {farPdMm: 62.8, errorMm: 1};

/** The true markers of the drawn face in a frame whose fitting height is 21 mm, unless `frame` says otherwise. */
function photograph({tilt = 0, frame = true, ...face} = {}) {
  const {truth, width, height} = drawFace({gaze: 'phone', distanceMm: 330, offset: {x: 0, y: 0}, frame, ...face});
  const [[rightPupil, leftPupil], [rightBottom, leftBottom]] = [truth.pupils, truth.frame.bottoms];
  const view = {width, height, focalPx: truth.focalPx, tilt};
  return {pupils: {rightPupil, leftPupil}, bottoms: {rightBottom, leftBottom}, view, truth};
}

function measure(options, pd = PD) {
  const {pupils, bottoms, view} = photograph(options);
  return fittingHeights({...pupils, ...bottoms}, view, pd);
}

test('any frame is measured to half a millimetre, from any distance, with the phone tilted and off eye level', () => {
  const whole = (min, max) => fc.integer({min, max});
  const scene = fc.record({
    shape: fc.constantFrom(...Object.keys(SHAPES)),
    fittingHeightMm: whole(14, 30),
    distanceMm: whole(250, 450),
    pdMm: whole(56, 70),
    tilt: whole(-5, 5),
    roll: whole(-4, 4),
    y: whole(-20, 20),
  });
  fc.assert(
    fc.property(scene, ({shape, fittingHeightMm, y, ...face}) => {
      const options = {...face, pitch: face.tilt, offset: {x: 0, y}, frame: {shape, fittingHeightMm}};
      const {rightMm, leftMm} = measure(options, {...PD, farPdMm: face.pdMm});
      expect(Math.max(Math.abs(rightMm - fittingHeightMm), Math.abs(leftMm - fittingHeightMm))).toBeLessThan(0.5);
    }),
    {numRuns: 50},
  );
});

test('a raised chin takes off nearly half a millimetre a degree', () => {
  expect((measure({pitch: 4}).rightMm - measure().rightMm) / 4).toBeCloseTo(-0.45, 1);
});

test('the error is about 2 mm, and more with no sensor or a rough PD', () => {
  const errors = [measure(), measure({tilt: null}), measure({}, {...PD, errorMm: 6})].map(({errorMm}) => errorMm);
  expect(errors).toEqual([2.2, 2.9, 3]);
});

test('tilt is nothing when the phone is upright, and 90° when it lies on its back', () => {
  expect(tiltOf({x: 0, y: -9.81, z: 0})).toBeCloseTo(0);
  expect(tiltOf({x: 0, y: 0, z: -9.81})).toBeCloseTo(90);
  expect(tiltOf({x: 1, y: -9, z: 9})).toBeCloseTo(-45);
});

describe('markers', () => {
  const {pupils, bottoms, view, truth} = photograph();
  const capture = {...pupils, irisPx: truth.irisPx, photo: view, focalPx: view.focalPx, tilt: 0};
  const order = {pd: PD, lenses: {frame: null}};

  test('give no height until both lines are set, and doubtful pupils too', () => {
    expect(judgeMarkers(capture, {rightBottom: bottoms.rightBottom}, order)).toMatchObject({next: 'leftBottom'});
    expect(judgeMarkers({...capture, placedByHand: true}, bottoms, order)).toMatchObject({next: 'rightPupil'});
    expect(judgeMarkers(capture, bottoms, order).heights).toMatchObject({source: 'measured', rightMm: 21, leftMm: 21});
  });

  test('are refused where they cannot be right', () => {
    const problemWith = (edits) => judgeMarkers(capture, {...bottoms, ...edits}, order).problem;
    const {x, y} = guessBottoms(capture).leftBottom;
    expect(problemWith({leftBottom: {x, y: y + 20}})).toBe('uneven');
    expect(problemWith({leftBottom: pupils.leftPupil})).toBe('outOfRange');
    expect(problemWith({leftPupil: bottoms.leftBottom})).toBe('stray');
  });

  test('on the sample face, or scaled by its PD, stay a sample', () => {
    expect(judgeMarkers({...capture, sample: true}, bottoms, order).heights.source).toBe('sample');
    expect(judgeMarkers(capture, bottoms, {...order, pd: {...PD, sample: true}}).heights.source).toBe('sample');
  });

  test('are not put on a rim that passes for an iris', () => {
    const eyes = {pupils: truth.pupils, irisPx: 32};
    const {contours} = truth.detection.face;
    const onRim = [truth.pupils[0], {...truth.pupils[1], y: truth.pupils[1].y - 16}];
    expect(pupilsInFrame(eyes, contours)).toEqual({...pupils, irisPx: 32, placedByHand: false});
    for (const doubtful of [{...eyes, pupils: onRim}, {...eyes, irisPx: null}, {refused: 'glare'}]) {
      const {leftPupil, placedByHand} = pupilsInFrame(doubtful, contours);
      expect(placedByHand).toBe(true);
      expect(Math.abs(leftPupil.y - pupils.leftPupil.y)).toBeLessThan(4);
    }
  });
});

test('a pupil cannot be above its lens', () => {
  expect(heightsProblem({rightMm: 31, leftMm: 31}, {lensHeightMm: 30})).toBe('outOfRange');
  expect(heightsProblem({rightMm: 31, leftMm: 31}, {lensHeightMm: null})).toBeNull();
});

test('progressives need 28 mm of lens, and 14 below each pupil', () => {
  expect(isTooShallow({lensHeightMm: 27}, null)).toBe(true);
  expect(isTooShallow(null, {rightMm: 15, leftMm: 13.5})).toBe(true);
  expect(isTooShallow({lensHeightMm: 28}, {rightMm: 14, leftMm: 14})).toBe(false);
  expect(isTooShallow({lensHeightMm: null}, null)).toBe(false);
});

test('heights belong to one frame, and come back with it', () => {
  const [first, second] = [52, 54].map((lensWidthMm) => ({frame: {lensWidthMm, bridgeMm: 18}}));
  const heightsAfter = (...changes) =>
    fittingHeightsOf(
      [{fittingHeights: {rightMm: 20, leftMm: 21}}, ...changes].reduce(withOrderChoices, makePrescription()),
    );
  expect(heightsAfter()).toMatchObject({rightMm: 20});
  expect(heightsAfter(first)).toMatchObject({rightMm: 20, frameSize: '52-18'});
  expect(heightsAfter(first, second)).toBeNull();
  expect(heightsAfter(first, {frame: null})).toBeNull();
  expect(heightsAfter(first, second, first)).toMatchObject({rightMm: 20});
});
