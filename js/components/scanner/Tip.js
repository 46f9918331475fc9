import {useTranslation} from 'react-i18next';
import {Txt} from '../ui/Txt';

function tipKeyOf({scan, words, feed}) {
  if (feed === 'sample') {
    return 'pd.sample';
  }
  if (scan.offersByHand) {
    return 'measure.byHandOffer';
  }
  return feed === 'back' ? words.backTip : words.tip;
}

/** The line under the viewfinder. With glasses in view the status says it all, and the button needs the room. */
export function Tip(props) {
  const {t} = useTranslation();
  return props.scan.status === 'glasses' ? null : (
    <Txt bold center maxFontSizeMultiplier={1.4} testID="measure.tip">
      {t(tipKeyOf(props))}
    </Txt>
  );
}
