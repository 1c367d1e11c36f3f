import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { fetchReferenceRates } from '../api/fetchReferenceRates';
import { getPairKey } from '../domain/exchangeRates';
import { isDecimalText } from '../domain/numbers';

const ExchangeRateSchema = v.object({
  rate: v.pipe(v.string(), v.check(isDecimalText), v.regex(/^[\d.]*[1-9]/)),
  source: v.picklist(['ecb', 'manual']),
  date: v.nullish(v.pipe(v.string(), v.isoDate()), null),
});

export function createExchangeRatesStore({ services, records }) {
  const storedRates = records.openDocument({
    name: 'exchangeRates',
    schema: v.record(v.string(), ExchangeRateSchema),
  });
  let pendingRequest = null;

  return createStore((set, get) => ({
    exchangeRates: storedRates.readValue() ?? {},
    isFetching: false,

    /** Stores the rate of a pair, or removes the pair when `rate` is not a positive number. */
    saveExchangeRate({ from, to, ...fields }) {
      const exchangeRates = { ...get().exchangeRates };
      const { success, output } = v.safeParse(ExchangeRateSchema, fields);
      if (success) {
        exchangeRates[getPairKey(from, to)] = output;
      } else {
        delete exchangeRates[getPairKey(from, to)];
      }
      storedRates.writeValue(exchangeRates);
      set({ exchangeRates });
    },

    /** Resolves to `{ referenceRates }` or `{ error }`. Concurrent calls share one request. */
    fetchReferenceRates() {
      if (!pendingRequest) {
        set({ isFetching: true });
        pendingRequest = fetchReferenceRates(services.endpoints).finally(() => {
          pendingRequest = null;
          set({ isFetching: false });
        });
      }
      return pendingRequest;
    },
  }));
}
