import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {knownPdOf} from '../../domain/optics/KnownPdOf';
import {useToday} from '../../hooks/useToday';
import {selectMeasurements} from '../../state';

/** The optician's PD with which this person can be calibrated, or null. */
export function useKnownPd(profile) {
  const measurements = useSelector(selectMeasurements);
  const today = useToday();
  return useMemo(() => (profile ? knownPdOf(measurements, profile, today) : null), [measurements, profile, today]);
}
