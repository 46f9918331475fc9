import {scheduleOnRN} from 'react-native-worklets';
import {Frame} from '../../../../test/camera/Frame';
import {createWorkletThread, isWorklet} from '../../../../test/camera/WorkletThread';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {SEARCH_FRAMES} from '../../../domain/precise/card';
import {createEyeTracker} from '../../../domain/scan/eyes';
import {readFrame} from '../../../domain/scan/ReadFrame';
import {createFrameWorklet} from '../phone/FrameWorklet';

const OUTPUT = {options: {pixelFormat: 'yuv', enablePhysicalBufferRotation: true}, mirrorMode: 'off'};

/** Everything that a worklet captures, at any depth, as [path, value]. */
function captured(value, path) {
  if (isWorklet(value)) {
    const inside = (value.__closure ?? []).flatMap((item, index) =>
      captured(item, `${path} > ${value.name}[${index}]`),
    );
    return [[path, value], ...inside];
  }
  if (Array.isArray(value) || value?.constructor === Object) {
    return Object.entries(value).flatMap(([key, item]) => captured(item, `${path}.${key}`));
  }
  return [[path, value]];
}

describePhones('the frame worklet', () => {
  it('captures only worklets, and nothing before it was defined', () => {
    const receive = () => {};
    const values = captured(createFrameWorklet({withPhotos: true, withCard: true, receive}), 'onFrame');
    // `receive` is only handed back to its own thread, and `scheduleOnRN` is a worklet in the library's phone build.
    const isStray = (value) =>
      typeof value === 'function' && !isWorklet(value) && ![receive, scheduleOnRN].includes(value);
    expect(values.filter(([, value]) => value === undefined || isStray(value)).map(([path]) => path)).toEqual([]);
    expect(values.map(([, value]) => value)).toContain(readFrame);
  });

  it.each([
    ['a face', {}],
    ['a blink', {blink: true}],
    ['a dark room', {light: 0.15}],
    ['a card', {card: true, distanceMm: 450, width: 1440, height: 1920}],
  ])('reads %s from its serialised code exactly as the scan does in place', async (_, options) => {
    const scene = await fakeCamera.drawScene(options);
    const readings = [];
    const worklet = createFrameWorklet({
      withPhotos: false,
      withCard: true,
      receive: (outcome) => readings.push(outcome.fault ?? outcome.reading),
    });
    const onCameraThread = createWorkletThread().receive(worklet);
    const tracker = createEyeTracker();
    for (let index = 0; index <= SEARCH_FRAMES; index++) {
      onCameraThread(new Frame(scene, OUTPUT));
      await Promise.resolve();
      const inPlace = readFrame(tracker, scene.image, scene.detection, {timeMs: expect.any(Number), withCard: true});
      expect(readings[index]).toEqual(inPlace);
    }
  });
});

it('the fake camera thread refuses to call a plain function', () => {
  const plain = () => 1;
  const worklet = () => {
    'worklet';
    return plain();
  };
  expect(createWorkletThread().receive(worklet)).toThrow('plain, which is not a worklet');
});
