import {fakeCamera} from '../../../../test/fakeCamera';
import {fakeDepth} from '../../../../test/fakeDepth';
import {openCamera} from '../../../../test/openCamera';
import {focalLengthsAgree} from '../../../domain/precise/depth/FocalCheck';
import {DepthCameraView} from '..';

const FOCAL_PX = 1000;

async function playWithDepthFocal(ratio) {
  const camera = await openCamera({}, DepthCameraView);
  await fakeDepth.play({focalPx: FOCAL_PX}, {frames: 2, focalShare: (ratio * FOCAL_PX) / 1280});
  return camera;
}

beforeEach(() => fakeDepth.fit());

test.each([0.985, 1.015])("depth with %f times the colour frame's focal length is used", async (ratio) => {
  const {readings, errors} = await playWithDepthFocal(ratio);
  expect(errors).toEqual([]);
  expect(readings.map(({depth}) => Boolean(depth))).toEqual([true, true]);
});

test.each([0.75, 0.975, 1.025])("depth with %f times the colour frame's focal length is a failure", async (ratio) => {
  expect(await playWithDepthFocal(ratio)).toMatchObject({readings: [], errors: ['failed']});
});

test('a focal length that was only assumed vouches for no depth', () => {
  expect(focalLengthsAgree({depth: {focalShare: 0.72}, height: 1000, focalPx: 720})).toBe(false);
});

test('closing leaves no callback behind, nor the photo of a reading that waited for its depth', async () => {
  const {unmount} = await openCamera({withPhotos: true}, DepthCameraView);
  await fakeDepth.play({}, {frames: 1, lagMs: 100});
  expect(fakeCamera.undisposed().images).toBe(1);
  await unmount();
  expect(fakeCamera.undisposed().images).toBe(0);
  expect(fakeCamera.callbacksHeld()).toBe(0);
});
