import { isDecimalText } from '../../numbers';
import { findSchedule } from '../../rates';
import { createStepLabel } from '../model/describePlannedStep';
import { describeRateAmount, describeSchedule } from './describeRates';

export function describeTier(tier, { t, format }) {
  if (tier.isStatePrice) {
    return t(
      tier.isMinimumPrice
        ? 'pricing.tiers.stateMinimum'
        : 'pricing.tiers.statePrice',
    );
  }
  return (
    tier.name.trim() ||
    t('pricing.tiers.gp', {
      percent: isDecimalText(tier.gpPercent)
        ? format.formatPercent(tier.gpPercent)
        : '–',
    })
  );
}

export function describeLabel({ key, name, schedule, tier, ...params }, text) {
  if (schedule) {
    return describeSchedule(schedule, text);
  }
  return (
    name?.trim() ||
    text.t(key, { ...params, tier: tier && describeTier(tier, text) })
  );
}

function formatTerm(term, text) {
  const { t, format } = text;
  if (Array.isArray(term)) {
    const separator =
      term[0].valueType === 'percent' ? t('pricing.formulas.then') : ' + ';
    return term.map(item => formatTerm(item, text)).join(separator);
  }
  switch (term.valueType) {
    case 'money':
      return format.formatMoney(term.value, term.currency);
    case 'rate':
      return format.formatMoney(term.value, term.currency, { maxDecimals: 6 });
    case 'percent':
      return format.formatPercent(term.value);
    default:
      return term.measure
        ? t(`pricing.measures.${term.measure}`, {
            amount: format.formatNumber(term.value),
          })
        : format.formatNumber(term.value, { maxDecimals: 8 });
  }
}

export function describeFormula({ formulaKey, terms }, text) {
  const values = Object.entries(terms).map(([name, term]) => [
    name,
    formatTerm(term, text),
  ]);
  return text.t(formulaKey, Object.fromEntries(values));
}

/** Returns the `{ label, formula }` of a step in a result. */
export function describeStep(step, text) {
  const { t } = text;
  const label = describeLabel(step.labelParams, text);
  const isFree =
    step.rateId !== null &&
    step.rates.length === 1 &&
    Number(step.rates[0].amount) === 0;
  return {
    label: step.originCountry
      ? `${label}, ${t(`countries.${step.originCountry}`)}`
      : label,
    formula: isFree
      ? t('pricing.formulas.noCharge')
      : describeFormula(step, text),
  };
}

function describeUserAmount(step, market, text) {
  if (!isDecimalText(step.value)) {
    return text.t('pricing.stepDetails.noAmount');
  }
  const amount = describeRateAmount(
    { amount: step.value, unit: step.unit, currency: market.currency },
    text,
  );
  if (step.unit !== 'percent') {
    return amount;
  }
  const base = ['margin', 'markup', 'duty'].includes(step.kind)
    ? step.kind
    : 'subtotal';
  return text.t(`pricing.stepDetails.${base}`, { amount });
}

/** Returns the `{ label, detail }` of a step in a market's list. */
export function describeMarketStep(step, { market, rateSet }, text) {
  const { t } = text;
  if (!step.rateId) {
    return {
      label: describeLabel(createStepLabel(step), text),
      detail:
        step.source === 'build'
          ? t('pricing.stepDetails.fromBuild')
          : describeUserAmount(step, market, text),
    };
  }
  const schedule = findSchedule(rateSet, step.rateId);
  if (!schedule) {
    return {
      label: t(`pricing.stepKinds.${step.kind}`),
      detail: t('pricing.errors.unknownSchedule'),
    };
  }
  const isOverridden = market.rateOverrides.some(
    override => override.rateId === step.rateId,
  );
  return {
    label: describeSchedule(schedule, text),
    detail: t(
      isOverridden
        ? 'pricing.stepDetails.overridden'
        : 'pricing.stepDetails.official',
    ),
  };
}

export function describeBreakdownPart(key, { outlet }, { t }) {
  return t(
    `pricing.breakdown.${key === 'retailer' && outlet === 'list' ? 'restaurant' : key}`,
  );
}
