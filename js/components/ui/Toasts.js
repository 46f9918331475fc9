import {useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {i18n} from '../../i18n';
import {colors, radius, size, space} from '../../theme';
import {FooterListener} from './Footer';
import {Touch} from './Touch';
import {Txt} from './Txt';

const VISIBLE_MS = 4000;
const WITH_ACTION_MS = 8000;

/** An `action`, {label, onPress}, is a button beside the text. */
export function showToast(text, action) {
  Toast.show({type: 'strip', text1: text, props: {action}, visibilityTime: action ? WITH_ACTION_MS : VISIBLE_MS});
  AccessibilityInfo.announceForAccessibility(text);
}

const ERROR_KEYS = {
  diskFull: 'common.diskFull',
  changedElsewhere: 'common.changedElsewhere',
  notFound: 'common.changedElsewhere',
};

/** What to tell the user when one of the state's thunks rejects. */
export const saveErrorText = (error) => i18n.t(ERROR_KEYS[error.code] ?? 'common.saveFailed');

export const showSaveError = (error) => showToast(saveErrorText(error));

const config = {
  strip: ({text1, isVisible, props: {action}}) =>
    isVisible ? (
      <View role="status" style={styles.strip}>
        <Txt color="onPrimary" center style={styles.text} testID="toast.text">
          {text1}
        </Txt>
        {action ? (
          <Touch
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
            style={styles.action}
            testID="toast.action">
            <Txt bold color="brandLight">
              {action.label}
            </Txt>
          </Touch>
        ) : null}
      </View>
    ) : null,
};

/** Shows toasts over its children. They float above the page's footer, and let taps through. */
export function Toasts({children}) {
  const {bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FooterListener value={setFooterHeight}>
      {children}
      <View style={[styles.layer, {bottom: footerHeight}]}>
        <Toast config={config} position="bottom" swipeable={false} bottomOffset={bottom + space.lg} />
      </View>
    </FooterListener>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, start: 0, end: 0, overflow: 'hidden', pointerEvents: 'box-none'},
  strip: {
    maxWidth: size.page,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    borderRadius: radius.tile,
    backgroundColor: colors.toast,
    pointerEvents: 'box-none',
  },
  text: {paddingVertical: space.md, pointerEvents: 'none'},
  action: {justifyContent: 'center'},
});
