// The worked examples of docs/pricing-rules.md, as arguments of seedStorage.

export const UK_MARKET = { country: 'UK', gpPercent: '20' };

export const NEW_YORK_MARKET = {
  country: 'US',
  state: 'NY',
  wholesaleMarginPercent: '30',
  gpPercent: '33',
};

/** Case £94.45, bottle £7.87, shelf £11.81. */
export const UK_EXAMPLE = { markets: [UK_MARKET], build: { price: '60' } };

/** Case $200.23, bottle $16.69, shelf $24.90. */
export const NEW_YORK_EXAMPLE = {
  markets: [NEW_YORK_MARKET],
  build: {
    productName: 'Sancerre 2025',
    basis: 'EXW',
    price: '8.40',
    priceUnit: 'bottle',
    buyCurrency: 'EUR',
    fxRate: '1.17',
    fxSource: 'manual',
    freightToPort: '3',
    discounts: ['5', '2'],
    abv: '13',
    originCountry: 'FR',
    freightPerCase: '12',
    mode: 'direct',
  },
};
