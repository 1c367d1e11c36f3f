import { readFooterPrices } from '../helpers/footer';
import {
  chooseOption,
  enterText,
  pressControl,
  renderApp,
} from '../helpers/renderApp';

test('a fresh install prices FOB 60 into the UK at 20% GP', async () => {
  await renderApp();
  await chooseOption('Country', 'United Kingdom');
  enterText('Retailer GP', '20');
  await pressControl('Start pricing');

  enterText('Price', '60');

  // Duty is 1.125 L of alcohol × £30.62; the shelf price is bottle ÷ 0.8 × 1.2.
  expect(readFooterPrices()).toEqual(['£94.45', '£7.87', '£11.81']);
});
