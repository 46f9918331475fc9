import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDirection, useFormat} from '../../i18n';

/** What the report and shared text are written with: {t, format, direction}. */
export function useLanguage() {
  const {t} = useTranslation();
  const format = useFormat();
  const direction = useDirection();
  return useMemo(() => ({t, format, direction}), [t, format, direction]);
}
