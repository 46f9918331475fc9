import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Provider} from 'react-redux';
import {applyLanguage} from '../i18n';
import {openStore, selectSettings} from '../state';
import {loadEntitlement} from '../state/Purchases';
import {colors} from '../theme';
import {FailurePage} from './FailurePage';

async function start() {
  const store = await openStore();
  await store.dispatch(loadEntitlement());
  applyLanguage(selectSettings(store.getState()).language);
  return store;
}

/** Shows its children only once the stored records are loaded. */
export function StoreGate({children}) {
  const {t} = useTranslation();
  const [{store, failed}, setOutcome] = useState({});
  const load = useCallback(() => {
    setOutcome({});
    start().then(
      (opened) => setOutcome({store: opened}),
      () => setOutcome({failed: true}),
    );
  }, []);
  useEffect(load, [load]);

  if (failed) {
    return (
      <FailurePage
        title={t('app.loadFailedTitle')}
        text={t('app.loadFailed')}
        actionLabel={t('common.retry')}
        onAction={load}
        testID="startup"
      />
    );
  }
  if (!store) {
    return (
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} style={styles.fill} />
    );
  }
  return <Provider store={store}>{children}</Provider>;
}

const styles = StyleSheet.create({fill: {flex: 1}});
