import * as z from 'zod/mini';
import {EYE_FIELDS, KINDS, mapStored, PAPER_FIELDS} from '../../prescription/FieldTable';
import {FULL_NAME_LIMIT} from '../../text/Text';
import {day, flag, id, note, orNull, photo, textUpTo, time, within} from './FieldSchemas';
import {ORDER_CHOICES} from './OrderChoices';

function schemaOf(field) {
  if (field.type === 'flag') {
    return flag;
  }
  if (field.type === 'text') {
    return orNull(textUpTo(FULL_NAME_LIMIT));
  }
  return orNull(field.type === 'choice' ? z.enum(field.options) : within(field));
}

const eye = z.object(mapStored(EYE_FIELDS, schemaOf));

export const prescription = z.object({
  id,
  profileId: id,
  createdAt: time,
  updatedAt: orNull(time),
  kind: z.enum(KINDS),
  ...mapStored(PAPER_FIELDS, schemaOf),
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
