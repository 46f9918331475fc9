import {Pressable, StyleSheet} from 'react-native';
import {opacity, size} from '../../theme';
import {guarded} from './DoubleTapGuard';

/**
 * The base of every control: a thumb-sized target with a role, which fades while pressed. A double tap presses it once,
 * unless it `repeats`, as a stepper does.
 */
export function Touch({style, disabled, role = 'button', repeats, onPress, ...props}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={repeats ? onPress : guarded(onPress)}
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
