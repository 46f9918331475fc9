import fc from 'fast-check';

import {createEyeTracker, findEyes} from '..';
import * as edit from '../../../../../tools/bench/accuracy/edits';
import * as home from '../../../../../tools/bench/accuracy/homeEdits';
import {drawFace, IRIS_COLOURS, SKIN_COLOURS} from '../../../../sample/DrawnFace';
import {createRandom} from '../../../../../tools/face/Random';
import {renderImage} from '../../../../../tools/face/render';
import {distanceBetween, seenPdMm} from '../../../optics/Pd';
import {FRAMES_BETWEEN_SEARCHES} from '../FindEyes';

/** A strip across the eyes at the scale of a 960×1280 frame, which is quick to draw. */
const STRIP = {width: 560, height: 300, focalPx: 920, offset: {x: 0, y: 0}};

async function photograph(face = {}, camera = {}) {
  const drawing = drawFace({...STRIP, ...face});
  const {truth} = drawing;
  return {image: await renderImage(drawing, camera), contours: truth.detection.face.contours, truth};
}

const scan = ({image, contours}, tracker = createEyeTracker()) => findEyes(tracker, image, contours);
const pdOf = ({pupils, irisPx}) => seenPdMm(distanceBetween(...pupils), irisPx);
const edited = async (photo, ...edits) => edit.inTurn(...edits)(photo, createRandom(1));

function expectPdWithin(mm, found, expected) {
  expect(found.refused).toBeUndefined();
  expect(Math.abs(pdOf(found) - pdOf(expected))).toBeLessThan(mm);
}

/** Paints a soft-edged disc on each eye, `shift` iris radii toward the nose. */
function paintDiscs(photo, {level, radius, shift = 0}) {
  const {image, truth} = photo;
  const unit = truth.irisPx / 2;
  const centres = truth.pupils.map(({x, y}, side) => ({x: x + (side === 0 ? shift : -shift) * unit, y}));
  const luma = image.luma.map((value, i) => {
    const point = {x: (i % image.width) + 0.5, y: Math.floor(i / image.width) + 0.5};
    const inside = radius * unit - Math.min(...centres.map((centre) => distanceBetween(centre, point)));
    return value + (level - value) * Math.min(1, Math.max(0, 0.5 + inside / 1.5));
  });
  return {...photo, image: {...image, luma}, centres};
}

let plain;
beforeAll(async () => {
  plain = await photograph();
});

