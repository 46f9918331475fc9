import * as z from 'zod/mini';
import {isPhotoName} from '../../photos/PhotoFiles';
import {fitsLimit, NOTE_LIMIT} from '../../text/Text';
import {isReadingDistance} from '../Rules';

export const where = (schema, isValid) => schema.check(z.refine(isValid));
export const within = ({min, max}) => z.number().check(z.gte(min), z.lte(max));
export const textUpTo = (limit) => where(z.string(), (text) => fitsLimit(text, limit));

export const orNull = (schema) => z._default(z.nullable(schema), null);
export const flag = z._default(z.boolean(), false);

export const id = z.string().check(z.regex(/^[\w-]{1,80}$/));
export const time = z.iso.datetime({precision: 3});
export const day = z.iso.date();
export const note = textUpTo(NOTE_LIMIT);
export const photo = where(z.string(), isPhotoName);
export const positive = z.number().check(z.positive());
export const readingDistanceMm = where(z.number(), isReadingDistance);
