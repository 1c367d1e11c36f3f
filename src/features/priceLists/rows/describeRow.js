const UNKNOWN_VALUE = '—';

/**
 * Returns `{ text, isDefault }` for each value of a valid row. A row without an
 * origin takes that of `terms`, which counts as a default.
 */
export function describeRow(row, terms, { t, format }) {
  const hasDefault = (...fields) =>
    fields.some(field => row.defaultedFields.includes(field));
  const originCountry = row.originCountry ?? terms.originCountry;
  const typeKey =
    row.productType === 'other'
      ? 'product.category.spirits'
      : `product.type.${row.productType}`;
  const cost = format.formatMoney(row.price, terms.buyCurrency, {
    maxDecimals: 4,
  });
  const priceUnit = t(`product.priceUnit.${row.priceUnit}`);
  return {
    pack: {
      text: format.formatPack(row),
      isDefault: hasDefault('units', 'sizeMl'),
    },
    abv: { text: format.formatPercent(row.abv), isDefault: hasDefault('abv') },
    type: { text: t(typeKey), isDefault: hasDefault('productType') },
    origin: {
      text: originCountry ? t(`countries.${originCountry}`) : UNKNOWN_VALUE,
      isDefault: originCountry !== row.originCountry,
      isUnknown: !originCountry,
    },
    cost: { text: cost, caption: priceUnit },
  };
}

/** Returns `{ text }` for the case, bottle and outlet price of a row's pricing result. */
export function describePrices(result, currency, { format }) {
  const describePrice = key => ({
    text: result.ok ? format.formatMoney(result[key], currency) : UNKNOWN_VALUE,
  });
  return {
    casePrice: describePrice('casePrice'),
    bottlePrice: describePrice('bottlePrice'),
    outletPrice: describePrice('outletPrice'),
  };
}
