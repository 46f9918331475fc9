import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {WhoIsMeasured} from '../../components/profile/WhoIsMeasured';
import {DayField} from '../../components/ui/DayField';
import {Field} from '../../components/ui/Field';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {saveErrorText, showToast} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {boxesOf, readTypedPd, typedDayError} from '../../domain/optics/TypedPd';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useProfile} from '../../hooks/useProfile';
import {useToday} from '../../hooks/useToday';
import {useFormat} from '../../i18n';
import {newId, saveTypedPd, selectMeasurementById} from '../../state';
import {PdBoxes} from './PdBoxes';

const LABELS = {farPdMm: 'pd.far', nearPdMm: 'pd.near', rightPdMm: 'pd.right', leftPdMm: 'pd.left'};
const DAY_ERRORS = {date: 'editor.error.date', beforeBirth: 'editor.error.beforeBirth', future: 'typedPd.future'};

/** What the boxes were taken to mean, since "62/59" and "31/32" look alike. */
function ReadBack({values}) {
  const {t} = useTranslation();
  const format = useFormat();
  const lines = Object.entries(LABELS)
    .filter(([field]) => values[field] !== null)
    .map(([field, label]) => t('share.line', {label: t(label), value: format.mm(values[field])}));
  return (
    <Txt aria-live="polite" variant="small" bold color="primary" testID="typedPd.readBack">
      {lines.join(' · ')}
    </Txt>
  );
}

/** Adds a PD from an optician's paper or, given an `id`, edits one. */
export function TypedPdScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();
  const [id] = useState(() => route.params?.id ?? newId());
  const [stored] = useState(useSelector((state) => selectMeasurementById(state, id)));
  const [first] = useState(() => ({
    ...boxesOf(stored),
    profileId: stored?.profileId ?? route.params?.profileId,
    measuredOn: stored?.measuredOn ?? today,
    note: stored?.note ?? '',
  }));
  const [form, setForm] = useState(first);
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const [saveProblem, setSaveProblem] = useState(null);
  const profile = useProfile(form.profileId);
  const {dialog, allowLeaving} = useLeaveGuard(Object.keys(first).some((field) => form[field] !== first[field]));

  const change = (changes) => setForm((before) => ({...before, ...changes}));
  const values = readTypedPd(form);
  const dayError = typedDayError(form.measuredOn, today, profile.birthDate);
  const isValid = !values.error && !dayError;

  const save = async () => {
    setTried(true);
    if (!isValid) {
      return;
    }
    setSaving(true);
    try {
      const {measuredOn, note} = form;
      await dispatch(saveTypedPd({...values, id, profileId: profile.id, measuredOn, note: note.trim()}, stored));
      showToast(t('measurement.saved'));
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setSaveProblem(saveErrorText(error));
      setSaving(false);
    }
  };
  const problem = tried && !isValid ? t('editor.fixFields') : saveProblem;

  const footer = (
    <>
      {problem ? <Notice tone="danger" text={problem} testID="typedPd.problem" /> : null}
      <PillButton icon="check" label={t('common.save')} busy={saving} onPress={save} testID="typedPd.save" />
    </>
  );
  return (
    <Screen title={t('typedPd.title')} footer={footer}>
      <WhoIsMeasured profileId={profile.id} onChange={(profileId) => change({profileId})} testID="typedPd.profile" />
      <PdBoxes boxes={form} onChange={change} problem={tried ? values : null}>
        {values.error ? null : <ReadBack values={values} />}
      </PdBoxes>
      <DayField
        label={t('typedPd.date')}
        value={form.measuredOn}
        onChange={(measuredOn) => change({measuredOn})}
        error={tried && dayError ? t(DAY_ERRORS[dayError]) : null}
        testID="typedPd.date"
      />
      <Field
        multiline
        label={t('common.note')}
        value={form.note}
        onChangeText={(note) => change({note})}
        limit={NOTE_LIMIT}
        testID="typedPd.note"
      />
      {dialog}
    </Screen>
  );
}
