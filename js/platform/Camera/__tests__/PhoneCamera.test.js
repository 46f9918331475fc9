import {screen} from '@testing-library/react-native';
import {exists} from '@dr.pogodin/react-native-fs';
import {Images} from 'react-native-nitro-image';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {SEARCH_FRAMES} from '../../../domain/precise/card';
import {distanceBetween, seenPdMm} from '../../../domain/optics/Pd';
import {openCamera} from '../../../../test/openCamera';

async function readOne(scene, props) {
  const {readings, errors} = await openCamera(props);
  const {truth} = await fakeCamera.play(scene);
  expect(errors).toEqual([]);
  return {...readings[0], truth};
}

async function sceneWithFace(changes, options) {
  const scene = await fakeCamera.drawScene(options);
  return {...scene, detection: {faceCount: 1, face: {...scene.detection.face, ...changes}}};
}

describePhones('reading frames', (os) => {
  let log;
  beforeEach(() => {
    log = jest.spyOn(console, 'info').mockImplementation(() => {});
  });
  afterEach(() => {
    log.mockRestore();
    expect(fakeCamera.undisposed().frames).toBe(0);
  });

  it('measures the drawn face through padded rows', async () => {
    const {eyes, truth, width, height, faceCount} = await readOne({});
    expect({width, height, faceCount}).toEqual({width: 960, height: 1280, faceCount: 1});
    expect(distanceBetween(eyes.pupils[0], truth.pupils[0])).toBeLessThan(1.5);
    expect(distanceBetween(eyes.pupils[1], truth.pupils[1])).toBeLessThan(1.5);
    expect(Math.abs(seenPdMm(distanceBetween(...eyes.pupils), eyes.irisPx) - 62.8)).toBeLessThan(0.5);
  });

  it.each([false, true])('keeps the right eye right (eye labels swapped: %s)', async (swapsEyeLabels) => {
    const {eyes, noseBridge} = await readOne(await sceneWithFace({swapsEyeLabels}, {rightPdMm: 30, leftPdMm: 33}));
    const [right, left] = eyes.pupils.map(({x}) => seenPdMm(Math.abs(x - noseBridge.x), eyes.irisPx));
    expect(Math.abs(right - 30)).toBeLessThan(0.5);
    expect(Math.abs(left - 33)).toBeLessThan(0.5);
  });

  it('passes on the angles and the less open eye', async () => {
    const {face} = await readOne(await sceneWithFace({yaw: 12, roll: -7, pitch: 3, eyesOpen: [0.9, 0.4]}));
    expect(face).toMatchObject({yaw: 12, roll: -7, pitch: 3, eyesOpen: 0.4});
  });

  it('counts time in milliseconds', async () => {
    const {readings} = await openCamera();
    await fakeCamera.play({}, {frames: 2, gapMs: 80});
    expect(readings[1].timeMs - readings[0].timeMs).toBeCloseTo(80);
  });

  it("uses the lens's focal length where the phone gives it", async () => {
    const {focalPx} = await readOne({focalPx: 1000});
    expect(focalPx).toBeCloseTo(os === 'ios' ? 1000 : 0.72 * 1280);
  });

  it.each([
    ['no contours', null],
    ['an empty contour', [[], []]],
  ])('scans nothing of a face with %s', async (_, contours) => {
    const scene = await sceneWithFace({contours, eyesOpen: null, noseBridge: null});
    expect(await readOne(scene, {withPhotos: true})).toMatchObject({
      faceCount: 1,
      face: {contours: null, eyesOpen: null},
      noseBridge: null,
      eyes: null,
    });
    expect(fakeCamera.undisposed().images).toBe(0);
  });

  it('reports an empty frame', async () => {
    const scene = {...(await fakeCamera.drawScene()), detection: {faceCount: 0, face: null}};
    expect(await readOne(scene)).toMatchObject({faceCount: 0, face: null, eyes: null});
  });

  it('reports a face too far away for contours', async () => {
    const {face} = await readOne(await sceneWithFace({bounds: {x: 400, y: 500, width: 96, height: 120}}));
    expect(face).toMatchObject({widthShare: 0.1, contours: null});
  });

  it('counts a second, smaller face, which contours hide', async () => {
    expect(await readOne({secondFace: true})).toMatchObject({faceCount: 2, eyes: null});
  });

  it('runs the detectors four times in three frames of one face', async () => {
    await openCamera();
    await fakeCamera.play({}, {frames: 9});
    expect(fakeCamera.detectorPasses()).toBe(12);
  });

  it.each([1, 2, 3])('sees a face that joins after %i frames within three, and until it leaves', async (frames) => {
    const {readings} = await openCamera();
    await fakeCamera.play({}, {frames});
    await fakeCamera.play({secondFace: true}, {frames: 7});
    await fakeCamera.play({});
    expect(readings.slice(frames + 2).map(({faceCount}) => faceCount)).toEqual([2, 2, 2, 2, 2, 1]);
  });

  it('finds the card only when asked to, and the nose bridge either way', async () => {
    const {readings, update} = await openCamera();
    const {truth} = await fakeCamera.play({card: true, distanceMm: 450, width: 1440, height: 1920});
    await update({withCard: true});
    await fakeCamera.play({card: true, distanceMm: 450, width: 1440, height: 1920}, {frames: SEARCH_FRAMES});
    expect(readings[0].card).toBeNull();
    expect(readings.at(-1).card.widthPx / truth.card.widthPx).toBeCloseTo(1, 2);
    expect(readings[0].noseBridge).not.toBeNull();
    expect(readings[1].noseBridge).not.toBeNull();
  });

  it.each([1, 2])('sees a card as bright as the skin, with chroma samples %i bytes apart', async (chromaStep) => {
    const {readings} = await openCamera({withCard: true});
    const card = {colour: '#58d060', patterns: [], shadow: {x: 0, y: 0, opacity: 0}};
    const scene = await fakeCamera.drawScene({card, skin: '#c99572', distanceMm: 300});
    await fakeCamera.play({...scene, chromaStep}, {frames: SEARCH_FRAMES});
    expect(readings.at(-1).card.widthPx / scene.truth.card.widthPx).toBeCloseTo(1, 2);
  });

  it.each([
    {orientation: 'left'},
    {orientation: 'right'},
    {orientation: 'down'},
    {isMirrored: true},
    {image: {luma: new Uint8Array(12), width: 4, height: 3, stride: 4}},
  ])('refuses a frame that is not upright and unmirrored (%#)', async (changes) => {
    const {readings, errors} = await openCamera();
    await fakeCamera.play({...(await fakeCamera.drawScene()), ...changes}, {frames: 3});
    expect({readings, errors}).toEqual({readings: [], errors: ['notUpright']});
  });

  it('disposes the frame and reports when the detector throws', async () => {
    const {errors} = await openCamera();
    await fakeCamera.play({...(await fakeCamera.drawScene()), detectorError: new Error('ML Kit failed')});
    expect(errors).toEqual(['failed']);
    expect(log).toHaveBeenCalledWith('Camera failed: ML Kit failed');
  });

  it("shows the frame's facts in a development build", async () => {
    await readOne(await sceneWithFace({yaw: 2.5}));
    expect(screen.getByTestId('camera.debug', {includeHiddenElements: true})).toHaveTextContent(
      /960x1280 up unmirrored.*scan \d+ ms.*yaw 2\.5/s,
    );
  });
});

