import {CachesDirectoryPath, readDir} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import {openCropper} from 'react-native-image-crop-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {PHOTO} from '../../domain/photos/PhotoFiles';
import {photoRefusal} from '../../domain/prescription/PhotoRules';
import {discardTemporaryPhoto} from '../Photos';

const REFUSALS = {permission: 'cameraDenied', camera_unavailable: 'noCamera'};
const IOS_DISMISSAL_MS = 500;

export const openCameraSettings = () => Linking.openSettings();

async function launchPicker(source) {
  if (source === 'library') {
    return launchImageLibrary({mediaType: 'photo'});
  }
  // The picker never asks: without the permission Android refuses, and iOS shows a black preview.
  return (await VisionCamera.requestCameraPermission())
    ? launchCamera({mediaType: 'photo'})
    : {errorCode: 'permission'};
}

async function crop(uri, source, labels) {
  if (Platform.OS === 'ios' && source === 'library') {
    // iOS answers while the library is still sliding away, and cannot present the cropper until it has gone.
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
  const {path} = await openCropper({
    path: uri,
    mediaType: 'photo',
    freeStyleCropEnabled: true,
    cropperToolbarTitle: labels.title,
    cropperChooseText: labels.done,
    cropperCancelText: labels.cancel,
    // iOS fits the crop into width x height, by default 200 x 200. Android would stretch it to that shape, and with
    // any size or quality option it writes a copy outside the app's private folders.
    ...(Platform.OS === 'ios' && {width: PHOTO.maxSide, height: PHOTO.maxSide, compressImageQuality: 0.95}),
  });
  return path.startsWith('file://') ? path : `file://${path}`;
}

/** Android's picker leaves copies, location and all, that it does not report. */
async function discardPickerCopies() {
  const files = Platform.OS === 'android' ? await readDir(CachesDirectoryPath) : [];
  const copies = files.filter(({name}) => name.startsWith('rn_image_picker_lib_temp_'));
  await Promise.all(copies.map(({path}) => discardTemporaryPhoto(`file://${path}`)));
}

/**
 * Lets the user take or choose a photo, and crop it. The caller discards the temporary file at `uri`.
 * @param {'camera'|'library'} source
 * @param {{labels: {title, done, cancel}, chooseArea: Function}} cropper `labels` are for the phone's own cropper
 * @returns {Promise<{uri?: string, refused?: 'notImage'|'tooLarge'|'cameraDenied'|'noCamera'}>} neither if cancelled
 */
export async function pickPhoto(source, {labels}) {
  const {didCancel, errorCode, assets} = await launchPicker(source);
  const asset = assets?.[0];
  try {
    if (!asset) {
      return didCancel ? {} : {refused: REFUSALS[errorCode] ?? (source === 'camera' ? 'noCamera' : 'notImage')};
    }
    const refused = photoRefusal({bytes: asset.fileSize, width: asset.width, height: asset.height});
    return refused ? {refused} : {uri: await crop(asset.uri, source, labels)};
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') {
      return {};
    }
    throw error;
  } finally {
    if (asset) {
      await discardTemporaryPhoto(asset.uri);
    }
    await discardPickerCopies();
  }
}
