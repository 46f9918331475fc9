import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {border, colors, size, space} from '../../theme';
import {IconButton} from './IconButton';
import {Txt} from './Txt';

/** The teal bar: back, the title (text, or a control that names the page's subject), and an `action` such as the profile switcher. */
export function TopBar({title, action, root}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      <View style={styles.line}>
        <View style={styles.side}>
          {root ? null : (
            <IconButton
              icon="arrow-left"
              points
              color="onPrimary"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
              testID="bar.back"
            />
          )}
        </View>
        <View role="heading" aria-level={1} accessible={typeof title === 'string'} style={styles.title}>
          {typeof title === 'string' ? (
            <Txt variant="title" color="onPrimary" center maxFontSizeMultiplier={1.4}>
              {title}
            </Txt>
          ) : (
            title
          )}
        </View>
        <View style={styles.side}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.primary, borderBottomWidth: border.thick, borderColor: colors.brand},
  line: {
    minHeight: size.bar,
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  side: {minWidth: size.touch},
  title: {flex: 1, padding: space.xs},
});