describe('measuring', () => {
  it('finds the pupils and the iris width to a fraction of a pixel', () => {
    const found = scan(plain);
    found.pupils.forEach((pupil, side) => expect(distanceBetween(pupil, plain.truth.pupils[side])).toBeLessThan(0.3));
    expect(Math.abs(found.irisPx - plain.truth.irisPx)).toBeLessThan(0.15);
    expect(found.irises[0].radius + found.irises[1].radius).toBeCloseTo(found.irisPx);
    expect(found.fitError).toBeLessThan(0.003);
  });

  it('is within 0.3 mm for any PD, distance, colouring and roll', async () => {
    const face = fc.record({
      pdMm: fc.integer({min: 46, max: 78}),
      distanceMm: fc.integer({min: 220, max: 320}),
      skin: fc.constantFrom(...SKIN_COLOURS),
      irisColour: fc.constantFrom(...IRIS_COLOURS),
      roll: fc.integer({min: -5, max: 5}),
      gaze: fc.constantFrom('far', 'phone'),
    });
    const property = fc.asyncProperty(face, async (options) => {
      const photo = await photograph(options, {blur: 0.6, noise: 2});
      expectPdWithin(0.3, scan(photo), photo.truth);
    });
    await fc.assert(property, {numRuns: 12});
  });

  it.each([
    ['mirrored', [edit.mirror()]],
    ['with an iris of 22 px', [edit.scale(0.5)]],
    ['with an iris of 110 px', [edit.scale(2.5)]],
    ['dim, noisy and compressed', [edit.brightness(0.55), edit.noise(4), edit.jpeg(75)]],
    ['lit from one side', [edit.sideLight(0.3)]],
    ['with shifted whole-pixel contours', [edit.jitterContours(0.04)]],
  ])('gives the same PD %s', async (_, edits) => {
    expectPdWithin(0.3, scan(await edited(plain, ...edits)), scan(plain));
  });

  it('does not mind where contours start, which way they run or which comes first', async () => {
    const {image, contours} = await edited(plain, edit.reorderContours());
    const found = scan({image, contours: contours.reverse()});
    expectPdWithin(0.001, found, scan(plain));
    expect(found.pupils[0].x).toBeLessThan(found.pupils[1].x);
  });

  it('reads rows that are padded beyond the width', () => {
    const {luma, width, height} = plain.image;
    const stride = width + 32;
    const padded = new Uint8Array(stride * height);
    for (let row = 0; row < height; row++) {
      padded.set(luma.subarray(row * width, (row + 1) * width), row * stride);
    }
    expectPdWithin(0.001, scan({...plain, image: {luma: padded, width, height, stride}}), scan(plain));
  });

  it("takes the limbus, not the stronger edge of a child's wide pupil in a pale iris", async () => {
    const child = await photograph({pdMm: 46, irisColour: '#c3cfd8'});
    expectPdWithin(0.3, scan(paintDiscs(child, {level: 10, radius: 0.68})), child.truth);
  });

  it('follows a pupil that is off the centre of its iris', async () => {
    const blank = paintDiscs(await photograph({irisColour: '#93a7b4'}), {level: 150, radius: 0.62});
    const photo = paintDiscs(blank, {level: 15, radius: 0.35, shift: 0.07});
    const {pupils, irises} = scan(photo);
    pupils.forEach((pupil, side) => {
      expect(distanceBetween(pupil, photo.centres[side])).toBeLessThan(0.4);
      expect(distanceBetween(pupil, irises[side])).toBeGreaterThan(1);
    });
  });

  it("keeps to the iris's centre when no pupil shows", async () => {
    const {pupils, irises} = scan(paintDiscs(await photograph({irisColour: '#2e1c14'}), {level: 30, radius: 0.7}));
    expect(pupils).toEqual(irises.map(({x, y}) => ({x, y})));
  });
});

describe('the error of a frame', () => {
  it('is wider for irises of unlike widths, which are measured by their mean', async () => {
    const found = scan(await edited(plain, home.unlikeIrises(0.07)));
    expectPdWithin(0.3, found, scan(plain));
    expect(found.fitError).toBeGreaterThan(1.5 * scan(plain).fitError);
  });

  it('is wider in a dim, soft picture', async () => {
    expect(scan(await edited(plain, home.dimAndSoft())).fitError).toBeGreaterThan(1.5 * scan(plain).fitError);
  });
});

describe('pupils alone', () => {
  const pupilsIn = ({image, contours}, tracker = createEyeTracker()) =>
    findEyes(tracker, image, contours, {pupilsOnly: true});

  it.each([
    ['blurred', [edit.blur(0.016)]],
    ['overexposed', [edit.blur(0.004), edit.brightness(2.2)]],
    ['too small', [edit.scale(0.4)]],
  ])('are found and followed, with no width, in irises that are %s', async (_, edits) => {
    const photo = await edited(plain, ...edits);
    const tracker = createEyeTracker();
    pupilsIn(photo, tracker);
    const found = pupilsIn(photo, tracker);
    const spanPx = (distanceBetween(...plain.truth.pupils) * photo.image.width) / plain.image.width;
    expect(distanceBetween(...found.pupils) / spanPx).toBeCloseTo(1, 2);
    expect(found).toMatchObject({irisPx: null, fitError: null});
    expect(tracker.framesTracked).toBe(1);
  });

  it('come with the width when the irises are good', () => {
    expect(pupilsIn(plain)).toEqual(scan(plain));
  });

  it('are not found where there are no eyes', async () => {
    expect(pupilsIn(await edited(plain, edit.moveContours(0, 0.4), edit.noise(3))).refused).toBe('noEye');
  });
});

