import {useCallback, useEffect, useRef, useState} from 'react';
import {Provider} from 'react-redux';
import {applyLanguage, i18n} from '../i18n';
import {openStore, restoreBackup, selectSettings} from '../state';
import {loadEntitlement} from '../state/Purchases';
import {LoadFailure} from './LoadFailure';
import {Loading} from './Loading';

async function start({skipDamaged = false, restores = false, ...hooks}) {
  // Damage is skipped only from the page that tells of it, so by then a language is loaded.
  const standInName = skipDamaged ? i18n.t('startup.standInName') : undefined;
  const store = await openStore({skipDamaged, standInName, ...hooks});
  await store.dispatch(loadEntitlement());
  await applyLanguage(selectSettings(store.getState()).language);
  if (restores) {
    // Home shows how it goes and how it ends.
    store.dispatch(restoreBackup({standInName, asks: true})).catch(() => {});
  }
  return store;
}

/** Shows its children only once the stored records are loaded. */
export function StoreGate({children}) {
  const [{store, error}, setOutcome] = useState({});
  const laterWork = useRef();
  const load = useCallback((options) => {
    setOutcome({});
    laterWork.current = null;
    const fail = (failure) => applyLanguage(failure.language ?? null).then(() => setOutcome({error: failure}));
    const afterFirstScreen = (task) => (laterWork.current = task);
    start({...options, afterFirstScreen, onDamage: fail}).then((opened) => setOutcome({store: opened}), fail);
  }, []);
  useEffect(() => load(), [load]);
  useEffect(() => {
    if (store) {
      laterWork.current?.();
    }
  }, [store]);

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
    return <Loading />;
  }
  return <Provider store={store}>{children}</Provider>;
}
