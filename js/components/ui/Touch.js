import {Pressable, StyleSheet} from 'react-native';
import {opacity, size} from '../../theme';

/** The base of every control: a thumb-sized target with a role, which fades while pressed. */
export function Touch({style, disabled, role = 'button', ...props}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      {...props}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: size.touch, minWidth: size.touch},
  pressed: {opacity: opacity.pressed},
  disabled: {opacity: opacity.disabled},
});
