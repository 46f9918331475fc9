import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, Text, View} from 'react-native';
import {BigText, useIsTallWindow} from '../ui/BigText';
import {Txt} from '../ui/Txt';
import {useDetectorProgress} from '../../platform/Camera';
import {size, space} from '../../theme';
import {DetectorProgress} from './DetectorProgress';
import {instructionOf} from './Instruction';
import {StatusPicture} from './StatusPicture';

const COLORS = {ready: 'success', done: 'success', failed: 'danger'};
/** These ask for no particular move, so the kind's tip stands under them. */
const WITH_TIP = ['noFace', 'holdStill'];

function Line(props) {
  return <Txt variant={useIsTallWindow() ? 'title' : 'small'} bold maxFontSizeMultiplier={1.4} {...props} />;
}

/** Until the camera runs there is no move to ask for, so the tip leads and the status is the small line. */
function Preparing({text, tip, downloaded}) {
  return (
    <>
      <BigText text={tip.lead} />
      <View style={styles.how}>
        <StatusPicture status={tip.picture} color="text" />
        <View style={styles.words}>
          <Txt variant="small" bold maxFontSizeMultiplier={1.4} testID="measure.tip">
            {tip.text}
          </Txt>
          <Txt variant="small" maxFontSizeMultiplier={1.4} testID="measure.status">
            {text}
          </Txt>
          {downloaded === null ? null : <DetectorProgress percent={downloaded} />}
        </View>
      </View>
    </>
  );
}

function Tip({tip}) {
  return (
    <>
      <StatusPicture status={tip.picture} color="text" />
      <View style={styles.words} testID="measure.tip">
        <Txt variant="heading" maxFontSizeMultiplier={1.4}>
          {tip.lead}
        </Txt>
        <Txt variant="small" maxFontSizeMultiplier={1.4}>
          {tip.text}
        </Txt>
      </View>
    </>
  );
}

/**
 * The one instruction, right under the lens and as large as it fits, over its picture and a line on how. Its height
 * stays the same, so that the oval keeps its place.
 */
export function StatusText({scan, words, feed}) {
  const {t} = useTranslation();
  const {text, hint} = instructionOf(t, scan, {words, isBack: feed === 'back'});
  const downloaded = useDetectorProgress();
  const hasFailed = scan.status === 'failed';
  // Behind the phone, someone else must be told where to look.
  const hasTip = WITH_TIP.includes(scan.status) && feed !== 'back';
  const color = COLORS[scan.status] ?? 'text';
  const tip = {
    lead: t(words.tip.lead),
    text: t(feed === 'sample' ? 'pd.sample' : words.tip.text),
    picture: words.tip.picture,
  };

  // Phones speak this, and browsers the status role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(hint ? `${text}\n${hint}` : text);
  }, [text, hint]);

  if (scan.status === 'starting' || downloaded !== null) {
    return (
      <View role="status">
        <Preparing text={downloaded === null ? text : t('common.loading')} tip={tip} downloaded={downloaded} />
      </View>
    );
  }
  return (
    <View role="status">
      <BigText text={text} color={color} testID="measure.status">
        {hasFailed ? <Text testID="measure.failure">{text}</Text> : text}
      </BigText>
      <View style={styles.how}>
        {hasTip ? (
          <Tip tip={tip} />
        ) : (
          <>
            <StatusPicture status={scan.status} arrow={scan.arrow} color={color} />
            <Line testID={hasFailed ? 'measure.reason' : 'measure.hint'}>{hint}</Line>
          </>
        )}
        {scan.seconds ? (
          <Txt aria-hidden variant="countdown" style={styles.seconds} testID="measure.countdown">
            {scan.seconds}
          </Txt>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  how: {
    minHeight: size.sign + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  words: {flexShrink: 1},
  seconds: {flexShrink: 0},
});
