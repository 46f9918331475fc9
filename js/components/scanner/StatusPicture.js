import {View} from 'react-native';
import {GlassesSign} from '../measurement/GlassesSign';
import {Icon} from '../ui/Icon';
import {size} from '../../theme';

// Solid shapes only: an outline fades away for someone who has taken their glasses off.
const ARROWS = {
  closer: 'arrow-expand-all',
  farther: 'arrow-collapse-all',
  up: 'arrow-up-bold',
  down: 'arrow-down-bold',
  left: 'arrow-left-bold',
  right: 'arrow-right-bold',
  clockwise: 'redo',
  anticlockwise: 'undo',
};
const STATUSES_OF = {
  'check-circle': ['ready', 'done'],
  alert: ['failed'],
  'image-filter-hdr': ['lookFar'],
  camera: ['lookAtLens', 'blurry', 'hazy', 'lowDetail'],
  'account-multiple': ['twoFaces'],
  lightbulb: ['betterLight', 'glare'],
  eye: ['eyesShut', 'openWider', 'eyesHidden', 'sideways'],
  cellphone: ['holdUpright'],
  'credit-card': ['noCard', 'cardTilted', 'cardCovered', 'cardWrongShape', 'cardOutOfFrame', 'cardUnclear'],
  'arrow-up-bold': ['cardLow', 'cardUnderNose'],
};

/** A picture of what a status asks for, or of the `arrow` that mends it. */
export function StatusPicture({status, arrow, color}) {
  if (status === 'glasses' || status === 'glassesOn') {
    return <GlassesSign off={status === 'glasses'} width={size.loupe} />;
  }
  const name = ARROWS[arrow] ?? Object.keys(STATUSES_OF).find((icon) => STATUSES_OF[icon].includes(status));
  return (
    <View testID={arrow ? `measure.arrow.${arrow}` : 'measure.picture'}>
      <Icon name={name ?? 'account'} color={color} size={size.sign} />
    </View>
  );
}
