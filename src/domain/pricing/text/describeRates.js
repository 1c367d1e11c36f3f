const RATE_DECIMALS = { maxDecimals: 6 };

export function getMarketName(market, { t }) {
  return (
    market.name.trim() ||
    (market.state
      ? t(`regions.${market.state}`)
      : t(`countries.${market.country}`))
  );
}

/** Names a schedule, given any record with its `kind`, `country` and `state`. */
export function describeSchedule({ kind, country, state, locality }, { t }) {
  const regionName = state ? t(`regions.${state}`) : '';
  return t(`schedules.kinds.${kind}`, {
    context: country,
    jurisdiction: locality
      ? t(`schedules.localities.${locality}`, { defaultValue: locality })
      : regionName,
  });
}

export function describeRateOption(option, { t }) {
  return t(`schedules.options.${option.id}`, { defaultValue: option.name });
}

export const describeRateUnit = (unit, { t }) => t(`pricing.units.${unit}`);

export const describeBadge = (badge, { t }) => t(`pricing.badges.${badge}`);

export function describeRateAmount({ amount, unit, currency }, text) {
  if (unit === 'percent') {
    return text.format.formatPercent(amount);
  }
  return `${text.format.formatMoney(amount, currency, RATE_DECIMALS)} ${describeRateUnit(unit, text)}`;
}

function describeBand(rate, fields, formatBound, t) {
  const bounds = Object.entries(fields)
    .filter(([field]) => rate[field] !== undefined)
    .map(([field, key]) =>
      t(`pricing.scope.${key}`, { bound: formatBound(String(rate[field])) }),
    );
  return bounds.join(t('pricing.scope.and'));
}

const ABV_BOUNDS = {
  abvAbove: 'above',
  abvFrom: 'from',
  abvBelow: 'below',
  abvUpTo: 'upTo',
};
const SIZE_BOUNDS = { sizeAboveMl: 'above', sizeUpToMl: 'upTo' };

/** Describes the goods that a row covers, such as "Wine, still, up to 16% ABV". */
export function describeRateScope(rate, { t, format }) {
  const abvBand = describeBand(rate, ABV_BOUNDS, format.formatPercent, t);
  const details = [
    rate.productTypes
      ?.map(type => t(`product.type.${type}`).toLowerCase())
      .join(', '),
    abvBand && t('pricing.scope.abv', { band: abvBand }),
    describeBand(
      rate,
      SIZE_BOUNDS,
      size => `${format.formatNumber(size)} ml`,
      t,
    ),
    rate.origins &&
      t('pricing.scope.origins', {
        origins: rate.origins
          .map(origin => t(`countries.${origin}`))
          .join(', '),
      }),
    rate.outlet && t(`pricing.scope.${rate.outlet}`),
  ];
  const category = rate.category
    ? t(`product.category.${rate.category}`)
    : t('pricing.scope.allGoods');
  return [category, ...details].filter(Boolean).join(', ');
}

function describeSourceName(rate, t) {
  if (rate.source === null) {
    return t(`pricing.source.${rate.sourceKind}`);
  }
  return rate.isUnofficialCopy
    ? t('pricing.source.unofficialCopy', { source: rate.source })
    : rate.source;
}

function describeSourceDate({ source, sourceAsOf }, { t, format }) {
  if (source === null) {
    return null;
  }
  if (sourceAsOf === null) {
    return t('pricing.source.undated');
  }
  const isFullDate = sourceAsOf.length === 'YYYY-MM-DD'.length;
  return t('pricing.source.dated', {
    date: isFullDate ? format.formatDate(sourceAsOf) : sourceAsOf.slice(0, 4),
  });
}

/** `sourceDate` is null for a rate with no source, and `checked` for the user's own amount. */
export function describeRateSource(rate, text) {
  const { t, format } = text;
  return {
    source: describeSourceName(rate, t),
    url: rate.sourceUrl,
    sourceDate: describeSourceDate(rate, text),
    checked:
      rate.checkedOn &&
      t('pricing.source.checked', { date: format.formatDate(rate.checkedOn) }),
  };
}
