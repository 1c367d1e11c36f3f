import { isDomesticOrigin } from '../../rates';
import {
  convertAmounts,
  convertPendingAmounts,
  dropObsoleteAmounts,
  reconvertAmounts,
} from './carriedAmounts';
import { applyRememberedRate } from './exchangeRates';

/** Sets fields that have no rule of their own. */
export function setBuildFields(build, fields) {
  return dropObsoleteAmounts({ ...build, ...fields });
}

export function setMode(build, mode) {
  return { ...build, mode, isModeManual: true, statesideCurrency: null };
}

export function followMarketMode(build, market) {
  return build.isModeManual ? build : { ...build, mode: market.mode };
}

export function setExchangeRate(
  build,
  { rate, source = 'manual', date = null },
) {
  return reconvertAmounts({
    ...build,
    fxRate: rate,
    fxSource: source,
    fxDate: date,
  });
}

/**
 * A stateside price has cleared one country's customs, so it is a direct import
 * everywhere else. `statesideCurrency` identifies that country while it is away.
 */
function getModeAbroad(build, market) {
  const statesideCurrency =
    build.mode === 'stateside' ? build.marketCurrency : build.statesideCurrency;
  return statesideCurrency === market.currency
    ? { mode: 'stateside', statesideCurrency: null }
    : { mode: 'direct', statesideCurrency };
}

/** Moves a build into `market`. Within a country, a typed price keeps its mode. */
export function moveBuildToMarket(build, { market, exchangeRates }) {
  const isBlank = build.price === null && build.marketId !== market.id;
  const moved = {
    ...(isBlank ? followMarketMode(build, market) : build),
    marketId: market.id,
    marketCurrency: market.currency,
  };
  if (!build.marketCurrency || build.marketCurrency === market.currency) {
    return moved;
  }
  const hasNoPurchaseTerms =
    build.price === null &&
    build.freightToPort === null &&
    build.buyCurrency === build.marketCurrency;
  const buyCurrency = hasNoPurchaseTerms ? market.currency : build.buyCurrency;
  const modeFields = build.price === null ? {} : getModeAbroad(build, market);
  return convertAmounts(
    applyRememberedRate(
      { ...moved, ...modeFields, buyCurrency },
      exchangeRates,
    ),
    build,
    exchangeRates,
  );
}

function switchToDirectImport(build, isPriceAtOrigin) {
  if (!isPriceAtOrigin || build.isModeManual) {
    return { build, hasSwitchedToDirect: false };
  }
  return {
    build: { ...build, mode: 'direct', statesideCurrency: null },
    hasSwitchedToDirect: build.mode === 'stateside',
  };
}

function isExCellarsAbroad({ basis, originCountry }, market) {
  return (
    basis === 'EXW' &&
    Boolean(originCountry) &&
    !isDomesticOrigin(originCountry, market.country)
  );
}

function replaceBuyCurrency(build, buyCurrency, { market, exchangeRates }) {
  if (buyCurrency === build.buyCurrency) {
    return build;
  }
  const changed = {
    ...build,
    buyCurrency,
    marketCurrency: build.marketCurrency ?? market.currency,
  };
  return convertPendingAmounts(
    applyRememberedRate(changed, exchangeRates),
    exchangeRates,
  );
}

export function setBuyCurrency(build, currency, context) {
  return switchToDirectImport(
    replaceBuyCurrency(build, currency, context),
    currency !== context.market.currency,
  );
}

export function setBasis(build, basis, { market }) {
  const changed = { ...build, basis };
  return switchToDirectImport(changed, isExCellarsAbroad(changed, market));
}

export function setOrigin(build, originCountry, { market }) {
  const changed = { ...build, originCountry };
  return switchToDirectImport(changed, isExCellarsAbroad(changed, market));
}

export function applySupplierTerms(build, supplier, context) {
  const { market } = context;
  const changed = {
    ...replaceBuyCurrency(build, supplier.currency, context),
    supplierId: supplier.id,
    basis: supplier.basis,
    freightToPort: supplier.freightToPort,
    discounts: supplier.discounts,
    originCountry: supplier.tariffOrigin ?? build.originCountry,
  };
  return switchToDirectImport(
    changed,
    Boolean(supplier.tariffOrigin) ||
      supplier.currency !== market.currency ||
      isExCellarsAbroad(changed, market),
  );
}
