import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormatter } from '../domain/numbers';
import { createI18n } from './createI18n';

const FormatContext = createContext(null);

/** Words follow `language`; separators follow the device, as its keypad does. */
export function LanguageProvider({
  language,
  decimalSeparator,
  groupingSeparator,
  children,
}) {
  const i18n = useMemo(() => createI18n(language), [language]);
  const format = useMemo(
    () => createFormatter({ language, decimalSeparator, groupingSeparator }),
    [language, decimalSeparator, groupingSeparator],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}

export function useFormat() {
  return useContext(FormatContext);
}
