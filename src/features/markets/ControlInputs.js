import { useState } from 'react';
import { Button, DecimalInput } from '../../components';
import { describeRateUnit, describeSchedule } from '../../domain/pricing';
import { joinDetails } from '../../domain/text';
import { useTextContext } from '../../i18n';
import { usePro } from '../pro';
import { ControlStateNotice } from './ControlStateNotice';

function describeHint({ isRequired, unit }, t) {
  if (!isRequired) {
    return undefined;
  }
  return t(
    `markets.control.${unit === 'percent' ? 'markupHint' : 'chargeHint'}`,
  );
}

function ControlInput({ controlInput, currency, error, onChange }) {
  const text = useTextContext();
  const { t, format } = text;
  const { schedule, category, unit, amount, defaultAmount } = controlInput;
  const isPercent = unit === 'percent';
  const hasDefault = defaultAmount !== null;
  return (
    <DecimalInput
      label={joinDetails([
        describeSchedule(schedule, text),
        category && t(`product.category.${category}`),
      ])}
      value={amount}
      currency={isPercent ? undefined : currency}
      suffix={isPercent ? '%' : describeRateUnit(unit, text)}
      placeholder={
        hasDefault
          ? format.formatNumber(defaultAmount, {
              minDecimals: isPercent ? 0 : 2,
            })
          : undefined
      }
      hint={describeHint(controlInput, t)}
      allowsGrouping={false}
      error={error}
      onChange={onChange}
    />
  );
}

/**
 * Explains a control state, and takes the amounts that its price depends on.
 * The formula's constants, which have defaults, are collapsed and need Pro.
 */
export function ControlInputs({ market, controlInputs, getError, onChange }) {
  const { t } = useTextContext();
  const { isPro } = usePro();
  const requiredInputs = controlInputs.filter(({ isRequired }) => isRequired);
  const constants = controlInputs.filter(({ isRequired }) => !isRequired);
  const [isExpanded, setIsExpanded] = useState(() =>
    constants.some(({ amount }) => amount !== null),
  );
  const renderInput = controlInput => (
    <ControlInput
      key={controlInput.id}
      controlInput={controlInput}
      currency={market.currency}
      error={getError(controlInput.id)}
      onChange={amount => onChange(controlInput, amount)}
    />
  );
  return (
    <>
      <ControlStateNotice market={market} />
      {requiredInputs.map(renderInput)}
      {isPro && constants.length > 0 && !isExpanded && (
        <Button
          label={t('markets.control.editFormula')}
          icon="function-variant"
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isPro && isExpanded && constants.map(renderInput)}
    </>
  );
}
