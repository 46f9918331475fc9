import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {IconLine} from '../../components/ui/IconLine';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Row} from '../../components/ui/Row';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {Billing} from '../../platform/Billing';
import {useBilling} from '../../hooks/useBilling';

const BENEFITS = {
  order: 'cart-outline',
  vault: 'safe-square-outline',
  report: 'file-document-outline',
  exact: 'ruler',
  family: 'account-multiple-outline',
};

/** The offer, which whoever shows it takes away once it is bought. An `upgrade` offers a subscriber Lifetime alone. */
export function Paywall({upgrade}) {
  const {t} = useTranslation();
  const {waiting, problem, buy, restore} = useBilling();
  const [products, setProducts] = useState([]);
  const [chosen, setChosen] = useState(upgrade ? 'lifetime' : 'yearly');
  const loadProducts = useCallback(() => {
    Billing.getProducts().then(setProducts, () => setProducts(null));
  }, []);
  useEffect(loadProducts, [loadProducts]);

  const footer = (
    <>
      {problem ? <Notice tone="danger" text={problem} testID="paywall.problem" /> : null}
      <ButtonRow>
        <PillButton
          kind="secondary"
          label={t('paywall.restore')}
          busy={waiting === 'restore'}
          disabled={Boolean(waiting)}
          onPress={restore}
          testID="paywall.restore"
        />
        <PillButton
          label={t('paywall.buy')}
          busy={waiting === 'buy'}
          disabled={Boolean(waiting) || !products?.length}
          onPress={() => buy(chosen)}
          testID="paywall.buy"
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen title={t('common.premium')} footer={footer} testID="paywall">
      <Panel title={t('paywall.title')}>
        {Object.entries(BENEFITS).map(([name, icon]) => (
          <IconLine key={name} icon={icon} text={t(`paywall.benefit.${name}`)} />
        ))}
      </Panel>
      {products ? (
        <Panel quiet>
          <View role="radiogroup" aria-label={t('paywall.plans')}>
            {products
              .filter(({id}) => !upgrade || id === 'lifetime')
              .map(({id, price}) => (
                <Row
                  key={id}
                  label={t(`paywall.product.${id}`)}
                  detail={t(`paywall.price.${id}`, {price})}
                  selected={id === chosen}
                  disabled={Boolean(waiting)}
                  onPress={() => setChosen(id)}
                  testID={`paywall.${id}`}
                />
              ))}
          </View>
        </Panel>
      ) : (
        <Notice tone="danger" text={t('paywall.unavailable')}>
          <PillButton kind="secondary" label={t('common.retry')} onPress={loadProducts} testID="paywall.retry" />
        </Notice>
      )}
      {upgrade ? <Notice text={t('paywall.cancelSubscription')} testID="paywall.upgradeNote" /> : null}
      <Txt variant="small" testID="paywall.free">
        {t('paywall.sameAccuracy')}
      </Txt>
      {Billing.chargesNothing ? <Notice text={t('paywall.localStore')} /> : null}
      <Txt variant="small" color="secondary">
        {t('paywall.terms')}
      </Txt>
    </Screen>
  );
}
