import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {currentPd} from '../../domain/optics/CurrentPd';
import {currentFirst} from '../../domain/prescription/Current';
import {useToday} from '../../hooks/useToday';
import {selectMeasurements, selectPrescriptions, selectSettings} from '../../state';

const ownOf = (records, id) => records.filter(({profileId}) => profileId === id);

/** What a person can order from today: their `measurements`, their current `pd`, and `prescriptions`, current first. */
export function usePersonRecords(profile) {
  const today = useToday();
  const allMeasurements = useSelector(selectMeasurements);
  const allPrescriptions = useSelector(selectPrescriptions);
  const readingDistanceMm = useSelector((state) => selectSettings(state).readingDistanceMm);
  const records = useMemo(() => {
    const measurements = ownOf(allMeasurements, profile.id);
    const prescriptions = currentFirst(ownOf(allPrescriptions, profile.id), today);
    return {measurements, prescriptions, pd: currentPd(measurements, profile, today)};
  }, [allMeasurements, allPrescriptions, profile, today]);
  return {...records, readingDistanceMm, today};
}
