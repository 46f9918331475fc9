import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {border, colors, space} from '../../theme';

/** Holds a function that is told the height of the footer in view, or 0. */
export const FooterListener = createContext(() => {});

export function Footer({style, children}) {
  const tell = useContext(FooterListener);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isFocused) {
      tell(height);
      return () => tell(0);
    }
  }, [isFocused, height, tell]);

  return (
    <View style={styles.rule} onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)} testID="page.footer">
      <View style={[style, styles.footer]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {borderTopWidth: border.thin, borderColor: colors.hairline},
  footer: {gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md},
});
