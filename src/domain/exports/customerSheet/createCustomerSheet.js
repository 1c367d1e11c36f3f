// The allow-list. The four customer formats receive only what this file returns,
// and it copies fields by name, so a new field of a build or result cannot leak.
import { isDecimalText } from '../../numbers';
import { getMarketName, getProductName, priceBuild } from '../../pricing';
import { describeSalesTax } from '../labels';
import { getTierPrice } from '../tierPrices';

/** A tier's GP is a margin, so an unnamed tier is numbered instead. */
function describeShelfColumn(tier, position, tierCount, { t }) {
  const name = tier.name.trim();
  if (name) {
    return t('documents.customer.namedShelf', { name });
  }
  return tierCount > 1
    ? t('documents.customer.numberedShelf', { number: position + 1 })
    : t('common.shelf');
}

function listPriceColumns({ market, tierIds, includesListPrice }, text) {
  const { t } = text;
  const tiers = market.gpTiers.filter(tier => tierIds.includes(tier.id));
  const shelfColumns = tiers.map((tier, position) => ({
    label: describeShelfColumn(tier, position, tiers.length, text),
    getPrice: prices => getTierPrice(prices, market.gpTiers.indexOf(tier)),
  }));
  const listColumn = {
    label: t('product.outlet.list'),
    getPrice: prices => prices.listPrice,
  };
  return [
    { label: t('common.case'), getPrice: prices => prices.casePrice },
    { label: t('common.bottle'), getPrice: prices => prices.bottlePrice },
    ...shelfColumns,
    ...(includesListPrice ? [listColumn] : []),
  ];
}

const selectInteger = value => (Number.isInteger(value) ? value : null);

function createProduct(
  { build, result, isAbvAssumed },
  { columns, includesDeals },
  text,
) {
  const selectPrices = prices =>
    columns.map(({ getPrice }) => getPrice(prices));
  const deals = result.ok && includesDeals ? result.deals : [];
  return {
    name: getProductName(build, text),
    units: selectInteger(build.units),
    sizeMl: selectInteger(build.sizeMl),
    abv: isDecimalText(build.abv) && !isAbvAssumed ? build.abv : null,
    prices: result.ok ? selectPrices(result) : null,
    deals: deals
      .map(deal => ({ minCases: deal.minCases, prices: selectPrices(deal) }))
      .sort((first, second) => first.minCases - second.minCases),
    isEstimate: result.badge === 'estimate',
  };
}

function listFootnotes({ pricedProducts, market, rateSet, date }, text) {
  const { t } = text;
  const footnotes = [
    t('documents.customer.currency', { currency: market.currency }),
  ];
  const sample = pricedProducts.find(({ result }) => result.ok);
  if (sample) {
    const { salesTax } = priceBuild({
      build: sample.build,
      market,
      rateSet,
      date,
    });
    footnotes.push(describeSalesTax(salesTax, text));
  }
  if (pricedProducts.some(({ result }) => result.badge === 'estimate')) {
    footnotes.push(t('documents.customer.estimateNote'));
  }
  return footnotes;
}

/**
 * Returns all that a customer may see. `pricedProducts` come from
 * createProductPricer; one without a price is kept, with `prices` null.
 */
export function createCustomerSheet(options, text) {
  const { market, pricedProducts, includesDeals } = options;
  const columns = listPriceColumns(options, text);
  return {
    businessName: options.businessName.trim(),
    customer: options.customer.trim(),
    note: options.note.trim().replace(/\n\s*\n/g, '\n\n'),
    date: options.date,
    validUntil: options.validUntil,
    country: market.country,
    // The user's name for a market is private, and may mention a margin.
    region: getMarketName({ ...market, name: '' }, text),
    currency: market.currency,
    priceLabels: columns.map(({ label }) => label),
    products: pricedProducts.map(product =>
      createProduct(product, { columns, includesDeals }, text),
    ),
    footnotes: listFootnotes(options, text),
  };
}
