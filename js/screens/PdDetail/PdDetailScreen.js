import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AccuracyFold} from '../../components/measurement/AccuracyFold';
import {NoteFold} from '../../components/measurement/NoteFold';
import {useKnownPd} from '../../components/measurement/useKnownPd';
import {AdviceButton} from '../../components/order/AdviceButton';
import {MarkedWrongNotice} from '../../components/order/MarkedWrongNotice';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {DeleteRecordDialog} from '../../components/record/DeleteRecordDialog';
import {PillButton} from '../../components/ui/PillButton';
import {ProfileChoice} from '../../components/profile/ProfileChoice';
import {Screen} from '../../components/ui/Screen';
import {showSaveError, showToast} from '../../components/ui/Toasts';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {isTypedPd} from '../../domain/optics/PdRecord';
import {useShownRecord} from '../../hooks/useShownRecord';
import {recomputed} from '../../domain/optics/Recompute';
import {lacksOwnScale} from '../../domain/optics/ScaleMethods';
import {isQuickScan} from '../../domain/optics/TotalSource';
import {findById} from '../../domain/records/Records';
import {selectMeasurementById, selectProfiles, updateMeasurement} from '../../state';
import {MoveSheet} from './MoveSheet';
import {ShareSheet} from './ShareSheet';
import {StoredPd} from './StoredPd';
import {useNoteDraft} from './useNoteDraft';

export function PdDetailScreen({navigation, route}) {
  const {id} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isPremium, gated} = usePremiumGate();
  const {record: measurement, isDeleted} = useShownRecord(selectMeasurementById);
  const profiles = useSelector(selectProfiles);
  const profile = findById(profiles, measurement?.profileId);
  const knownPd = useKnownPd(profile);
  const note = useNoteDraft(measurement);
  const [asked, setAsked] = useState(null);
  const [movingTo, setMovingTo] = useState(null);
  const page = useRef();
  const noteChanged = !isDeleted && note.unsaved !== undefined;
  const {dialog} = useLeaveGuard(noteChanged);

  if (!profile) {
    return <Screen title={t('measurement.title')} />;
  }
  // Every change takes the typed note along, so that "Saved." is true of the whole page.
  const update = (changes) =>
    dispatch(updateMeasurement(id, {...changes, note: note.unsaved}, note.base)).then((records) => {
      note.markSaved(findById(records.measurements, id));
      showToast(t('measurement.saved'));
    }, showSaveError);
  const edit = async () => {
    // The form has the note too, and opens with what is stored.
    await (noteChanged ? update({}) : note.markSaved(measurement));
    navigation.navigate('typedPd', {id});
  };
  const move = (profileId) => {
    const to = findById(profiles, profileId);
    if (to === profile) {
      return;
    }
    if (recomputed(measurement, {profile: to})?.farPdMm === measurement.farPdMm) {
      update({profileId});
    } else {
      setMovingTo(to);
    }
  };
  const changeGaze = (gaze) => {
    page.current.scrollTo({y: 0});
    return recomputed(measurement, {gaze}) ? update({gaze}) : showToast(t('measurement.outOfRange'));
  };
  const measurePrecisely = () => navigation.navigate('calibration', {profileId: profile.id});

  const footer = noteChanged ? (
    <PillButton
      icon="check"
      label={t('measurement.saveNote')}
      onPress={() => update({})}
      testID="measurement.saveNote"
    />
  ) : (
    <ButtonRow>
      <PillButton
        kind="secondary"
        icon={isPremium ? 'file-document-outline' : 'lock'}
        label={t('home.tile.report')}
        onPress={() => navigation.navigate('report', {profileId: profile.id, measurementId: id})}
        testID="measurement.report"
      />
      <PillButton
        icon={isPremium ? 'share-variant-outline' : 'lock'}
        label={t('common.share')}
        onPress={gated(() => setAsked('share'))}
        testID="measurement.share"
      />
    </ButtonRow>
  );
  return (
    <Screen title={t('measurement.title')} footer={footer} scrollRef={page}>
      <MarkedWrongNotice measurement={measurement} />
      <StoredPd
        measurement={measurement}
        profile={profile}
        onPrecise={measurePrecisely}
        onRescale={() => setMovingTo(profile)}
      />
      {isTypedPd(measurement) ? (
        <PillButton
          kind="secondary"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={edit}
          testID="measurement.edit"
        />
      ) : null}
      {profiles.length > 1 ? <ProfileChoice value={profile.id} onChange={move} testID="measurement.profile" /> : null}
      <View>
        <NoteFold value={note.text} onChange={note.type} testID="measurement.note" />
        <AccuracyFold
          measurement={measurement}
          profile={profile}
          onGaze={isQuickScan(measurement) ? changeGaze : null}
          testID="measurement">
          {isTypedPd(measurement) ? null : (
            <AdviceButton kind="link" advice="typedPd" profileId={profile.id} testID="measurement.typePd" />
          )}
          {isTypedPd(measurement) && measurement.farPdMm === knownPd?.farPdMm && lacksOwnScale(profile) ? (
            <PillButton
              kind="secondary"
              icon="target"
              label={t('typedPd.calibrate')}
              onPress={() => navigation.navigate('measure', {kind: 'knownPd', profileId: profile.id})}
              testID="measurement.calibrate"
            />
          ) : null}
        </AccuracyFold>
      </View>
      <PillButton
        kind="danger"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={() => setAsked('delete')}
        testID="measurement.delete"
      />
      {asked === 'share' ? <ShareSheet measurement={measurement} onClose={() => setAsked(null)} /> : null}
      {movingTo ? (
        <MoveSheet
          measurement={measurement}
          profile={movingTo}
          isPremium={isPremium}
          onSave={() => {
            setMovingTo(null);
            update({profileId: movingTo.id});
          }}
          onClose={() => setMovingTo(null)}
        />
      ) : null}
      <DeleteRecordDialog record={asked === 'delete' ? measurement : null} onClose={() => setAsked(null)} />
      {dialog}
    </Screen>
  );
}
