import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, Text, View} from 'react-native';
import {Icon} from '../ui/Icon';
import {Txt} from '../ui/Txt';
import {useDetectorProgress} from '../../platform/Camera';
import {size, space, type} from '../../theme';
import {DetectorProgress} from './DetectorProgress';
import {instructionOf} from './Instruction';

const GOOD = {variant: 'display', color: 'success', icon: 'check-circle', hint: 'large'};
// A failure has more words, which must fit the same room.
const FAILED = {variant: 'title', color: 'danger', icon: 'alert-circle-outline', hint: 'body'};
const LOOKS = {ready: GOOD, done: GOOD, failed: FAILED};
const PLAIN = {variant: 'display', color: 'text', hint: 'large'};

/** The one instruction, large enough to read without glasses and right under the lens, with a line on how. */
export function StatusText({scan, words, isBack}) {
  const {t} = useTranslation();
  const {text, hint} = instructionOf(t, scan, {words, isBack});
  const look = LOOKS[scan.status] ?? PLAIN;
  const downloaded = useDetectorProgress();
  const hasFailed = look === FAILED;

  // Phones speak this, and browsers the status role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(hint ? `${text}\n${hint}` : text);
  }, [text, hint]);

  if (downloaded !== null) {
    return <DetectorProgress percent={downloaded} style={styles.block} />;
  }
  return (
    <View role="status" style={styles.block}>
      <View style={styles.line}>
        {look.icon ? <Icon name={look.icon} color={look.color} size={size.iconLarge} /> : null}
        <Txt variant={look.variant} color={look.color} center maxFontSizeMultiplier={1.4} testID="measure.status">
          {hasFailed ? <Text testID="measure.failure">{text}</Text> : text}
        </Txt>
      </View>
      <Txt
        variant={look.hint}
        bold={look === GOOD}
        center
        maxFontSizeMultiplier={1.4}
        testID={hasFailed ? 'measure.reason' : 'measure.hint'}>
        {hint}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for the longest usual hint, so that the oval keeps its place.
  block: {minHeight: type.display.lineHeight + 2 * type.large.lineHeight, alignItems: 'center'},
  line: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
