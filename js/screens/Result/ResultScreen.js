import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AccuracyPanel} from '../../components/measurement/AccuracyPanel';
import {GazeChoice} from '../../components/measurement/GazeChoice';
import {HeadsetCard} from '../../components/measurement/HeadsetCard';
import {ImproveButton} from '../../components/measurement/ImproveButton';
import {MarkedPhoto} from '../../components/measurement/MarkedPhoto';
import {AdjustButton} from '../../components/measurement/MarkerEditor/AdjustButton';
import {SaveOrRetake} from '../../components/measurement/SaveOrRetake';
import {PdVerdict} from '../../components/order/PdVerdict';
import {usePdVerdict} from '../../components/order/usePdVerdict';
import {Field} from '../../components/ui/Field';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {saveErrorText} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {draftMeasurement} from '../../domain/optics/Draft';
import {areMarkersUsable} from '../../domain/optics/MarkerEdits';
import {isStraightEnough} from '../../domain/optics/Monocular';
import {lacksOwnScale} from '../../domain/optics/ScaleMethods';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useTemporaryPhoto} from '../../hooks/useTemporaryPhoto';
import {useBrowserBack} from '../../platform/BackButton';
import {newId, saveMeasurement, selectSettings} from '../../state';
import {space} from '../../theme';
import {AdjustPage} from './AdjustPage';
import {ResultCard} from './ResultCard';
import {useResultRoute} from './useResultRoute';

export function ResultScreen({navigation, route}) {
  const {capture} = route.params;
  const {photo, sample} = capture;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isPremium} = usePremiumGate();
  const {profile, chooseProfile, leaveSaved} = useResultRoute(navigation, route);
  const {readingDistanceMm} = useSelector(selectSettings);
  const [id] = useState(newId);
  const [edits, setEdits] = useState({});
  const [adjusting, setAdjusting] = useState(Boolean(capture.placedByHand));
  const [answer, setAnswer] = useState(null);
  const [note, setNote] = useState('');
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState(null);
  const [openedAt] = useState(() => new Date().toISOString());
  const page = useRef();
  useTemporaryPhoto(photo.uri);

  // "Calibration saved" is easily taken to mean that this PD was saved too.
  const wasCalibrated = profile.calibration?.calibratedAt >= openedAt;
  // Back first closes the markers, keeping the corrections, and only then asks about leaving.
  const hasWork = saving || wasCalibrated || note.trim() !== '' || Object.keys(edits).length > 0;
  const {dialog, allowLeaving} = useLeaveGuard(hasWork && !adjusting);
  const stopAdjusting = () => setAdjusting(false);
  usePreventRemove(adjusting, stopAdjusting);
  useBrowserBack(Number(adjusting), stopAdjusting);

  const gaze = answer ?? capture.gaze;
  const draft = draftMeasurement(capture, {edits, gaze, profile, readingDistanceMm});
  const verdict = usePdVerdict(draft, profile);
  const isOutOfRange = !draft && gaze !== 'unsure' && areMarkersUsable(capture, edits);
  const hasBridge = Boolean(capture.noseBridge) && isStraightEnough(capture.yaw);
  const shared = {capture, edits, draft, isOutOfRange};
  if (adjusting) {
    return <AdjustPage {...shared} onEdit={setEdits} withBridge={isPremium && hasBridge} onDone={stopAdjusting} />;
  }

  const save = async () => {
    setSaving(true);
    setProblem(null);
    try {
      await dispatch(saveMeasurement({...draft, id, note: note.trim()}, photo.uri));
      allowLeaving();
      leaveSaved();
    } catch (error) {
      setProblem(saveErrorText(error));
      setSaving(false);
    }
  };
  // A scan out of range may be in range on the person's own scale, so the offer stands then too.
  const improvingLeads = !sample && lacksOwnScale(profile) && (Boolean(draft) || isOutOfRange);
  const showsGaze = capture.gaze !== 'far' || answer !== null;
  const answerBelow = (chosen) => {
    setAnswer(chosen);
    page.current.scrollTo({y: 0});
  };
  const markers = draft ?? {...capture, ...edits, photoWidth: photo.width, photoHeight: photo.height};

  const footer = (
    <SaveOrRetake
      problem={problem}
      canSave={Boolean(draft)}
      saveKind={improvingLeads ? 'secondary' : 'primary'}
      saving={saving}
      onSave={save}
      onRetake={() => navigation.goBack()}
      testID="result"
    />
  );
  return (
    <Screen title={t('result.title')} footer={footer} scrollRef={page}>
      {sample ? <Notice tone="warning" text={t('pd.sample')} testID="result.sample" /> : null}
      <View style={styles.first}>
        <ResultCard
          {...shared}
          gaze={gaze}
          onGaze={setAnswer}
          showsGaze={showsGaze}
          profile={profile}
          onProfile={chooseProfile}
        />
        {improvingLeads ? (
          <ImproveButton kind="primary" explained={!verdict} profile={profile} testID="result" />
        ) : null}
        <PdVerdict verdict={verdict} testID="result.verdict" />
      </View>
      <View>
        <MarkedPhoto measurement={markers} uri={photo.uri} testID="result" />
        <AdjustButton onPress={() => setAdjusting(true)} testID="result" />
        {isPremium && draft?.rightPdMm === null && !capture.placedByHand ? (
          <Txt variant="small" color="secondary" center testID="result.noMonocular">
            {hasBridge ? t('result.checkBridge') : t('result.noMonocular')}
          </Txt>
        ) : null}
      </View>
      <Field
        multiline
        label={t('common.note')}
        value={note}
        onChangeText={setNote}
        limit={NOTE_LIMIT}
        testID="result.note"
      />
      {draft ? (
        <>
          <HeadsetCard measurement={draft} profile={profile} testID="result" />
          <AccuracyPanel measurement={draft} profile={profile} testID="result">
            {showsGaze ? null : <GazeChoice value={gaze} onChange={answerBelow} testID="result.gaze" />}
            {sample || improvingLeads ? null : <ImproveButton profile={profile} testID="result" />}
          </AccuracyPanel>
        </>
      ) : null}
      <Txt variant="small" color="secondary" center>
        {t('common.disclaimer')}
      </Txt>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({first: {gap: space.sm}});
