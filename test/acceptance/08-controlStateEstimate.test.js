import { screen } from '@testing-library/react-native';
import { NEW_YORK_MARKET } from '../helpers/examples';
import { readFooterPrices } from '../helpers/footer';
import { pressControl, renderApp, selectOption } from '../helpers/renderApp';

test('spirits priced into Iowa carry an estimate badge', async () => {
  await renderApp({
    isPro: true,
    markets: [NEW_YORK_MARKET, { country: 'US', state: 'IA', gpPercent: '25' }],
    build: { price: '120' },
  });
  await selectOption('Spirits');

  await pressControl(/^Change market/);
  await selectOption(/Iowa/);

  expect(readFooterPrices()).toEqual(['$180.00', '$15.00', '$20.00']);
  expect(screen.getByText('Estimate')).toBeOnTheScreen();
});
