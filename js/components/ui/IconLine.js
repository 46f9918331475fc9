import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Icon} from './Icon';
import {Txt} from './Txt';

/** One point of a list, behind its icon. */
export function IconLine({icon, text, variant}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} />
      <Txt variant={variant}>{text}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md}});
