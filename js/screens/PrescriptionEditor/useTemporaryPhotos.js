import {useEffect, useRef} from 'react';
import {discardTemporaryPhoto} from '../../platform/Photos';

/**
 * The photos that an editor has been given and not yet saved. Those passed to `keep` are discarded when the screen
 * closes, or at once if it has closed already; `during(promise)` holds that back while a save may be reading them.
 * `adding(promise)` notes a photo on its way, and `allAdded()` waits for those and says whether none was refused.
 * `keepPdf(pdf)` keeps one PDF open until then, as `pdf()`, so that its other pages can be chosen.
 */
export function useTemporaryPhotos() {
  const life = useRef({uris: [], pdf: null, closed: false, saving: null, jobs: new Set()}).current;

  useEffect(() => {
    life.closed = false;
    return () => {
      life.closed = true;
      life.pdf?.close();
      Promise.allSettled([life.saving]).then(() => life.uris.splice(0).forEach((uri) => discardTemporaryPhoto(uri)));
    };
  }, [life]);

  return {
    keep: (uri) => (life.closed ? discardTemporaryPhoto(uri) : life.uris.push(uri)),
    keepPdf(pdf) {
      (life.closed ? pdf : life.pdf)?.close();
      life.pdf = pdf;
    },
    pdf: () => life.pdf,
    during: (promise) => (life.saving = promise),
    adding(job) {
      life.jobs.add(job);
      return job.finally(() => life.jobs.delete(job));
    },
    allAdded: async () => (await Promise.all(life.jobs)).every(({refused}) => !refused) && !life.closed,
  };
}
