import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AccuracyFold} from '../../components/measurement/AccuracyFold';
import {GlassesLine} from '../../components/measurement/GlassesSign';
import {ImproveButton} from '../../components/measurement/ImproveButton';
import {NoteFold} from '../../components/measurement/NoteFold';
import {PdVerdict} from '../../components/order/PdVerdict';
import {usePdVerdict} from '../../components/order/usePdVerdict';
import {PD_SCANS} from '../../components/scanner/kinds';
import {useIsTallWindow} from '../../components/ui/BigText';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {saveErrorText} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {isStraightEnough} from '../../domain/optics/Monocular';
import {lacksOwnScale} from '../../domain/optics/ScaleMethods';
import {isQuickScan} from '../../domain/optics/TotalSource';
import {cropInFractions} from '../../domain/photos/PhotoFiles';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useProfile} from '../../hooks/useProfile';
import {useTemporaryPhoto} from '../../hooks/useTemporaryPhoto';
import {useBrowserBack} from '../../platform/BackButton';
import {newId, saveMeasurement} from '../../state';
import {space} from '../../theme';
import {AdjustPage} from './AdjustPage';
import {needsMarkers} from './DraftRefusal';
import {ResultCard} from './ResultCard';
import {ResultPhoto} from './ResultPhoto';
import {SaveOrRetake} from './SaveOrRetake';
import {useDraft} from './useDraft';
import {useResultRoute} from './useResultRoute';

/** Whether the precise measurement, and not Save, is the next thing to do. */
function shouldImprove({measurement, refused}, verdict, profile) {
  // A scan out of range may be in range on the person's own scale.
  const isRough = measurement ? isQuickScan(measurement) && !measurement.sample : refused === 'outOfRange';
  return isRough && (verdict ? verdict.advice === 'precise' : lacksOwnScale(profile));
}

export function ResultScreen({navigation, route}) {
  const {capture} = route.params;
  const kind = PD_SCANS[route.params.kind];
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isPremium} = usePremiumGate();
  const {profile, chooseProfile, measurePrecisely, leaveSaved} = useResultRoute(navigation, route);
  const {draft, edits, setEdits, gaze, answer} = useDraft(kind, capture, profile);
  const {measurement} = draft;
  const verdict = usePdVerdict(measurement, useProfile(profile?.id));
  const [id] = useState(newId);
  const [opensOnMarkers] = useState(needsMarkers(draft));
  const [adjusting, setAdjusting] = useState(opensOnMarkers);
  const [note, setNote] = useState(route.params.note ?? '');
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState(null);
  const page = useRef();
  const isTall = useIsTallWindow();
  useTemporaryPhoto(capture.photo.uri);

  // Back first closes the markers, keeping the corrections, and only then asks about leaving. A precise measurement
  // that was started from here takes this Result's place and its note, so saving that one asks nothing.
  const hasWork = saving || note.trim() !== '' || Object.keys(edits).length > 0;
  const {dialog, allowLeaving} = useLeaveGuard(useIsFocused() && hasWork && !adjusting);
  const stopAdjusting = () => setAdjusting(false);
  usePreventRemove(adjusting, stopAdjusting);
  useBrowserBack(Number(adjusting), stopAdjusting);

  const hasBridge = Boolean(capture.noseBridge) && isStraightEnough(capture.yaw);
  const glassesOn = capture.sample ? null : (
    <GlassesLine large={draft.refused === 'gazeUnsure' && isTall && !adjusting} testID="result.glassesOn" />
  );
  if (adjusting) {
    return (
      <AdjustPage draft={draft} onDone={stopAdjusting}>
        {opensOnMarkers ? glassesOn : null}
        <kind.Editor
          capture={capture}
          edits={edits}
          onEdit={setEdits}
          withBridge={isPremium && hasBridge}
          testID="result"
        />
      </AdjustPage>
    );
  }

  const save = async () => {
    setSaving(true);
    setProblem(null);
    try {
      const {photo} = capture;
      const extras = {calibration: draft.calibration, crop: draft.crop && cropInFractions(photo, draft.crop)};
      await dispatch(saveMeasurement({...measurement, id, note: note.trim()}, photo.uri, extras));
      allowLeaving();
      leaveSaved();
    } catch (error) {
      setProblem(saveErrorText(error));
      setSaving(false);
    }
  };
  const improve = () => measurePrecisely(note);
  const improvingLeads = shouldImprove(draft, verdict, profile);
  const changeGaze = (chosen) => {
    answer({gaze: chosen});
    page.current.scrollTo({y: 0});
  };
  const lacksEyes = isPremium && measurement?.rightPdMm === null && !capture.placedByHand;

  const footer = (
    <SaveOrRetake
      problem={problem}
      canSave={Boolean(measurement)}
      saveKind={improvingLeads ? 'secondary' : 'primary'}
      saving={saving}
      onSave={save}
      onRetake={() => navigation.goBack()}
    />
  );
  return (
    <Screen title={t('result.title')} footer={footer} scrollRef={page}>
      <View style={styles.first}>
        {capture.sample ? <Notice tone="warning" text={t('pd.sample')} testID="result.sample" /> : null}
        {draft.refused === 'glassesUnsure' ? null : glassesOn}
        <ResultCard
          draft={draft}
          profile={profile}
          gaze={gaze}
          onAnswer={answer}
          onProfile={chooseProfile}
          onPrecise={improve}
        />
        {improvingLeads ? <ImproveButton onPress={improve} testID="result" /> : null}
        {draft.widenedBy ? <Notice text={t(`result.widened.${draft.widenedBy}`)} testID="result.widened" /> : null}
        <PdVerdict verdict={verdict} testID="result.verdict" />
        <ResultPhoto
          capture={capture}
          edits={edits}
          draft={draft}
          onAdjust={kind.Editor && (() => setAdjusting(true))}
        />
        {lacksEyes ? (
          <Txt variant="small" color="secondary" center testID="result.noMonocular">
            {hasBridge && kind.Editor ? t('result.checkBridge') : t('result.noMonocular')}
          </Txt>
        ) : null}
        <View>
          <NoteFold value={note} onChange={setNote} testID="result.note" />
          {measurement ? (
            <AccuracyFold measurement={measurement} profile={profile} onGaze={changeGaze} testID="result">
              {improvingLeads || !isQuickScan(measurement) ? null : (
                <ImproveButton kind="secondary" onPress={improve} testID="result" />
              )}
            </AccuracyFold>
          ) : null}
        </View>
      </View>
      <Txt variant="small" color="secondary" center>
        {t('common.disclaimer')}
      </Txt>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({first: {gap: space.sm}});
