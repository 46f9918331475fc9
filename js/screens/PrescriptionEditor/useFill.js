import {useFormContext} from 'react-hook-form';
import {confirmation} from '../../domain/prescription/Form';

/** `fill` sets a field as if the user had typed it. `confirm` records that a field's unusual value is meant. */
export function useFill() {
  const {setValue, getValues, trigger} = useFormContext();
  return {
    fill: (name, value) => setValue(name, value, {shouldDirty: true, shouldValidate: true}),
    confirm(name, value) {
      setValue('confirmed', [...getValues('confirmed'), confirmation(name, value)]);
      trigger(name);
    },
  };
}
