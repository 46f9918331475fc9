import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {AccuracyPanel} from '../../components/measurement/AccuracyPanel';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {DeleteRecordDialog} from '../../components/record/DeleteRecordDialog';
import {Field} from '../../components/ui/Field';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PdFigures} from '../../components/measurement/PdFigures';
import {PillButton} from '../../components/ui/PillButton';
import {ProfileChoice} from '../../components/profile/ProfileChoice';
import {Screen} from '../../components/ui/Screen';
import {showSaveError, showToast} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {useFormat} from '../../i18n';
import {selectMeasurementById, selectProfileById, updateMeasurement} from '../../state';
import {MarkedPhoto} from './MarkedPhoto';
import {ShareSheet} from './ShareSheet';

export function PdDetailScreen({navigation, route}) {
  const {id} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const {isPremium, gated} = usePremiumGate();
  const measurement = useSelector((state) => selectMeasurementById(state, id));
  const profile = useSelector((state) => selectProfileById(state, measurement?.profileId));
  const [typedNote, setTypedNote] = useState(null);
  const [asked, setAsked] = useState(null);
  const noteChanged = Boolean(measurement) && typedNote !== null && typedNote.trim() !== measurement.note;
  const {dialog, allowLeaving} = useLeaveGuard(noteChanged);

  if (!measurement) {
    return <Screen title={t('measurement.title')} />;
  }
  const update = (changes) =>
    dispatch(updateMeasurement(id, changes)).then(() => showToast(t('measurement.saved')), showSaveError);
  const leave = () => {
    allowLeaving();
    navigation.goBack();
  };

  const footer = noteChanged ? (
    <PillButton
      icon="check"
      label={t('measurement.saveNote')}
      onPress={() => update({note: typedNote.trim()})}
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
    <Screen title={t('measurement.title')} footer={footer}>
      {measurement.sample ? <Notice tone="warning" text={t('pd.sample')} testID="measurement.sample" /> : null}
      <MarkedPhoto measurement={measurement} />
      <Panel title={profile.name}>
        <PdFigures measurement={measurement} testID="measurement" />
        <Txt variant="small" color="secondary" center>
          {format.dateTime(measurement.takenAt)}
        </Txt>
      </Panel>
      <Panel quiet>
        <Field
          multiline
          label={t('common.note')}
          value={typedNote ?? measurement.note}
          onChangeText={setTypedNote}
          limit={NOTE_LIMIT}
          testID="measurement.note"
        />
        <ProfileChoice value={profile.id} onChange={(profileId) => update({profileId})} testID="measurement.profile" />
      </Panel>
      <AccuracyPanel measurement={measurement} testID="measurement" />
      <PillButton
        kind="danger"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={() => setAsked('delete')}
        testID="measurement.delete"
      />
      {asked === 'share' ? (
        <ShareSheet measurement={measurement} profileName={profile.name} onClose={() => setAsked(null)} />
      ) : null}
      <DeleteRecordDialog
        record={asked === 'delete' ? measurement : null}
        onClose={() => setAsked(null)}
        onDeleted={leave}
      />
      {dialog}
    </Screen>
  );
}
