import {useTranslation} from 'react-i18next';
import {expiryStatus} from '../../domain/prescription/Expiry';
import {titleOf} from '../../domain/prescription/Format';
import {useToday} from '../../hooks/useToday';
import {useFormat} from '../../i18n';
import {NONE, Picker} from './Picker';

/** Chooses one of a person's prescriptions, or NONE for the PD alone. `chosen` is then null. */
export function PrescriptionPicker({prescriptions, chosen, ...props}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const describe = (prescription) => {
    if (prescription === NONE) {
      return {label: t('report.noPrescription')};
    }
    const {replaced, expiryDate} = prescription;
    const status = replaced ? 'replaced' : expiryStatus(expiryDate, today);
    return {
      label: `${titleOf(t, prescription)} · ${t(`prescription.status.${status}`)}`,
      detail: t('vault.expiry', {date: format.date(expiryDate)}),
    };
  };
  return (
    <Picker
      title={t('prescription.title')}
      icon="glasses"
      items={[NONE, ...prescriptions]}
      chosen={chosen ?? NONE}
      describe={describe}
      {...props}
    />
  );
}
