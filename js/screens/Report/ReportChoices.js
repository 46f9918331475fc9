import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {NONE, Picker} from '../../components/order/Picker';
import {PrescriptionPicker} from '../../components/order/PrescriptionPicker';
import {Panel} from '../../components/ui/Panel';
import {Row} from '../../components/ui/Row';
import {isTypedPd} from '../../domain/optics/PdRecord';
import {useFormat} from '../../i18n';
import {selectProfiles} from '../../state';
import {space} from '../../theme';

const join = (...parts) => parts.filter(Boolean).join(' · ');

function describeMeasurement(measurement, {t, format}) {
  if (measurement === NONE) {
    return {label: t('report.noPd')};
  }
  const {farPdMm, takenAt, measuredOn, sample} = measurement;
  return {
    label: join(`${t('pd.far')} ${format.mm(farPdMm)}`, sample && t('pd.sampleBadge')),
    detail: isTypedPd(measurement)
      ? t('typedPd.measuredOn', {date: format.date(measuredOn)})
      : format.dateTime(takenAt),
  };
}

/** The profile, measurement and prescription to print. `onChange` gets the ids that changed. */
export function ReportChoices({choice, onChange, onEditDetails}) {
  const {t} = useTranslation();
  const format = useFormat();
  const profiles = useSelector(selectProfiles);
  const {measurements, prescriptions, profile, measurement, prescription, needsPd, isWhole} = choice;
  return (
    <Panel quiet style={styles.panel}>
      <Picker
        title={t('common.profile')}
        icon="account-outline"
        items={profiles}
        chosen={profile}
        describe={({name}) => ({label: name})}
        onChoose={(id) => id === profile.id || onChange({profileId: id, measurementId: null, prescriptionId: null})}
        testID="report.profile"
      />
      {measurements.length > 0 ? (
        <Picker
          title={t('report.measurement')}
          icon="eye-outline"
          items={needsPd ? measurements : [NONE, ...measurements]}
          chosen={measurement ?? NONE}
          describe={(item) => describeMeasurement(item, {t, format})}
          onChoose={(measurementId) => onChange({profileId: profile.id, measurementId})}
          testID="report.measurement"
        />
      ) : null}
      {isWhole || prescriptions.length > 0 ? (
        <PrescriptionPicker
          prescriptions={prescriptions}
          chosen={prescription}
          onChoose={(prescriptionId) => onChange({profileId: profile.id, prescriptionId})}
          testID="report.prescription"
        />
      ) : null}
      {isWhole ? (
        <Row
          icon="card-account-details-outline"
          label={t('report.details')}
          onPress={onEditDetails}
          testID="report.details"
        />
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({panel: {gap: space.xs, paddingVertical: space.sm}});
