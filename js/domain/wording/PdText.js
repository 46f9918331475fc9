import {isTypedPd} from '../optics/PdRecord';

/** Whether this user sees a record's exact values. What they typed in themselves is never locked. */
export const showsExactPd = (measurement, isPremium) => isPremium || isTypedPd(measurement);

/** A PD as this user may see it: exact, or else to the whole millimetre. */
export const pdText = (valueMm, isExact, format) =>
  isExact ? format.mm(valueMm) : `≈ ${format.mm(Math.round(valueMm), 0)}`;
