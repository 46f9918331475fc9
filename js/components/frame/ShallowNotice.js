import {isTooShallow} from '../../domain/fitting/ShallowFrame';
import {describeShallow} from '../../domain/frame/FrameText';
import {useLanguage} from '../order/useLanguage';
import {Notice} from '../ui/Notice';

/** Warns when an order is for progressives, and its frame or these fitting `heights` leave no room for them. */
export function ShallowNotice({order, frame = order.lenses?.frame, heights, testID}) {
  const {t, format} = useLanguage();
  return order.glasses === 'progressive' && isTooShallow(frame, heights) ? (
    <Notice tone="warning" text={describeShallow({t, format: {mm: format.unbrokenMm}})} testID={testID} />
  ) : null;
}
