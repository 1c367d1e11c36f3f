import {
  findBestLanguageTag,
  getCountry,
  getNumberFormatSettings,
} from 'react-native-localize';

const SUPPORTED_LANGUAGES = ['en', 'es'];

export function createLocale() {
  return {
    getLanguage: () =>
      findBestLanguageTag(SUPPORTED_LANGUAGES)?.languageTag ?? 'en',
    getCountry,
    getNumberSeparators: getNumberFormatSettings,
  };
}
