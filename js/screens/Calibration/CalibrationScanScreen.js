import {useState} from 'react';
import {WhoIsMeasured} from '../../components/profile/WhoIsMeasured';
import {Scanner} from '../../components/scanner/Scanner';
import {IRIS_RANGE_MM} from '../../domain/optics/Calibration';
import {useProfile} from '../../hooks/useProfile';
import {CardReview} from './CardReview';
import {DepthFailed} from './DepthFailed';
import {KnownPdReview} from './KnownPdReview';
import {Review} from './Review';

const DepthReview = ({capture, ...props}) => <Review method="depth" outcome={capture} {...props} />;

const REVIEWS = {knownPd: KnownPdReview, card: CardReview, depth: DepthReview};
/** The iris is what is being measured, so no one width may decide whether a PD is in range. */
const ANY_IRIS_MM = [IRIS_RANGE_MM.min, IRIS_RANGE_MM.max];

/** A calibration's scan and its review. `method` is 'depth', 'card', or 'knownPd' with a `knownPdMm`. */
export function CalibrationScanScreen({navigation, route}) {
  const {method, knownPdMm} = route.params;
  const profile = useProfile(route.params.profileId);
  const [capture, setCapture] = useState(null);
  const chooseProfile = (profileId) => navigation.setParams({profileId});
  const who = <WhoIsMeasured profileId={profile.id} onChange={chooseProfile} testID="review.who" />;

  if (!capture) {
    return (
      <Scanner
        mode={method === 'knownPd' ? 'face' : method}
        profileId={profile.id}
        onProfile={chooseProfile}
        irisMm={ANY_IRIS_MM}
        withSample={method === 'card'}
        onCapture={setCapture}
        onCameraFailure={method === 'depth' ? () => setCapture({refused: 'noDepth'}) : undefined}
      />
    );
  }
  if (method === 'depth' && capture.refused) {
    const turnToCard = () => {
      navigation.setParams({method: 'card'});
      setCapture(null);
    };
    return <DepthFailed onContinue={turnToCard} />;
  }
  const MethodReview = REVIEWS[method];
  return (
    <MethodReview
      capture={capture}
      knownPdMm={knownPdMm}
      profile={profile}
      who={who}
      onRetake={() => setCapture(null)}
    />
  );
}
