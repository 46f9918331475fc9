import {createWorkletThread} from '../test/camera/WorkletThread';

export const provider = {
  createAsyncRunner() {
    throw new Error('The fake camera has no async runner.');
  },
  createRuntimeForThread() {
    const thread = createWorkletThread();
    return {
      // The real provider logs a throw and leaves the frame undisposed. Here the throw reaches the test.
      setOnFrameCallback: (output, onFrame) => output.setOnFrameCallback(onFrame && thread.receive(onFrame)),
      setOnDepthFrameCallback: (output, onDepth) => output.setOnDepthFrameCallback(onDepth && thread.receive(onDepth)),
    };
  },
};
