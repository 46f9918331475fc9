import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Camera, CommonResolutions, getDefaultCameraDevice, useFrameOutput} from 'react-native-vision-camera';
import {cameraError} from '../CameraError';
import {useLatest} from '../../useLatest';
import {holdFramePhoto} from './FramePhoto';
import {createFrameWorklet} from './FrameWorklet';

// Metro drops this require from release bundles.
const DebugOverlay = __DEV__ ? require('./DebugOverlay').DebugOverlay : null;

const FRAME_OUTPUT = {
  targetResolution: CommonResolutions.FHD_4_3,
  pixelFormat: 'yuv',
  // Pixels, face points and the photo then share one upright space on both platforms.
  enablePhysicalBufferRotation: true,
  enableCameraMatrixDelivery: true,
  // Frames are dropped all the time while one is scanned; without a handler, iOS warns of each.
  onFrameDropped: () => {},
};

/** iOS resumes by itself on return. Android gives no reason: there, another app nearly always has the camera. */
const HARMLESS_INTERRUPTION = 'video-device-not-available-in-background';

function useFrontCamera(active, fail) {
  const [device, setDevice] = useState(null);
  useEffect(() => {
    if (active && !device) {
      getDefaultCameraDevice('front').then(
        (found) => (found ? setDevice(found) : fail('noCamera')),
        (error) => fail('failed', error),
      );
    }
  }, [active, device, fail]);
  return device;
}

/** The front camera, with a reading of every frame. After an error it stays closed until it is made active again. */
export function CameraView({active, withPhotos = false, withCard = false, onReading, onError, style}) {
  const props = useLatest({withPhotos, onReading, onError});
  const overlay = useRef(null);
  // Frames and errors that were already on their way still arrive after the camera stops.
  const listening = useRef(false);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    listening.current = active;
    return () => {
      listening.current = false;
      setFailed(false);
    };
  }, [active]);

  const fail = useCallback(
    (code, cause) => {
      if (listening.current) {
        listening.current = false;
        setFailed(true);
        props.current.onError(cameraError(code, cause));
      }
    },
    [props],
  );

  const receive = useCallback(
    (outcome) => {
      const {reading, image, fault} = outcome;
      overlay.current?.show(outcome);
      const keepImage = image && listening.current && props.current.withPhotos;
      if (!keepImage) {
        image?.dispose();
      }
      if (fault) {
        fail(fault.code, fault);
      } else if (listening.current) {
        const photo = keepImage && holdFramePhoto(image, {inMemory: outcome.withCard});
        props.current.onReading(photo ? {...reading, photo} : reading);
      }
    },
    [fail, props],
  );

  const onFrame = useMemo(() => createFrameWorklet({withPhotos, withCard, receive}), [withPhotos, withCard, receive]);
  const frameOutput = useFrameOutput({...FRAME_OUTPUT, onFrame});
  const outputs = useMemo(() => [frameOutput], [frameOutput]);
  // The camera would otherwise pick its format to suit the preview, which needs fewer pixels than an iris does.
  const constraints = useMemo(() => [{resolutionBias: frameOutput}], [frameOutput]);
  const onCameraError = useCallback((error) => fail('failed', error), [fail]);
  const onInterrupted = useCallback((reason) => reason !== HARMLESS_INTERRUPTION && fail('busy'), [fail]);
  const device = useFrontCamera(active, fail);

  return (
    <View style={style} testID="camera.preview">
      {device && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={device}
          isActive={active && !failed}
          outputs={outputs}
          constraints={constraints}
          orientationSource="interface"
          resizeMode="cover"
          // Android's default surface ignores rounded corners and the screen's transitions.
          implementationMode="compatible"
          onError={onCameraError}
          onInterruptionStarted={onInterrupted}
        />
      )}
      {DebugOverlay && <DebugOverlay ref={overlay} />}
    </View>
  );
}
