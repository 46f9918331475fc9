import {asTyped} from '../../domain/text/Bidi';
import {useDirection} from '../../i18n';
import {Txt} from './Txt';

/** A `Txt` for what a user typed, such as a note. It reads as typed, whichever way it and the app run. */
export function UserText({children, ...props}) {
  return <Txt {...props}>{asTyped(children, useDirection())}</Txt>;
}
