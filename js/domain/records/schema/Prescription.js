import * as z from 'zod/mini';
import {ADD_DESIGNS, ADD_LEVELS, LIMITS, PURPOSES} from '../../prescription/Limits';
import {FULL_NAME_LIMIT} from '../../text/Text';
import {day, flag, id, note, orNull, photo, textUpTo, time, within} from './Fields';
import {ORDER_CHOICES} from './OrderChoices';

const valueOf = (field) => orNull(within(LIMITS[field]));
const oneOf = (...values) => orNull(z.enum(values));

/** A contact lens's power is its `sph`. Its add is a number in `add` or a word in `addLevel`. */
const eye = z.object({
  sph: valueOf('sph'),
  cyl: valueOf('cyl'),
  axis: valueOf('axis'),
  add: valueOf('add'),
  intermediateAdd: valueOf('intermediateAdd'),
  horizontalPrism: valueOf('horizontalPrism'),
  horizontalBase: oneOf('in', 'out'),
  verticalPrism: valueOf('verticalPrism'),
  verticalBase: oneOf('up', 'down'),
  balance: flag,
  brand: orNull(textUpTo(FULL_NAME_LIMIT)),
  baseCurve: valueOf('baseCurve'),
  diameter: valueOf('diameter'),
  addLevel: oneOf(...ADD_LEVELS),
  addDesign: oneOf(...ADD_DESIGNS),
});

export const prescription = z.object({
  id,
  profileId: id,
  createdAt: time,
  updatedAt: orNull(time),
  kind: z.enum(['glasses', 'contacts']),
  purpose: oneOf(...PURPOSES),
  prescriber: orNull(textUpTo(FULL_NAME_LIMIT)),
  vertexMm: valueOf('vertexMm'),
  issueDate: orNull(day),
  expiryDate: day,
  replaced: flag,
  replacesId: orNull(id),
  frontPhotoUri: photo,
  backPhotoUri: orNull(photo),
  rightEye: eye,
  leftEye: eye,
  ...ORDER_CHOICES,
  note,
  reminderIds: z.array(z.string().check(z.maxLength(200))).check(z.maxLength(20)),
});
