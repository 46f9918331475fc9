import * as z from 'zod/mini';
import {flag, id, orNull, readingDistanceMm} from './FieldSchemas';
import {measurement} from './MeasurementSchema';
import {prescription} from './PrescriptionSchema';
import {profile} from './ProfileSchema';

/**
 * One record of each collection, and the settings that a backup carries. Saving and restoring both check against
 * these, so whatever was saved can be restored. Unknown fields are dropped.
 */
export const SCHEMAS = {
  profiles: profile,
  measurements: measurement,
  prescriptions: prescription,
  backupSettings: z.object({
    readingDistanceMm,
    remindersOn: z.boolean(),
    activeProfileId: orNull(id),
    ownProfileId: orNull(id),
    isOnePerson: flag,
  }),
};
