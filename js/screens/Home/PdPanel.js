import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FaceDiagram} from '../../components/measurement/FaceDiagram';
import {PdFigures} from '../../components/measurement/PdFigures';
import {Badge} from '../../components/ui/Badge';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {dayOfPd, isTypedPd} from '../../domain/optics/CurrentPd';
import {describeMeasurement} from '../../domain/wording/DescribeMeasurement';
import {useFormat} from '../../i18n';
import {space} from '../../theme';

function CurrentPd({pd, profile}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const date = format.date(dayOfPd(pd));
  return (
    <>
      {pd.sample ? <Badge tone="warning" label={t('pd.sampleBadge')} style={styles.centred} /> : null}
      <PdFigures measurement={pd} testID="home">
        <Txt variant="small" center testID="home.error">
          {describeMeasurement(pd, {t, mm: format.unbrokenMm, profile}).error}
        </Txt>
      </PdFigures>
      <PillButton
        kind="link"
        icon="calendar-outline"
        label={isTypedPd(pd) ? t('typedPd.measuredOn', {date}) : t('home.measuredOn', {date})}
        onPress={() => navigation.navigate('measurement', {id: pd.id})}
        testID="home.latest"
      />
    </>
  );
}

/** A person's current PD with its error, or the invitation to get one. */
export function PdPanel({pd, profile}) {
  const {t} = useTranslation();
  return (
    <Panel title={profile.name} style={styles.panel} testID="home.profile">
      {pd ? (
        <CurrentPd pd={pd} profile={profile} />
      ) : (
        <>
          <FaceDiagram />
          <Txt center style={styles.empty} testID="home.empty">
            {t('home.empty')}
          </Txt>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.xs, paddingTop: space.md, paddingBottom: space.xs},
  centred: {alignSelf: 'center'},
  empty: {paddingVertical: space.sm},
});
