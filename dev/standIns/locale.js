/** The browser's language, region and number separators. */
export function createLocaleStandIn() {
  const locale = new Intl.Locale(navigator.language).maximize();
  const numberParts = new Intl.NumberFormat(locale).formatToParts(12345.6);
  const getPart = type => numberParts.find(part => part.type === type).value;
  return {
    getLanguage: () => (locale.language === 'es' ? 'es' : 'en'),
    getCountry: () => locale.region,
    getNumberSeparators: () => ({
      decimalSeparator: getPart('decimal'),
      groupingSeparator: getPart('group'),
    }),
  };
}
