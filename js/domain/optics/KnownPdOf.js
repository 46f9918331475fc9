import {currentPd, isTypedPd} from './CurrentPd';

/** The person's current PD in millimetres if an optician measured it and they cannot have outgrown it, or null. */
export function knownPdOf(measurements, profile, today) {
  const pd = currentPd(measurements, profile, today);
  const stillHolds = pd && isTypedPd(pd) && !pd.outgrown && !pd.rival;
  return stillHolds ? pd.farPdMm : null;
}
