import {eyeErrorMm, totalErrorMm} from '../../domain/optics/ExpectedError';
import {HeadsetButton} from './HeadsetButton';
import {PdFigures} from './PdFigures';

/** One record's values with their errors, and its headset settings, for the Result and Detail. */
export function PdSummary({measurement, profile, onPrecise, testID}) {
  return (
    <>
      <PdFigures
        measurement={measurement}
        errorMm={totalErrorMm(measurement, profile)}
        eyeErrorMm={eyeErrorMm(measurement, profile)}
        testID={testID}
      />
      <HeadsetButton measurement={measurement} profile={profile} onPrecise={onPrecise} testID={`${testID}.headset`} />
    </>
  );
}
