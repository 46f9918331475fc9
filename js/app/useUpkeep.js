import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {applyLanguage} from '../i18n';
import {onReturnToApp} from '../platform/AppState';
import {setCrashReporting} from '../platform/CrashReports';
import {selectSettings} from '../state';
import {recheckEntitlement} from '../state/Purchases';

/** Keeps the language, crash reports and Premium in line with the settings, at launch and on every return. */
export function useUpkeep() {
  const dispatch = useDispatch();
  const {language, analyticsOn} = useSelector(selectSettings);

  useEffect(() => {
    setCrashReporting(analyticsOn);
  }, [analyticsOn]);

  useEffect(() => {
    const refresh = () => {
      applyLanguage(language);
      dispatch(recheckEntitlement());
    };
    refresh();
    return onReturnToApp(refresh);
  }, [dispatch, language]);
}
