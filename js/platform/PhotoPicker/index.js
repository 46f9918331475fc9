import {CachesDirectoryPath, readDir} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import {openCropper} from 'react-native-image-crop-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {PHOTO} from '../../domain/photos/PhotoFiles';
import {photoRefusal} from '../../domain/prescription/PhotoRules';
import {discardTemporaryPhoto} from '../Photos';
import {drawOnWhite} from './Redraw';

const REFUSALS = {permission: 'cameraDenied', camera_unavailable: 'noCamera'};
const CROPPER_OUTCOMES = {E_PICKER_CANCELLED: {}, E_NO_LIBRARY_PERMISSION: {refused: 'storageDenied'}};
const IOS_DISMISSAL_MS = 500;
/** With room to spare, so that a page which is turned in the cropper keeps its detail. */
const IOS_CROP_SIDE = 1.5 * PHOTO.maxSide;

export {pickPdf} from './PickPdf';
export {turnPhoto} from './Redraw';

export const openAppSettings = () => Linking.openSettings();

async function launchPicker(source) {
  if (source === 'library') {
    return launchImageLibrary({mediaType: 'photo'});
  }
  // The picker never asks: without the permission Android refuses, and iOS shows a black preview.
  return (await VisionCamera.requestCameraPermission())
    ? launchCamera({mediaType: 'photo'})
    : {errorCode: 'permission'};
}

/** iOS opens its frame in the shape of width x height, and fits the result into that size, by default 200 x 200. */
function iosCropOptions({width, height}) {
  const scale = IOS_CROP_SIDE / Math.max(width, height);
  return {width: Math.round(width * scale), height: Math.round(height * scale), compressImageQuality: 0.95};
}

async function crop(asset, source, labels) {
  if (Platform.OS === 'ios' && source === 'library') {
    // iOS answers while the library is still sliding away, and cannot present the cropper until it has gone.
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
  // Android's cropper writes a JPEG, in which whatever was transparent is black.
  const flat = Platform.OS === 'android' && /png|webp|gif/.test(asset.type) ? await drawOnWhite(asset.uri) : null;
  const {path} = await openCropper({
    path: flat ?? asset.uri,
    mediaType: 'photo',
    freeStyleCropEnabled: true,
    cropperToolbarTitle: labels.title,
    cropperChooseText: labels.done,
    cropperCancelText: labels.cancel,
    // Android would stretch the crop to a given size, and then write a copy outside the app's private folders.
    ...(Platform.OS === 'ios' && iosCropOptions(asset)),
  }).finally(() => discardTemporaryPhoto(flat));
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
 * @returns {Promise<{uri?: string, refused?: string}>} neither if cancelled. The reasons are 'notImage', 'tooLarge',
 *   'tooManyPixels', 'cameraDenied', 'storageDenied' and 'noCamera'
 */
export async function pickPhoto(source, {labels}) {
  const {didCancel, errorCode, assets} = await launchPicker(source);
  const asset = assets?.[0];
  try {
    if (!asset) {
      return didCancel ? {} : {refused: REFUSALS[errorCode] ?? (source === 'camera' ? 'noCamera' : 'notImage')};
    }
    const refused = photoRefusal({bytes: asset.fileSize, width: asset.width, height: asset.height});
    return refused ? {refused} : {uri: await crop(asset, source, labels)};
  } catch (error) {
    if (error.code in CROPPER_OUTCOMES) {
      return CROPPER_OUTCOMES[error.code];
    }
    throw error;
  } finally {
    if (asset) {
      await discardTemporaryPhoto(asset.uri);
    }
    await discardPickerCopies();
  }
}
