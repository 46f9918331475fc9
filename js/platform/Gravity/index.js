import {useCallback} from 'react';
import {SensorType, useAnimatedSensor} from 'react-native-reanimated';

const CONFIG = {interval: 50};

/**
 * A function that gives gravity's pull as {x, y, z}, with y toward the top of the screen and z out of it, on both
 * phones. It gives null on a phone with no such sensor, and until the first reading, which the library leaves at zero.
 */
export function useGravity() {
  const {sensor} = useAnimatedSensor(SensorType.GRAVITY, CONFIG);
  return useCallback(() => {
    const {x, y, z} = sensor.get();
    return x || y || z ? {x, y, z} : null;
  }, [sensor]);
}
