import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {size, space} from '../../theme';
import {fittedType} from './FittedType';
import {Txt} from './Txt';

/** Room for one line of the largest type, or for two smaller ones. */
const HEIGHT = {short: 70, tall: 94};
const TALL_WINDOW = 640;

export const useIsTallWindow = () => useWindowDimensions().height >= TALL_WINDOW;

/** A few words for someone whose glasses are off, as large as fit the page. `children` may wrap the `text`. */
export function BigText({text, children = text, ...props}) {
  const width = Math.min(useWindowDimensions().width, size.page) - 2 * space.lg;
  const height = useIsTallWindow() ? HEIGHT.tall : HEIGHT.short;
  return (
    <View style={[styles.box, {minHeight: height}]} testID="page.bigText">
      <Txt bold center maxFontSizeMultiplier={1} style={fittedType(text, {width, height})} {...props}>
        {children}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({box: {justifyContent: 'center'}});
