import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {i18n} from '../../i18n';
import {colors, radius, size, space} from '../../theme';
import {Txt} from './Txt';

const VISIBLE_MS = 4000;

export function showToast(text) {
  Toast.show({type: 'strip', text1: text, visibilityTime: VISIBLE_MS});
  AccessibilityInfo.announceForAccessibility(text);
}

/** What to tell the user when one of the state's thunks rejects. */
export const saveErrorText = (error) => i18n.t(error.code === 'diskFull' ? 'common.diskFull' : 'common.saveFailed');

export const showSaveError = (error) => showToast(saveErrorText(error));

const config = {
  strip: ({text1, isVisible}) =>
    isVisible ? (
      <View role="status" style={styles.strip}>
        <Txt color="onPrimary" center testID="toast.text">
          {text1}
        </Txt>
      </View>
    ) : null,
};

export function Toasts() {
  const {bottom} = useSafeAreaInsets();
  // It floats above a page's footer buttons, and lets taps through.
  return (
    <View style={styles.layer}>
      <Toast config={config} position="bottom" swipeable={false} bottomOffset={bottom + size.button + space.xxl} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, overflow: 'hidden', pointerEvents: 'none'},
  strip: {
    maxWidth: size.page,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.toast,
    pointerEvents: 'none',
  },
});
