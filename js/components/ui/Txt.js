import {StyleSheet, Text} from 'react-native';
import {colors, fonts, type} from '../../theme';

// Text that is large already grows less with the system's text size, so that it still fits a line.
const MAX_GROWTH = {countdown: 1, figure: 1.2, display: 1.4, heading: 1.6};

/** All text. `variant` is a key of the theme's `type`, `color` one of its `colors`. */
export function Txt({variant = 'body', color = 'text', bold, center, style, ...props}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_GROWTH[variant] ?? 2}
      {...props}
      style={[styles.text, type[variant], {color: colors[color]}, bold && fonts.bold, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'start'},
  center: {textAlign: 'center'},
});
