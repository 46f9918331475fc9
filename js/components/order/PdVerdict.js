import {useTranslation} from 'react-i18next';
import {describeVerdict} from '../../domain/order/Verdict';
import {useFormat} from '../../i18n';
import {Notice} from '../ui/Notice';

/** Says in a sentence whether a PD is close enough for a person's lenses. Nothing shows for a null `verdict`. */
export function PdVerdict({verdict, children, testID}) {
  const {t} = useTranslation();
  const mm = useFormat().unbrokenMm;
  return verdict ? (
    <Notice tone={verdict.closeEnough ? 'success' : 'warning'} text={describeVerdict(verdict, {t, mm})} testID={testID}>
      {children}
    </Notice>
  ) : null;
}