describe('at home', () => {
  /** Paints the same patch on both eyes: `shape` takes a point's place from the pupil, in iris radii. */
  const reflect = (photo, shape, level) =>
    edit.mapPixels((value, _, x, y) => {
      const radius = photo.truth.irisPx / 2;
      return photo.truth.pupils.some((pupil) => shape((x - pupil.x) / radius, (y - pupil.y) / radius)) ? level : value;
    })(photo);

  it.each([
    ['a window at the side', [edit.brightness(0.75), home.windowAtSide(2)]],
    ["the whites in the brow's shadow", [home.browShadow(1.5)]],
    ["a phone's smoothing", [home.phoneSmoothing()]],
  ])('gives the same PD with %s', async (_, edits) => {
    expectPdWithin(0.3, scan(await edited(plain, ...edits)), scan(plain));
  });

  it.each(['#2e1c14', '#93a7b4'])(
    'measures a %s iris past a window beside the pupil, in side light',
    async (irisColour) => {
      const photo = await photograph({irisColour}, {blur: 0.6});
      const withWindow = reflect(photo, (x, y) => x > -0.75 && x < -0.3 && y > -0.5 && y < 0.3, 245);
      expectPdWithin(0.3, scan(await edited(withWindow, edit.brightness(0.75), home.windowAtSide(-2))), scan(photo));
    },
  );

  it('measures past a reflection that hides the pupil and leaves the limbus clear', () => {
    expectPdWithin(0.3, scan(paintDiscs(plain, {level: 255, radius: 0.5})), plain.truth);
  });

  it('refuses a lamp on the limbus, or stays within 1 mm', () => {
    const lamps = fc.record({
      angle: fc.integer({min: -30, max: 210}),
      reach: fc.integer({min: 70, max: 120}),
      size: fc.integer({min: 10, max: 60}),
      level: fc.integer({min: 150, max: 255}),
    });
    const property = fc.property(lamps, ({angle, reach, size, level}) => {
      const [atX, atY] = [Math.cos, Math.sin].map((of) => (reach / 100) * of((angle * Math.PI) / 180));
      const found = scan(reflect(plain, (x, y) => Math.hypot(x - atX, y - atY) < size / 100, level));
      return Boolean(found.refused) || Math.abs(pdOf(found) - pdOf(plain.truth)) < 1;
    });
    fc.assert(property, {numRuns: 40, seed: 1});
  });

  it('gives back much of the width that a soft lens takes from a dark iris', async () => {
    const photo = await photograph({irisColour: '#2e1c14'}, {blur: 1});
    expectPdWithin(1.1, scan(await edited(photo, home.softLens(0.007))), scan(photo));
  });

  it('takes off some of the width that haze adds to a dark iris', async () => {
    const photo = await edited(await photograph({irisColour: '#2e1c14'}), home.softLens(0.004));
    expectPdWithin(0.8, scan(await edited(photo, home.haze(0.3))), scan(photo));
  });
});

