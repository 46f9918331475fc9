import {StyleSheet, View} from 'react-native';
import {border, colors, space} from '../../theme';
import {Txt} from './Txt';

/** A part of a list of rows, under a hairline and its title. */
export function Section({title, children, testID}) {
  return (
    <View style={styles.section} testID={testID}>
      <Txt role="heading" aria-level={2} bold color="primary">
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.sm, paddingTop: space.lg, borderTopWidth: border.thin, borderColor: colors.hairline},
});
