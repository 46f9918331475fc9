import {useState} from 'react';

/**
 * `run(name, work)` does work that resolves with `{uri, backUri}`, `{refused}` or nothing, and hands its photos to
 * `onPhotos`. `busy` is the name of the work in hand, and `refused` the reason why the last gave no photo.
 */
export function usePhotoJob(photos, onPhotos) {
  const [busy, setBusy] = useState(null);
  const [refused, setRefused] = useState();

  const finish = async (work) => {
    const result = await work().catch(() => ({refused: 'photoFailed'}));
    setBusy(null);
    setRefused(result.refused);
    [result.uri, result.backUri].filter(Boolean).forEach(photos.keep);
    onPhotos(result);
    return result;
  };
  const run = (name, work) => {
    setBusy(name);
    return photos.adding(finish(work));
  };
  return {busy, refused, run};
}
