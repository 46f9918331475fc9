import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Provider} from 'react-redux';
import {applyLanguage, i18n} from '../i18n';
import {openStore, restoreBackup, selectSettings} from '../state';
import {loadEntitlement} from '../state/Purchases';
import {colors} from '../theme';
import {LoadFailure} from './LoadFailure';

async function start({skipDamaged = false, restores = false} = {}) {
  const standInName = i18n.t('startup.standInName');
  const store = await openStore({skipDamaged, standInName});
  await store.dispatch(loadEntitlement());
  applyLanguage(selectSettings(store.getState()).language);
  if (restores) {
    // Home shows how it goes and how it ends.
    store.dispatch(restoreBackup({standInName})).catch(() => {});
  }
  return store;
}

/** Shows its children only once the stored records are loaded. */
export function StoreGate({children}) {
  const {t} = useTranslation();
  const [{store, error}, setOutcome] = useState({});
  const load = useCallback((options) => {
    setOutcome({});
    start(options).then(
      (opened) => setOutcome({store: opened}),
      (failure) => setOutcome({error: failure}),
    );
  }, []);
  useEffect(() => load(), [load]);

  if (error) {
    return (
      <LoadFailure
        error={error}
        onRetry={() => load()}
        onContinue={() => load({skipDamaged: true})}
        onRestore={() => load({skipDamaged: true, restores: true})}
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
