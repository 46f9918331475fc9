import {useEffect, useState} from 'react';
import {Controller, FormProvider, set, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ProfileChoice} from '../../components/profile/ProfileChoice';
import {Choice} from '../../components/ui/Choice';
import {FieldError} from '../../components/ui/FieldParts';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {saveErrorText} from '../../components/ui/Toasts';
import {KINDS} from '../../domain/prescription/FieldTable';
import {problemsOf, toForm} from '../../domain/prescription/Form';
import {COLUMNS, EXTRA_FIELDS, EYES} from '../../domain/prescription/Format';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useProfile} from '../../hooks/useProfile';
import {useToday} from '../../hooks/useToday';
import {selectPrescriptionById} from '../../state';
import {DateField, TermButtons} from './Dates';
import {ColumnHelp, EyeValues} from './EyeValues';
import {ChoiceField, TextField} from './Fields';
import {MoreDetails} from './MoreDetails';
import {PastedNotice} from './PastedNotice';
import {PhotoField} from './PhotoField';
import {RenewalSheet} from './RenewalSheet';
import {Sources} from './Sources';
import {useSave} from './useSave';
import {useSections} from './useSections';
import {useTemporaryPhotos} from './useTemporaryPhotos';

function resolver(form, {today}) {
  const problems = Object.entries(problemsOf(form, today));
  const errors = {};
  problems.forEach(([path, type]) => set(errors, path, {type}));
  return {values: problems.length > 0 ? {} : form, errors};
}

const pathsOf = (eye) => [...COLUMNS, ...EXTRA_FIELDS.contacts].map((field) => `${eye}.${field}`);

/** Edits the prescription `id`, or adds one for `profileId`. Save leads to the route `returnTo`, or to the Vault. */
export function PrescriptionEditorScreen({navigation, route: {name, params = {}}}) {
  const {t} = useTranslation();
  const today = useToday();
  const [base] = useState(useSelector((state) => selectPrescriptionById(state, params.id)) ?? undefined);
  const profile = useProfile(params.profileId);
  const [defaultValues] = useState(() => toForm(base ?? {profileId: profile.id}));
  const form = useForm({defaultValues, mode: 'onTouched', shouldFocusError: false, resolver, context: {today}});
  const {errors, isDirty, isSubmitted} = form.formState;
  const {dialog, allowLeaving} = useLeaveGuard(isDirty);
  const photos = useTemporaryPhotos();
  const {save, error} = useSave(base, photos);
  const {scrollRef, sectionOf, reveal} = useSections();
  const [input, setInput] = useState('tiles');
  const [pasted, setPasted] = useState(null);
  const [keepsPd, setKeepsPd] = useState(true);
  const [isSaving, setSaving] = useState(false);
  const [renewed, setRenewed] = useState(null);

  // After a refused Save, a change to one field can mend another: the axis, or the order of the dates.
  useEffect(() => {
    const watcher = form.watch(() => isSubmitted && form.trigger());
    return () => watcher.unsubscribe();
  }, [form, isSubmitted]);

  const leave = () => {
    setRenewed(null);
    // A tapped reminder can lead to a second editor, and the way to the Vault would close the first.
    if (navigation.getState().routes.filter((other) => other.name === name).length > 1) {
      navigation.goBack();
    } else {
      navigation.popTo(params.returnTo ?? 'vault', undefined, {merge: true});
    }
  };
  const store = async (values) => {
    const saved = await save(values, keepsPd && pasted?.farPdMm ? pasted : null);
    if (saved) {
      allowLeaving();
      (saved.renewed ? setRenewed : leave)(saved.renewed);
    }
  };
  const submit = async () => {
    setSaving(true);
    if (await photos.allAdded()) {
      await form.handleSubmit(store, () => reveal(Object.keys(problemsOf(form.getValues(), today))))();
    } else {
      reveal(['front']);
    }
    setSaving(false);
  };
  const showPasted = (read) => {
    setPasted(read);
    reveal(['pasted']);
  };

  const footer = (
    <>
      <FieldError text={isSubmitted && Object.keys(errors).length > 0 && t('editor.fixFields')} testID="editor.save" />
      {error ? <Notice tone="danger" text={saveErrorText(error)} testID="editor.saveError" /> : null}
      <PillButton label={t('common.save')} busy={isSaving} onPress={submit} testID="editor.save" />
    </>
  );
  const kinds = KINDS.map((value) => ({value, label: t(`prescription.kind.${value}`)}));
  const inputs = ['tiles', 'keyboard'].map((value) => ({value, label: t(`editor.${value}`)}));

  return (
    <FormProvider {...form}>
      <Screen title={base ? t('editor.title') : t('vault.add')} scrollRef={scrollRef} footer={footer}>
        <View {...sectionOf('front')}>
          <Sources photos={photos} onPasted={showPasted} />
          <PhotoField side="front" label={t('prescription.photo.front')} photos={photos} />
          <PhotoField side="back" label={t('editor.backPhoto')} removable photos={photos} />
        </View>
        <Controller
          name="profileId"
          render={({field}) => <ProfileChoice value={field.value} onChange={field.onChange} testID="editor.profile" />}
        />
        <ChoiceField name="kind" label={t('prescription.type')} options={kinds} />
        <View {...sectionOf('pasted')}>
          {pasted ? <PastedNotice pasted={pasted} keepsPd={keepsPd} onKeepPd={setKeepsPd} /> : null}
          <Choice label={t('editor.values')} options={inputs} value={input} onChange={setInput} testID="editor.input" />
        </View>
        {EYES.map((eye) => (
          <View key={eye} {...sectionOf(...pathsOf(eye))}>
            <EyeValues eye={eye} typing={input === 'keyboard'} />
          </View>
        ))}
        <ColumnHelp />
        <View {...sectionOf('issueDate', 'expiryDate')}>
          <DateField name="issueDate" label={t('editor.issueDate')} clearable />
          <DateField name="expiryDate" label={t('prescription.expiryDate')}>
            <TermButtons />
          </DateField>
        </View>
        <MoreDetails sectionOf={sectionOf} />
        <TextField name="note" label={t('common.note')} limit={NOTE_LIMIT} multiline />
        {dialog}
        {renewed ? <RenewalSheet renewal={renewed} onDone={leave} /> : null}
      </Screen>
    </FormProvider>
  );
}
