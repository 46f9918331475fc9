import {weighedPd} from '../../domain/optics/CurrentPd';
import {dayOfPd} from '../../domain/optics/PdRecord';
import {HeadsetButton} from './HeadsetButton';
import {PdFigures} from './PdFigures';

/** One record's values with their errors on its own day, and its headset settings, for the Result and Detail. */
export function PdSummary({measurement, profile, onPrecise, testID}) {
  const {errorMm, eyeErrorMm} = weighedPd(measurement, [], profile, dayOfPd(measurement));
  return (
    <>
      <PdFigures measurement={measurement} errorMm={errorMm} eyeErrorMm={eyeErrorMm} testID={testID} />
      <HeadsetButton measurement={measurement} profile={profile} onPrecise={onPrecise} testID={`${testID}.headset`} />
    </>
  );
}
