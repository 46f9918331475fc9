import {ActivityIndicator, StyleSheet} from 'react-native';
import {border, colors, radius, size, space} from '../../theme';
import {Icon} from './Icon';
import {Touch} from './Touch';
import {Txt} from './Txt';

const INK = {primary: 'onPrimary', secondary: 'primary', link: 'primary', danger: 'danger'};

/** `kind` is primary, secondary, link or danger. While `busy` it shows a spinner and takes no taps. */
export function PillButton({label, icon, kind = 'primary', busy, disabled, style, ...props}) {
  const ink = INK[kind];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      {...props}
      style={[styles.pill, styles[kind], style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} testID={`${props.testID}.spinner`} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Txt bold center color={ink}>
        {label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: border.panel,
  },
  primary: {backgroundColor: colors.primary, borderColor: colors.primary},
  secondary: {backgroundColor: colors.page, borderColor: colors.primary},
  danger: {backgroundColor: colors.page, borderColor: colors.danger},
  link: {minHeight: size.touch, paddingHorizontal: space.sm, borderColor: colors.transparent},
});
