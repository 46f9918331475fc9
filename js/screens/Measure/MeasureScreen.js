import {useTranslation} from 'react-i18next';
import {PD_SCANS} from '../../components/scanner/kinds';
import {Scanner} from '../../components/scanner/Scanner';
import {useProfile} from '../../hooks/useProfile';

/**
 * A scan of the `kind` that the route names, or the quick one, which leads to its Result. The person is kept in the
 * route, so that a choice made on the Result holds for a retake. `returnTo` and a `note` are passed along.
 */
export function MeasureScreen({navigation, route}) {
  const {t} = useTranslation();
  const {kind = 'quick', profileId, returnTo, note, sample} = route.params ?? {};
  const profile = useProfile(profileId);
  const passed = {profileId: profile.id, returnTo, note};

  const preciseLink = ({isSample}) => ({
    label: t('precise.title'),
    onPress: () => navigation.navigate('calibration', {...passed, sample: isSample}),
    testID: 'measure.precise',
  });
  // Only the depth camera gives up, and the card is then the way on.
  const finish = (capture) =>
    capture.refused
      ? navigation.popTo('calibration', {...passed, depthRefusal: capture.refused})
      : navigation.navigate('result', {...passed, kind, capture});
  return (
    <Scanner
      kind={PD_SCANS[kind]}
      profileId={profile.id}
      startsWithSample={sample}
      link={kind === 'quick' ? preciseLink : null}
      onProfile={(id) => navigation.setParams({profileId: id})}
      onCapture={finish}
    />
  );
}
