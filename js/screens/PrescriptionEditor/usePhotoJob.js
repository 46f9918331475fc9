import {useState} from 'react';

/**
 * `run(name, work)` does work that resolves with `{uri}`, `{refused}` or `{}`, and hands that result to
 * `onPhotos`. `busy` is the name of the work in hand, and `refused` the reason why the last gave no photo.
 */
export function usePhotoJob(photos, onPhotos) {
  const [busy, setBusy] = useState(null);
  const [refused, setRefused] = useState();

  const finish = async (work) => {
    const result = await work().catch(() => ({refused: 'photoFailed'}));
    setBusy(null);
    setRefused(result.refused);
    if (result.uri) {
      photos.keep(result.uri);
    }
    onPhotos(result);
    return result;
  };
  const run = (name, work) => {
    setBusy(name);
    return photos.adding(finish(work));
  };
  return {busy, refused, run};
}
