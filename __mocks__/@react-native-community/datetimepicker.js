// A view that holds the picker's props, so that a test fires `valueChange(event, date)` or `dismiss` on it.
import {View} from 'react-native';

export default function DateTimePicker(props) {
  if (!(props.value instanceof Date) || Number.isNaN(props.value.getTime())) {
    throw new Error('`value` prop must be an instance of Date object');
  }
  return <View {...props} />;
}
