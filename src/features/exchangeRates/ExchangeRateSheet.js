import { useState } from 'react';
import { Button, DecimalInput, Notice, Sheet } from '../../components';
import { checkNumber, describeError, LIMITS } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

function ExchangeRateForm({ pair, message, onSave }) {
  const text = useTextContext();
  const { t } = text;
  const [rate, setRate] = useState(pair.rate);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = checkNumber('fxRate', rate, LIMITS.fxRate);
  const currencies = { from: pair.from, to: pair.to };

  function submitRate() {
    setHasSubmitted(true);
    if (!error) {
      onSave(pair, rate);
    }
  }

  return (
    <>
      {message && <Notice tone="warning" message={message} />}
      <DecimalInput
        label={t('exchangeRates.label', currencies)}
        value={rate}
        error={hasSubmitted && error ? describeError(error, text) : undefined}
        hint={t('compare.rateHint', currencies)}
        autoFocus
        onChange={setRate}
        onSubmitEditing={submitRate}
      />
      <Button label={t('compare.useRate')} icon="check" onPress={submitRate} />
    </>
  );
}

/** Takes the rate of `request.pair` by hand. Open while `request` is set. */
export function ExchangeRateSheet({ request, onSave, onClose }) {
  const { t } = useTextContext();
  return (
    <Sheet
      isOpen={request !== null}
      title={t('compare.exchangeRate')}
      onClose={onClose}
    >
      <ExchangeRateForm key={request?.pair.to} {...request} onSave={onSave} />
    </Sheet>
  );
}
