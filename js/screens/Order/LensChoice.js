import {useTranslation} from 'react-i18next';
import {Choice} from '../../components/ui/Choice';
import {lensChoices} from '../../domain/order/Order';

/** Which glasses to order from a prescription with an add. */
export function LensChoice({prescription, value, onChange}) {
  const {t} = useTranslation();
  const choices = lensChoices(prescription);
  return choices.length > 1 ? (
    <Choice
      label={t('order.lensChoice')}
      options={choices.map((choice) => ({value: choice, label: t(`order.lenses.${choice}`)}))}
      value={value ?? choices[0]}
      onChange={onChange}
      testID="order.lenses"
    />
  ) : null;
}
