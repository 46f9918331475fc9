import * as z from 'zod/mini';
import {PD_RANGE_MM} from '../optics/Pd';
import {isPhotoName} from '../photos/PhotoFiles';
import {LIMITS} from '../prescription/Parse';
import {fitsLimit, NAME_LIMIT, NOTE_LIMIT} from '../text/Text';
import {isReadingDistance} from './Rules';

const where = (schema, isValid) => schema.check(z.refine(isValid));
const between = (min, max) => z.number().check(z.gte(min), z.lte(max));
const within = ({min, max}) => between(min, max);

const orNull = (schema) => z._default(z.nullable(schema), null);
const flag = z._default(z.boolean(), false);

const id = z.string().check(z.regex(/^[\w-]{1,80}$/));
const time = z.iso.datetime({precision: 3});
const day = z.iso.date();
const note = where(z.string(), (text) => fitsLimit(text, NOTE_LIMIT));
const photo = where(z.string(), isPhotoName);
const positive = z.number().check(z.positive());
const point = z.object({x: z.number(), y: z.number()});
const readingDistanceMm = where(z.number(), isReadingDistance);

const profiles = z.object({
  id,
  name: where(z.string(), (text) => text.trim() && fitsLimit(text, NAME_LIMIT)),
  createdAt: time,
  calibration: orNull(z.object({irisMm: positive, method: z.enum(['card', 'knownPd']), calibratedAt: time})),
});

const measurements = z.object({
  id,
  profileId: id,
  takenAt: time,
  farPdMm: within(PD_RANGE_MM),
  nearPdMm: between(40, 80),
  rightPdMm: orNull(positive),
  leftPdMm: orNull(positive),
  readingDistanceMm,
  photoUri: photo,
  photoWidth: positive,
  photoHeight: positive,
  rightPupil: point,
  leftPupil: point,
  noseBridge: orNull(point),
  irisPx: positive,
  irisMm: positive,
  scaleMethod: z.enum(['average', 'card', 'knownPd']),
  focalPx: orNull(positive),
  distanceMm: orNull(positive),
  gaze: z.enum(['far', 'phone']),
  yaw: orNull(z.number()),
  note,
  manuallyAdjusted: flag,
  sample: flag,
});

const eye = z.object({
  sph: orNull(within(LIMITS.sph)),
  cyl: orNull(within(LIMITS.cyl)),
  axis: orNull(within(LIMITS.axis)),
  add: orNull(within(LIMITS.add)),
});

const prescriptions = z.object({
  id,
  profileId: id,
  createdAt: time,
  kind: z.enum(['glasses', 'contacts']),
  issueDate: orNull(day),
  expiryDate: day,
  frontPhotoUri: photo,
  backPhotoUri: orNull(photo),
  rightEye: eye,
  leftEye: eye,
  note,
  reminderIds: z.array(z.string().check(z.maxLength(200))).check(z.maxLength(20)),
});

/**
 * One record of each collection, and the settings that a backup carries. Saving and restoring both check against
 * these, so whatever was saved can be restored. Unknown fields are dropped.
 */
export const SCHEMAS = {
  profiles,
  measurements,
  prescriptions,
  backupSettings: z.object({readingDistanceMm, remindersOn: z.boolean(), activeProfileId: orNull(id)}),
};
