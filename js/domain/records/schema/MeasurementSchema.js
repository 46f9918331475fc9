import * as z from 'zod/mini';
import {MIN_NEAR_PD_MM, OPTICIAN_PD_RANGE_MM, PD_RANGE_MM} from '../../optics/Pd';
import {SCALE_METHODS} from '../../optics/ScaleMethods';
import {SCAN_TOTALS} from '../../optics/TotalSource';
import {day, flag, id, note, orNull, photo, positive, readingDistanceMm, time, within} from './FieldSchemas';

const point = z.object({x: z.number(), y: z.number()});

const everyPd = {
  id,
  profileId: id,
  takenAt: time,
  updatedAt: orNull(time),
  rightPdMm: orNull(positive),
  leftPdMm: orNull(positive),
  note,
  markedWrong: flag,
};

const scanned = z.object({
  ...everyPd,
  source: z._default(z.literal('scan'), 'scan'),
  farPdMm: within(PD_RANGE_MM),
  nearPdMm: within({min: 40, max: 80}),
  readingDistanceMm,
  photoUri: photo,
  photoWidth: positive,
  photoHeight: positive,
  rightPupil: point,
  leftPupil: point,
  noseBridge: orNull(point),
  irisPx: positive,
  irisMm: positive,
  scaleMethod: z.enum(Object.keys(SCALE_METHODS)),
  scaleError: orNull(positive),
  focalPx: orNull(positive),
  distanceMm: orNull(positive),
  gaze: z.enum(['far', 'phone']),
  yaw: orNull(z.number()),
  manuallyAdjusted: flag,
  placedByHand: flag,
  sample: flag,
  totalFrom: z._default(z.enum(SCAN_TOTALS), 'iris'),
  solvedErrorMm: orNull(positive),
  gazeAnswered: flag,
  fitError: orNull(within({min: 0, max: 1})),
});

/** Typed in from an optician's paper. `measuredOn` is its date, and `takenAt` is a time on that day, for ordering. */
const typed = z.object({
  ...everyPd,
  source: z.literal('optician'),
  measuredOn: day,
  farPdMm: within(OPTICIAN_PD_RANGE_MM),
  nearPdMm: orNull(within({...OPTICIAN_PD_RANGE_MM, min: MIN_NEAR_PD_MM})),
});

export const measurement = z.union([scanned, typed]);
