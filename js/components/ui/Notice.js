import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {radius, space, tones} from '../../theme';
import {Icon} from './Icon';
import {Txt} from './Txt';

const ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A message in the page, with any buttons as its children. A `danger` one is read out when it appears. */
export function Notice({text, tone = 'info', icon = ICONS[tone], variant, children, testID}) {
  useEffect(() => {
    if (tone === 'danger') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, tone]);
  return (
    <View style={[styles.notice, {backgroundColor: tones[tone].wash}]}>
      <View style={styles.line}>
        <Icon name={icon} color={tone === 'info' ? 'primary' : tone} />
        <Txt variant={variant} role={tone === 'danger' ? 'alert' : undefined} testID={testID}>
          {text}
        </Txt>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: space.sm, padding: space.md, borderRadius: radius.tile},
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
});
