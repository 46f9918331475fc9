import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Panel} from '../../components/ui/Panel';
import {SaveOrRetake} from '../../components/measurement/SaveOrRetake';
import {Screen} from '../../components/ui/Screen';
import {saveErrorText, showToast} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {useTemporaryPhoto} from '../../hooks/useTemporaryPhoto';
import {IRIS_RANGE_MM} from '../../domain/optics/Calibration';
import {useFormat} from '../../i18n';
import {setCalibration} from '../../state';

/** The iris width that a calibration scan gave, to save or retake. `outcome` is {irisMm} or {refused}. */
export function Review({capture, method, outcome, profileId, onRetake, children}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [saving, setSaving] = useState(false);
  const [saveProblem, setSaveProblem] = useState(null);
  useTemporaryPhoto(capture.photo.uri);

  const save = async () => {
    setSaving(true);
    try {
      await dispatch(
        setCalibration(profileId, {irisMm: outcome.irisMm, method, calibratedAt: new Date().toISOString()}),
      );
      showToast(t('calibration.saved'));
      // Past the choice of method, to where Improve accuracy was tapped.
      navigation.pop(2);
    } catch (error) {
      setSaveProblem(saveErrorText(error));
      setSaving(false);
    }
  };
  const refusal =
    outcome.refused === 'gazeUnsure'
      ? t('result.gazeQuestion')
      : t(`calibration.refused.${method}`, {min: format.mm(IRIS_RANGE_MM.min), max: format.mm(IRIS_RANGE_MM.max)});
  const problem = outcome.refused ? refusal : saveProblem;

  const footer = (
    <SaveOrRetake
      problem={problem}
      canSave={!outcome.refused}
      saving={saving}
      onSave={save}
      onRetake={onRetake}
      testID="review"
    />
  );
  return (
    <Screen title={t('calibration.title')} footer={footer}>
      <Panel title={t('calibration.irisWidth')} style={styles.value}>
        <Txt variant="display" center testID="review.iris">
          {outcome.refused ? '–' : format.mm(outcome.irisMm)}
        </Txt>
      </Panel>
      <Panel quiet>{children}</Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({value: {gap: 0}});
