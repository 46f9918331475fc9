import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LegalLinks} from '../../components/legal/LegalLinks';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {IconLine} from '../../components/ui/IconLine';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {Billing} from '../../platform/Billing';
import {useBilling} from '../../hooks/useBilling';
import {space} from '../../theme';
import {Plans} from './Plans';
import {Previews} from './Previews';

/** Those that Previews does not show. */
const BENEFITS = {exact: 'ruler', vault: 'safe-square-outline', family: 'account-multiple-outline'};

/** In larger text the renewal terms would fill a small screen, so they leave the footer for the page. */
const MAX_FOOTER_FONT_SCALE = 1.4;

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

  const price = products?.find(({id}) => id === chosen)?.price;
  const buyLabel = price ? `${t('paywall.buy')} · ${t(`paywall.price.${chosen}`, {price})}` : t('paywall.buy');

  const isTextLarge = useWindowDimensions().fontScale > MAX_FOOTER_FONT_SCALE;
  const terms = (
    <Txt variant="small" color="secondary" center testID="paywall.terms">
      {t(chosen === 'lifetime' ? 'paywall.neverRenews' : 'paywall.renews')}
    </Txt>
  );
  const footer = (
    <>
      {problem ? <Notice tone="danger" text={problem} testID="paywall.problem" /> : null}
      {isTextLarge ? null : terms}
      <ButtonRow>
        <PillButton
          kind="link"
          label={t('paywall.restore')}
          busy={waiting === 'restore'}
          disabled={Boolean(waiting)}
          onPress={restore}
          style={styles.restore}
          testID="paywall.restore"
        />
        <PillButton
          label={buyLabel}
          busy={waiting === 'buy'}
          disabled={Boolean(waiting) || !price}
          onPress={() => buy(chosen)}
          testID="paywall.buy"
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen title={t('common.premium')} footer={footer} testID="paywall">
      <Txt role="heading" aria-level={2} variant="title" center>
        {t('paywall.title')}
      </Txt>
      <Previews />
      {products ? (
        <Plans
          products={products.filter(({id}) => !upgrade || id === 'lifetime')}
          chosen={chosen}
          disabled={Boolean(waiting)}
          onChoose={setChosen}
        />
      ) : (
        <Notice tone="danger" text={t('paywall.unavailable')}>
          <PillButton kind="secondary" label={t('common.retry')} onPress={loadProducts} testID="paywall.retry" />
        </Notice>
      )}
      {isTextLarge ? terms : null}
      {upgrade ? <Notice text={t('paywall.cancelSubscription')} testID="paywall.upgradeNote" /> : null}
      <View style={styles.list}>
        {Object.entries(BENEFITS).map(([name, icon]) => (
          <IconLine key={name} icon={icon} variant="small" text={t(`paywall.benefit.${name}`)} />
        ))}
      </View>
      <Txt variant="small" color="secondary" testID="paywall.free">
        {t('paywall.sameAccuracy')}
      </Txt>
      {Billing.chargesNothing ? <Notice text={t('paywall.localStore')} /> : null}
      <LegalLinks testID="paywall" />
    </Screen>
  );
}

const styles = StyleSheet.create({list: {gap: space.sm}, restore: {flexGrow: 1}});
