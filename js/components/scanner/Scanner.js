import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {WhoIsMeasured} from '../profile/WhoIsMeasured';
import {IconButton} from '../ui/IconButton';
import {PillButton} from '../ui/PillButton';
import {Screen} from '../ui/Screen';
import {Touch} from '../ui/Touch';
import {useProfile} from '../../hooks/useProfile';
import {useSetting} from '../../hooks/useSetting';
import {hasSampleFace, useCameraAccess} from '../../platform/Camera';
import {keepAwake} from '../../platform/KeepAwake';
import {space} from '../../theme';
import {CameraTrouble} from './CameraTrouble';
import {CaptureRow} from './CaptureRow';
import {StatusText} from './StatusText';
import {Viewfinder} from './Viewfinder';
import {RefusalOptions} from './RefusalOptions';
import {useIsInFront} from './useIsInFront';
import {useScan} from './useScan';
import {useVoice} from './useVoice';

/**
 * A whole screen that guides one `kind` of scan, and hands `onCapture` the outcome with its `photo`, `takenAt`, whether
 * it is of the `sample` face and whether the person `saidNoGlasses`. The top bar names the person, whom `onProfile`
 * lets the user change; that starts the scan afresh.
 * `link({isSample})` gives the props of a link in the footer.
 *
 * A kind describes itself, in a file of its own (see kinds/):
 * - `rulesFor(calibration)`: what to measure (see scan/Session.js). The rules may also give the `ovalShare`.
 * - `Camera`, and any `cameraProps` for it.
 * - `words`: string keys for the `tip`'s `lead` and `text`, with its `picture` (see StatusPicture.js), and optionally for
 *   the hint under any status, such as `done`.
 * - `hasSample`: whether the drawn face can play it. `hasBackCamera`: whether it offers that camera.
 * - `failedCapture`: what to hand over if the camera fails, in place of the page that offers to retry.
 */
export function Scanner({kind, profileId, startsWithSample, link, onProfile, onCapture}) {
  const {t} = useTranslation();
  const access = useCameraAccess();
  const isInFront = useIsInFront();
  const {id, name, calibration} = useProfile(profileId);
  const [voiceOn, setVoiceOn] = useSetting('voiceOn');
  // 'front', 'back' or 'sample'.
  const [feed, setFeed] = useState(startsWithSample && kind.hasSample ? 'sample' : 'front');
  const [bareFaces, setBareFaces] = useState([]);
  // A scan that went on under the list of names would end as the wrong person's.
  const [isChoosing, setIsChoosing] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const trouble = access.status === 'denied' ? 'denied' : errorCode;
  const active = isInFront && access.status === 'granted' && !trouble && !isChoosing;
  const [isBack, isSample, saidNoGlasses] = [feed === 'back', feed === 'sample', bareFaces.includes(id)];

  const rules = useMemo(() => kind.rulesFor(calibration), [kind, calibration]);
  const scan = useScan(rules, {
    active,
    source: `${feed} ${id}`,
    isMirrored: !isBack,
    onWords: useVoice(active && voiceOn, {words: kind.words, isBack}),
    onCapture: (capture) => onCapture({...capture, sample: isSample, saidNoGlasses}),
  });

  useEffect(() => (active ? keepAwake() : undefined), [active]);
  // Whatever held the camera may have let go while the user was away, and another feed may work.
  useEffect(() => {
    if (isInFront) {
      setErrorCode(null);
    }
  }, [isInFront, feed]);

  const sampleLink = {
    label: isSample ? t('measure.useCamera') : t('measure.trySample'),
    onPress: () => setFeed(isSample ? 'front' : 'sample'),
    testID: isSample ? 'measure.camera' : 'measure.sample',
  };
  const links = [link?.({isSample}), hasSampleFace && kind.hasSample && sampleLink].filter(Boolean);
  const hasCapture = !trouble && rules.machine.needsTap;
  const hasOptions = !trouble && (hasCapture || scan.status === 'glasses');
  const footer = (hasOptions || links.length > 0) && (
    <>
      {hasOptions ? (
        <RefusalOptions
          key={id}
          scan={scan}
          profileId={id}
          saidNoGlasses={saidNoGlasses}
          onNoGlasses={() => setBareFaces([...bareFaces, id])}
        />
      ) : null}
      {hasCapture ? (
        <CaptureRow
          scan={scan}
          isBack={isBack}
          onSwitchCamera={kind.hasBackCamera && !isSample ? () => setFeed(isBack ? 'front' : 'back') : null}
        />
      ) : null}
      {links.length > 0 ? (
        <View style={styles.links}>
          {links.map((props) => (
            <PillButton key={props.testID} kind="link" style={styles.link} {...props} />
          ))}
        </View>
      ) : null}
    </>
  );
  const who = onProfile ? (
    <WhoIsMeasured profileId={id} onChange={onProfile} onChoosing={setIsChoosing} onBar testID="measure.who" />
  ) : (
    name
  );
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
          <View style={styles.page}>
            <StatusText scan={scan} words={kind.words} feed={feed} />
            <Viewfinder scan={scan}>
              {access.status === 'granted' ? (
                <kind.Camera
                  active={active}
                  facing={isBack ? 'back' : 'front'}
                  withPhotos={scan.phase === 'burst'}
                  byHand={scan.isByHand}
                  noGlasses={saidNoGlasses}
                  {...kind.cameraProps}
                  sample={isSample ? {lookFar: scan.status === 'lookFar', step: scan.step} : null}
                  onReading={scan.read}
                  onError={({code}) => (kind.failedCapture ? onCapture(kind.failedCapture) : setErrorCode(code))}
                  style={StyleSheet.absoluteFill}
                />
              ) : null}
            </Viewfinder>
          </View>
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

const styles = StyleSheet.create({
  page: {flexGrow: 1, gap: space.xs, marginVertical: -space.sm},
  links: {flexDirection: 'row', flexWrap: 'wrap', marginBottom: -space.sm},
  link: {flexGrow: 1, flexBasis: '45%', minWidth: 'auto', maxWidth: '100%', paddingVertical: 0},
});
