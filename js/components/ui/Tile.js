import {StyleSheet} from 'react-native';
import {border, colors, radius, shadows, size, space} from '../../theme';
import {Icon} from './Icon';
import {Touch} from './Touch';
import {Txt} from './Txt';

/** A raised tile that leads to another screen. */
export function Tile({label, icon, style, ...props}) {
  return (
    <Touch {...props} style={[styles.tile, style]}>
      <Icon name={icon} />
      <Txt variant="small" bold center>
        {label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadows.tile,
    minHeight: size.bar,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.tile,
    borderWidth: border.panel,
    borderColor: colors.grouped,
    backgroundColor: colors.page,
  },
});
