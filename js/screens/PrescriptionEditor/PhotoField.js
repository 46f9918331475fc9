import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {IconButton} from '../../components/ui/IconButton';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {PHOTO_LIMIT_MB} from '../../domain/prescription/PhotoRules';
import {openCameraSettings, pickPhoto} from '../../platform/PhotoPicker';
import {space} from '../../theme';
import {PrescriptionPhoto} from '../../components/prescription/PrescriptionPhoto';
import {CropSheet} from './CropSheet';
import {FieldError} from '../../components/ui/FieldParts';

const ICONS = {camera: 'camera-outline', library: 'image-outline'};

/** The 'front' or 'back' photo. Every temporary file is handed to `onTemporary`, whose owner discards it. */
export function PhotoField({side, label, removable, onTemporary}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name: side});
  const [busy, setBusy] = useState(null);
  const [refused, setRefused] = useState();
  const [cropping, setCropping] = useState(null);
  const testID = `editor.${side}`;
  const problem = refused ?? fieldState.error?.type;

  const pick = async (source) => {
    setBusy(source);
    const picked = await pickPhoto(source, {
      labels: {title: t('editor.crop.title'), done: t('editor.done'), cancel: t('common.cancel')},
      chooseArea: (photo) => new Promise((resolve) => setCropping({photo, resolve})),
    }).catch(() => ({refused: 'photoFailed'}));
    setBusy(null);
    setRefused(picked.refused);
    if (picked.uri) {
      onTemporary(picked.uri);
      field.onChange({uri: picked.uri});
    }
  };

  return (
    <View style={styles.field}>
      <Txt bold>{label}</Txt>
      {field.value ? (
        <View>
          <PrescriptionPhoto photo={field.value} label={t(`prescription.photo.${side}`)} testID={testID} />
          {removable ? (
            <IconButton
              outlined
              icon="delete-outline"
              label={t('editor.removePhoto')}
              onPress={() => field.onChange(null)}
              style={styles.remove}
              testID={`${testID}.remove`}
            />
          ) : null}
        </View>
      ) : null}
      <ButtonRow>
        {Object.entries(ICONS).map(([source, icon]) => (
          <PillButton
            key={source}
            kind="secondary"
            icon={icon}
            label={t(`editor.source.${source}`)}
            aria-label={`${label}, ${t(`editor.source.${source}`)}`}
            busy={busy === source}
            disabled={busy !== null}
            onPress={() => pick(source)}
            testID={`${testID}.${source}`}
          />
        ))}
      </ButtonRow>
      <FieldError text={problem && t(`editor.error.${problem}`, {limit: PHOTO_LIMIT_MB})} testID={testID} />
      {refused === 'cameraDenied' ? (
        <PillButton
          kind="link"
          label={t('common.openSettings')}
          onPress={openCameraSettings}
          testID={`${testID}.settings`}
        />
      ) : null}
      {cropping ? (
        <CropSheet
          photo={cropping.photo}
          onDone={(area) => {
            setCropping(null);
            cropping.resolve(area);
          }}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.sm},
  remove: {position: 'absolute', top: space.sm, end: space.sm},
});
