import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTypedNumber } from '../domain/numbers';
import { useFormat } from '../i18n';
import { LabeledInput } from './LabeledInput';
import { useDraftText } from './useDraftText';

const CURRENCY_CHARACTER = /[^\d\s.,'’-]/;
const MAX_FULL_SIZE_LENGTH = 7;

/**
 * A number input. `value` and the argument of `onChange` are a decimal string,
 * null when empty, or `{ invalidText }` while the text is not a number.
 *
 * With `currency` the input shows its symbol and accepts digit grouping.
 * Without it, a comma or a point is always the decimal separator.
 */
export function DecimalInput({
  value = null,
  onChange,
  currency,
  allowsGrouping = Boolean(currency),
  error,
  ...props
}) {
  const { t } = useTranslation();
  const format = useFormat();
  // A new currency also replaces the text, which may hold the old symbol.
  const getKey = keyedValue => JSON.stringify([keyedValue, currency]);
  const [text, setText] = useDraftText(getKey(value), () =>
    typeof value === 'string'
      ? format.formatPlainNumber(value)
      : (value?.invalidText ?? ''),
  );
  const parseText = typedText =>
    parseTypedNumber(typedText, {
      decimalSeparator: format.decimalSeparator,
      allowsGrouping,
      currency,
    });

  function changeText(nextText) {
    const nextValue =
      nextText.trim() === ''
        ? null
        : (parseText(nextText).value ?? { invalidText: nextText });
    setText(nextText, getKey(nextValue));
    onChange(nextValue);
  }

  function describeInvalidText({ invalidText }) {
    const parseError = parseText(invalidText).error;
    if (parseError === 'otherCurrency') {
      return t('common.otherCurrency', { currency });
    }
    if (parseError !== 'ambiguous') {
      return t('common.invalidNumber');
    }
    return t('common.ambiguousNumber', {
      whole: invalidText.replace(/\D/g, ''),
      decimal: invalidText.replace(/[.,]/, format.decimalSeparator),
    });
  }

  // "€60" becomes valid when the user answers its message by choosing euros.
  const acceptTypedCurrency = useEffectEvent(() => {
    if (
      value?.invalidText &&
      CURRENCY_CHARACTER.test(text) &&
      parseText(text).value
    ) {
      changeText(text);
    }
  });
  useEffect(() => {
    acceptTypedCurrency();
  }, [currency]);

  const hasTypedSymbol = CURRENCY_CHARACTER.test(text);
  return (
    <LabeledInput
      value={text}
      onChange={changeText}
      prefix={currency && !hasTypedSymbol && format.getCurrencySymbol(currency)}
      error={value?.invalidText ? describeInvalidText(value) : error}
      isCondensed={text.length > MAX_FULL_SIZE_LENGTH}
      inputMode="decimal"
      inputAccessoryViewButtonLabel={t('common.done')}
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
