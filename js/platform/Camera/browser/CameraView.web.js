import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {cameraError} from '../CameraError';
import {useLatest} from '../../useLatest';
import {loadFaceDetector} from './FaceDetector.web';
import {scanFeed} from './ScanLoop.web';
import {openWebcamFeed} from './WebcamFeed.web';

const STAGE_STYLE = {position: 'absolute', inset: 0, overflow: 'hidden', containerType: 'size'};

// The element is given the frame's shape and scaled to cover the stage. Its own `cover` then crops a wide webcam
// to the same central part that is measured.
const PREVIEW_STYLE = {
  position: 'absolute',
  left: '50%',
  top: '50%',
  width: 'max(100cqw, 100cqh * var(--frame-aspect, 0.75))',
  height: 'max(100cqh, 100cqw / var(--frame-aspect, 0.75))',
  objectFit: 'cover',
  translate: '-50% -50%',
};

async function openFeed({isSample, facing, props, signal, onLost}) {
  if (!isSample) {
    return openWebcamFeed(facing, signal, onLost);
  }
  const {openSampleFeed} = await import('./SampleFeed.web');
  return openSampleFeed(() => props.current);
}

async function runCamera(session) {
  const {stage, facing, props, signal} = session;
  const showFeed = async () => {
    const feed = await openFeed(session);
    signal.throwIfAborted();
    Object.assign(feed.element.style, PREVIEW_STYLE, {scale: facing === 'front' ? '-1 1' : 'none'});
    stage.replaceChildren(feed.element);
    return feed;
  };
  const [feed, detector] = await Promise.all([showFeed(), loadFaceDetector()]);
  const onFrameSize = (width, height) => feed.element.style.setProperty('--frame-aspect', width / height);
  await scanFeed({feed, detector, signal, props, onFrameSize});
}

/** The webcam, or the drawn sample face, with a reading of every frame. It takes the props of the phones' CameraView. */
export function CameraView({active, facing = 'front', style, ...settings}) {
  const stageRef = useRef(null);
  const props = useLatest(settings);
  const isSample = Boolean(settings.sample);

  useEffect(() => {
    if (!active) {
      return undefined;
    }
    const stage = stageRef.current;
    const running = new AbortController();
    const {signal} = running;
    const fail = (error) => {
      if (!signal.aborted) {
        running.abort();
        props.current.onError(error?.name === 'CameraError' ? error : cameraError('failed', error));
      }
    };
    runCamera({stage, isSample, facing, props, signal, onLost: fail}).catch(fail);
    return () => {
      running.abort();
      stage.replaceChildren();
    };
  }, [active, facing, isSample, props]);

  return (
    <View style={[styles.box, style]} testID="camera.preview">
      <div ref={stageRef} style={STAGE_STYLE} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({box: {overflow: 'hidden'}});
