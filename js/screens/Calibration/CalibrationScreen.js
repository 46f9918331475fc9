import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from '../../components/ui/ConfirmDialog';
import {FaceDiagram} from '../../components/measurement/FaceDiagram';
import {Field} from '../../components/ui/Field';
import {IconLine} from '../../components/ui/IconLine';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {showSaveError} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {parseKnownPd} from '../../domain/optics/KnownPd';
import {useFormat} from '../../i18n';
import {selectProfileById, setCalibration} from '../../state';

const CARD_STEPS = {choose: 'credit-card-outline', hold: 'gesture-tap-hold', distance: 'arrow-expand-horizontal'};

function CurrentCalibration({profile}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const {method, irisMm} = profile.calibration;
  const remove = () => {
    setAsking(false);
    dispatch(setCalibration(profile.id, null)).catch(showSaveError);
  };
  return (
    <Notice tone="success" text={t(`pd.method.${method}`, {iris: format.mm(irisMm)})} testID="calibration.current">
      <PillButton
        kind="danger"
        label={t('calibration.remove')}
        onPress={() => setAsking(true)}
        testID="calibration.remove"
      />
      <ConfirmDialog
        visible={asking}
        title={t('calibration.remove')}
        text={t('calibration.removeText')}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </Notice>
  );
}

export function CalibrationScreen({navigation, route}) {
  const {profileId} = route.params;
  const {t} = useTranslation();
  const profile = useSelector((state) => selectProfileById(state, profileId));
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);

  const scanWithKnownPd = () => {
    const parsed = parseKnownPd(typed);
    setError(parsed.error);
    if (!parsed.error) {
      navigation.navigate('calibrationScan', {profileId, knownPdMm: parsed.farPdMm});
    }
  };
  if (!profile) {
    return <Screen title={t('calibration.title')} />;
  }
  return (
    <Screen title={t('calibration.title')}>
      <Txt variant="heading" center>
        {profile.name}
      </Txt>
      <Txt center>{t('calibration.intro')}</Txt>
      {profile.calibration ? <CurrentCalibration profile={profile} /> : null}
      <Panel title={t('calibration.knownTitle')}>
        <Field
          label={t('calibration.knownLabel')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={scanWithKnownPd}
          error={error && t(`calibration.knownError.${error}`)}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          testID="calibration.knownPd"
        />
        <Txt variant="small" color="secondary">
          {t('calibration.knownHint')}
        </Txt>
        <PillButton label={t('calibration.scan')} onPress={scanWithKnownPd} testID="calibration.scanKnown" />
      </Panel>
      <Panel title={t('calibration.cardTitle')}>
        <FaceDiagram withCard />
        {Object.entries(CARD_STEPS).map(([name, icon]) => (
          <IconLine key={name} icon={icon} text={t(`calibration.cardStep.${name}`)} />
        ))}
        <PillButton
          label={t('calibration.scanCard')}
          onPress={() => navigation.navigate('calibrationScan', {profileId})}
          testID="calibration.scanCard"
        />
      </Panel>
    </Screen>
  );
}
