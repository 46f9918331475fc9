import {useTranslation} from 'react-i18next';
import {PdVerdict} from '../../components/order/PdVerdict';
import {WhichIsWrong} from '../../components/order/WhichIsWrong';
import {Notice} from '../../components/ui/Notice';

/** The tone and the string for an order whose PD cannot be judged. */
function reasonOf({lenses, pd}) {
  if (lenses?.kind === 'contacts') {
    return ['info', 'order.contacts'];
  }
  if (!pd) {
    return ['warning', 'order.noPd'];
  }
  return pd.sample ? ['danger', 'pd.sample'] : ['info', 'order.noPowers'];
}

/** Whether the PD will do for these lenses, or why that cannot be said. */
export function OrderVerdict({order}) {
  const {t} = useTranslation();
  if (order.verdict) {
    return (
      <>
        {order.pd?.sample ? <Notice tone="danger" text={t('pd.sample')} testID="order.sample" /> : null}
        <PdVerdict verdict={order.verdict} variant="small" testID="order.verdict">
          {order.verdict.records ? (
            <WhichIsWrong records={order.verdict.records} profile={order.profile} testID="order.whichIsWrong" />
          ) : null}
        </PdVerdict>
      </>
    );
  }
  const [tone, key] = reasonOf(order);
  return <Notice tone={tone} text={t(key)} testID="order.verdict" />;
}
