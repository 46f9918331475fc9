import fc from 'fast-check';
import {chromaPlanes, frameRegion, lumaImage} from '../browser/FramePixels';
import {detectionOfMeshes} from '../browser/MeshDetection';

const WIDTH = 900;
const HEIGHT = 1200;
const LEFT_LID = [33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7];
const RIGHT_LID = [362, 398, 384, 385, 386, 387, 388, 466, 263, 249, 390, 373, 374, 380, 381, 382];

const turn = (a, b, degrees) => {
  const angle = (degrees * Math.PI) / 180;
  return [a * Math.cos(angle) - b * Math.sin(angle), a * Math.sin(angle) + b * Math.cos(angle)];
};

/** A flat face of 500 px, in MediaPipe's terms: shares of the frame, with z growing away from the camera. */
function meshOf({yaw = 0, roll = 0, pitch = 0, opening = 0.33, scale = 1} = {}) {
  const places = {10: [0, -300], 152: [0, 300], 234: [-250, 0], 454: [250, 0], 168: [0, -60], 5: [0, 40]};
  [LEFT_LID, RIGHT_LID].forEach((lid, side) =>
    lid.forEach((index, step) => {
      const [x, y] = turn(-50, 0, step * 22.5);
      places[index] = [x + (side ? 110 : -110), y * opening - 50];
    }),
  );
  return Array.from({length: 478}, (_, index) => {
    if (index >= 468) {
      return {x: NaN, y: NaN, z: NaN};
    }
    const [flatX, flatY] = (places[index] ?? [0, 0]).map((value) => value * scale);
    const [turnedX, yawDepth] = turn(flatX, 0, yaw);
    const [turnedY, pitchDepth] = turn(flatY, 0, -pitch);
    const [x, y] = turn(turnedX, turnedY, -roll);
    return {x: 0.5 + x / WIDTH, y: 0.5 + y / HEIGHT, z: (yawDepth + pitchDepth) / WIDTH};
  });
}

const faceOf = (options) => detectionOfMeshes([meshOf(options)], WIDTH, HEIGHT).face;

describe('detectionOfMeshes', () => {
  it("gives only what a phone's detector gives, in pixels, reading no iris point", () => {
    const face = faceOf();
    expect(Object.keys(face).sort()).toEqual(['bounds', 'contours', 'eyesOpen', 'noseBridge', 'pitch', 'roll', 'yaw']);
    expect(face.bounds.width).toBeCloseTo(500);
    expect(face.contours.map((lid) => [lid.length, Math.round(lid[0].x)])).toEqual([
      [16, 290],
      [16, 510],
    ]);
    expect(face.noseBridge.map(({y}) => Math.round(y))).toEqual([540, 640]);
  });

  it.each(['yaw', 'roll', 'pitch'])('recovers %s on a frame that is not square', (angle) => {
    fc.assert(
      fc.property(fc.integer({min: -40, max: 40}), (degrees) => {
        expect(faceOf({[angle]: degrees})[angle]).toBeCloseTo(degrees);
      }),
    );
  });

  it('reads narrow eyes as open and a blink as shut', () => {
    expect(Math.min(...faceOf({opening: 0.21}).eyesOpen)).toBeGreaterThan(0.8);
    expect(Math.max(...faceOf({opening: 0.1}).eyesOpen)).toBeLessThan(0.2);
  });

  it('counts every face and describes the largest', () => {
    const {faceCount, face} = detectionOfMeshes([meshOf({scale: 0.4}), meshOf()], WIDTH, HEIGHT);
    expect(faceCount).toBe(2);
    expect(face.bounds.width).toBeCloseTo(500);
    expect(detectionOfMeshes([], WIDTH, HEIGHT)).toEqual({faceCount: 0, face: null});
  });
});

it.each([
  [1920, 1080, {x: 555, width: 810, height: 1080}],
  [1000, 1000, {x: 125, width: 750, height: 1000}],
  [1080, 1920, {x: 0, width: 1080, height: 1920}],
])('takes the frame out of a %i x %i picture', (width, height, region) => {
  expect(frameRegion(width, height)).toEqual(region);
});

it('weighs colours as a luma plane does', () => {
  const data = [255, 0, 0, 255, 0, 255, 0, 255, 0, 0, 255, 255, 255, 255, 255, 255];
  expect(lumaImage({data, width: 2, height: 2})).toEqual({
    luma: Uint8Array.of(76, 150, 29, 255),
    width: 2,
    height: 2,
    stride: 2,
  });
});

it('gives each 2×2 block the Cb and Cr of a chroma plane, also at an odd edge', () => {
  const [red, blue] = [
    [255, 0, 0, 255],
    [0, 0, 255, 255],
  ];
  const {cb, cr, step} = chromaPlanes({data: [red, red, blue, red, red, blue].flat(), width: 3, height: 2});
  expect([cb[0], cr[0], cb[step], cr[step]]).toEqual([85, 255, 255, 107]);
});
