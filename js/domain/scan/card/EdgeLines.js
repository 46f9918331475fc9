import {findSteps} from './EdgePoints';

// A line is {level, centre, offset, slope}. A level one has y = offset + slope × (x − centre); in any other, x and y
// change places. Cards are held nearly level, so whole rows and columns can be read, with no interpolation.

const PROBES = 20;
/** How far a step may lie from its line. */
const STRAIGHT_MM = 0.25;
const MOST_LINES = 6;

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
    const steps = findSteps(image, guess.level, pixel, middle - reach, middle + reach, search.mm);
    for (let j = 0; j < steps.length; j++) {
      steps[j].at -= middle;
    }
    probes.push({along, steps});
  }
  return probes;
}

/** For each offset from the guess, the slope on which most steps lie. The best of those come first. */
function voteForLines(probes, search, bin) {
  'worklet';
  const middle = Math.ceil(search.reach / bin) + 1;
  const size = 2 * middle + 2;
  const turns = Math.ceil((search.turn * search.halfLength) / bin);
  const votes = new Uint8Array(size);
  const most = new Uint8Array(size);
  const slopes = new Float64Array(size);
  for (let turn = -turns; turn <= turns; turn++) {
    const slope = (turn * bin) / search.halfLength;
    votes.fill(0);
    for (let i = 0; i < PROBES; i++) {
      const steps = probes[i].steps;
      const shift = middle - (slope * probes[i].along) / bin;
      for (let j = 0; j < steps.length; j++) {
        const below = Math.floor(steps[j].at / bin + shift);
        for (let at = Math.max(0, below); at <= below + 1 && at < size; at++) {
          if (++votes[at] > most[at]) {
            most[at] = votes[at];
            slopes[at] = slope;
          }
        }
      }
    }
  }
  const peaks = [];
  for (let at = 1; at < size - 1; at++) {
    if (most[at] > search.support * PROBES && most[at] > most[at - 1] && most[at] >= most[at + 1]) {
      peaks.push({offset: (at - middle) * bin, slope: slopes[at], votes: most[at]});
    }
  }
  return peaks.sort((a, b) => b.votes - a.votes).slice(0, MOST_LINES);
}

/**
 * Least squares through the steps near a line. A step counts only beside another that goes the same way, which hair
 * and noise seldom manage. `support` is the share of neighbouring probes that do.
 */
function fitLine(probes, line, tolerance) {
  'worklet';
  const nearest = probes.map(({along, steps}) => {
    const expected = line.offset + line.slope * along;
    for (let j = 0; j < steps.length; j++) {
      if (Math.abs(steps[j].at - expected) <= tolerance) {
        return steps[j];
      }
    }
    return null;
  });
  let pairs = 0;
  let count = 0;
  let sumAlong = 0;
  let sumAt = 0;
  let squares = 0;
  let products = 0;
  let joinsLast = false;
  for (let i = 0; i < PROBES; i++) {
    const step = nearest[i];
    const joinsNext = step !== null && nearest[i + 1]?.rises === step.rises;
    if (joinsLast || joinsNext) {
      const along = probes[i].along;
      pairs += joinsNext ? 1 : 0;
      count += 1;
      sumAlong += along;
      sumAt += step.at;
      squares += along * along;
      products += along * step.at;
    }
    joinsLast = joinsNext;
  }
  const slope = (count * products - sumAlong * sumAt) / (count * squares - sumAlong * sumAlong);
  return {offset: (sumAt - slope * sumAlong) / count, slope, support: pairs / (PROBES - 1)};
}

/**
 * The straight edges near a guessed line, the best supported first. `search` is in pixels: {halfLength, reach: to
 * either side, turn: the largest change of slope, support: the least share seen, mm: about a millimetre}.
 */
export function findLines(image, guess, search) {
  'worklet';
  const probes = probeAcross(image, guess, search);
  const tolerance = Math.max(0.6, STRAIGHT_MM * search.mm);
  const peaks = voteForLines(probes, search, 1.5 * tolerance);
  const lines = [];
  for (let i = 0; i < peaks.length; i++) {
    const rough = fitLine(probes, peaks[i], 2 * tolerance);
    const fit = fitLine(probes, fitLine(probes, rough, tolerance), tolerance);
    const offset = guess.offset + fit.offset;
    if (fit.support >= search.support && lines.every((line) => Math.abs(line.offset - offset) > tolerance)) {
      lines.push({
        level: guess.level,
        centre: guess.centre,
        offset,
        slope: guess.slope + fit.slope,
        support: fit.support,
      });
    }
  }
  return lines.sort((a, b) => b.support - a.support);
}
