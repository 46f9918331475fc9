const readNothing = () => null;

/** Browsers give no gravity that can be relied on: Safari has no sensor API, and a webcam is not part of its device. */
export const useGravity = () => readNothing;
