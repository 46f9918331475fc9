import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reportError} from '../platform/CrashReports';
import {loadOnce} from '../platform/LoadOnce';
import {FailurePage} from './FailurePage';
import {Loading} from './Loading';

let noteShown;
/** Resolves once the first screen is drawn. */
export const firstScreenShown = new Promise((resolve) => {
  noteShown = resolve;
});

/**
 * A screen whose component comes from `loadComponent`, with a `load` that fetches it ahead. React's own `lazy` would
 * hold every first opening back by 300 ms, and never tries again after a failure.
 */
export function lazyScreen(loadComponent) {
  let Component = null;

  function LazyScreen(props) {
    const {t} = useTranslation();
    const [status, setStatus] = useState(Component ? 'loaded' : 'loading');
    useEffect(() => {
      if (status === 'loaded') {
        noteShown();
      } else if (status === 'loading') {
        LazyScreen.load().then(
          () => setStatus('loaded'),
          (error) => {
            reportError(error);
            setStatus('failed');
          },
        );
      }
    }, [status]);

    if (status === 'failed') {
      return (
        <FailurePage
          title={t('app.crashTitle')}
          text={t('app.screenFailed')}
          actionLabel={t('common.retry')}
          onAction={() => setStatus('loading')}
          testID="screenFailed"
        />
      );
    }
    return status === 'loaded' ? <Component {...props} /> : <Loading />;
  }

  LazyScreen.load = loadOnce(async () => {
    Component = await loadComponent();
  });
  return LazyScreen;
}
