import {StyleSheet, View} from 'react-native';
import {colors, size, space} from '../../theme';
import {Icon} from './Icon';
import {Txt} from './Txt';

/** What a page shows in place of content: what happened, and (as children) what to do next. */
export function EmptyState({icon, title, text, children, testID}) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={size.touch} />
      </View>
      <Txt role="heading" aria-level={2} variant="heading" center testID={testID}>
        {title}
      </Txt>
      {text ? (
        <Txt color="secondary" center>
          {text}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg},
  disc: {alignSelf: 'center', padding: space.xl, borderRadius: size.illustration, backgroundColor: colors.wash},
});
