import {useController, useWatch} from 'react-hook-form';
import {textAsRead} from '../../domain/prescription/FormText';

/** The form's value at a path such as 'rightEye.sph'. `showAsRead` respells it as it was read, when it is left. */
export function useCell(name) {
  const {field, fieldState} = useController({name});
  const kind = useWatch({name: 'kind'});
  const showAsRead = () => {
    field.onChange(textAsRead(name.split('.').pop(), field.value, kind));
    field.onBlur();
  };
  return {field, fieldState, kind, showAsRead};
}
