import {useTranslation} from 'react-i18next';
import {Txt} from '../ui/Txt';

function tipOf(t, {scan, mode, feed}) {
  if (feed === 'sample') {
    return t('pd.sample');
  }
  if (scan.offersByHand) {
    return t('measure.byHandOffer');
  }
  if (feed === 'back') {
    return t('measure.tip.back');
  }
  return mode === 'card' ? t('measure.tip.card') : t('measure.tip.face');
}

/** The line under the viewfinder. With glasses in view the status says it all, and the button needs the room. */
export function Tip(props) {
  const {t} = useTranslation();
  return props.scan.status === 'glasses' ? null : (
    <Txt variant="small" color="secondary" center testID="measure.tip">
      {tipOf(t, props)}
    </Txt>
  );
}
