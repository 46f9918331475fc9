export {DepthCameraView} from './DepthCameraView';
export {findDepthCamera} from './FindDepthCamera';
