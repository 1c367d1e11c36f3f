import {
  createBuildInMarket,
  createRowBuild,
  findExchangeRate,
  moveBuildToMarket,
  setExchangeRate,
} from '../pricing';
import { foldText } from './text';

/** Returns the row's name with its producer and vintage, unless the name already has them. */
export function getRowName({ name, producer, vintage }) {
  const hasProducer =
    !producer || foldText(name).includes(foldText(producer).split(',')[0]);
  const hasVintage = !vintage || name.includes(vintage);
  return [!hasProducer && producer, name, !hasVintage && vintage]
    .filter(Boolean)
    .join(' ');
}

/**
 * Returns new terms for a list. Each row replaces the price; without one, the
 * terms would count as a blank build and adopt the currency of every new market.
 */
export const createListTerms = market =>
  createBuildInMarket(market, { price: '1' });

/** Returns the list's terms in the currency of `market`. Terms without an FX rate take the remembered one. */
export function getListTerms({ list, market, exchangeRates }) {
  const terms = moveBuildToMarket(list.terms, { market, exchangeRates });
  const remembered =
    terms.fxRate === null &&
    findExchangeRate(exchangeRates, terms.buyCurrency, market.currency);
  return remembered ? setExchangeRate(terms, remembered) : terms;
}

/** Returns the complete Build of one valid row. A row without an origin takes that of `terms`. */
export function createListBuild(terms, row) {
  return { ...createRowBuild(terms, row), productName: getRowName(row) };
}
