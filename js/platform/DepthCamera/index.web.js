/** No browser gives depth. */
export const findDepthCamera = async () => undefined;

export const DepthCameraView = () => null;
