import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Chip} from '../ui/Chip';
import {Txt} from '../ui/Txt';

/** Where the eyes looked. While the value is 'unsure', the question is large and says why it is asked. */
export function GazeChoice({value, onChange, testID}) {
  const {t} = useTranslation();
  const isAsking = value === 'unsure';
  return (
    <View style={[styles.choice, isAsking && styles.asking]}>
      <Txt variant={isAsking ? 'heading' : 'small'} center>
        {t('result.gazeQuestion')}
      </Txt>
      <View role="radiogroup" aria-label={t('result.gazeQuestion')} style={styles.chips}>
        {['far', 'phone'].map((gaze) => (
          <View key={gaze} style={styles.chip}>
            <Chip
              label={t(`result.gaze.${gaze}`)}
              selected={gaze === value}
              onPress={() => onChange(gaze)}
              testID={`${testID}.${gaze}`}
            />
          </View>
        ))}
      </View>
      {isAsking ? (
        <Txt variant="small" color="secondary" center>
          {t('result.gazeWhy')}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {gap: space.xs},
  asking: {gap: space.md},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  chip: {flexGrow: 1, maxWidth: '100%'},
});
