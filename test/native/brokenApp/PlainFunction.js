const half = (value) => value / 2;

export function callsPlainFunction(value) {
  'worklet';
  return value < 0 ? half(value) : value;
}
