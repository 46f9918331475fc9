import {StyleSheet} from 'react-native';
import {border, colors, radius} from '../../theme';
import {Icon} from './Icon';
import {Touch} from './Touch';

export function IconButton({icon, label, color, points, outlined, style, ...props}) {
  return (
    <Touch aria-label={label} {...props} style={[styles.button, outlined && styles.outlined, style]}>
      <Icon name={icon} color={color} points={points} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill},
  outlined: {borderWidth: border.panel, borderColor: colors.primary, backgroundColor: colors.page},
});
