import * as z from 'zod/mini';
import {OWN_SCALE_METHODS} from '../../optics/ScaleMethods';
import {FULL_NAME_LIMIT, NAME_LIMIT} from '../../text/Text';
import {day, id, orNull, positive, textUpTo, time, where} from './FieldSchemas';

const calibration = z.object({
  irisMm: positive,
  method: z.enum(OWN_SCALE_METHODS),
  scaleError: orNull(positive),
  calibratedAt: time,
});

export const profile = z.object({
  id,
  name: where(textUpTo(NAME_LIMIT), (text) => text.trim()),
  fullName: orNull(textUpTo(FULL_NAME_LIMIT)),
  birthDate: orNull(day),
  createdAt: time,
  updatedAt: orNull(time),
  calibration: orNull(calibration),
});
