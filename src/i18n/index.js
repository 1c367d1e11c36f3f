export { createI18n } from './createI18n';
export { LanguageProvider, useFormat } from './LanguageProvider';
export { useTextContext } from './useTextContext';
