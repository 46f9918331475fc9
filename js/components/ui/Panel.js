import {StyleSheet, View} from 'react-native';
import {border, colors, radius, space} from '../../theme';
import {Txt} from './Txt';

/** The outlined panel with a centred title. `quiet` gives it a grey outline, for forms and side matter. */
export function Panel({title, quiet, children, style, ...props}) {
  return (
    <View {...props} style={[styles.panel, quiet && styles.quiet, style]}>
      {title ? (
        <Txt role="heading" aria-level={2} variant="title" color="primary" center>
          {title}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.panel,
    borderWidth: border.panel,
    borderColor: colors.brand,
    backgroundColor: colors.page,
  },
  quiet: {borderColor: colors.hairline},
});
