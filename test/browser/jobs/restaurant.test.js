import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('a restaurant buyer prices a bottle and a glass, free, offline and in Spanish', async () => {
  const app = await openApp({ language: 'es' });
  const { t } = app;
  await app.page.context().setOffline(true);
  await app.setStandIn('billing', 'failure');

  await app.chooseOption('País', 'Irlanda');
  await app.selectOption(t('markets.costStarts.dutyPaid.label'));
  await app.pressControl(t('welcome.start'));
  await app.selectOption('Carta de vinos');
  await app.enterText('Precio', '114,60');
  await app.enterText('Tamaño de la copa', '150');

  // 114.60 ÷ 12 × 3 × 1.23 of VAT, and five glasses to the bottle.
  expect(await app.getControl(/^Carta a 3×/).innerText()).toContain('35,24');
  expect(await app.getControl(/^Copa de 150 ml/).innerText()).toContain('7,05');
});
