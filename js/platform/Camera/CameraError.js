/** What `onError` receives. `code` is 'noCamera', 'busy', 'denied', 'notUpright' or 'failed'. */
export function cameraError(code, cause) {
  return Object.assign(new Error(cause?.message ?? `Camera: ${code}`), {name: 'CameraError', code, cause});
}
