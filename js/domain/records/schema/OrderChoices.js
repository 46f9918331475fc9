import * as z from 'zod/mini';
import {FITTING_HEIGHT_MM, FRAME_LIMITS, LENS_INDICES} from '../../frame/FrameLimits';
import {PURPOSES} from '../../prescription/FieldTable';
import {orNull, positive, within} from './FieldSchemas';

const frame = z.object({
  lensWidthMm: within(FRAME_LIMITS.lensWidthMm),
  bridgeMm: within(FRAME_LIMITS.bridgeMm),
  armMm: orNull(within(FRAME_LIMITS.armMm)),
  lensHeightMm: orNull(within(FRAME_LIMITS.lensHeightMm)),
});

/** Heights hold only for the frame that they were taken in, whose `frameSize` is such as "52-18". */
const fittingHeights = z.object({
  source: z.enum(['typed', 'measured', 'sample']),
  rightMm: within(FITTING_HEIGHT_MM),
  leftMm: within(FITTING_HEIGHT_MM),
  errorMm: orNull(positive),
  frameSize: orNull(z.string().check(z.regex(/^[\d.]{2,4}-[\d.]{2,4}$/))),
});

/** What is to be ordered from a prescription. With no glasses or index chosen, the app's suggestion stands. */
export const ORDER_CHOICES = {
  chosenGlasses: orNull(z.enum(PURPOSES)),
  frame: orNull(frame),
  lensIndex: orNull(z.literal(LENS_INDICES)),
  fittingHeights: orNull(fittingHeights),
};
