import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet} from 'react-native';
import {useDirection} from '../../i18n';
import {colors, size as sizes} from '../../theme';

/** A decorative icon. One that `points` along the line of reading is mirrored in right-to-left languages. */
export function Icon({name, color = 'primary', size = sizes.icon, points}) {
  const mirrored = useDirection() === 'rtl' && points;
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
