import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {saveErrorText, showToast} from '../../components/ui/Toasts';
import {draftMeasurement} from '../../domain/optics/Draft';
import {newId, rescaleLatestScan, saveMeasurement, selectSettings, setCalibration} from '../../state';

/** The choice of method, and the scan. */
const OWN_ROUTES = 2;

/**
 * `save(scale, scan?)` stores a calibration and goes back to where Improve accuracy was tapped. An open Result of the
 * same person then recomputes itself. Otherwise the person also gets a measurement on the new scale: from `scan`,
 * {capture, edits, gaze}, or else from their latest scan, or else from a new one.
 */
export function useSaveCalibration(profile) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {readingDistanceMm} = useSelector(selectSettings);
  const [id] = useState(newId);
  const [saving, setSaving] = useState(false);
  const [saveProblem, setSaveProblem] = useState(null);

  function measureOnScale(calibration, {capture, edits, gaze} = {}) {
    const draft =
      capture && draftMeasurement(capture, {edits, gaze, profile: {...profile, calibration}, readingDistanceMm});
    return dispatch(
      draft ? saveMeasurement({...draft, id, note: ''}, capture.photo.uri) : rescaleLatestScan(profile.id),
    );
  }

  async function save(scale, scan) {
    const {routes} = navigation.getState();
    const earlier = routes.slice(0, -OWN_ROUTES);
    const caller = earlier.at(-1);
    const isForResult = caller.name === 'result' && routes.at(-OWN_ROUTES).params?.profileId === profile.id;
    setSaving(true);
    setSaveProblem(null);
    try {
      const calibration = {...scale, calibratedAt: new Date().toISOString()};
      await dispatch(setCalibration(profile.id, calibration));
      const measured = isForResult ? null : await measureOnScale(calibration, scan);
      showToast(measured ? t('calibration.savedWithPd') : t('calibration.saved'));
      if (!navigation.isFocused()) {
        return;
      }
      const needsScan = !measured && caller.name !== 'result';
      const next = needsScan ? [{name: 'measure', params: {profileId: profile.id, returnTo: caller.name}}] : [];
      navigation.reset({index: earlier.length + next.length - 1, routes: [...earlier, ...next]});
    } catch (error) {
      setSaveProblem(saveErrorText(error));
      setSaving(false);
    }
  }
  return {save, saving, saveProblem};
}
