import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {WhoIsMeasured} from '../../components/profile/WhoIsMeasured';
import {IconLine} from '../../components/ui/IconLine';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {knownPdOf} from '../../domain/optics/KnownPdOf';
import {useProfile} from '../../hooks/useProfile';
import {useToday} from '../../hooks/useToday';
import {findDepthCamera} from '../../platform/DepthCamera';
import {selectMeasurements} from '../../state';
import {CardSteps} from './CardSteps';
import {CurrentCalibration} from './CurrentCalibration';
import {KnownPdPanel} from './KnownPdPanel';

/** Null until it is known. */
function useHasDepthCamera() {
  const [hasOne, setHasOne] = useState(null);
  useEffect(() => {
    findDepthCamera().then(
      (camera) => setHasOne(Boolean(camera)),
      () => setHasOne(false),
    );
  }, []);
  return hasOne;
}

function DepthPanel({kind, onStart}) {
  const {t} = useTranslation();
  return (
    <Panel title={t('calibration.depthTitle')} quiet={kind !== 'primary'}>
      <IconLine icon="face-recognition" text={t('calibration.depthText')} />
      <PillButton kind={kind} label={t('calibration.scan')} onPress={() => onStart()} testID="calibration.scanDepth" />
    </Panel>
  );
}

function CardPanel({kind, onStart}) {
  const {t} = useTranslation();
  return (
    <Panel title={t('calibration.cardTitle')} quiet={kind !== 'primary'}>
      <CardSteps />
      <PillButton
        kind={kind}
        label={t('calibration.scanCard')}
        onPress={() => onStart()}
        testID="calibration.scanCard"
      />
    </Panel>
  );
}

const PANELS = {depth: DepthPanel, card: CardPanel, knownPd: KnownPdPanel};

/** The ways to measure a person's iris, the best for this person and phone first. */
export function CalibrationScreen({navigation, route}) {
  const {t} = useTranslation();
  const [profileId, setProfileId] = useState(route.params?.profileId);
  const profile = useProfile(profileId);
  const today = useToday();
  const knownPdMm = useSelector((state) => knownPdOf(selectMeasurements(state), profile, today));
  const hasDepthCamera = useHasDepthCamera();

  const measured = hasDepthCamera ? ['depth', 'card'] : ['card'];
  const methods = knownPdMm ? ['knownPd', ...measured] : [...measured, 'knownPd'];
  const panelOf = (method, index) => {
    const MethodPanel = PANELS[method];
    return (
      <MethodPanel
        key={`${method} ${profile.id}`}
        kind={index === 0 ? 'primary' : 'secondary'}
        knownPdMm={knownPdMm}
        onStart={(params) => navigation.navigate('calibrationScan', {profileId: profile.id, method, ...params})}
      />
    );
  };
  return (
    <Screen title={t('calibration.title')}>
      <WhoIsMeasured profileId={profile.id} onChange={setProfileId} testID="calibration.who" />
      {profile.calibration ? <CurrentCalibration profile={profile} /> : <Txt center>{t('calibration.intro')}</Txt>}
      {hasDepthCamera === null ? null : methods.map(panelOf)}
    </Screen>
  );
}
