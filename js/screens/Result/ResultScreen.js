import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {AccuracyPanel} from '../../components/measurement/AccuracyPanel';
import {Field} from '../../components/ui/Field';
import {GazeChoice} from '../../components/measurement/GazeChoice';
import {PupilEditor} from '../../components/measurement/MarkerEditor/PupilEditor';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {ProfileChoice} from '../../components/profile/ProfileChoice';
import {SaveOrRetake} from '../../components/measurement/SaveOrRetake';
import {Screen} from '../../components/ui/Screen';
import {saveErrorText} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useTemporaryPhoto} from '../../hooks/useTemporaryPhoto';
import {draftMeasurement} from '../../domain/optics/Draft';
import {isStraightEnough} from '../../domain/optics/Monocular';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {newId, saveMeasurement, selectActiveProfile, selectProfileById, selectSettings} from '../../state';
import {ResultValues} from './ResultValues';

export function ResultScreen({navigation, route}) {
  const {capture} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isPremium} = usePremiumGate();
  const [id] = useState(newId);
  const [edits, setEdits] = useState({});
  const [gaze, setGaze] = useState(capture.gaze);
  const [profileId, setProfileId] = useState(null);
  const [note, setNote] = useState('');
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState(null);
  const profile = useSelector((state) => selectProfileById(state, profileId) ?? selectActiveProfile(state));
  const {readingDistanceMm} = useSelector(selectSettings);
  const {dialog, allowLeaving} = useLeaveGuard(saving || note.trim() !== '');
  useTemporaryPhoto(capture.photo.uri);

  const draft = draftMeasurement(capture, {edits, gaze, profile, readingDistanceMm});
  const hasBridge = Boolean(capture.noseBridge) && isStraightEnough(capture.yaw);
  const asksGaze = capture.gaze === 'unsure';
  const gazeChoice = <GazeChoice value={gaze} onChange={setGaze} testID="result.gaze" />;

  const save = async () => {
    setSaving(true);
    setProblem(null);
    try {
      await dispatch(saveMeasurement({...draft, id, note: note.trim()}, capture.photo.uri));
      allowLeaving();
      navigation.reset({index: 1, routes: [navigation.getState().routes[0], {name: 'history'}]});
    } catch (error) {
      setProblem(saveErrorText(error));
      setSaving(false);
    }
  };

  const footer = (
    <SaveOrRetake
      problem={problem}
      canSave={Boolean(draft)}
      saving={saving}
      onSave={save}
      onRetake={() => navigation.goBack()}
      testID="result"
    />
  );
  return (
    <Screen title={t('result.title')} footer={footer}>
      {capture.sample ? <Notice tone="warning" text={t('pd.sample')} testID="result.sample" /> : null}
      {asksGaze ? <Panel>{gazeChoice}</Panel> : null}
      {gaze === 'unsure' ? null : <ResultValues draft={draft} />}
      <Panel quiet>
        <PupilEditor
          capture={capture}
          edits={edits}
          onEdit={setEdits}
          withBridge={isPremium && hasBridge}
          testID="result"
        />
        {isPremium && draft?.rightPdMm === null ? (
          <Txt variant="small" color="secondary" center testID="result.noMonocular">
            {hasBridge ? t('result.checkBridge') : t('result.noMonocular')}
          </Txt>
        ) : null}
      </Panel>
      {draft ? (
        <AccuracyPanel measurement={draft} testID="result">
          {asksGaze ? null : gazeChoice}
          {capture.sample ? null : (
            <PillButton
              kind="secondary"
              icon="target"
              label={t('calibration.title')}
              onPress={() => navigation.navigate('calibration', {profileId: profile.id})}
              testID="result.improve"
            />
          )}
        </AccuracyPanel>
      ) : (
        !asksGaze && <Panel quiet>{gazeChoice}</Panel>
      )}
      <Panel quiet>
        <ProfileChoice value={profile.id} onChange={setProfileId} testID="result.profile" />
        <Field
          multiline
          label={t('common.note')}
          value={note}
          onChangeText={setNote}
          limit={NOTE_LIMIT}
          testID="result.note"
        />
      </Panel>
      <Txt variant="small" color="secondary" center>
        {t('common.disclaimer')}
      </Txt>
      {dialog}
    </Screen>
  );
}
