import {useEffect, useRef} from 'react';
import {unstable_createElement as createElement} from 'react-native-web';

const INCOMPLETE = 'incomplete';

/** The browser's own date field. A half-typed date is reported as text that is no day, so that it is not lost as blank. */
export function DayInput({value, onChange, label, invalid, style, testID}) {
  const input = useRef();
  useEffect(() => {
    if (value !== INCOMPLETE && (value === '' || input.current.value !== value)) {
      input.current.value = value;
    }
  }, [value]);

  const report = ({target}) => onChange(target.validity.badInput ? INCOMPLETE : target.value);
  return createElement('input', {
    ref: input,
    type: 'date',
    max: '9999-12-31',
    'aria-label': label,
    'aria-invalid': invalid,
    onChange: report,
    onBlur: report,
    style,
    testID,
  });
}
