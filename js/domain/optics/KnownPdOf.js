import {currentPd, isOutgrown, isTypedPd} from './CurrentPd';

/** The person's current PD in millimetres if an optician measured it and they cannot have outgrown it, or null. */
export function knownPdOf(measurements, profile, today) {
  const pd = currentPd(measurements, profile, today);
  const stillHolds = pd && isTypedPd(pd) && !isOutgrown(pd, profile, today);
  return stillHolds ? pd.farPdMm : null;
}
