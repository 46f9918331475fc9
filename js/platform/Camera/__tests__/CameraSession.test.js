import {act} from '@testing-library/react-native';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {openCamera} from '../../../../test/openCamera';
import {RETRY_LIMIT_MS} from '../phone/useCameraWatch';

const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']}));
afterEach(() => jest.useRealTimers());

describePhones('the camera session', (os) => {
  it('runs only while active and mounted', async () => {
    const {update, unmount} = await openCamera({active: false});
    expect(fakeCamera.isRunning()).toBe(false);
    await update({active: true});
    expect(fakeCamera.isRunning()).toBe(true);
    await update({active: false});
    expect(fakeCamera.isRunning()).toBe(false);
    await update({active: true});
    await unmount();
    expect(fakeCamera.isRunning()).toBe(false);
  });

  it('leaves no callback behind after fifty openings', async () => {
    const {update} = await openCamera({active: false});
    for (let opening = 0; opening < 50; opening++) {
      await update({active: true});
      expect(fakeCamera.callbacksHeld()).toBe(2);
      await update({active: false});
    }
    expect(fakeCamera.callbacksHeld()).toBe(0);
  });

  it('reports a phone with no front camera', async () => {
    fakeCamera.removeFrontCamera();
    expect((await openCamera()).errors).toEqual(['noCamera']);
  });

  it('closes when another app takes the camera, and opens when made active again', async () => {
    const {readings, errors, update} = await openCamera();
    const lastFrame = fakeCamera.holdCamera();
    await fakeCamera.interrupt();
    await lastFrame(await fakeCamera.drawScene());
    await wait(os === 'android' ? RETRY_LIMIT_MS : 0);
    expect(errors).toEqual(['busy']);
    expect(fakeCamera.isRunning()).toBe(false);
    await update({active: false});
    await update({active: true});
    readings.length = 0;
    await fakeCamera.play();
    expect(readings).toHaveLength(1);
  });

  it('reports a failed session', async () => {
    const {errors} = await openCamera();
    await fakeCamera.emitError();
    expect(errors).toEqual(['failed']);
  });

  if (os === 'android') {
    it('stays open through an error that the camera gets over', async () => {
      const {readings, errors} = await openCamera();
      await fakeCamera.interrupt();
      await wait(RETRY_LIMIT_MS - 1);
      await fakeCamera.endInterruption();
      await wait(RETRY_LIMIT_MS);
      await fakeCamera.play();
      expect(errors).toEqual([]);
      expect(readings).toHaveLength(1);
    });
  } else {
    it('takes going to the background as no error', async () => {
      const {errors} = await openCamera();
      await fakeCamera.interrupt('video-device-not-available-in-background');
      expect(errors).toEqual([]);
    });
  }
});
