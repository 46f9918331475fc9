import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon} from '../ui/Icon';
import {Txt} from '../ui/Txt';
import {size, space, type} from '../../theme';

function hintOf(t, status, mode) {
  if (status === 'ready') {
    // The countdown leaves little time to read, so this says what comes next.
    return t(`measure.readyHint.${mode}`);
  }
  return status === 'starting' || status === 'done' ? '' : t(`measure.hint.${status}`);
}

/** The one instruction, large enough to read without glasses and right under the lens, with a line on how. */
export function StatusText({status, mode}) {
  const {t} = useTranslation();
  const text = t(`measure.status.${status}`);
  const hint = hintOf(t, status, mode);
  const isGood = status === 'ready' || status === 'done';

  // Phones speak this, and browsers the status role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(hint ? `${text}\n${hint}` : text);
  }, [text, hint]);

  return (
    <View role="status" style={styles.block}>
      <View style={styles.line}>
        {isGood ? <Icon name="check-circle" color="success" size={size.iconLarge} /> : null}
        <Txt variant="display" color={isGood ? 'success' : 'text'} center testID="measure.status">
          {text}
        </Txt>
      </View>
      <Txt variant="large" color="secondary" center maxFontSizeMultiplier={1.4} testID="measure.hint">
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
