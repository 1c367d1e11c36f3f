import { useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { LanguageProvider } from '../../i18n';
import { useAppStore, useServices } from '../../stores/AppContext';
import { getAvailableThemeId, ThemeProvider } from '../../theme';
import { usePro } from '../pro';
import { useDeviceLocale } from './useDeviceLocale';

/** Applies the language, appearance and theme settings to `children`. */
export function PreferencesProvider({ children }) {
  const services = useServices();
  const locale = useAppStore('settings', state => state.settings.locale);
  const appearance = useAppStore(
    'settings',
    state => state.settings.appearance,
  );
  const theme = useAppStore('settings', state => state.settings.theme);
  const { language, ...separators } = useDeviceLocale();
  const { isPro } = usePro();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    services.appearance.setAppearance(appearance);
  }, [services, appearance]);

  return (
    <LanguageProvider
      language={locale === 'system' ? language : locale}
      {...separators}
    >
      <ThemeProvider
        themeId={getAvailableThemeId(theme, isPro)}
        scheme={scheme}
      >
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ThemeProvider>
    </LanguageProvider>
  );
}
