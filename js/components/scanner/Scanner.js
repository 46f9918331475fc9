import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Notice} from '../ui/Notice';
import {PillButton} from '../ui/PillButton';
import {Screen} from '../ui/Screen';
import {Txt} from '../ui/Txt';
import {depthScan} from '../../domain/depth/DepthScan';
import {cardSweep} from '../../domain/scale/CardSweep';
import {faceScan} from '../../domain/scan/FaceScan';
import {CameraView, hasSampleFace, useCameraAccess} from '../../platform/Camera';
import {DepthCameraView} from '../../platform/DepthCamera';
import {keepAwake} from '../../platform/KeepAwake';
import {size, space} from '../../theme';
import {CameraTrouble} from './CameraTrouble';
import {StatusText} from './StatusText';
import {Viewfinder} from './Viewfinder';
import {useOnStage} from './useOnStage';
import {useScan} from './useScan';

const KINDS = {face: faceScan, card: () => cardSweep, depth: () => depthScan};
const TIP_ICONS = {face: 'glasses', card: 'credit-card-outline'};

function Tip({mode, isSample}) {
  const {t} = useTranslation();
  const tip = mode === 'card' ? 'card' : 'face';
  return isSample ? (
    <Notice text={t('pd.sample')} testID="measure.tip" />
  ) : (
    <Notice icon={TIP_ICONS[tip]} text={t(`measure.tip.${tip}`)} testID="measure.tip" />
  );
}

function Failure({reason}) {
  const {t} = useTranslation();
  const text = t(`measure.hint.${reason}`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
  }, [text]);
  return (
    <Notice tone="danger" text={t('common.unreliable')} testID="measure.failure">
      <Txt role="alert" maxFontSizeMultiplier={1.4} style={styles.reason} testID="measure.reason">
        {text}
      </Txt>
    </Notice>
  );
}

/**
 * A whole screen that guides a scan of a 'face', or a hands-free one with a 'card' or the 'depth' camera, and hands
 * `onCapture` the outcome with its `photo`, `takenAt` and whether it is of the `sample` face. `irisMm` is as for
 * faceScan. `who` names the person. `onCameraFailure` takes the place of the page that offers to retry.
 */
export function Scanner({mode, title, who, irisMm, withSample = true, onCapture, onCameraFailure}) {
  const {t} = useTranslation();
  const access = useCameraAccess();
  const isOnStage = useOnStage();
  const [isSample, setIsSample] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const trouble = access.status === 'denied' ? 'denied' : errorCode;
  const active = isOnStage && access.status === 'granted' && !trouble;

  const kind = useMemo(() => KINDS[mode](irisMm), [mode, irisMm]);
  const scan = useScan(kind, {
    active,
    source: isSample,
    onCapture: (capture) => onCapture({...capture, sample: isSample}),
  });

  useEffect(() => (active ? keepAwake() : undefined), [active]);
  // Whatever held the camera may have let go while the user was away.
  useEffect(() => {
    if (isOnStage) {
      setErrorCode(null);
    }
  }, [isOnStage]);

  const Camera = mode === 'depth' ? DepthCameraView : CameraView;
  const switchSource = () => {
    setErrorCode(null);
    setIsSample(!isSample);
  };
  const captureButton =
    trouble || kind.step ? null : (
      <PillButton
        label={t('measure.capture')}
        icon="camera-iris"
        disabled={scan.status !== 'ready'}
        busy={scan.phase !== 'aligning'}
        onPress={scan.capture}
        testID="measure.capture"
      />
    );
  const sourceButton =
    hasSampleFace && withSample ? (
      <PillButton
        kind={trouble ? 'secondary' : 'link'}
        label={isSample ? t('measure.useCamera') : t('measure.trySample')}
        onPress={switchSource}
        testID={isSample ? 'measure.camera' : 'measure.sample'}
      />
    ) : null;
  const footer = (captureButton || sourceButton || scan.failure) && (
    <>
      {scan.failure && !trouble ? <Failure reason={scan.failure} /> : null}
      {captureButton}
      {sourceButton}
    </>
  );

  return (
    <Screen title={title} footer={footer} testID="measure.screen">
      {trouble ? (
        <CameraTrouble code={trouble} access={access} onRetry={() => setErrorCode(null)} />
      ) : (
        <>
          <StatusText mode={mode} status={scan.status} />
          <Viewfinder scan={scan}>
            {access.status === 'granted' ? (
              <Camera
                active={active}
                withPhotos={scan.phase === 'burst'}
                withCard={mode === 'card'}
                sample={isSample ? {lookFar: scan.status === 'lookFar', step: scan.step} : null}
                onReading={scan.read}
                onError={onCameraFailure ?? (({code}) => setErrorCode(code))}
                style={StyleSheet.absoluteFill}
              />
            ) : null}
          </Viewfinder>
          {who}
          {scan.failure ? null : <Tip mode={mode} isSample={isSample} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({reason: {marginStart: size.icon + space.sm}});
