import { createBuildInMarket, createMarket } from '../../src/domain/pricing';
import { bundledRateSet } from '../../src/domain/rates';

export function createMarketRecord(id, name = id) {
  return createMarket({
    id,
    name,
    country: 'UK',
    wholesaleMarginPercent: '25',
    gpPercent: '30',
    rateSet: bundledRateSet,
  });
}

export function createSupplierRecord(id, name = id) {
  return {
    id,
    name,
    basis: 'EXW',
    currency: 'EUR',
    freightToPort: '2.50',
    discounts: ['10', '2'],
    tariffOrigin: 'FR',
  };
}

const historyMarket = createMarketRecord('historyMarket', 'London');

export function createHistoryRecord(id, productName = id) {
  return {
    id,
    buildSnapshot: createBuildInMarket(historyMarket, {
      productName,
      price: '60',
    }),
    marketSnapshot: historyMarket,
    results: {
      case: '127.84',
      bottle: '10.65',
      shelf: '18.26',
      currency: 'GBP',
      badge: null,
    },
    savedAt: '2027-01-10T09:00:00.000Z',
  };
}
