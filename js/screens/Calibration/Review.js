import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SaveOrRetake} from '../../components/measurement/SaveOrRetake';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {IRIS_RANGE_MM} from '../../domain/optics/Calibration';
import {expectedErrorMm} from '../../domain/optics/ExpectedError';
import {useFormat} from '../../i18n';
import {useSaveCalibration} from './useSaveCalibration';

/** The scan for which the error of a scale is quoted. */
const TYPICAL_SCAN = {farPdMm: 63, irisPx: 60, gaze: 'far'};

/** The page itself asks for what is missing, so the first four need no message in the footer. */
const REFUSALS = {
  gazeUnsure: null,
  unplaced: null,
  cardWrongShape: null,
  cardTilted: null,
  strayMarker: 'markers.stray',
  cardSlipped: 'calibration.refused.moved',
  eyesWandered: 'calibration.refused.moved',
};
const OUT_OF_RANGE = {knownPd: 'calibration.refused.knownPd', card: 'calibration.refused.card'};

function IrisValue({method, outcome: {irisMm, scaleError}}) {
  const {t} = useTranslation();
  const format = useFormat();
  const errorMm = expectedErrorMm({...TYPICAL_SCAN, scaleMethod: method, irisMm, scaleError});
  return (
    <Panel title={t('calibration.irisWidth')} style={styles.value}>
      <Txt variant="display" center testID="review.iris">
        {format.mm(irisMm)}
      </Txt>
      <Txt variant="small" color="secondary" center testID="review.error">
        {t('calibration.expected', {error: format.unbrokenMm(errorMm)})}
      </Txt>
    </Panel>
  );
}

/**
 * The iris width that a calibration gave, to save or retake. `outcome` is {irisMm, scaleError} or {refused}, and `scan`
 * is as for useSaveCalibration. `valueLast` puts the value under the children, so that it moves no marker as it comes and goes.
 */
export function Review({method, outcome, scan, profile, who, isSample, valueLast, onRetake, children}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {save, saving, saveProblem} = useSaveCalibration(profile);
  const {refused, irisMm, scaleError} = outcome;

  const refusal = refused in REFUSALS ? REFUSALS[refused] : refused && OUT_OF_RANGE[method];
  const range = {min: format.mm(IRIS_RANGE_MM.min), max: format.mm(IRIS_RANGE_MM.max)};
  const footer = (
    <SaveOrRetake
      problem={refusal ? t(refusal, range) : saveProblem}
      canSave={!refused && !isSample}
      saving={saving}
      onSave={() => save({method, irisMm, scaleError}, scan)}
      onRetake={onRetake}
      testID="review"
    />
  );
  const value = refused ? null : <IrisValue method={method} outcome={outcome} />;
  return (
    <Screen title={t('calibration.title')} footer={footer}>
      {isSample ? <Notice tone="warning" text={t('calibration.sample')} testID="review.sample" /> : who}
      {valueLast ? null : value}
      {children}
      {valueLast ? value : null}
    </Screen>
  );
}

const styles = StyleSheet.create({value: {gap: 0}});
