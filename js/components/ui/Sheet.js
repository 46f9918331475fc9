import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, size, space} from '../../theme';
import {guarded} from './DoubleTapGuard';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Txt} from './Txt';

/**
 * A bottom sheet over the page. Its children are drawn outside the navigator, so they get navigation by props.
 * With `scroll` false they bring their own list.
 */
export function Sheet({visible, title, onClose, scroll = true, children, footer, testID}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView only hears of a keyboard that opens after it is mounted, so one that is up would hide the sheet.
  useLayoutEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);
  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={styles.screen}>
          <Overlay
            onDismiss={guarded(onClose)}
            style={[styles.layer, {marginTop: insets.top + space.xl}]}
            contentContainerStyle={styles.sheet}>
            <View
              role="dialog"
              aria-label={title}
              testID={testID}
              style={[styles.shrink, {paddingBottom: insets.bottom}]}>
              <View style={styles.head}>
                <Txt role="heading" aria-level={2} variant="title" color="primary" style={styles.title}>
                  {title}
                </Txt>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} testID={`${testID}.close`} />
              </View>
              {scroll ? (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                  {children}
                </ScrollView>
              ) : (
                children
              )}
              {footer ? <View style={styles.body}>{footer}</View> : null}
            </View>
          </Overlay>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  layer: {justifyContent: 'flex-end', marginBottom: 0},
  sheet: {
    width: '100%',
    maxWidth: size.page,
    maxHeight: '100%',
    alignSelf: 'center',
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
    backgroundColor: colors.page,
  },
  shrink: {flexShrink: 1},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.sm,
    paddingTop: space.sm,
  },
  title: {flex: 1, paddingVertical: space.sm},
  body: {gap: space.md, padding: space.lg, paddingTop: space.sm},
});
