export { LanguageProvider, useFormat } from './LanguageProvider';
export { useTextContext } from './useTextContext';
