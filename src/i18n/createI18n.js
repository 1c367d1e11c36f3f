import { createInstance } from 'i18next';
import en from './en.json';
import es from './es.json';

/** Returns an i18next instance that is ready to use, fixed to `language`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      es: { translation: es },
    },
    // Text components render no markup, and each export escapes its own output.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
