import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FaceDiagram} from '../../components/measurement/FaceDiagram';
import {GlassesLine} from '../../components/measurement/GlassesSign';
import {useKnownPd} from '../../components/measurement/useKnownPd';
import {WhoIsMeasured} from '../../components/profile/WhoIsMeasured';
import {BigText} from '../../components/ui/BigText';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Row} from '../../components/ui/Row';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {useProfile} from '../../hooks/useProfile';
import {useFormat} from '../../i18n';
import {findDepthCamera} from '../../platform/DepthCamera';
import {CardDemo} from './CardDemo';
import {CurrentCalibration} from './CurrentCalibration';

const METHODS = {
  depth: {
    icon: 'face-recognition',
    Picture: FaceDiagram,
    title: 'calibration.depthTitle',
    first: 'measure.status.lookAtLens',
    then: 'calibration.depthText',
  },
  card: {
    icon: 'credit-card-outline',
    Picture: CardDemo,
    title: 'calibration.cardTitle',
    first: 'precise.cardFirst',
    then: 'precise.cardThen',
  },
};

/** The methods that this phone has, the best first; none until that is known. */
function useMethods() {
  const [methods, setMethods] = useState([]);
  useEffect(() => {
    findDepthCamera()
      .catch(() => null)
      .then((camera) => setMethods(camera ? ['depth', 'card'] : ['card']));
  }, []);
  return methods;
}

/** How to measure precisely, by the best method at hand, with the others below it. */
export function CalibrationScreen({navigation, route}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {profileId, returnTo, note, sample, depthRefusal, method: chosen} = route.params ?? {};
  const profile = useProfile(profileId);
  const knownPd = useKnownPd(profile);
  const methods = useMethods();
  const method = depthRefusal ? 'card' : (chosen ?? methods[0]);
  if (!method) {
    return <Screen title={t('precise.title')} />;
  }

  const {Picture, first, then} = METHODS[method];
  const start = (kind) => navigation.push('measure', {kind, profileId: profile.id, returnTo, note, sample});
  const typePd = () => navigation.navigate('typedPd', {profileId: profile.id});
  const footer = <PillButton label={t('precise.start')} onPress={() => start(method)} testID="precise.start" />;
  const who = (
    <WhoIsMeasured
      onBar
      profileId={profile.id}
      onChange={(id) => navigation.setParams({profileId: id})}
      testID="calibration.who"
    />
  );
  return (
    <Screen title={who} footer={footer}>
      {depthRefusal ? (
        <Notice
          tone="warning"
          text={depthRefusal === 'outOfRange' ? t('measure.hint.outOfRange') : t('calibration.depthFailed')}
          testID="precise.depthFailed"
        />
      ) : null}
      <GlassesLine off testID="precise.glassesOff" />
      <Picture />
      <BigText text={t(first)} testID="precise.instruction" />
      <Txt center>{t(then)}</Txt>
      <View>
        {methods
          .filter((other) => other !== method)
          .map((other) => (
            <Row
              key={other}
              icon={METHODS[other].icon}
              label={t(METHODS[other].title)}
              onPress={() => navigation.setParams({method: other, depthRefusal: null})}
              testID={`precise.method.${other}`}
            />
          ))}
        <Row
          icon="ruler"
          label={t('calibration.knownTitle')}
          detail={knownPd && t('calibration.knownUsed', {value: format.unbrokenMm(knownPd.farPdMm)})}
          onPress={knownPd ? () => start('knownPd') : typePd}
          testID="precise.method.knownPd"
        />
      </View>
      {profile.calibration ? <CurrentCalibration profile={profile} /> : null}
    </Screen>
  );
}
