import {dayOf} from '../calendar/Days';

export const isTypedPd = (measurement) => measurement.source === 'optician';

export const hasEyePds = ({rightPdMm, leftPdMm}) => Number.isFinite(rightPdMm) && Number.isFinite(leftPdMm);

/** The day on which a PD was measured. */
export const dayOfPd = (measurement) => measurement.measuredOn ?? dayOf(measurement.takenAt);
