import {useTranslation} from 'react-i18next';
import {PdVerdict} from '../../components/order/PdVerdict';
import {Notice} from '../../components/ui/Notice';

/** The tone and the string for an order whose PD cannot be judged. */
function reasonOf({lenses, measurement}) {
  if (lenses?.kind === 'contacts') {
    return ['info', 'order.contacts'];
  }
  if (!measurement) {
    return ['warning', 'order.noPd'];
  }
  return measurement.sample ? ['danger', 'pd.sample'] : ['info', 'order.noPowers'];
}

/** Whether the PD will do for these lenses, or why that cannot be said. */
export function OrderVerdict({order}) {
  const {t} = useTranslation();
  if (order.verdict) {
    return (
      <>
        {order.measurement.sample ? <Notice tone="danger" text={t('pd.sample')} testID="order.sample" /> : null}
        <PdVerdict verdict={order.verdict} testID="order.verdict" />
      </>
    );
  }
  const [tone, key] = reasonOf(order);
  return <Notice tone={tone} text={t(key)} testID="order.verdict" />;
}
