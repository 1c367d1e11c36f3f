import { Decimal } from './decimal';

const CURRENCY_SYMBOLS = {
  AUD: 'A$',
  CAD: 'C$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  NZD: 'NZ$',
  USD: '$',
};
const DATE_LOCALES = { en: 'en-GB', es: 'es' };
const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' };
const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

/**
 * Creates the text formatters for one language and one pair of separators.
 * Amounts are formatted from their decimal digits and never become a Number.
 */
export function createFormatter({
  language = 'en',
  decimalSeparator = '.',
  groupingSeparator = ',',
} = {}) {
  const isSymbolTrailing = language === 'es' && decimalSeparator === ',';
  const dateFormat = new Intl.DateTimeFormat(DATE_LOCALES[language], {
    ...DATE_OPTIONS,
    timeZone: 'UTC',
  });
  const dateTimeFormat = new Intl.DateTimeFormat(DATE_LOCALES[language], {
    ...DATE_OPTIONS,
    hour: '2-digit',
    minute: '2-digit',
  });

  function formatParts(amount, minDecimals, maxDecimals) {
    const rounded = new Decimal(amount)
      .toDecimalPlaces(10)
      .toDecimalPlaces(maxDecimals);
    const [integerPart, fractionPart] = rounded
      .abs()
      .toFixed(Math.max(minDecimals, rounded.decimalPlaces()))
      .split('.');
    const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
    return {
      sign: rounded.isNegative() ? MINUS_SIGN : '',
      digits: fractionPart
        ? grouped + decimalSeparator + fractionPart
        : grouped,
    };
  }

  function formatNumber(amount, { minDecimals = 0, maxDecimals = 4 } = {}) {
    const { sign, digits } = formatParts(amount, minDecimals, maxDecimals);
    return sign + digits;
  }

  function getCurrencySymbol(currency) {
    return CURRENCY_SYMBOLS[currency] ?? currency;
  }

  function formatMoney(amount, currency, { maxDecimals = 2, isSigned } = {}) {
    const { sign, digits } = formatParts(amount, 2, maxDecimals);
    const symbol = getCurrencySymbol(currency);
    const prefix = sign || (isSigned ? '+' : '');
    if (isSymbolTrailing) {
      return prefix + digits + NO_BREAK_SPACE + symbol;
    }
    const separator = symbol === currency ? NO_BREAK_SPACE : '';
    return prefix + symbol + separator + digits;
  }

  function formatPercent(amount, { maxDecimals = 4 } = {}) {
    return `${formatNumber(amount, { maxDecimals })}%`;
  }

  /** Formats a decimal string as a user types it: all digits, no grouping. */
  function formatPlainNumber(amount) {
    return amount.replace('.', decimalSeparator);
  }

  function formatPack({ units, sizeMl }) {
    const size =
      sizeMl >= 1000 && sizeMl % 10 === 0
        ? `${formatNumber(sizeMl / 1000)} L`
        : `${sizeMl} ml`;
    return `${units} × ${size}`;
  }

  return {
    language,
    decimalSeparator,
    formatDate: date => dateFormat.format(new Date(`${date}T00:00:00Z`)),
    formatDateTime: timestamp => dateTimeFormat.format(new Date(timestamp)),
    formatMoney,
    formatNumber,
    formatPack,
    formatPercent,
    formatPlainNumber,
    getCurrencySymbol,
  };
}
