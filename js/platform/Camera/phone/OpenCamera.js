import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Camera, CommonResolutions, getDefaultCameraDevice, useFrameOutput} from 'react-native-vision-camera';
import {useLatest} from '../../useLatest';
import {holdFramePhoto} from './FramePhoto';
import {createFrameWorklet} from './FrameWorklet';
import {useCameraWatch} from './useCameraWatch';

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

/**
 * On 'auto', Android mirrors only the front preview. iOS may mirror the frames too and not say so, which would swap
 * right and left, so there mirroring is off and the preview is flipped by its style.
 */
const MIRROR_MODE = {ios: 'off', android: 'auto'};

function useDevice(findCamera, facing, fail) {
  const [device, setDevice] = useState(null);
  useEffect(() => {
    findCamera(facing).then(
      (found) => (found ? setDevice(found) : fail('noCamera')),
      (error) => fail('failed', error),
    );
  }, [findCamera, facing, fail]);
  return device;
}

/** A camera that runs for as long as it is mounted. See CameraView for its props; `findCamera` and `extraOutput` serve DepthCamera. */
export function OpenCamera({
  facing,
  findCamera = getDefaultCameraDevice,
  extraOutput,
  withPhotos,
  byHand,
  withCard,
  noGlasses,
  pupilsOnly,
  onReading,
  onFailure,
}) {
  const props = useLatest({withPhotos, onReading});
  const overlay = useRef(null);
  const watch = useCameraWatch(onFailure);

  const receive = useCallback(
    (outcome) => {
      const {reading, image, fault} = outcome;
      overlay.current?.show(outcome);
      const keepImage = image && watch.isOpen() && props.current.withPhotos;
      if (!keepImage) {
        image?.dispose();
      }
      if (fault) {
        watch.fail(fault.code, fault);
      } else if (watch.isOpen()) {
        watch.sawFrame();
        const photo = keepImage && holdFramePhoto(image, {inMemory: outcome.withCard});
        props.current.onReading(photo ? {...reading, photo} : reading);
      }
    },
    [props, watch],
  );

  const onFrame = useMemo(
    () => createFrameWorklet({withPhotos, byHand, withCard, noGlasses, pupilsOnly, receive}),
    [withPhotos, byHand, withCard, noGlasses, pupilsOnly, receive],
  );
  const frameOutput = useFrameOutput({...FRAME_OUTPUT, onFrame});
  const outputs = useMemo(() => [frameOutput, extraOutput].filter(Boolean), [frameOutput, extraOutput]);
  // The camera would otherwise pick its format to suit the preview, which needs fewer pixels than an iris does.
  const constraints = useMemo(() => [{resolutionBias: frameOutput}], [frameOutput]);
  const device = useDevice(findCamera, facing, watch.fail);
  const mirrorMode = MIRROR_MODE[Platform.OS];
  const isFlipped = facing === 'front' && mirrorMode === 'off';

  return (
    <>
      <View style={[StyleSheet.absoluteFill, isFlipped && styles.flipped]} testID="camera.mirror">
        {device && (
          <Camera
            style={StyleSheet.absoluteFill}
            device={device}
            isActive
            outputs={outputs}
            constraints={constraints}
            mirrorMode={mirrorMode}
            orientationSource="interface"
            resizeMode="cover"
            // Android's default surface ignores rounded corners and the screen's transitions.
            implementationMode="compatible"
            onError={watch.onError}
            onInterruptionStarted={watch.onInterruptionStarted}
            onInterruptionEnded={watch.onInterruptionEnded}
          />
        )}
      </View>
      {DebugOverlay && <DebugOverlay ref={overlay} />}
    </>
  );
}

const styles = StyleSheet.create({flipped: {transform: [{scaleX: -1}]}});
