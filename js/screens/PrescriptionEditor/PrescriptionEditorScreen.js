import {useEffect, useState} from 'react';
import {Controller, FormProvider, set, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ProfileChoice} from '../../components/profile/ProfileChoice';
import {FieldError} from '../../components/ui/FieldParts';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {saveErrorText} from '../../components/ui/Toasts';
import {problemsOf, toForm} from '../../domain/prescription/Form';
import {COLUMNS, EXTRA_FIELDS, EYES} from '../../domain/prescription/Format';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useProfile} from '../../hooks/useProfile';
import {useToday} from '../../hooks/useToday';
import {selectPrescriptionById, selectProfiles} from '../../state';
import {Dates} from './Dates';
import {ColumnHelp, EyeValues, ValuesHeading} from './EyeValues';
import {TextField} from './Inputs';
import {KindField} from './KindField';
import {MoreDetails} from './MoreDetails';
import {PaperSection} from './PaperSection';
import {PastedPd} from './PastedPd';
import {RenewalSheet} from './RenewalSheet';
import {useFill} from './useFill';
import {useSave} from './useSave';
import {useSections} from './useSections';
import {useTemporaryPhotos} from './useTemporaryPhotos';
import {ValuePicker} from './ValuePicker';

const problemsIn = (form, {today, profiles}) =>
  problemsOf(form, {today, birthDate: profiles.find(({id}) => id === form.profileId)?.birthDate});

function resolver(form, context) {
  const problems = Object.entries(problemsIn(form, context));
  const errors = {};
  problems.forEach(([path, type]) => set(errors, path, {type}));
  return {values: problems.length > 0 ? {} : form, errors};
}

/** The picker is drawn outside the form's provider, so it is handed the values. */
function FormPicker(props) {
  const {fill} = useFill();
  return <ValuePicker values={useWatch()} onChange={fill} {...props} />;
}

const pathsOf = (eye) => [...COLUMNS, ...EXTRA_FIELDS.contacts].map((field) => `${eye}.${field}`);

/** Edits the prescription `id`, or adds one for `profileId`. Save leads to the route `returnTo`, or to the Vault. */
export function PrescriptionEditorScreen({navigation, route: {name, params = {}}}) {
  const {t} = useTranslation();
  const profiles = useSelector(selectProfiles);
  const context = {today: useToday(), profiles};
  const [base] = useState(useSelector((state) => selectPrescriptionById(state, params.id)) ?? undefined);
  const profile = useProfile(params.profileId);
  const [defaultValues] = useState(() => toForm(base ?? {profileId: profile.id}));
  const form = useForm({defaultValues, mode: 'onTouched', shouldFocusError: false, resolver, context});
  const {errors, isDirty, isSubmitted} = form.formState;
  const {dialog, allowLeaving} = useLeaveGuard(isDirty);
  const photos = useTemporaryPhotos();
  const {save, error} = useSave(base, photos);
  const {scrollRef, sectionOf, reveal} = useSections();
  const [input, setInput] = useState('tiles');
  const [picking, setPicking] = useState(null);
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
    const saved = await save(values);
    if (saved) {
      allowLeaving();
      (saved.renewed ? setRenewed : leave)(saved.renewed);
    }
  };
  const submit = async () => {
    setSaving(true);
    if (await photos.allAdded()) {
      await form.handleSubmit(store, () => reveal(Object.keys(problemsIn(form.getValues(), context))))();
    } else {
      reveal(['front']);
    }
    setSaving(false);
  };

  const footer = (
    <>
      <FieldError text={isSubmitted && Object.keys(errors).length > 0 && t('editor.fixFields')} testID="editor.save" />
      {error ? <Notice tone="danger" text={saveErrorText(error)} testID="editor.saveError" /> : null}
      <PillButton label={t('common.save')} busy={isSaving} onPress={submit} testID="editor.save" />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen title={base ? t('editor.title') : t('vault.add')} scrollRef={scrollRef} footer={footer}>
        <View {...sectionOf('front')}>
          <PaperSection photos={photos} onPasted={() => reveal(['kind'])} />
        </View>
        {profiles.length > 1 ? (
          <Controller
            name="profileId"
            render={({field}) => (
              <ProfileChoice value={field.value} onChange={field.onChange} testID="editor.profile" />
            )}
          />
        ) : null}
        <View {...sectionOf('kind')}>
          <KindField />
          <ValuesHeading input={input} onInput={setInput} />
        </View>
        {EYES.map((eye) => (
          <View key={eye} {...sectionOf(...pathsOf(eye))}>
            <EyeValues eye={eye} onPick={input === 'tiles' ? setPicking : undefined} />
          </View>
        ))}
        <ColumnHelp />
        <View {...sectionOf('issueDate', 'expiryDate')}>
          <Dates />
          <PastedPd />
        </View>
        <MoreDetails sectionOf={sectionOf} />
        <TextField name="note" label={t('common.note')} limit={NOTE_LIMIT} multiline />
        {picking ? <FormPicker firstPath={picking} onClose={() => setPicking(null)} /> : null}
        {dialog}
        {renewed ? <RenewalSheet renewal={renewed} onDone={leave} /> : null}
      </Screen>
    </FormProvider>
  );
}
