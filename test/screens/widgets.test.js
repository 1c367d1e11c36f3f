import { act, screen } from '@testing-library/react-native';
import { NEW_YORK_EXAMPLE, UK_EXAMPLE, UK_MARKET } from '../helpers/examples';
import { enterText, openTab, renderApp } from '../helpers/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const skipDebounce = () => act(async () => jest.advanceTimersByTime(2000));

async function getLaunchPayload(options) {
  const { widgets } = await renderApp(options);
  await skipDebounce();
  return widgets.updateWidget.mock.lastCall[0];
}

test('the payload holds the product, market and shelf price, and no cost', async () => {
  expect(await getLaunchPayload(NEW_YORK_EXAMPLE)).toEqual({
    title: 'Sancerre 2025',
    subtitle: 'New York',
    priceLabel: 'Shelf',
    price: '$24.90',
    badge: 'Unverified',
    emptyText: 'Price a product to see it here.',
  });
});

test('the payload of an estimate carries its badge', async () => {
  const payload = await getLaunchPayload({
    isPro: true,
    markets: [{ country: 'US', state: 'IA' }],
    build: { category: 'spirits', productType: 'gin', abv: '40', price: '120' },
  });
  expect(payload.badge).toBe('Estimate');
});

test('a build without a price gives the empty state in the app language', async () => {
  expect(
    await getLaunchPayload({ markets: [UK_MARKET], language: 'es' }),
  ).toMatchObject({
    price: null,
    emptyText: 'Calcula un producto para verlo aquí.',
  });
});

test('a run of keystrokes sends one update', async () => {
  const { widgets } = await renderApp(UK_EXAMPLE);
  ['7', '72', '72.5'].forEach(typedText => enterText('Price', typedText));
  await skipDebounce();
  expect(widgets.updateWidget).toHaveBeenCalledTimes(1);
});

test('a tap on a widget shows the build', async () => {
  const { links } = await renderApp(UK_EXAMPLE);
  await openTab('Settings');
  const [openUrl] = links.subscribeToUrls.mock.lastCall;
  await act(async () => openUrl('shelfward://build'));
  expect(screen.getByRole('tab', { name: 'Build' })).toBeSelected();
});
