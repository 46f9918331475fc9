import {View} from 'react-native';
import {describeVerdict} from '../../domain/wording/VerdictText';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {Notice} from '../ui/Notice';
import {useLanguage} from './useLanguage';

const toneOf = ({kind, closeEnough}) => (closeEnough ? 'success' : kind ? 'warning' : 'info');

/** Says whether a PD is close enough for a person's lenses, under `<testID>.pass` if so. A null `verdict` shows nothing. */
export function PdVerdict({verdict, variant, children, testID}) {
  const {t, format} = useLanguage();
  const {isPremium} = usePremiumGate();
  if (!verdict) {
    return null;
  }
  const text = describeVerdict(verdict, {t, format, mm: format.unbrokenMm, isPremium});
  return (
    <View testID={verdict.closeEnough ? `${testID}.pass` : undefined}>
      <Notice tone={toneOf(verdict)} text={text} variant={variant} testID={testID}>
        {children}
      </Notice>
    </View>
  );
}
