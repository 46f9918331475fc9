import {View} from 'react-native';
import {directionProps} from '../../platform/Locale';

/** Lays its children out in one direction: by default left to right, for photos, markers and eye values. */
export function Direction({value = 'ltr', style, ...props}) {
  const direction = directionProps(value);
  return <View {...props} {...direction} style={[style, direction.style]} />;
}
