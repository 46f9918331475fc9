import {distanceBetween} from '../../optics/Pd';
import {createBridgeBuffers} from '../Bridge';
import {areCentresSound, doubtOf, faultsOf, widerRivalOf} from './Faults';
import {createGlassesWatch, watchForGlasses} from './Glasses';
import {fitIris, recentre} from './IrisFit';
import {createQualityBuffers, describeIris} from './IrisQuality';
import {canSearch, createSearchBuffers, searchIrises} from './IrisSearch';
import {describeLids, offsetFrom, offsetOf} from './Lids';
import {createLightBuffers, judgeLight} from './Light';
import {widthFactorOf} from './Limbus';
import {createLimbusBuffers} from './LimbusEdges';
import {createPupilBuffers, findPupil} from './Pupil';
import {causeOf, refusalBeforeSearch} from './Refusal';
import {FAULT_LIMITS, FRAMES_PER_DETAIL, MAX_FIT_ERROR, MIN_IRIS_PX} from './Tuning';

/** After this many frames that start from the last fit, one searches afresh, so a wrong fit cannot last. */
export const FRAMES_BETWEEN_SEARCHES = 44;
const CROSSINGS_PER_SIDE = {fit: 18, rough: 4};
/** A frame whose PD differs by this share from the last one's is searched afresh too. */
const MAX_CHANGE = 0.008;

/** Buffers that every frame reuses, the last fit, and the limits by which fits are judged. */
export function createEyeTracker(limits) {
  'worklet';
  return {
    limits: limits ?? FAULT_LIMITS,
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

/** The iris that a rough circle settles on, described; null when there is no limbus near it. */
function fitOne(start, tracker, image, lids, knownDetail) {
  'worklet';
  const fit = fitIris(tracker.limbus, image, lids, start);
  return fit && describeIris(tracker.quality, tracker.limbus, image, lids, fit, knownDetail);
}

/** Two described irises as a pair, with its width and its faults. Null when either is missing. */
function pairOf(first, second, lids, limits) {
  'worklet';
  if (!first || !second) {
    return null;
  }
  const described = [first, second];
  const widthFactor = widthFactorOf(described);
  const irisPx = (first.circle.radius + second.circle.radius) * widthFactor;
  const faults = faultsOf(described, lids, limits);
  // How many iris widths apart the irises are does not change as a face moves.
  const proportion = distanceBetween(first.circle, second.circle) / irisPx;
  return {described, widthFactor, irisPx, proportion, faults, doubt: doubtOf(faults)};
}

/**
 * The least doubtful pair of irises, or null. The edge of a pupil or a reflection can outscore the limbus in the search,
 * in one eye or both, so each eye's wider circle is fitted too.
 */
export function searchAndFit(tracker, image, lids, light) {
  'worklet';
  const {best, wider, widerScore} = searchIrises(tracker.search, image, lids, light.whites);
  const fitBoth = (starts) => (starts ?? []).map((start) => fitOne(start, tracker, image, lids));
  const inner = fitBoth(best);
  const likeliest = pairOf(inner[0], inner[1], lids, tracker.limits);
  // The cleaner the best pair, the higher a wider one must have scored to be worth the time of a fit.
  if (likeliest && widerScore < 1 - likeliest.doubt) {
    return likeliest;
  }
  const fits = [inner, fitBoth(wider)];
  const pairs = fits
    .flatMap(([first]) => fits.map(([, second]) => pairOf(first, second, lids, tracker.limits)))
    .filter(Boolean);
  if (pairs.length === 0) {
    return null;
  }
  const chosen = pairs.reduce((a, b) => (b.doubt < a.doubt ? b : a));
  const faults = {...chosen.faults, widerRival: widerRivalOf(chosen, pairs) / tracker.limits.widerRival};
  return {...chosen, faults, doubt: doubtOf(faults)};
}

function isUsable(pair, pupilsOnly) {
  'worklet';
  return pair !== null && (pupilsOnly ? areCentresSound(pair.faults) : pair.doubt < 1);
}

function followOrSearch(tracker, last, image, lids, light, pupilsOnly) {
  'worklet';
  if (last && tracker.framesTracked < FRAMES_BETWEEN_SEARCHES) {
    const starts = lids.eyes.map((eye, side) =>
      recentre(tracker.roughLimbus, image, lids, recall(last.places[side], eye, lids)),
    );
    // Blur that moves the PD leads to a fresh search below, which reads the detail anew.
    const knownDetails = (tracker.framesTracked + 1) % FRAMES_PER_DETAIL === 0 ? null : last.details;
    const [first, second] = starts.map((start, side) => fitOne(start, tracker, image, lids, knownDetails?.[side]));
    const tracked = pairOf(first, second, lids, tracker.limits);
    if (isUsable(tracked, pupilsOnly) && Math.abs(tracked.proportion / last.proportion - 1) < MAX_CHANGE) {
      tracker.framesTracked++;
      return tracked;
    }
  }
  tracker.framesTracked = 0;
  return searchAndFit(tracker, image, lids, light);
}

/**
 * Finds both pupils and the iris width in an upright frame, from its luma and the two lid contours. Gives
 * `{pupils, irises, irisPx, fitError, light}` with the image's left eye first, or `{refused, light}`. `fitError` is what
 * the frame's faults add to its error, as one standard deviation and a share of the PD.
 *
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
  const light = judgeLight(tracker.light, image, lids);
  const wearsGlasses =
    !options.noGlasses && watchForGlasses(tracker.glasses, image, lids, last !== null, options.withCard);
  const refused = refusalBeforeSearch(lids, light, wearsGlasses);
  if (refused) {
    return {refused, light};
  }
  const pair = followOrSearch(tracker, last, image, lids, light, options.pupilsOnly);
  if (!isUsable(pair, options.pupilsOnly)) {
    return {refused: causeOf(pair?.faults ?? {}, image, lids, light), light};
  }
  const {described, widthFactor, irisPx, proportion, doubt} = pair;
  const givesScale = doubt < 1 && irisPx >= MIN_IRIS_PX;
  if (!givesScale && !options.pupilsOnly) {
    return {refused: 'tooSmall', light};
  }
  const pupilOffsets =
    tracker.framesTracked % FRAMES_PER_DETAIL === 0
      ? described.map((iris) => findPupil(tracker.pupil, image, lids, iris))
      : last.pupilOffsets;
  const places = described.map(({circle}, side) => remember(circle, lids.eyes[side], lids));
  tracker.last = {places, pupilOffsets, details: described.map(({detail}) => detail), proportion};
  return {
    pupils: described.map(({circle}, side) => {
      const {along, down} = pupilOffsets[side];
      return offsetFrom(circle, lids, along * circle.radius, down * circle.radius);
    }),
    irises: described.map(({circle}) => ({x: circle.x, y: circle.y, radius: circle.radius * widthFactor})),
    irisPx: givesScale ? irisPx : null,
    fitError: givesScale ? MAX_FIT_ERROR * doubt ** 3 : null,
    light,
  };
}
