import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Choice} from '../../components/ui/Choice';
import {showSaveError} from '../../components/ui/Toasts';
import {glassesChoices} from '../../domain/order/Lenses';
import {saveOrderChoices} from '../../state';

/** Which glasses to order from a prescription with an add. The choice is kept with it, for the frame page and the PDF. */
export function GlassesChoice({prescription, value}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const choices = glassesChoices(prescription);
  const choose = (chosenGlasses) => dispatch(saveOrderChoices(prescription.id, {chosenGlasses})).catch(showSaveError);
  return choices.length > 1 ? (
    <Choice
      label={t('order.lensChoice')}
      options={choices.map((choice) => ({value: choice, label: t(`order.lenses.${choice}`)}))}
      value={value}
      onChange={choose}
      testID="order.lenses"
    />
  ) : null;
}
