import {offsetFrom} from './Lids';
import {createBuffer, isInside, sampleLine} from '../Sampling';
import {GLASSES} from './Tuning';

// A frame shows as a fine, unbroken line, dark or bright, where skin has at most a soft crease. Such a line is looked
// for in strips of parallel crossings. Places are in spans from the point between the eyes.
const SAMPLE = 0.01;
const CROSSINGS = 12;
/** A card on the brows reaches into the top of this strip, so beside one it starts lower. */
const BRIDGE = {halfWidth: 0.105, top: -0.25, topBelowCard: -0.11, bottom: 0.2};
/** The inner rims and nose pads, down each side of the nose. */
const RIM = {inner: 0.04, outer: 0.29, bottom: 0.25};

/** Added to brightness before dividing by it, so that noise in a shadow is not taken for contrast. */
const SHADOW = 40;
/** Added to every contrast, so that one gap in a line does not undo it. */
const FLOOR = 0.015;
/** What a line keeps of its strength for each sample by which it moves from one crossing to the next. */
const STRAIGHTNESS = 0.95;

const FRAMES_BETWEEN_CHECKS = 10;
/** One check moves the running evidence this far toward its own, which is capped so that no check rules for long. */
const NEWEST_SHARE = 0.35;
const MAX_EVIDENCE = 0.6;
/** Once seen, glasses are believed until the evidence is this far against them. */
const STICKINESS = 0.1;

export function createGlassesWatch() {
  'worklet';
  const samples = Math.round((BRIDGE.bottom - BRIDGE.top) / SAMPLE) + 1;
  return {
    line: createBuffer(samples),
    paths: [createBuffer(samples), createBuffer(samples)],
    evidence: null,
    framesUnchecked: 0,
    seen: false,
  };
}

/**
 * The log of the contrast along the strongest line through a strip, less half of that of the whole strip, which
 * discounts stubble, freckles and noise. A line's contrast is a geometric mean, so it must show on nearly every crossing.
 * The strip's first crossing runs `from` one [along, down] `to` another, and its last is `shift` away. A `curved` line may
 * move two samples between crossings.
 */
function lineStrength(watch, image, lids, middle, strip) {
  'worklet';
  const {line, paths} = watch;
  const {from, to, shift, curved} = strip;
  const {span} = lids;
  const gaps = Math.round(Math.hypot(to[0] - from[0], to[1] - from[1]) / SAMPLE);
  const step = offsetFrom({x: 0, y: 0}, lids, ((to[0] - from[0]) * span) / gaps, ((to[1] - from[1]) * span) / gaps);
  const samples = gaps + 1;
  const end = samples - 2;
  const near = STRAIGHTNESS;
  const far = curved ? near * near : 0;
  const shadow = SHADOW;
  const floor = FLOOR;
  paths[0].fill(0).fill(1, 2, end);
  paths[1].fill(0);
  let texture = 0;
  for (let i = 0; i < CROSSINGS; i++) {
    const part = i / (CROSSINGS - 1);
    const {x, y} = offsetFrom(middle, lids, (from[0] + part * shift[0]) * span, (from[1] + part * shift[1]) * span);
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
  return (Math.log(Math.max(...paths[CROSSINGS % 2])) - texture / 2) / CROSSINGS;
}

/** Above 0 when one frame shows glasses, and below when it shows a bare nose. */
export function glassesEvidence(watch, image, lids, withCard) {
  'worklet';
  const middle = offsetFrom(lids.eyes[0], lids, lids.span / 2, 0);
  const reach = Math.hypot(RIM.outer, RIM.bottom) * lids.span;
  if (!isInside(image, middle.x, middle.y, reach, reach)) {
    return -MAX_EVIDENCE;
  }
  const bridge = lineStrength(watch, image, lids, middle, {
    from: [-BRIDGE.halfWidth, withCard ? BRIDGE.topBelowCard : BRIDGE.top],
    to: [-BRIDGE.halfWidth, BRIDGE.bottom],
    shift: [2 * BRIDGE.halfWidth, 0],
  });
  const rimAt = (side) =>
    lineStrength(watch, image, lids, middle, {
      from: [side * RIM.inner, 0],
      to: [side * RIM.outer, 0],
      shift: [0, RIM.bottom],
      curved: true,
    });
  const rims = (rimAt(-1) + rimAt(1)) / 2;
  const evidence = bridge + GLASSES.rimWeight * rims - GLASSES.threshold;
  // A card's edge or a finger can pass for a bridge.
  return withCard ? Math.min(evidence, rims - GLASSES.rimThreshold) : evidence;
}

/** Whether the face wears glasses, judged over the last few checks. While the eyes are tracked, few frames are checked. */
export function watchForGlasses(watch, image, lids, isTracking, withCard) {
  'worklet';
  if (isTracking && watch.framesUnchecked < FRAMES_BETWEEN_CHECKS) {
    watch.framesUnchecked++;
    return watch.seen;
  }
  const newest = Math.max(-MAX_EVIDENCE, Math.min(MAX_EVIDENCE, glassesEvidence(watch, image, lids, withCard)));
  watch.evidence = watch.evidence === null ? newest : watch.evidence + NEWEST_SHARE * (newest - watch.evidence);
  watch.seen = watch.evidence > (watch.seen ? -STICKINESS : 0);
  // A check that disagrees with the verdict is followed up at once.
  watch.framesUnchecked = newest > 0 === watch.seen ? 0 : FRAMES_BETWEEN_CHECKS;
  return watch.seen;
}
