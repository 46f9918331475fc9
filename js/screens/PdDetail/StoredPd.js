import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ImproveButton} from '../../components/measurement/ImproveButton';
import {MarkedPhoto} from '../../components/measurement/MarkedPhoto';
import {PdSummary} from '../../components/measurement/PdSummary';
import {usePhotoUri} from '../../components/record/StoredPhoto';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {isTypedPd} from '../../domain/optics/PdRecord';
import {lacksOwnScale, usesScaleOf} from '../../domain/optics/ScaleMethods';
import {isQuickScan} from '../../domain/optics/TotalSource';
import {useFormat} from '../../i18n';
import {space} from '../../theme';

function ScanPhoto({measurement}) {
  return <MarkedPhoto measurement={measurement} uri={usePhotoUri(measurement.photoUri)} testID="measurement" />;
}

/** The top of Detail: the values, the ways to make a scan more exact, and its photo. */
export function StoredPd({measurement, profile, onPrecise, onRescale}) {
  const {t} = useTranslation();
  const format = useFormat();
  const isTyped = isTypedPd(measurement);
  const isRealScan = isQuickScan(measurement) && !measurement.sample;
  return (
    <>
      {measurement.sample ? <Notice tone="warning" text={t('pd.sample')} testID="measurement.sample" /> : null}
      <Panel title={profile.name} style={styles.card} testID="measurement.card">
        <Txt variant="small" color="secondary" center style={styles.date} testID="measurement.date">
          {isTyped
            ? t('typedPd.measuredOn', {date: format.date(measurement.measuredOn)})
            : format.dateTime(measurement.takenAt)}
        </Txt>
        <PdSummary measurement={measurement} profile={profile} onPrecise={onPrecise} testID="measurement" />
      </Panel>
      {isRealScan && lacksOwnScale(profile) ? (
        <ImproveButton kind="secondary" onPress={onPrecise} testID="measurement" />
      ) : null}
      {isRealScan && !usesScaleOf(measurement, profile) ? (
        <PillButton
          kind="secondary"
          icon="refresh"
          label={t('measurement.rescale')}
          onPress={onRescale}
          testID="measurement.rescale"
        />
      ) : null}
      {isTyped ? null : <ScanPhoto measurement={measurement} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xxs, padding: space.md, paddingBottom: 0},
  date: {marginBottom: space.sm},
});
