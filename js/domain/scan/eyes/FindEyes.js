import {distanceBetween} from '../../optics/Pd';
import {createBridgeBuffers} from '../Bridge';
import {createGlassesWatch, watchForGlasses} from './Glasses';
import {fitIris, recentre} from './IrisFit';
import {createQualityBuffers, describeIris} from './IrisQuality';
import {canSearch, createSearchBuffers, searchIrises} from './IrisSearch';
import {describeLids, divergenceOf, offsetFrom, offsetOf} from './Lids';
import {createLightBuffers, judgeLight, whiteLevel} from './Light';
import {createLimbusBuffers} from './LimbusEdges';
import {createPupilBuffers, findPupil} from './Pupil';
import {causeOfPoorEdges, judgeIrises, refusalBeforeSearch, sitInLids} from './Verdict';

/** After this many frames that start from the last fit, one searches afresh, so a wrong fit cannot last. */
export const FRAMES_BETWEEN_SEARCHES = 44;
/** A pupil hardly moves within its iris, so it and the detail round it are read once in this many tracked frames. */
const FRAMES_PER_PUPIL = 3;
const CROSSINGS_PER_SIDE = {fit: 18, rough: 4};
/** A frame whose PD differs by this share from the last one's is searched afresh too. */
const MOST_CHANGE = 0.008;

/** A fit this many times as wide as another has found another edge. */
const ANOTHER_CIRCLE = 1.08;

/** Where the strongest circle was refused, another needs this confidence: a second try is a second chance to be wrong. */
const CONVINCING = 0.4;
/** Its irises must also lie as far apart as the contours do, to this share: one that has slid off its limbus does not. */
const CONVINCING_DIVERGENCE = 0.05;

/** Buffers that every frame reuses, and the last fit. */
export function createEyeTracker() {
  'worklet';
  return {
    light: createLightBuffers(),
    search: createSearchBuffers(),
    limbus: createLimbusBuffers(CROSSINGS_PER_SIDE.fit),
    roughLimbus: createLimbusBuffers(CROSSINGS_PER_SIDE.rough),
    quality: createQualityBuffers(),
    pupil: createPupilBuffers(),
    bridge: createBridgeBuffers(),
    glasses: createGlassesWatch(),
    last: null,
    framesTracked: 0,
  };
}

/** An iris is remembered by its place in the eye, in spans, so that it follows a face that moves, turns or nears. */
function remember(iris, eye, lids) {
  'worklet';
  const {along, down} = offsetOf(iris, eye, lids);
  return {along: along / lids.span, down: down / lids.span, radius: iris.radius / lids.span};
}

function recall(place, eye, lids) {
  'worklet';
  const {x, y} = offsetFrom(eye, lids, place.along * lids.span, place.down * lids.span);
  return {x, y, radius: place.radius * lids.span};
}

/** How many iris widths apart the irises are, which does not change as a face moves. */
function proportionOf({irises, irisPx}) {
  'worklet';
  return distanceBetween(irises[0], irises[1]) / irisPx;
}

function measureFrom(starts, tracker, image, lids, light, knownDetails) {
  'worklet';
  const irises = [];
  for (let side = 0; side < 2; side++) {
    const fit = fitIris(tracker.limbus, image, lids, starts[side]);
    if (!fit) {
      return {refused: causeOfPoorEdges(lids, light)};
    }
    irises.push(describeIris(tracker.quality, tracker.limbus, image, lids, fit, knownDetails?.[side]));
  }
  const {refused, irisPx, confidence, fitError} = judgeIrises(irises, lids, light);
  if (refused) {
    return {refused, described: irises};
  }
  const widthFactor = irisPx / (irises[0].circle.radius + irises[1].circle.radius);
  return {
    described: irises,
    irises: irises.map(({circle}) => ({x: circle.x, y: circle.y, radius: circle.radius * widthFactor})),
    irisPx,
    confidence,
    fitError,
  };
}

/** Whether one iris is both wider and cleaner than a pair, which is then likely to lie inside the true ones. */
function outdoes(iris, pair) {
  'worklet';
  const [first, second] = pair;
  return (
    2 * iris.circle.radius > ANOTHER_CIRCLE * (first.circle.radius + second.circle.radius) &&
    iris.scatter < Math.max(first.scatter, second.scatter) &&
    iris.error < Math.max(first.error, second.error)
  );
}

