import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Scanner} from '../../components/scanner/Scanner';
import {CardReview} from './CardReview';
import {KnownPdReview} from './KnownPdReview';

/** A scan and its review: of the face alone when there is a `knownPdMm`, else with a card. */
export function CalibrationScanScreen({route}) {
  const {profileId, knownPdMm} = route.params;
  const {t} = useTranslation();
  const [capture, setCapture] = useState(null);
  if (!capture) {
    // The drawn face would give the profile an iris that is not the person's.
    return (
      <Scanner
        mode={knownPdMm ? 'face' : 'card'}
        title={t('calibration.title')}
        withSample={false}
        onCapture={setCapture}
      />
    );
  }
  const Review = knownPdMm ? KnownPdReview : CardReview;
  return <Review capture={capture} knownPdMm={knownPdMm} profileId={profileId} onRetake={() => setCapture(null)} />;
}
