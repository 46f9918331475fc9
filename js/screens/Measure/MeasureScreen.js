import {Scanner} from '../../components/scanner/Scanner';
import {useProfile} from '../../hooks/useProfile';

/** The person is kept in the route, so that a choice made on the Result holds for a retake. */
export function MeasureScreen({navigation, route}) {
  const {profileId, returnTo} = route.params ?? {};
  const profile = useProfile(profileId);
  return (
    <Scanner
      mode="face"
      withSample
      withByHand
      profileId={profile.id}
      irisMm={profile.calibration?.irisMm}
      onProfile={(id) => navigation.setParams({profileId: id})}
      onCapture={(capture) => navigation.navigate('result', {capture, profileId: profile.id, returnTo})}
    />
  );
}
