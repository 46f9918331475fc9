import {atLocalHour, dayOf} from '../calendar/Days';

const NOON = 12;

/** The time that orders a typed PD: now for one of today, else noon on its day, after any others typed for that day. */
export function timeOfTypedPd({measuredOn}, now, measurements = []) {
  if (measuredOn === dayOf(now)) {
    return now;
  }
  const taken = measurements.filter((one) => one.measuredOn === measuredOn).map(({takenAt}) => Date.parse(takenAt) + 1);
  return Math.max(atLocalHour(measuredOn, NOON).getTime(), ...taken);
}
