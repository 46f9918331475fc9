import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Chip} from './Chip';
import {Txt} from './Txt';

/** One of a few options ({value, label}), as chips under a label. Each has the test id `<testID>.<value>`. */
export function Choice({label, options, value, onChange, testID}) {
  return (
    <View style={styles.choice}>
      <Txt bold>{label}</Txt>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
            testID={`${testID}.${option.value}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {gap: space.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  chip: {flexGrow: 1},
});
