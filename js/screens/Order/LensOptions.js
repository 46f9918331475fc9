import {useTranslation} from 'react-i18next';
import {Choice} from '../../components/ui/Choice';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {hasCylinder} from '../../domain/order/Lenses';
import {lensChoices} from '../../domain/order/Order';

/** The other ways in which a prescription for glasses can be ordered. `onChange` gets the option that changed. */
export function LensOptions({prescription, options: {lensChoice, otherSign = false}, onChange}) {
  const {t} = useTranslation();
  const choices = lensChoices(prescription);
  const labelOf = (choice) => (choice === 'written' ? t('order.written') : t(`prescription.purposes.${choice}`));
  return (
    <>
      {choices.length > 1 ? (
        <Choice
          label={t('order.lensChoice')}
          options={choices.map((value) => ({value, label: labelOf(value)}))}
          value={lensChoice ?? choices[0]}
          onChange={(value) => onChange({lensChoice: value})}
          testID="order.lenses"
        />
      ) : null}
      {prescription.kind === 'glasses' && hasCylinder(prescription) ? (
        <ToggleRow
          label={t('order.otherSign')}
          detail={t('order.otherSignWhen')}
          value={otherSign}
          onChange={(value) => onChange({otherSign: value})}
          testID="order.otherSign"
        />
      ) : null}
    </>
  );
}
