import { useState } from 'react';
import {
  AppText,
  Button,
  ChoiceInput,
  DecimalInput,
  InputRow,
} from '../../components';
import {
  describeError,
  describeRateUnit,
  validateRateAmount,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';

/** Takes the user's own amount for `row`, and passes `{ amount, unit }` to `onSave`. */
export function RateOverrideForm({ row, currency, hint, onSave }) {
  const text = useTextContext();
  const { t } = text;
  const override = row.rates.find(rate => rate.isOverride);
  const [amount, setAmount] = useState(override?.amount ?? null);
  const [unit, setUnit] = useState(override?.unit ?? row.unit);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validateRateAmount(amount, { unit, kind: row.schedule.kind });
  const hasUnitChoice = row.units.length > 1;
  const isPercent = unit === 'percent';

  function submitAmount() {
    setHasSubmitted(true);
    if (!error) {
      onSave({ amount, unit });
    }
  }

  return (
    <>
      <InputRow>
        <DecimalInput
          autoFocus
          label={t('rates.ownRate')}
          value={amount}
          onChange={setAmount}
          onSubmitEditing={submitAmount}
          currency={isPercent ? undefined : currency}
          allowsGrouping={false}
          suffix={
            isPercent ? '%' : !hasUnitChoice && describeRateUnit(unit, text)
          }
          error={hasSubmitted && error && describeError(error, text)}
        />
        {hasUnitChoice && (
          <ChoiceInput
            label={t('rates.unit')}
            options={row.units.map(value => ({
              value,
              label: describeRateUnit(value, text),
            }))}
            value={unit}
            onChange={setUnit}
          />
        )}
      </InputRow>
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
      <Button label={t('rates.saveOwnRate')} onPress={submitAmount} />
    </>
  );
}
