export {CameraView} from './phone/CameraView';
export {useCameraAccess} from './phone/useCameraAccess';

export const hasSampleFace = false;
