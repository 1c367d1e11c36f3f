import { DecimalInput, Notice } from '../../components';
import {
  CONTROL_FORMULA_STATES,
  describeRateUnit,
  describeSchedule,
  ESTIMATE_STATES,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { usePro } from '../pro';
import { getControlField } from './controlAmounts';

function getStateMessageKey(state, isPro) {
  const isEstimate = ESTIMATE_STATES.includes(state);
  if (!isEstimate && !CONTROL_FORMULA_STATES.includes(state)) {
    return 'noFormula';
  }
  if (!isPro) {
    return 'locked';
  }
  return isEstimate ? 'estimate' : 'formula';
}

function ControlStateNotice({ state }) {
  const { t } = useTextContext();
  const { isPro } = usePro();
  return (
    <Notice
      icon="bank-outline"
      message={t(`markets.control.${getStateMessageKey(state, isPro)}`, {
        state: t(`regions.${state}`),
      })}
    />
  );
}

function ControlInput({ controlInput, currency, error, onChange }) {
  const text = useTextContext();
  const { t, format } = text;
  const { schedule, unit, amount, defaultAmount } = controlInput;
  const isPercent = unit.startsWith('percent');
  const hasDefault = defaultAmount !== null;
  return (
    <DecimalInput
      label={describeSchedule(schedule, text)}
      value={amount}
      currency={isPercent ? undefined : currency}
      suffix={isPercent ? '%' : describeRateUnit(unit, text)}
      placeholder={hasDefault ? format.formatNumber(defaultAmount) : undefined}
      hint={t(`markets.control.${hasDefault ? 'defaultHint' : 'requiredHint'}`)}
      error={error}
      onChange={onChange}
    />
  );
}

/** Explains a control state, and takes the amounts that its price depends on. */
export function ControlInputs({ market, controlInputs, getError, onChange }) {
  return (
    <>
      <ControlStateNotice state={market.state} />
      {controlInputs.map(controlInput => (
        <ControlInput
          key={getControlField(controlInput)}
          controlInput={controlInput}
          currency={market.currency}
          error={getError(getControlField(controlInput))}
          onChange={amount => onChange(controlInput, amount)}
        />
      ))}
    </>
  );
}
