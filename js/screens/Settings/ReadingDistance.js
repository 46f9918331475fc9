import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/ui/IconButton';
import {Panel} from '../../components/ui/Panel';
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
    <Panel title={t('settings.readingDistance')}>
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
        <Txt variant="heading" aria-live="polite" testID="settings.distance">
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
      <Txt variant="small" color="secondary" center>
        {t('settings.readingDistanceHint')}
      </Txt>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.lg},
});
