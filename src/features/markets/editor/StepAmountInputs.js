import {
  AppText,
  ChoiceInput,
  DecimalInput,
  InputRow,
  LabeledInput,
  SegmentedControl,
} from '../../../components';
import {
  describeRateUnit,
  listStepUnits,
  PROFIT_KINDS,
} from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { describeProfitStep } from './marginAndMarkup';

const MAX_NAME_LENGTH = 60;

/** The inputs of a step whose amount the user sets. */
export function StepAmountInputs({ step, currency, error, onChange }) {
  const text = useTextContext();
  const { t } = text;
  const units = listStepUnits(step.kind);
  const isPercent = step.unit === 'percent';
  const isProfit = PROFIT_KINDS.includes(step.kind);
  const defaultName = step.isWholesaleMargin
    ? t('markets.wholesaleMargin')
    : t(`pricing.stepKinds.${step.kind}`);
  return (
    <>
      {isProfit && !step.isWholesaleMargin && (
        <SegmentedControl
          label={t('marketEditor.profitKind')}
          options={PROFIT_KINDS.map(kind => ({
            value: kind,
            label: t(`pricing.stepKinds.${kind}`),
          }))}
          value={step.kind}
          onChange={kind => onChange({ kind })}
        />
      )}
      <InputRow>
        <DecimalInput
          label={t('marketEditor.amount')}
          value={step.value}
          currency={isPercent ? undefined : currency}
          suffix={isPercent ? '%' : undefined}
          autoFocus={step.value === null}
          error={error}
          onChange={value => onChange({ value })}
        />
        {units.length > 1 && (
          <ChoiceInput
            label={t('marketEditor.unit')}
            options={units.map(unit => ({
              value: unit,
              label:
                unit === 'percent'
                  ? t('marketEditor.percent')
                  : describeRateUnit(unit, text),
            }))}
            value={step.unit}
            onChange={unit => onChange({ unit })}
          />
        )}
      </InputRow>
      {isProfit && isPercent && (
        <AppText variant="caption" color="secondaryText">
          {describeProfitStep(step, text)}
        </AppText>
      )}
      <LabeledInput
        label={t('marketEditor.stepName')}
        value={step.name}
        placeholder={defaultName}
        maxLength={MAX_NAME_LENGTH}
        onChange={name => onChange({ name })}
      />
    </>
  );
}
