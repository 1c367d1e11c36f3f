import { joinDetails } from '../../text';

// A priced list is `{ list, market, exchangeRates, rateSet, date }`.
import { getListTerms, getRowName, isValidRow } from '../../priceList';
import {
  createListPricer,
  describeBadge,
  describeErrorWithField,
  describeTier,
  getMarketName,
} from '../../pricing';
import { createFileMetadata } from '../files';
import {} from '../labels';
import { getTierPrice } from '../tierPrices';

export function describeListTitle({ list, market, date }, text) {
  return {
    title: list.name,
    subtitle: joinDetails([
      getMarketName(market, text),
      market.currency,
      text.format.formatDate(date),
    ]),
  };
}

export function describeListFile({ list, market, date }, extension, text) {
  const name = `${list.name} - ${getMarketName(market, text)}`;
  return createFileMetadata([name, date], extension);
}

export function listPriceHeaders(market, text) {
  const { t } = text;
  return [
    t('pricing.labels.casePrice'),
    t('pricing.labels.bottlePrice'),
    ...market.gpTiers.map(tier =>
      t('pricing.labels.tierPrice', { tier: describeTier(tier, text) }),
    ),
    t('pricing.labels.listPrice'),
  ];
}

/** Orders prices, or their cell ids, as listPriceHeaders does. */
export function listPrices(prices, market) {
  const { casePrice, bottlePrice, listPrice } = prices;
  return [
    casePrice,
    bottlePrice,
    ...market.gpTiers.map((tier, index) => getTierPrice(prices, index)),
    listPrice,
  ];
}

/**
 * Returns the list's `terms`, and `describeRow(row)` → `{ name, result, note }`.
 * The note is the row's badge, or the reason why it has no price.
 */
export function createRowDescriber(pricedList, text) {
  const { market, rateSet, date } = pricedList;
  const terms = getListTerms(pricedList);
  const priceRow = createListPricer({ build: terms, market, rateSet, date });
  const describeFailure = reason => text.t('documents.notPriced', { reason });

  function describeRow(row) {
    const name = getRowName(row);
    if (!isValidRow(row)) {
      const { rowNumber } = row;
      const reason = text.t('documents.priceList.unreadableRow', { rowNumber });
      return { name, result: { ok: false }, note: describeFailure(reason) };
    }
    const result = priceRow(row);
    const note = result.ok
      ? result.badge && describeBadge(result.badge, text)
      : describeFailure(describeErrorWithField(result.errors[0], text));
    return { name, result, note };
  }
  return { terms, describeRow };
}
