import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from './LanguageProvider';

/** Returns `{ t, format }`, the argument of domain functions that produce text. */
export function useTextContext() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => ({ t, format }), [t, format]);
}