describe('refusing', () => {
  it.each([
    ['blur', 'a blurred face', [edit.blur(0.02)]],
    ['blur', 'a face that moved sideways', [edit.motionBlur(0.07, {x: 1, y: 0})]],
    ['blur', 'a face that moved upward', [edit.motionBlur(0.1, {x: 0, y: 1})]],
    ['dark', 'a dark room', [edit.brightness(0.12), edit.noise(6)]],
    ['glare', 'an overexposed face', [edit.blur(0.004), edit.brightness(2.2)]],
    ['haze', 'a smeared lens', [home.smearedLens(), home.haze(0.5)]],
    ['shadow', 'one eye in deep shadow', [home.eyeInShadow(14), edit.noise(4)]],
    ['tooSmall', 'an iris of 15 px', [edit.scale(0.34)]],
    ['noEye', 'contours on the cheeks', [edit.moveContours(0, 0.4)]],
    ['noEye', 'contours on the brows', [edit.moveContours(0, -0.3)]],
    ['noEye', 'contours off the image', [edit.moveContours(1, 0)]],
  ])('says %s for %s', async (reason, _, edits) => {
    expect(scan(await edited(plain, ...edits)).refused).toBe(reason);
  });

  it.each([
    ['glare', 'burnt-out whites, however crisp a dark iris looks', '#2e1c14', edit.brightness(2.2)],
    ['blur', 'a pale iris whose thin rim has faded', '#93a7b4', edit.blur(0.012)],
    ['blur', 'a pale iris that moved on a slant', '#93a7b4', edit.motionBlur(0.04, {x: 1, y: 1})],
  ])('says %s for %s', async (reason, _, irisColour, spoil) => {
    expect(scan(await edited(await photograph({irisColour}), spoil)).refused).toBe(reason);
  });

  it.each([0.65, 1])('says squint for lids that are %s shut', async (blink) => {
    expect(scan(await photograph({blink})).refused).toBe('squint');
  });

  it('says glare for a lamp across the limbus', () => {
    const {pupils, irisPx} = plain.truth;
    const lamps = {...plain, truth: {irisPx, pupils: pupils.map(({x, y}) => ({x: x + irisPx / 2, y}))}};
    expect(scan(paintDiscs(edit.brightness(0.8)(lamps), {level: 255, radius: 0.55})).refused).toBe('glare');
  });

  it('says irisMismatch for irises that differ more than any two real ones', async () => {
    expect(scan(await edited(plain, home.unlikeIrises(0.16))).refused).toBe('irisMismatch');
  });

  it.each([70, 90])('refuses an iris that a reflection of %i levels has narrowed on one side', (lift) => {
    const {pupils, irisPx} = plain.truth;
    const narrow = edit.mapPixels((value, _, x, y) => {
      const reach = distanceBetween({x: x + 0.5, y: y + 0.5}, pupils[1]) / (irisPx / 2);
      return x > pupils[1].x && reach > 0.84 && reach < 1 ? value + lift : value;
    });
    expect(scan(narrow(edit.brightness(0.7)(plain))).refused).toBeDefined();
  });

  it('refuses whatever contours lie on pure noise', async () => {
    const {image} = await edited(plain, edit.gamma(0), edit.brightness(0.5), edit.noise(40));
    const coordinate = fc.oneof(fc.double({min: -50, max: 500}), fc.constantFrom(Infinity, 0));
    const contour = fc.array(fc.record({x: coordinate, y: coordinate}), {maxLength: 16});
    const contours = fc.oneof(fc.tuple(contour, contour), fc.constant(plain.contours));
    fc.assert(fc.property(contours, (pair) => typeof scan({image, contours: pair}).refused === 'string'));
  });
});

describe('light', () => {
  it.each([
    [true, 'the darkest skin in good light', {skin: SKIN_COLOURS.at(-1), irisColour: IRIS_COLOURS[0]}],
    [true, 'a soft light on face and wall alike', {light: 0.3, width: 1000}],
    [false, 'the same face against a bright window', {light: 0.3, backgroundLight: 1.3, width: 1000}],
    [false, 'the fairest skin in a dark room', {skin: SKIN_COLOURS[0], light: 0.2}],
  ])('is acceptable (%s) for %s', async (acceptable, _, face) => {
    expect(scan(await photograph(face)).light.acceptable).toBe(acceptable);
  });
});

describe('tracking', () => {
  it('agrees with a first frame on every frame of a trembling face, without drift', async () => {
    const tracker = createEyeTracker();
    const random = createRandom(2);
    const film = edit.inTurn(edit.tremble(), edit.noise(3), edit.jitterContours(0.004));
    let mostTracked = 0;
    for (let count = 0; count < FRAMES_BETWEEN_SEARCHES + 3; count++) {
      const frame = await film(plain, random);
      expectPdWithin(0.1, scan(frame, tracker), scan(frame));
      mostTracked = Math.max(mostTracked, tracker.framesTracked);
    }
    expect(mostTracked).toBe(FRAMES_BETWEEN_SEARCHES);
  });

  it.each([
    ['another person steps in', {pdMm: 48, irisColour: '#93a7b4'}],
    ['the face jumps', {offset: {x: 8, y: 6}, distanceMm: 310, roll: 4}],
    ['the eyes turn', {gaze: 9}],
  ])('lets go of the last fit when %s', async (_, face) => {
    const tracker = createEyeTracker();
    scan(plain, tracker);
    const next = await photograph(face);
    expectPdWithin(0.1, scan(next, tracker), scan(next));
  });

  it('refuses a blink, and measures the frame after it', async () => {
    const tracker = createEyeTracker();
    scan(plain, tracker);
    const shut = await photograph({blink: 1});
    expect(scan({...shut, contours: plain.contours}, tracker).refused).toBeDefined();
    expect(scan(plain, tracker)).toEqual(scan(plain));
  });
});