function convinces({confidence, irises}, lids) {
  'worklet';
  return confidence > CONVINCING && divergenceOf(irises[0], irises[1], lids) < CONVINCING_DIVERGENCE;
}

/** The edge of a pupil or a reflection can pass for a limbus, but nothing round the limbus can: so a wider circle wins. */
function measureAfresh(tracker, image, lids, whites, light) {
  'worklet';
  const {best, wider, narrower} = searchIrises(tracker.search, image, lids, whites);
  const measure = (starts) =>
    starts ? measureFrom(starts, tracker, image, lids, light) : {refused: causeOfPoorEdges(lids, light)};
  const result = measure(best);
  const outer = measure(wider);
  if (result.irises ? outer.irisPx > ANOTHER_CIRCLE * result.irisPx : convinces(outer, lids)) {
    return outer;
  }
  if (result.irises && outer.described?.some((iris) => outdoes(iris, result.described))) {
    return outer.refused ? outer : result;
  }
  const inner = result.irises ? result : measure(narrower);
  return convinces(inner, lids) ? inner : result;
}

function followOrSearch(tracker, last, image, lids, whites, light) {
  'worklet';
  if (last && tracker.framesTracked < FRAMES_BETWEEN_SEARCHES) {
    const starts = lids.eyes.map((eye, side) =>
      recentre(tracker.roughLimbus, image, lids, recall(last.places[side], eye, lids)),
    );
    // Blur that moves the PD leads to a fresh search below, which reads the detail anew.
    const knownDetails = (tracker.framesTracked + 1) % FRAMES_PER_PUPIL === 0 ? null : last.details;
    const tracked = measureFrom(starts, tracker, image, lids, light, knownDetails);
    if (tracked.irises && Math.abs(proportionOf(tracked) / last.proportion - 1) < MOST_CHANGE) {
      tracker.framesTracked++;
      return tracked;
    }
  }
  tracker.framesTracked = 0;
  return measureAfresh(tracker, image, lids, whites, light);
}

/**
 * Finds both pupils and the iris width in an upright frame, from its luma and the two lid contours. Gives
 * `{pupils, irises, irisPx, confidence, light}` with the image's left eye first, or `{refused, light}`.
 * `noGlasses` takes the person's word that they wear none; `withCard` says that a card may lie on their brows.
 * With `pupilsOnly`, irises too doubtful to give a scale still give pupils, and `irisPx` and `fitError` are then null.
 */
export function findEyes(tracker, image, contours, options = {}) {
  'worklet';
  const {last} = tracker;
  tracker.last = null;

  const lids = describeLids(contours);
  if (!lids.eyes.every((eye) => canSearch(image, lids, eye))) {
    // With no eyes to judge the light at, more light would not help.
    return {refused: 'noEye', light: {acceptable: true, level: 0}};
  }
  const whites = lids.eyes.map((eye) => whiteLevel(tracker.light, image, lids, eye));
  const light = judgeLight(image, whites);
  const wearsGlasses =
    !options.noGlasses && watchForGlasses(tracker.glasses, image, lids, last !== null, options.withCard);
  const refused = refusalBeforeSearch(lids, light, wearsGlasses);
  if (refused) {
    return {refused, light};
  }
  const result = followOrSearch(tracker, last, image, lids, whites, light);
  if (result.refused && !(options.pupilsOnly && result.described && sitInLids(result.described, lids))) {
    return {refused: result.refused, light};
  }
  const {described, irises = described.map(({circle}) => circle), irisPx = null, fitError = null, confidence} = result;
  const pupilOffsets =
    tracker.framesTracked % FRAMES_PER_PUPIL === 0
      ? described.map((iris) => findPupil(tracker.pupil, image, lids, iris))
      : last.pupilOffsets;
  const places = described.map(({circle}, side) => remember(circle, lids.eyes[side], lids));
  const details = described.map(({detail}) => detail);
  tracker.last = {places, pupilOffsets, details, proportion: proportionOf({irises, irisPx})};
  const pupils = described.map(({circle}, side) => {
    const {along, down} = pupilOffsets[side];
    return offsetFrom(circle, lids, along * circle.radius, down * circle.radius);
  });
  return {pupils, irises, irisPx, fitError, confidence, light};
}
