import { createExchangeRatesStore } from './createExchangeRatesStore';
import { createRatesStore } from './createRatesStore';

export function createRatesStores({ services, records }) {
  return {
    rates: createRatesStore({ services, records }),
    exchangeRates: createExchangeRatesStore({ services, records }),
  };
}
