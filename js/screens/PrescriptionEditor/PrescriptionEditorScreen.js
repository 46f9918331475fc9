import {useEffect, useRef, useState} from 'react';
import {Controller, FormProvider, set, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Choice} from '../../components/ui/Choice';
import {Field} from '../../components/ui/Field';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {ProfileChoice} from '../../components/profile/ProfileChoice';
import {Screen} from '../../components/ui/Screen';
import {saveErrorText} from '../../components/ui/Toasts';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {expiryAfterYears} from '../../domain/prescription/Expiry';
import {fromForm, isPlausibleDay, KINDS, problemsOf, toForm} from '../../domain/prescription/Form';
import {NOTE_LIMIT} from '../../domain/text/Text';
import {requestNotificationPermission, useNotificationPermission} from '../../platform/Notifications';
import {
  newId,
  savePrescription,
  selectActiveProfile,
  selectPrescriptionById,
  selectPrescriptions,
  selectSettings,
} from '../../state';
import {space} from '../../theme';
import {DateField} from './DateField';
import {EyeValues} from './EyeValues';
import {FieldError} from '../../components/ui/FieldParts';
import {PhotoField} from './PhotoField';
import {useTemporaryPhotos} from './useTemporaryPhotos';

function resolver(form) {
  const problems = Object.entries(problemsOf(form));
  const errors = {};
  problems.forEach(([path, type]) => set(errors, path, {type}));
  return {values: problems.length > 0 ? {} : form, errors};
}

/** Android cannot tell a skipped prompt from a refused one, so there it is the first prescription that asks. */
function useShouldAskPermission() {
  const permission = useNotificationPermission();
  const isFirst = useSelector((state) => selectPrescriptions(state).length === 0);
  const {remindersOn} = useSelector(selectSettings);
  return remindersOn && (permission === 'undecided' || (permission === 'denied' && isFirst));
}

/** `sectionOf(...fields)` gives the props of a View that holds those fields; `reveal(errors)` scrolls to the first. */
function useScrollToError() {
  const scrollRef = useRef();
  const sections = useRef({}).current;
  return {
    scrollRef,
    sectionOf: (...fields) => ({
      style: styles.section,
      collapsable: false,
      ref: (view) => fields.forEach((field) => (sections[field] = view)),
    }),
    reveal: (errors) => {
      const first = Object.keys(sections).find((field) => field in errors);
      sections[first].measure((x, y) => scrollRef.current?.scrollTo({y: y - space.lg}));
    },
  };
}

export function PrescriptionEditorScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [id] = useState(() => route.params?.id ?? newId());
  const saved = useSelector((state) => selectPrescriptionById(state, id));
  const activeProfile = useSelector(selectActiveProfile);
  const form = useForm({
    defaultValues: toForm(saved ?? {profileId: activeProfile.id}),
    mode: 'onTouched',
    shouldFocusError: false,
    resolver,
  });
  const {errors, isDirty, isSubmitted, isSubmitting} = form.formState;
  const {dialog, allowLeaving} = useLeaveGuard(isDirty);
  const temporaryPhotos = useTemporaryPhotos();
  const shouldAskPermission = useShouldAskPermission();
  const {scrollRef, sectionOf, reveal} = useScrollToError();
  const [saveError, setSaveError] = useState(null);

  // After a refused Save, a change to one field can mend another: the axis, or the order of the dates.
  useEffect(() => {
    const watcher = form.watch(() => isSubmitted && form.trigger());
    return () => watcher.unsubscribe();
  }, [form, isSubmitted]);

  const save = async (values) => {
    const {fields, photos} = fromForm(values);
    setSaveError(null);
    try {
      await temporaryPhotos.during(dispatch(savePrescription({id, ...fields}, photos)));
    } catch (error) {
      setSaveError(error);
      return;
    }
    allowLeaving();
    navigation.popTo('vault');
    if (shouldAskPermission) {
      requestNotificationPermission();
    }
  };

  const expireAfter = (years) => {
    const issueDate = form.getValues('issueDate');
    const expiryDate = expiryAfterYears(isPlausibleDay(issueDate) ? issueDate : null, years);
    form.setValue('expiryDate', expiryDate, {shouldDirty: true, shouldValidate: true});
  };

  const footer = (
    <>
      <FieldError text={isSubmitted && Object.keys(errors).length > 0 && t('editor.fixFields')} testID="editor.save" />
      {saveError ? <Notice tone="danger" text={saveErrorText(saveError)} testID="editor.saveError" /> : null}
      <PillButton
        label={t('common.save')}
        busy={isSubmitting}
        onPress={() => form.handleSubmit(save, reveal)()}
        testID="editor.save"
      />
    </>
  );
  const kinds = KINDS.map((value) => ({value, label: t(`prescription.kind.${value}`)}));

  return (
    <FormProvider {...form}>
      <Screen title={route.params?.id ? t('editor.title') : t('vault.add')} scrollRef={scrollRef} footer={footer}>
        <View {...sectionOf('front')}>
          <PhotoField side="front" label={t('prescription.photo.front')} onTemporary={temporaryPhotos.keep} />
          <PhotoField side="back" label={t('editor.backPhoto')} removable onTemporary={temporaryPhotos.keep} />
        </View>
        <Controller
          name="profileId"
          render={({field}) => <ProfileChoice value={field.value} onChange={field.onChange} testID="editor.profile" />}
        />
        <Controller
          name="kind"
          render={({field}) => (
            <Choice
              label={t('prescription.type')}
              options={kinds}
              value={field.value}
              onChange={field.onChange}
              testID="editor.kind"
            />
          )}
        />
        <View {...sectionOf('issueDate', 'expiryDate')}>
          <DateField name="issueDate" label={t('editor.issueDate')} clearable />
          <DateField name="expiryDate" label={t('prescription.expiryDate')}>
            <ButtonRow>
              <PillButton
                kind="secondary"
                label={t('editor.oneYear')}
                onPress={() => expireAfter(1)}
                testID="editor.oneYear"
              />
              <PillButton
                kind="secondary"
                label={t('editor.twoYears')}
                onPress={() => expireAfter(2)}
                testID="editor.twoYears"
              />
            </ButtonRow>
          </DateField>
        </View>
        <View {...sectionOf('rightEye', 'leftEye')}>
          <EyeValues />
        </View>
        <Controller
          name="note"
          render={({field}) => (
            <Field
              label={t('common.note')}
              value={field.value}
              onChangeText={field.onChange}
              limit={NOTE_LIMIT}
              multiline
              testID="editor.note"
            />
          )}
        />
        {dialog}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({section: {gap: space.lg}});
