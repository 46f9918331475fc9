import {currentPd} from './CurrentPd';
import {totalErrorMm} from './ExpectedError';
import {isTypedPd} from './PdRecord';

/**
 * The person's PD if an optician measured it and it still holds, or null: {farPdMm, growthMm}, the second being how
 * much a child's may have grown since.
 */
export function knownPdOf(measurements, profile, today) {
  const pd = currentPd(measurements, profile, today);
  const stillHolds = pd && isTypedPd(pd) && !pd.outgrown && !pd.rival;
  return stillHolds ? {farPdMm: pd.farPdMm, growthMm: pd.errorMm - totalErrorMm(pd.record, profile)} : null;
}
