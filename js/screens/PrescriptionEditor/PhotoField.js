import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PrescriptionPhoto} from '../../components/prescription/PrescriptionPhoto';
import {FieldError} from '../../components/ui/FieldParts';
import {IconButton} from '../../components/ui/IconButton';
import {PillButton} from '../../components/ui/PillButton';
import {FILE_LIMITS} from '../../domain/prescription/PhotoRules';
import {openAppSettings} from '../../platform/PhotoPicker';
import {space} from '../../theme';
import {CropSheet} from './CropSheet';
import {PdfPager} from './PdfPager';

/** One `side` of the paper, from `usePhotoSide`: its photo once it has one, and why the last was refused. */
export function PhotoField({side, photos}) {
  const {t} = useTranslation();
  const {name, photo, busy, problem, cropping} = side;
  const testID = `editor.${name}`;
  return (
    <>
      {photo ? (
        <View>
          <PrescriptionPhoto photo={photo} label={t(`prescription.photo.${name}`)} testID={testID} />
          <View style={styles.tools}>
            <IconButton
              outlined
              repeats
              icon="rotate-right"
              label={t('editor.turnPhoto')}
              disabled={busy}
              onPress={side.turn}
              testID={`${testID}.turn`}
            />
            {name === 'back' ? (
              <IconButton
                outlined
                icon="delete-outline"
                label={t('editor.removePhoto')}
                disabled={busy}
                onPress={side.remove}
                testID={`${testID}.remove`}
              />
            ) : null}
          </View>
        </View>
      ) : null}
      <PdfPager side={name} photos={photos} />
      <FieldError text={problem && t(`editor.error.${problem}`, FILE_LIMITS)} testID={testID} />
      {['cameraDenied', 'storageDenied'].includes(problem) ? (
        <PillButton
          kind="link"
          label={t('common.openSettings')}
          onPress={openAppSettings}
          testID={`${testID}.settings`}
        />
      ) : null}
      {cropping ? <CropSheet {...cropping} /> : null}
    </>
  );
}

const styles = StyleSheet.create({tools: {position: 'absolute', gap: space.sm, top: space.sm, end: space.sm}});
