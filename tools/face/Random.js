/** A seeded source of random numbers (a 32-bit counter through a mixing function). */
export function createRandom(seed) {
  /* eslint-disable no-bitwise */
  const scramble = (value) => {
    const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
    return (twice ^ (twice >>> 16)) >>> 0;
  };
  let state = scramble(seed + 1);
  const next = () => scramble((state = (state + 0x9e3779b9) | 0)) / 2 ** 32;
  /* eslint-enable no-bitwise */
  return {
    next,
    between: (low, high) => low + (high - low) * next(),
    pick: (choices) => choices[Math.floor(next() * choices.length)],
    normal: (mean = 0, sd = 1) => mean + sd * Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
  };
}
