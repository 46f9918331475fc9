import {render} from '@testing-library/react-native';
import {CameraView} from '../js/platform/Camera';

/** Shows a camera by itself, and collects its readings and its errors' codes. */
export async function openCamera(props, View = CameraView) {
  const readings = [];
  const errors = [];
  const view = (changes) => (
    <View
      active
      onReading={(reading) => readings.push(reading)}
      onError={({code}) => errors.push(code)}
      {...props}
      {...changes}
    />
  );
  const {rerender, unmount} = await render(view());
  return {readings, errors, unmount, update: (changes) => rerender(view(changes))};
}
