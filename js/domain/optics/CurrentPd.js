import {addYears, dayOf} from '../calendar/Days';

const ADULT_YEARS = 18;

export const isTypedPd = (measurement) => measurement.source === 'optician';

/** The day on which a PD was measured. */
export const dayOfPd = (measurement) => measurement.measuredOn ?? dayOf(measurement.takenAt);

/**
 * The PD that every screen takes as this person's, or null; `measurements` run newest first. A sample, and then a
 * record dated after today, come last. An adult's PD does not change, so an optician's or a calibrated one comes
 * before a newer scan on the average iris.
 */
export function currentPd(measurements, profile, today) {
  const isAdult = !profile.birthDate || addYears(profile.birthDate, ADULT_YEARS) <= today;
  const own = measurements.filter(({profileId}) => profileId === profile.id);
  const real = own.filter(({sample}) => !sample);
  const isPast = (measurement) => dayOfPd(measurement) <= today;
  const trusted = isAdult ? real.filter(({scaleMethod}) => scaleMethod !== 'average') : [];
  return trusted.find(isPast) ?? real.find(isPast) ?? real[0] ?? own[0] ?? null;
}
