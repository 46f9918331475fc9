// As Reanimated's own sensor: a shared value that holds zeros until a reading comes, which on a phone with no such
// sensor is never. Its iOS and Android sources both give the pull toward the ground, in m/s².
const NO_READING = {x: 0, y: 0, z: 0, interfaceOrientation: 0};
let mockReading = NO_READING;

jest.mock('react-native-reanimated', () => {
  const sensor = {get: () => mockReading};
  return {__esModule: true, ...jest.requireActual('react-native-reanimated'), useAnimatedSensor: () => ({sensor})};
});

/** Gives the phone a gravity sensor, and leans its top away from the face. Each test starts with no sensor. */
export function leanPhoneBack(degrees) {
  const angle = (degrees * Math.PI) / 180;
  mockReading = {...NO_READING, y: -9.81 * Math.cos(angle), z: -9.81 * Math.sin(angle)};
}

beforeEach(() => {
  mockReading = NO_READING;
});
