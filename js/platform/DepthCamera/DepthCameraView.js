import {useEffect, useMemo} from 'react';
import {CommonResolutions, VisionCamera} from 'react-native-vision-camera';
import {provider} from 'react-native-vision-camera-worklets';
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

function DepthSession({onReading, ...props}) {
  const latest = useLatest({onReading, onError: props.onError});
  const output = useMemo(() => VisionCamera.createDepthFrameOutput(DEPTH_OUTPUT), []);
  const pairing = useMemo(() => createPairing((reading) => latest.current.onReading(reading)), [latest]);

  useEffect(() => {
    let isListening = true;
    const receive = ({map, fault}) => {
      if (isListening && fault) {
        isListening = false;
        latest.current.onError(cameraError('failed', {message: fault}));
      } else if (isListening) {
        pairing.addMap({...map, values: new Float32Array(map.buffer)});
      }
    };
    const runtime = provider.createRuntimeForThread(output.thread);
    runtime.setOnDepthFrameCallback(output, createDepthWorklet(receive));
    return () => {
      isListening = false;
      runtime.setOnDepthFrameCallback(output, undefined);
    };
  }, [latest, output, pairing]);

  return <CameraView {...props} findCamera={findDepthCamera} extraOutput={output} onReading={pairing.addReading} />;
}

/** A CameraView on the TrueDepth camera, in a session of its own. Each reading also has its `depth` map, or null. */
export function DepthCameraView(props) {
  // An output belongs to one session, and CameraView opens a new one each time that it is made active.
  return props.active ? <DepthSession {...props} /> : null;
}
