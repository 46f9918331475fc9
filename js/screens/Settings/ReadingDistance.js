import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/ui/Icon';
import {IconButton} from '../../components/ui/IconButton';
import {Txt} from '../../components/ui/Txt';
import {READING_DISTANCE_MM} from '../../domain/optics/Pd';
import {useFormat} from '../../i18n';
import {space} from '../../theme';
import {useSetting} from '../../hooks/useSetting';

const STEP_MM = 10;

export function ReadingDistance() {
  const {t} = useTranslation();
  const format = useFormat();
  const [distance, setDistance] = useSetting('readingDistanceMm');
  const {min, max} = READING_DISTANCE_MM;
  return (
    <View style={styles.row}>
      <Icon name="book-open-outline" />
      <View style={styles.text}>
        <Txt>{t('settings.readingDistance')}</Txt>
        <Txt variant="small" color="secondary">
          {t('settings.readingDistanceHint')}
        </Txt>
        <View style={styles.stepper}>
          <IconButton
            outlined
            repeats
            icon="minus"
            label={t('common.decrease')}
            disabled={distance <= min}
            onPress={() => setDistance(Math.max(min, distance - STEP_MM))}
            testID="settings.distance.less"
          />
          <Txt variant="title" aria-live="polite" testID="settings.distance">
            {format.mm(distance, 0)}
          </Txt>
          <IconButton
            outlined
            repeats
            icon="plus"
            label={t('common.increase')}
            disabled={distance >= max}
            onPress={() => setDistance(Math.min(max, distance + STEP_MM))}
            testID="settings.distance.more"
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md, paddingVertical: space.xs},
  text: {flex: 1},
  stepper: {flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.sm},
});
