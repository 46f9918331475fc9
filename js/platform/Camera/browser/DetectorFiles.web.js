import faceMesh from '@mediapipe/face_mesh/package.json';
import {loadOnce} from '../../LoadOnce';

const FILES = {
  'face_mesh.binarypb': 'application/octet-stream',
  'face_mesh_solution_packed_assets.data': 'application/octet-stream',
  'face_mesh_solution_packed_assets_loader.js': 'text/javascript',
  'face_mesh_solution_simd_wasm_bin.js': 'text/javascript',
  'face_mesh_solution_simd_wasm_bin.wasm': 'application/wasm',
};
/** Their size in all. A server that compresses them does not tell it. */
const TOTAL_BYTES = 10.44e6;

const addressOf = (name) => new URL(`mediapipe-${faceMesh.version}/face_mesh/${name}`, document.baseURI).href;

const received = {};
/** Sends a 'change' as the files arrive. */
export const downloadEvents = new EventTarget();
let percent = null;

/** How much of the download has arrived, from 0 to 100, or null while none is under way. */
export const downloadPercent = () => percent;

function setPercent(value) {
  percent = value;
  downloadEvents.dispatchEvent(new Event('change'));
}

function countBytes(name) {
  received[name] = 0;
  return new TransformStream({
    transform(bytes, stream) {
      received[name] += bytes.length;
      const total = Object.values(received).reduce((sum, count) => sum + count);
      setPercent(Math.min(100, Math.floor((100 * total) / TOTAL_BYTES)));
      stream.enqueue(bytes);
    },
  });
}

async function download([name, type]) {
  const response = await fetch(addressOf(name));
  if (!response.ok) {
    throw new Error(`The face detector's file ${name} did not load (${response.status}).`);
  }
  const counted = new Response(response.body.pipeThrough(countBytes(name)), {headers: {'Content-Type': type}});
  return [name, await counted.blob()];
}

/**
 * Fetches MediaPipe's face detector, once. MediaPipe would fetch its files a second time, and wait for ever on one that
 * fails to arrive, so `locateFile` hands it these copies.
 */
export const downloadDetector = loadOnce(async () => {
  setPercent(0);
  try {
    const [{FaceMesh}, ...files] = await Promise.all([
      import('@mediapipe/face_mesh'),
      ...Object.entries(FILES).map(download),
    ]);
    const copies = new Map(files.map(([name, blob]) => [name, URL.createObjectURL(blob)]));
    return {FaceMesh, locateFile: (name) => copies.get(name) ?? addressOf(name)};
  } finally {
    setPercent(null);
  }
});
