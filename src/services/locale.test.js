import { findBestLanguageTag } from 'react-native-localize';
import { createLocale } from './locale';

jest.mock('react-native-localize', () => ({
  ...jest.requireActual('react-native-localize/mock'),
  findBestLanguageTag: jest.fn(),
}));

test('uses the best supported language', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'es', isRTL: false });
  expect(createLocale().getLanguage()).toBe('es');
});

test('uses English when the device prefers no supported language', () => {
  findBestLanguageTag.mockReturnValue(undefined);
  expect(createLocale().getLanguage()).toBe('en');
});

test('returns the separators of the device', () => {
  expect(createLocale().getNumberSeparators()).toEqual({
    decimalSeparator: '.',
    groupingSeparator: ',',
  });
});
