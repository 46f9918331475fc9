/** Whether a frame is worth keeping as a photo. Markers that are placed by hand need only the eyes in it. */
export function wantsPhoto({eyes}, {withPhotos, byHand}) {
  'worklet';
  return Boolean(withPhotos && (byHand ? eyes : eyes?.pupils));
}
