import {loadOnce} from '../LoadOnce';

// Kept as a blob, so that the worker starts with no network and whatever type the server gives to .mjs files.
async function fetchWorker() {
  const response = await fetch(new URL('pdfjs-dist/legacy/build/pdf.worker.min.mjs', import.meta.url));
  if (!response.ok) {
    throw new Error(`The PDF worker did not load (${response.status})`);
  }
  return URL.createObjectURL(new Blob([await response.blob()], {type: 'text/javascript'}));
}

export const loadConverter = loadOnce(async () => (await import('html2pdf.js')).default);

export const loadReader = loadOnce(async () => {
  const [pdfjs, workerSrc] = await Promise.all([import('pdfjs-dist/legacy/build/pdf.min.mjs'), fetchWorker()]);
  pdfjs.GlobalWorkerOptions.workerSrc = workerSrc;
  return pdfjs;
});

const IDLE_WAIT_MS = 500;

/**
 * Fetches both libraries once the page is idle, so that they cost start-up nothing and are at hand if the network
 * goes. A failure is left for the first report to meet and tell.
 */
export function prefetchPdfLibraries() {
  const load = () => Promise.allSettled([loadConverter(), loadReader()]);
  // Safari has no idle callback.
  (window.requestIdleCallback ?? window.requestAnimationFrame)(load, {timeout: IDLE_WAIT_MS});
}
