import NativeWidgets from '../../specs/NativeWidgets';
import { createWidgets } from './widgets';

jest.mock('../../specs/NativeWidgets', () => ({ updateWidget: jest.fn() }));

const PAYLOAD = {
  title: 'Château "Test"',
  subtitle: 'New York',
  priceLabel: 'Shelf',
  price: '$24.90',
  badge: null,
  emptyText: null,
};

function listPublishedPayloads() {
  return NativeWidgets.updateWidget.mock.calls.map(([json]) =>
    JSON.parse(json),
  );
}

beforeEach(() => NativeWidgets.updateWidget.mockReset());

test('publishes the display fields and no others', async () => {
  await createWidgets().updateWidget({ ...PAYLOAD, fob: '103.80' });
  expect(listPublishedPayloads()).toEqual([PAYLOAD]);
});

test('publishes only a changed payload', async () => {
  const widgets = createWidgets();
  await widgets.updateWidget(PAYLOAD);
  await widgets.updateWidget({ ...PAYLOAD });
  await widgets.updateWidget({ ...PAYLOAD, price: null });
  expect(listPublishedPayloads().map(({ price }) => price)).toEqual([
    '$24.90',
    null,
  ]);
});

test('publishes the same payload again after a failure', async () => {
  const widgets = createWidgets();
  NativeWidgets.updateWidget.mockImplementationOnce(() => {
    throw new Error('Native failure');
  });
  await expect(widgets.updateWidget(PAYLOAD)).rejects.toThrow('Native failure');
  await widgets.updateWidget(PAYLOAD);
  expect(NativeWidgets.updateWidget).toHaveBeenCalledTimes(2);
});
