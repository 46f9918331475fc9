import {offsetFrom} from './Lids';
import {createBuffer, isInside, sampleLine} from '../Sampling';

// A frame shows as a fine, unbroken line, dark or bright, where skin has at most a soft crease. Such a line is looked
// for in strips of parallel crossings. Places are in spans from the point between the eyes, as [along, down].
const SAMPLE = 0.01;
const BRIDGE = {first: [-0.105, -0.25], next: [0.0175, 0], crossings: 13, heading: [0, 1], samples: 46, slant: 1};
/** A card on the brows reaches into the top of that strip. */
const BRIDGE_BELOW_CARD = {...BRIDGE, first: [-0.105, -0.11], samples: 32};
/** The inner rims and nose pads, down each side of the nose. */
const LEFT_RIM = {first: [-0.04, 0], next: [0, 0.025], crossings: 11, heading: [-1, 0], samples: 26, slant: 2};
const RIGHT_RIM = {...LEFT_RIM, first: [0.04, 0], heading: [1, 0]};
const REACH = 0.42;

/** Added to brightness before dividing by it, so that noise in a shadow is not taken for contrast. */
const SHADOW = 40;
/** Added to every contrast, so that one gap in a line does not undo it. */
const FLOOR = 0.015;
/** What a line keeps of its strength when it moves by 0, 1 or 2 samples from one crossing to the next. */
const STRAIGHTNESS = [1, 0.96, 0.9];

const RIM_WEIGHT = 0.45;
/** Between the strongest of the bare faces in docs/accuracy.md and the faintest rimless glasses. */
const THRESHOLD = -0.5;
/** A card's edge or a finger can pass for a bridge, so beside a card the rims must show too. */
const RIM_THRESHOLD = -1;

const FRAMES_BETWEEN_CHECKS = 10;
/** One check moves the running evidence this far toward its own, which is capped so that no check rules for long. */
const NEWEST_SHARE = 0.35;
const MOST_EVIDENCE = 0.6;
/** Once seen, glasses are believed until the evidence is this far against them. */
const STICKINESS = 0.1;

export function createGlassesWatch() {
  'worklet';
  return {
    line: createBuffer(BRIDGE.samples),
    paths: [createBuffer(BRIDGE.samples), createBuffer(BRIDGE.samples)],
    evidence: null,
    framesUnchecked: 0,
    seen: false,
  };
}

/**
 * The log of the contrast along the strongest line through a strip, less half of that of the whole strip, which
 * discounts stubble, freckles and noise. A line's contrast is a geometric mean, so it must show on nearly every crossing.
 */
function lineStrength(watch, image, lids, middle, strip) {
  'worklet';
  const {line, paths} = watch;
  const {first, next, crossings, heading, samples, slant} = strip;
  const {span} = lids;
  const step = offsetFrom({x: 0, y: 0}, lids, heading[0] * SAMPLE * span, heading[1] * SAMPLE * span);
  const end = samples - 2;
  const near = STRAIGHTNESS[1];
  const far = slant > 1 ? STRAIGHTNESS[2] : 0;
  const shadow = SHADOW;
  const floor = FLOOR;
  paths[0].fill(0).fill(1, 2, end);
  paths[1].fill(0);
  let texture = 0;
  for (let i = 0; i < crossings; i++) {
    const {x, y} = offsetFrom(middle, lids, (first[0] + i * next[0]) * span, (first[1] + i * next[1]) * span);
    sampleLine(image, x, y, step.x, step.y, samples, line, 0);
    const before = paths[i % 2];
    const after = paths[1 - (i % 2)];
    let all = 1;
    for (let j = 2; j < end; j++) {
      const bend = 2 * line[j] - line[j - 2] - line[j + 2];
      const contrast = (bend < 0 ? -bend : bend) / (line[j - 1] + line[j + 1] + shadow) + floor;
      const byOne = near * (before[j - 1] > before[j + 1] ? before[j - 1] : before[j + 1]);
      const byTwo = far * (before[j - 2] > before[j + 2] ? before[j - 2] : before[j + 2]);
      const moved = byOne > byTwo ? byOne : byTwo;
      after[j] = contrast * (moved > before[j] ? moved : before[j]);
      all *= contrast;
    }
    texture += Math.log(all) / (end - 2);
  }
  return (Math.log(Math.max(...paths[crossings % 2])) - texture / 2) / crossings;
}

/** Above 0 when one frame shows glasses, and below when it shows a bare nose. */
export function glassesEvidence(watch, image, lids, withCard) {
  'worklet';
  const middle = offsetFrom(lids.eyes[0], lids, lids.span / 2, 0);
  if (!isInside(image, middle.x, middle.y, REACH * lids.span, REACH * lids.span)) {
    return -MOST_EVIDENCE;
  }
  const bridge = lineStrength(watch, image, lids, middle, withCard ? BRIDGE_BELOW_CARD : BRIDGE);
  const rims = lineStrength(watch, image, lids, middle, LEFT_RIM) + lineStrength(watch, image, lids, middle, RIGHT_RIM);
  const evidence = bridge + (RIM_WEIGHT * rims) / 2 - THRESHOLD;
  return withCard ? Math.min(evidence, rims / 2 - RIM_THRESHOLD) : evidence;
}

/** Whether the face wears glasses, judged over the last few checks. While the eyes are tracked, few frames are checked. */
export function watchForGlasses(watch, image, lids, isTracking, withCard) {
  'worklet';
  if (isTracking && watch.framesUnchecked < FRAMES_BETWEEN_CHECKS) {
    watch.framesUnchecked++;
    return watch.seen;
  }
  const newest = Math.max(-MOST_EVIDENCE, Math.min(MOST_EVIDENCE, glassesEvidence(watch, image, lids, withCard)));
  watch.evidence = watch.evidence === null ? newest : watch.evidence + NEWEST_SHARE * (newest - watch.evidence);
  watch.seen = watch.evidence > (watch.seen ? -STICKINESS : 0);
  // A check that disagrees with the verdict is followed up at once.
  watch.framesUnchecked = newest > 0 === watch.seen ? 0 : FRAMES_BETWEEN_CHECKS;
  return watch.seen;
}
