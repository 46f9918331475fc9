export {CameraView} from './phone/CameraView';
export {useCameraAccess} from './phone/useCameraAccess';

export const hasSampleFace = false;

/** The phones' face detector comes with the app, so there is never a download to show. */
export const useDetectorProgress = () => null;
