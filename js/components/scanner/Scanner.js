import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {WhoIsMeasured} from '../profile/WhoIsMeasured';
import {IconButton} from '../ui/IconButton';
import {PillButton} from '../ui/PillButton';
import {Screen} from '../ui/Screen';
import {Touch} from '../ui/Touch';
import {depthScan} from '../../domain/precise/depth/DepthScan';
import {cardSweep} from '../../domain/precise/CardSweep';
import {faceScan} from '../../domain/scan/FaceScan';
import {useSetting} from '../../hooks/useSetting';
import {CameraView, hasSampleFace, useCameraAccess} from '../../platform/Camera';
import {DepthCameraView} from '../../platform/DepthCamera';
import {keepAwake} from '../../platform/KeepAwake';
import {CameraTrouble} from './CameraTrouble';
import {CaptureRow} from './CaptureRow';
import {StatusText} from './StatusText';
import {Tip} from './Tip';
import {Viewfinder} from './Viewfinder';
import {WayOn} from './WayOn';
import {useOnStage} from './useOnStage';
import {useScan} from './useScan';
import {useVoice} from './useVoice';

const KINDS = {face: faceScan, card: () => cardSweep, depth: () => depthScan};

/**
 * A whole screen that guides a scan of a 'face', or a hands-free one with a 'card' or the 'depth' camera, and hands
 * `onCapture` the outcome with its `photo`, `takenAt` and whether it is of the `sample` face. The top bar names the
 * person, and another `profileId` starts the scan afresh. `irisMm` is as for faceScan. `withByHand` offers a capture
 * whose markers the user must place. `onCameraFailure` takes the place of the page that offers to retry.
 */
export function Scanner({mode, profileId, irisMm, withSample, withByHand, onProfile, onCapture, onCameraFailure}) {
  const {t} = useTranslation();
  const access = useCameraAccess();
  const isOnStage = useOnStage();
  const [voiceOn, setVoiceOn] = useSetting('voiceOn');
  // 'front', 'back' or 'sample'.
  const [feed, setFeed] = useState('front');
  const [bareFaces, setBareFaces] = useState([]);
  const [errorCode, setErrorCode] = useState(null);
  const trouble = access.status === 'denied' ? 'denied' : errorCode;
  const active = isOnStage && access.status === 'granted' && !trouble;
  const [isBack, isSample] = [feed === 'back', feed === 'sample'];

  const kind = useMemo(() => {
    const whole = KINDS[mode](irisMm, {atLens: isBack});
    return withByHand ? whole : {...whole, byHand: null};
  }, [mode, irisMm, isBack, withByHand]);
  const scan = useScan(kind, {
    active,
    source: `${feed} ${profileId}`,
    isMirrored: !isBack,
    onWords: useVoice(active && voiceOn),
    onCapture: (capture) => onCapture({...capture, sample: isSample}),
  });

  useEffect(() => (active ? keepAwake() : undefined), [active]);
  // Whatever held the camera may have let go while the user was away, and another feed may work.
  useEffect(() => {
    if (isOnStage) {
      setErrorCode(null);
    }
  }, [isOnStage, feed]);

  const Camera = mode === 'depth' ? DepthCameraView : CameraView;
  const hasControls = !trouble && (mode === 'face' || scan.status === 'glasses');
  const controls = hasControls && (
    <>
      <WayOn scan={scan} onNoGlasses={() => setBareFaces([...bareFaces, profileId])} />
      {mode === 'face' ? (
        <CaptureRow
          scan={scan}
          isBack={isBack}
          onSwitchCamera={isSample ? null : () => setFeed(isBack ? 'front' : 'back')}
        />
      ) : null}
    </>
  );
  const sampleButton =
    hasSampleFace && withSample ? (
      <PillButton
        kind={trouble ? 'secondary' : 'link'}
        label={isSample ? t('measure.useCamera') : t('measure.trySample')}
        onPress={() => setFeed(isSample ? 'front' : 'sample')}
        testID={isSample ? 'measure.camera' : 'measure.sample'}
      />
    ) : null;
  const footer = (controls || sampleButton) && (
    <>
      {controls}
      {sampleButton}
    </>
  );
  const who = <WhoIsMeasured profileId={profileId} onChange={onProfile} onBar testID="measure.who" />;
  const muteButton = (
    <IconButton
      icon={voiceOn ? 'volume-high' : 'volume-off'}
      color="onPrimary"
      label={voiceOn ? t('measure.mute') : t('measure.unmute')}
      onPress={() => setVoiceOn(!voiceOn)}
      testID="measure.mute"
    />
  );
  // A phone with no back camera has no other way back to the front one.
  const retry = () => (trouble === 'noCamera' && isBack ? setFeed('front') : setErrorCode(null));

  return (
    <Screen title={who} action={muteButton} footer={footer} testID="measure.screen">
      {trouble ? (
        <CameraTrouble code={trouble} access={access} onRetry={retry} />
      ) : (
        <>
          <StatusText scan={scan} />
          <Viewfinder scan={scan}>
            {access.status === 'granted' ? (
              <Camera
                active={active}
                facing={isBack ? 'back' : 'front'}
                withPhotos={scan.phase === 'burst'}
                byHand={scan.isByHand}
                withCard={mode === 'card'}
                noGlasses={bareFaces.includes(profileId)}
                sample={isSample ? {lookFar: scan.status === 'lookFar', step: scan.step} : null}
                onReading={scan.read}
                onError={onCameraFailure ?? (({code}) => setErrorCode(code))}
                style={StyleSheet.absoluteFill}
              />
            ) : null}
          </Viewfinder>
          <Tip scan={scan} mode={mode} feed={feed} />
          {/* For those who cannot see Capture without their glasses. Screen readers and keyboards have the button. */}
          {scan.status === 'ready' ? (
            <Touch
              aria-hidden
              tabIndex={-1}
              onPress={scan.capture}
              style={StyleSheet.absoluteFill}
              testID="measure.anywhere"
            />
          ) : null}
        </>
      )}
    </Screen>
  );
}
