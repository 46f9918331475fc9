import pLimit from 'p-limit';
import {loadOnce} from '../../LoadOnce';
import {downloadDetector} from './DetectorFiles.web';
import {detectionOfMeshes} from './MeshDetection';

const START_LIMIT_MS = 60000;

function initialize(mesh) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The face detector did not start.')), START_LIMIT_MS);
    mesh
      .initialize()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function createDetector() {
  const {FaceMesh, locateFile} = await downloadDetector();
  const mesh = new FaceMesh({locateFile});
  // Only the refined model follows the lids closely enough to see a blink.
  mesh.setOptions({maxNumFaces: 2, refineLandmarks: true, useCpuInference: true});
  let meshes = [];
  mesh.onResults((results) => {
    meshes = results.multiFaceLandmarks ?? [];
  });
  await initialize(mesh);

  // One graph serves the page, so callers take turns.
  const inTurn = pLimit(1);

  async function send(canvas) {
    meshes = [];
    await mesh.send({image: canvas});
    return detectionOfMeshes(meshes, canvas.width, canvas.height);
  }

  return {
    /** The next frame of a stream: the search starts from where the face last was. */
    detect: (canvas) => inTurn(() => send(canvas)),
    /** A picture unrelated to the last one. The second pass starts from the first, as a stream's frames do. */
    detectStill: (canvas) =>
      inTurn(async () => {
        mesh.reset();
        await send(canvas);
        return send(canvas);
      }),
  };
}

/**
 * Starts MediaPipe once; a failed load is tried afresh by the next call.
 * Both methods take a canvas and resolve to the `detection` that readFrame expects.
 */
export const loadFaceDetector = loadOnce(createDetector);
