import {
  createBuildInMarket,
  createRowBuild,
  moveBuildToMarket,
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

/** Returns the list's terms in the currency of `market`. */
export const getListTerms = ({ list, market, exchangeRates }) =>
  moveBuildToMarket(list.terms, { market, exchangeRates });

/** Returns the complete Build of one valid row. A row without an origin takes that of `terms`. */
export function createListBuild(terms, row) {
  return { ...createRowBuild(terms, row), productName: getRowName(row) };
}
