import {Platform} from 'react-native';
import {VisionCamera} from 'react-native-vision-camera';

/** An iPad that runs an iPhone app calls itself a phone, but still names its system. */
const isIphone = () => Platform.OS === 'ios' && !Platform.isPad && Platform.constants.systemName !== 'iPadOS';

/** An iPhone's TrueDepth camera, or undefined. Some iPads report a focal length that is 6% wrong, so none is used. */
export async function findDepthCamera() {
  const devices = isIphone() ? (await VisionCamera.createDeviceFactory()).cameraDevices : [];
  return devices.find(({type, position}) => type === 'true-depth' && position === 'front');
}
