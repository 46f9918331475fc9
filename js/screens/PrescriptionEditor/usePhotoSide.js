import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {pickPhoto, turnPhoto} from '../../platform/PhotoPicker';
import {usePhotoJob} from './usePhotoJob';

/**
 * The form's 'front' or 'back' photo, and what can be done with it. `cropping` is set while the browser waits for its
 * corners. `photos` is the editor's `useTemporaryPhotos`, which discards every temporary file.
 */
export function usePhotoSide(name, photos) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  const [cropping, setCropping] = useState(null);
  const {busy, refused, run} = usePhotoJob(photos, ({uri}) => uri && field.onChange({uri}));
  const labels = {title: t('editor.crop.title'), done: t('editor.done'), cancel: t('common.cancel')};
  const chooseArea = (photo) =>
    new Promise((resolve) => setCropping({photo, onDone: resolve})).finally(() => setCropping(null));
  return {
    name,
    photo: field.value,
    busy: busy !== null,
    problem: refused ?? fieldState.error?.type,
    cropping,
    pick: (source) => run(source, () => pickPhoto(source, {labels, chooseArea})),
    turn: () => run('turn', () => turnPhoto(field.value)),
    remove: () => field.onChange(null),
  };
}
