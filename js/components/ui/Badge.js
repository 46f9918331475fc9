import {StyleSheet, View} from 'react-native';
import {radius, size, space, tones} from '../../theme';
import {Icon} from './Icon';
import {Txt} from './Txt';

/** A status in a word and a colour. `tone` is info, success, warning or danger. */
export function Badge({label, icon, tone = 'info', style, testID}) {
  const ink = tone === 'info' ? 'primary' : tone;
  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].wash}, style]}>
      {icon ? <Icon name={icon} color={ink} size={size.iconSmall} /> : null}
      <Txt variant="small" bold color={ink} testID={testID}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
