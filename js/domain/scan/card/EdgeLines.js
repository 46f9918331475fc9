import {findSteps} from './EdgePoints';

// A line is {level, outward, centre, offset, slope}. A level one has y = offset + slope × (x − centre); in any other,
// x and y change places. `outward` is 1 or -1, the way that leads off the card. Cards are held nearly level, so rows
// and columns can be read as they are, with no interpolation.

const PROBES = 24;
/** How far a step may lie from its line. */
const STRAIGHT_MM = 0.25;
const MOST_LINES = 8;
/** The least that a line's steps may weigh, as a share of the most they could. */
const LEAST_VOTES = 0.09;
/** A step this strong needs no neighbour to count. */
const CLEAR_WEIGHT = 0.7;

export function lineAt(line, along) {
  'worklet';
  return line.offset + line.slope * (along - line.centre);
}

export function cornerOf(level, side) {
  'worklet';
  const y = lineAt(level, lineAt(side, 0)) / (1 - level.slope * side.slope);
  return {x: lineAt(side, y), y};
}

/** Steps on probes across the guess, with positions counted from it. */
function probeAcross(image, guess, search) {
  'worklet';
  const probes = [];
  for (let i = 0; i < PROBES; i++) {
    const pixel = Math.floor(guess.centre + search.halfLength * ((2 * i) / (PROBES - 1) - 1));
    const along = pixel + 0.5 - guess.centre;
    const middle = guess.offset + guess.slope * along;
    const reach = search.reach + Math.abs(along) * search.turn;
    const steps = findSteps(image, guess, pixel, middle - reach, middle + reach, search.mm);
    for (let j = 0; j < steps.length; j++) {
      steps[j].at -= middle;
    }
    probes.push({along, steps});
  }
  return probes;
}

/** For each offset from the guess, the slope on which most weight lies. The best of those come first. */
function voteForLines(probes, search, bin) {
  'worklet';
  const middle = Math.ceil(search.reach / bin) + 1;
  const size = 2 * middle + 2;
  const turns = Math.ceil((search.turn * search.halfLength) / bin);
  const votes = new Float32Array(size + 1);
  const most = new Float32Array(size).fill(LEAST_VOTES * PROBES);
  const slopes = new Float32Array(size);
  for (let turn = -turns; turn <= turns; turn++) {
    const slope = (turn * bin) / search.halfLength;
    votes.fill(0);
    for (let i = 0; i < PROBES; i++) {
      const steps = probes[i].steps;
      const shift = middle + 1 - (slope * probes[i].along) / bin;
      for (let j = 0; j < steps.length; j++) {
        const at = steps[j].at / bin + shift;
        if (at >= 0 && at < size) {
          votes[at - (at % 1)] += steps[j].weight;
        }
      }
    }
    for (let at = 0; at < size; at++) {
      const total = votes[at] + votes[at + 1];
      if (total > most[at]) {
        most[at] = total;
        slopes[at] = slope;
      }
    }
  }
  const peaks = [];
  for (let at = 1; at < size - 1; at++) {
    if (most[at] > most[at - 1] && most[at] >= most[at + 1]) {
      peaks.push({offset: (at - middle) * bin, slope: slopes[at], votes: most[at]});
    }
  }
  return peaks.sort((a, b) => b.votes - a.votes).slice(0, MOST_LINES);
}

function stepNear(probe, line, tolerance) {
  'worklet';
  const {steps} = probe;
  const expected = line.offset + line.slope * probe.along;
  for (let i = 0; i < steps.length; i++) {
    if (steps[i].at >= expected - tolerance) {
      return steps[i].at <= expected + tolerance ? steps[i] : null;
    }
  }
  return null;
}

/**
 * Weighted least squares through the steps near a line. A faint step counts only beside another that goes the same
 * way, which hair and noise seldom manage. `seen` is the share of probes that count, `weight` the mean over all
 * probes, and `thin` the share of that weight which may be a printed line.
 */
function fitLine(probes, line, tolerance) {
  'worklet';
  let seen = 0;
  let weight = 0;
  let thin = 0;
  let total = 0;
  let sumAlong = 0;
  let sumAt = 0;
  let squares = 0;
  let products = 0;
  let joinsLast = false;
  let next = stepNear(probes[0], line, tolerance);
  for (let i = 0; i < PROBES; i++) {
    const step = next;
    next = i + 1 < PROBES ? stepNear(probes[i + 1], line, tolerance) : null;
    const joinsNext = step !== null && next !== null && next.rises === step.rises;
    if (step !== null && (joinsLast || joinsNext || step.weight > CLEAR_WEIGHT)) {
      const along = probes[i].along;
      const {trust} = step;
      seen += 1;
      weight += step.weight;
      thin += step.thin ? step.weight : 0;
      total += trust;
      sumAlong += trust * along;
      sumAt += trust * step.at;
      squares += trust * along * along;
      products += trust * along * step.at;
    }
    joinsLast = joinsNext;
  }
  const slope = (total * products - sumAlong * sumAt) / (total * squares - sumAlong * sumAlong);
  return {
    offset: (sumAt - slope * sumAlong) / total,
    slope,
    seen: seen / PROBES,
    weight: weight / PROBES,
    thin: thin / weight,
  };
}

/**
 * The straight edges near a guessed line, the clearest first, each with a `weight` from 0 to 1. `search` is in pixels:
 * {halfLength, reach: to either side, turn: the most the slope may differ, seen: the least share, mm: a millimetre}.
 */
export function findLines(image, guess, search) {
  'worklet';
  const probes = probeAcross(image, guess, search);
  const tolerance = Math.max(0.6, STRAIGHT_MM * search.mm);
  const peaks = voteForLines(probes, search, 1.5 * tolerance);
  const lines = [];
  for (let i = 0; i < peaks.length; i++) {
    const rough = fitLine(probes, peaks[i], 2 * tolerance);
    const fit = rough.seen >= search.seen ? fitLine(probes, fitLine(probes, rough, tolerance), tolerance) : rough;
    const offset = guess.offset + fit.offset;
    if (fit.seen >= search.seen && lines.every((line) => Math.abs(line.offset - offset) > tolerance)) {
      lines.push({...guess, offset, slope: guess.slope + fit.slope, weight: fit.weight, thin: fit.thin});
    }
  }
  return lines.sort((a, b) => b.weight - a.weight);
}