describePhones('photos', () => {
  it('holds none unless asked', async () => {
    expect((await readOne({})).photo).toBeUndefined();
    expect(fakeCamera.undisposed().images).toBe(0);
  });

  it('saves the measured frame as a temporary JPEG, even if released meanwhile', async () => {
    const {photo} = await readOne({}, {withPhotos: true});
    const saving = photo.save();
    photo.release();
    expect(fakeCamera.undisposed().images).toBe(1);
    const {uri, ...size} = await saving;
    expect(size).toEqual({width: 960, height: 1280});
    expect(uri).toMatch(/^file:\/\/\/.*\.jpg$/);
    expect(await exists(uri.replace('file://', ''))).toBe(true);
    expect(fakeCamera.undisposed().images).toBe(0);
  });

  it('cannot be saved once released, and can be released twice', async () => {
    const {photo} = await readOne({}, {withPhotos: true});
    photo.release();
    photo.release();
    await expect(photo.save()).rejects.toThrow('released');
  });

  it("keeps a card's picture off the disk", async () => {
    const {photo} = await readOne({}, {withPhotos: true, withCard: true});
    const pixel = Images.createBlankImage(1, 1);
    const writes = ['saveToFileAsync', 'saveToTemporaryFileAsync'].map((name) =>
      jest.spyOn(Object.getPrototypeOf(pixel), name),
    );
    expect((await photo.save()).uri).toMatch(/^data:image\/jpeg;base64,.+/);
    for (const write of writes) {
      expect(write).not.toHaveBeenCalled();
      write.mockRestore();
    }
  });

  it('disposes a photo that arrives after the screen has gone', async () => {
    const {readings, unmount} = await openCamera({withPhotos: true});
    const lateFrame = fakeCamera.holdCamera();
    await unmount();
    await lateFrame(await fakeCamera.drawScene());
    expect(readings).toEqual([]);
    expect(fakeCamera.undisposed()).toEqual({frames: 0, images: 0});
  });

  it('disposes a photo that arrives after the burst has ended', async () => {
    const {readings, update} = await openCamera({withPhotos: true});
    const lateFrame = fakeCamera.holdCamera();
    await update({withPhotos: false});
    await lateFrame(await fakeCamera.drawScene());
    expect(readings[0].photo).toBeUndefined();
    expect(fakeCamera.undisposed()).toEqual({frames: 0, images: 0});
  });
});
