import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {IconButton} from '../../components/ui/IconButton';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {FILE_LIMITS} from '../../domain/prescription/PhotoRules';
import {openAppSettings, pickPhoto, turnPhoto} from '../../platform/PhotoPicker';
import {space} from '../../theme';
import {PrescriptionPhoto} from '../../components/prescription/PrescriptionPhoto';
import {CropSheet} from './CropSheet';
import {FieldError} from '../../components/ui/FieldParts';
import {PdfPager} from './PdfPager';
import {usePhotoJob} from './usePhotoJob';

const ICONS = {camera: 'camera-outline', library: 'image-outline'};

/** The 'front' or 'back' photo. `photos` is the editor's `useTemporaryPhotos`, which discards every temporary file. */
export function PhotoField({side, label, removable, photos}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name: side});
  const [cropping, setCropping] = useState(null);
  const {busy, refused, run} = usePhotoJob(photos, ({uri}) => uri && field.onChange({uri}));
  const testID = `editor.${side}`;
  const problem = refused ?? fieldState.error?.type;

  const pick = (source) =>
    run(source, () =>
      pickPhoto(source, {
        labels: {title: t('editor.crop.title'), done: t('editor.done'), cancel: t('common.cancel')},
        chooseArea: (photo) => new Promise((resolve) => setCropping({photo, resolve})),
      }),
    );

  return (
    <View style={styles.field}>
      <Txt bold>{label}</Txt>
      {field.value ? (
        <View>
          <PrescriptionPhoto photo={field.value} label={t(`prescription.photo.${side}`)} testID={testID} />
          <View style={styles.tools}>
            <IconButton
              outlined
              repeats
              icon="rotate-right"
              label={t('editor.turnPhoto')}
              disabled={busy !== null}
              onPress={() => run('turn', () => turnPhoto(field.value))}
              testID={`${testID}.turn`}
            />
            {removable ? (
              <IconButton
                outlined
                icon="delete-outline"
                label={t('editor.removePhoto')}
                disabled={busy !== null}
                onPress={() => field.onChange(null)}
                testID={`${testID}.remove`}
              />
            ) : null}
          </View>
        </View>
      ) : null}
      <PdfPager side={side} photos={photos} />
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
      <FieldError text={problem && t(`editor.error.${problem}`, FILE_LIMITS)} testID={testID} />
      {['cameraDenied', 'storageDenied'].includes(refused) ? (
        <PillButton
          kind="link"
          label={t('common.openSettings')}
          onPress={openAppSettings}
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
  tools: {position: 'absolute', gap: space.sm, top: space.sm, end: space.sm},
});
