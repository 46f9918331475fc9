import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {atLocalHour, dayOf} from '../../domain/calendar/Days';

// Some zones skip midnight when their clocks change, but none skips noon.
const NOON = 12;

/**
 * A field for one day, 'YYYY-MM-DD' or ''. On a phone it is the button from `renderButton(toggle)`, which opens
 * the system's picker: a dialog on Android, and wheels under the button on iOS.
 */
export function DayInput({value, onChange, language, renderButton, testID}) {
  const [open, setOpen] = useState(false);
  const inline = Platform.OS === 'ios';
  const day = value || dayOf(new Date());
  const shown = open && (Boolean(value) || !inline);

  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!shown);
    // The wheels report only a change, so the day that they open on would be impossible to choose.
    if (inline && !shown) {
      onChange(day);
    }
  };

  return (
    <>
      {renderButton(toggle)}
      {shown ? (
        <DateTimePicker
          mode="date"
          display={inline ? 'spinner' : 'default'}
          themeVariant="light"
          locale={language}
          value={atLocalHour(day, NOON)}
          onValueChange={(event, date) => {
            setOpen(inline);
            onChange(dayOf(date));
          }}
          onDismiss={() => setOpen(false)}
          testID={`${testID}.picker`}
        />
      ) : null}
    </>
  );
}
