// Stands in for the system's camera and library, on the fake disk.
import {Platform} from 'react-native';
import {VisionCamera} from 'react-native-vision-camera';
import {appFolders, putFile} from '../test/fakeDisk';
import {asSeen, makeJpeg, readJpeg} from '../test/fakeJpeg';

let count = 0;

export const fakePicker = {
  reset() {
    /** What the user brings: `{bytes, fileSize?, type?}`, 'cancel', or `{errorCode}`. By default an A5 sheet with a location. */
    this.next = {bytes: makeJpeg({width: 2840, height: 4032, withLocation: true})};
    /** 'camera' or 'library', for each launch */
    this.launches = [];
  },
};
fakePicker.reset();

function copy(bytes) {
  const prefix = Platform.OS === 'android' ? 'rn_image_picker_lib_temp_' : '';
  return putFile(`${appFolders().temporary}/${prefix}picked-${++count}.jpg`, bytes);
}

async function launch(source) {
  const {next} = fakePicker;
  fakePicker.launches.push(source);
  if (next === 'cancel') {
    return {didCancel: true};
  }
  if (next.errorCode) {
    return next;
  }
  if (Platform.OS === 'android' && source === 'library') {
    // Looking up `originalPath` copies the file a second time.
    copy(next.bytes);
  }
  const picture = readJpeg(next.bytes);
  const unknown = Platform.OS === 'android' ? -1 : 0;
  const {width, height} = picture ? asSeen(picture) : {width: unknown, height: unknown};
  return {
    assets: [
      {
        uri: copy(next.bytes),
        fileSize: next.fileSize ?? next.bytes.length,
        type: next.type ?? 'image/jpeg',
        width,
        height,
      },
    ],
  };
}

export const launchImageLibrary = () => launch('library');

export async function launchCamera() {
  if (Platform.OS === 'android' && VisionCamera.cameraPermissionStatus !== 'authorized') {
    return {errorCode: 'others'};
  }
  return launch('camera');
}
