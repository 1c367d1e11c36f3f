import { createInstance } from 'i18next';
import { TRANSLATIONS } from './translations';

/** Returns an i18next instance that is ready to use, fixed to `language`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: TRANSLATIONS.en },
      es: { translation: TRANSLATIONS.es },
    },
    // Text components render no markup, and each export escapes its own output.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
