const MAX_STEPS = 5;

/** Round values, lowest first, that enclose all of `values`. They lie a whole number of `unit`s apart. */
export function ticksFor(values, unit) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const step = unit * Math.max(1, Math.ceil((high - low) / unit / (MAX_STEPS - 2)));
  const first = Math.ceil(low / step) - 1;
  return Array.from({length: Math.floor(high / step) + 2 - first}, (_, count) => (first + count) * step);
}

/** Maps [low, high] onto [from, to]. When low and high are one value, it goes to the middle. */
export function scaleBetween([low, high], [from, to]) {
  return (value) => from + (to - from) * (high === low ? 0.5 : (value - low) / (high - low));
}
