import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, size, space} from '../../theme';
import {Footer} from './Footer';
import {TopBar} from './TopBar';

/**
 * A page: the top bar, content that scrolls clear of the keyboard, and a `footer` for the main action.
 * With `scroll` false the children fill the page, unpadded, and bring their own list. A `root` page has no Back.
 */
export function Screen({title, action, root, scroll = true, scrollRef, footer, children, testID}) {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <TopBar title={title} action={action} root={root} />
      <View style={[styles.fill, {paddingBottom: bottom}]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.page, styles.content]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.page, styles.fill]}>{children}</View>
        )}
        {footer ? <Footer style={styles.page}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  page: {width: '100%', maxWidth: size.page, alignSelf: 'center'},
  content: {flexGrow: 1, gap: space.lg, padding: space.lg},
});
