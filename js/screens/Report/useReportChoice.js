import {useSelector} from 'react-redux';
import {chosenOf, NONE} from '../../components/order/Picker';
import {usePersonRecords} from '../../components/order/usePersonRecords';
import {useProfile} from '../../hooks/useProfile';
import {selectMeasurementById, selectPrescriptionById} from '../../state';

/**
 * The records that the route's ids name, or else the person's current ones, with the lists to choose from.
 * Only a report for contact lenses can do without a PD, and it does so sooner than start on the sample face.
 */
export function useReportChoice({profileId, measurementId, prescriptionId} = {}) {
  const named = useSelector(
    (state) => selectMeasurementById(state, measurementId) ?? selectPrescriptionById(state, prescriptionId),
  );
  const profile = useProfile(named?.profileId ?? profileId);
  const {pd: current, measurements, prescriptions, ...context} = usePersonRecords(profile);
  const pd = current?.record ?? null;
  const prescription = chosenOf(prescriptions, prescriptionId, prescriptions[0]);
  const needsPd = prescription?.kind !== 'contacts';
  const usual = needsPd || !pd?.sample ? pd : null;
  const measurement = needsPd && measurementId === NONE.id ? pd : chosenOf(measurements, measurementId, usual);
  const isWhole = Boolean(measurement) || !needsPd;
  return {...context, profile, measurements, measurement, prescriptions, prescription, needsPd, isWhole};
}
