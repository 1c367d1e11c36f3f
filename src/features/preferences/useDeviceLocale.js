import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../stores/AppContext';

const readLocale = locale => ({
  language: locale.getLanguage(),
  ...locale.getNumberSeparators(),
});

/** Reads the locale again on each return, as Android changes it without a restart. */
export function useDeviceLocale() {
  const { locale } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(() => readLocale(locale));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setDeviceLocale(readLocale(locale)),
    );
    return () => subscription.remove();
  }, [locale]);
  return deviceLocale;
}
