import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Panel} from '../../components/ui/Panel';
import {expiryStatus} from '../../domain/prescription/Expiry';
import {useFormat} from '../../i18n';
import {space} from '../../theme';
import {Picker} from './Picker';
import {NO_PRESCRIPTION} from './useReportChoice';

const NONE = {id: NO_PRESCRIPTION};

const join = (...parts) => parts.filter(Boolean).join(' · ');

/** The profile, measurement and prescription to print. `onChange` gets the ids that changed. */
export function ReportChoices({choice, onChange}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {profiles, measurements, prescriptions, profile, measurement, prescription} = choice;

  const describeMeasurement = ({farPdMm, takenAt, sample}) => ({
    label: join(`${t('pd.far')} ${format.mm(farPdMm)}`, sample && t('pd.sampleBadge')),
    detail: format.dateTime(takenAt),
  });
  const describePrescription = ({id, kind, expiryDate}) =>
    id === NO_PRESCRIPTION
      ? {label: t('report.noPrescription')}
      : {
          label: join(t(`prescription.kind.${kind}`), t(`prescription.status.${expiryStatus(expiryDate)}`)),
          detail: t('vault.expiry', {date: format.date(expiryDate)}),
        };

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
      {measurement ? (
        <>
          <Picker
            title={t('report.measurement')}
            icon="eye-outline"
            items={measurements}
            chosen={measurement}
            describe={describeMeasurement}
            onChoose={(measurementId) => onChange({profileId: profile.id, measurementId})}
            testID="report.measurement"
          />
          <Picker
            title={t('prescription.title')}
            icon="glasses"
            items={[NONE, ...prescriptions]}
            chosen={prescription ?? NONE}
            describe={describePrescription}
            onChoose={(prescriptionId) => onChange({profileId: profile.id, prescriptionId})}
            testID="report.prescription"
          />
        </>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({panel: {gap: space.xs, paddingVertical: space.sm}});
