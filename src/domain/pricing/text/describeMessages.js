import { describeSchedule } from './describeRates';

/** Reduces a path such as 'market.gpTiers.0.gpPercent' to its last name. */
const getFieldName = field =>
  field
    .split('.')
    .filter(part => !/^\d+$/.test(part))
    .pop();

function describeMissingRate({ code, params }, text) {
  const { t } = text;
  const dependsOnOrigin =
    params.originCountry && ['customsDuty', 'tariff'].includes(params.kind);
  return t(`pricing.errors.${code}`, {
    context: dependsOnOrigin ? 'origin' : undefined,
    schedule: describeSchedule(params, text),
    jurisdiction: params.state && t(`regions.${params.state}`),
    origin: params.originCountry && t(`countries.${params.originCountry}`),
  });
}

/** Returns the message to show at the error's field. */
export function describeError(error, text) {
  const { t, format } = text;
  const { field, code, params } = error;
  switch (code) {
    case 'required':
      return t([
        `pricing.required.${getFieldName(field)}`,
        'pricing.errors.required',
      ]);
    case 'outOfRange':
      return t('pricing.errors.outOfRange', {
        min: format.formatNumber(params.min),
        max: format.formatNumber(params.max),
      });
    case 'unconvertedAmount':
      return t('pricing.errors.unconvertedAmount', {
        amount: format.formatMoney(params.amount, params.currency),
      });
    default:
      return field === 'rate'
        ? describeMissingRate(error, text)
        : t(`pricing.errors.${code}`);
  }
}

const SELF_DESCRIBING_FIELDS = [
  'price',
  'fxRate',
  'originCountry',
  'state',
  'targetPrice',
];

/** Returns a message that names its field, to show away from that field. */
export function describeErrorWithField(error, text) {
  const message = describeError(error, text);
  const fieldName = getFieldName(error.field);
  if (
    error.field === 'rate' ||
    (error.code === 'required' && SELF_DESCRIBING_FIELDS.includes(fieldName))
  ) {
    return message;
  }
  return `${text.t(`pricing.fields.${fieldName}`)}: ${message}`;
}

export function describeNotice({ code, params }, { t, format }) {
  return t(`pricing.notices.${code}`, {
    jurisdiction: params.state && t(`regions.${params.state}`),
    schedule: params.schedule && describeSchedule(params.schedule, { t }),
    origin: params.originCountry && t(`countries.${params.originCountry}`),
    date: params.date && format.formatDate(params.date),
    price: params.price && format.formatMoney(params.price, params.currency),
  });
}

export function describeUpcomingChange(change, { currency, outlet }, text) {
  const { t, format } = text;
  return t(`pricing.upcomingChange.${outlet}`, {
    count: change.schedules.length,
    schedules: change.schedules
      .map(schedule => describeSchedule(schedule, text))
      .join(', '),
    date: format.formatDate(change.date),
    price: format.formatMoney(change.price, currency),
  });
}

export function describeTargetFailure(solution, { currency }, text) {
  if (solution.errors) {
    return describeErrorWithField(solution.errors[0], text);
  }
  const price = solution.lowestPrice ?? solution.highestPrice;
  return text.t(`pricing.targetFailures.${solution.reason}`, {
    context: solution.solveFor,
    price: price && text.format.formatMoney(price, currency),
  });
}
