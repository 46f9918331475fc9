import {size} from '../../theme';
import {Icon} from './Icon';
import {Row} from './Row';

/** A setting that is on or off. The whole row is the switch. */
export function ToggleRow({value, onChange, ...props}) {
  const mark = (
    <Icon
      name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      color={value ? 'primary' : 'secondary'}
      size={size.touch}
      points
    />
  );
  return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={mark} {...props} />;
}
