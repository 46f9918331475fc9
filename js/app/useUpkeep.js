import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {applyLanguage} from '../i18n';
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
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => subscription.remove();
  }, [dispatch, language]);
}
