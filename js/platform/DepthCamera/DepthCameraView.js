import {useEffect, useMemo} from 'react';
import {CommonResolutions, VisionCamera} from 'react-native-vision-camera';
import {provider} from 'react-native-vision-camera-worklets';
import {focalLengthsAgree} from '../../domain/precise/depth/FocalCheck';
import {createPairing} from '../../domain/precise/depth/Pairing';
import {CameraView} from '../Camera';
import {cameraError} from '../Camera/CameraError';
import {useLatest} from '../useLatest';
import {createDepthWorklet} from './DepthWorklet';
import {findDepthCamera} from './FindDepthCamera';

// The library's useDepthOutput cannot turn the buffers, which puts depth in the same upright space as the colour frames.
const DEPTH_OUTPUT = {
  targetResolution: CommonResolutions.VGA_4_3,
  enablePhysicalBufferRotation: true,
  // Filtering invents values for the holes.
  enableFiltering: false,
  dropFramesWhileBusy: true,
  allowDeferredStart: false,
};

/** Pairs depth maps with readings until the first fault, or until `stop`. */
function createListener(latest) {
  let isListening = false;
  function fail(message) {
    isListening = false;
    latest.current.onError(cameraError('failed', {message}));
  }
  const pairing = createPairing((reading) => {
    if (isListening && reading.depth && !focalLengthsAgree(reading)) {
      fail('The depth and colour frames have different focal lengths.');
    }
    if (isListening) {
      latest.current.onReading(reading);
    } else {
      reading.photo?.release();
    }
  });
  return {
    start: () => (isListening = true),
    stop() {
      isListening = false;
      pairing.flush();
    },
    onReading: pairing.addReading,
    onDepth({map, fault}) {
      if (isListening && fault) {
        fail(fault);
      } else if (isListening) {
        pairing.addMap({...map, values: new Float32Array(map.buffer)});
      }
    },
  };
}

function DepthSession({onReading, ...props}) {
  const latest = useLatest({onReading, onError: props.onError});
  const output = useMemo(() => VisionCamera.createDepthFrameOutput(DEPTH_OUTPUT), []);
  const listener = useMemo(() => createListener(latest), [latest]);

  useEffect(() => {
    const runtime = provider.createRuntimeForThread(output.thread);
    listener.start();
    runtime.setOnDepthFrameCallback(output, createDepthWorklet(listener.onDepth));
    return () => {
      listener.stop();
      runtime.setOnDepthFrameCallback(output, undefined);
    };
  }, [listener, output]);

  return <CameraView {...props} findCamera={findDepthCamera} extraOutput={output} onReading={listener.onReading} />;
}

/** A CameraView on the TrueDepth camera, in a session of its own. Each reading also has its `depth` map, or null. */
export function DepthCameraView(props) {
  // An output belongs to one session, and CameraView opens a new one each time that it is made active.
  return props.active ? <DepthSession {...props} /> : null;
}
