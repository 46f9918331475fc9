export {CameraView} from './browser/CameraView.web';
export {useDetectorProgress} from './browser/useDetectorProgress.web';

export const hasSampleFace = true;

const ACCESS = {status: 'granted', canOpenSettings: false, openSettings: () => {}};

/**
 * A browser asks at the moment the stream opens, so a refusal arrives through CameraView's `onError` as 'denied',
 * and the sample face never prompts. A page cannot open the browser's settings.
 */
export const useCameraAccess = () => ACCESS;
