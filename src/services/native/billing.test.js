import { AppState } from 'react-native';
import { createEventEmitterMock } from '../../../test/fakes/createEventEmitterMock';
import NativeBilling from '../../specs/NativeBilling';
import { createBilling } from './billing';

jest.mock('../../specs/NativeBilling', () => ({}));

const PURCHASE = { state: 'purchased', token: 'token-1', isAcknowledged: true };
const NEW_PURCHASE = { ...PURCHASE, isAcknowledged: false };
const PENDING_PURCHASE = { ...NEW_PURCHASE, state: 'pending' };
const STORE_ERROR = new Error('The store is unavailable.');

const billing = createBilling();

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => {
  Object.assign(NativeBilling, {
    queryPurchases: jest.fn().mockResolvedValue([]),
    queryPrice: jest.fn().mockResolvedValue('29,99 €'),
    requestPurchase: jest.fn(),
    acknowledgePurchase: jest.fn().mockResolvedValue(null),
    syncPurchases: jest.fn().mockResolvedValue(null),
    onPurchasesChanged: createEventEmitterMock(),
  });
});

describe('getStatus', () => {
  test.each([
    ['notOwned', []],
    ['owned', [PURCHASE]],
    ['pending', [PENDING_PURCHASE]],
    ['owned', [PENDING_PURCHASE, PURCHASE]],
  ])('reports %s for the purchases %j', async (state, purchases) => {
    NativeBilling.queryPurchases.mockResolvedValue(purchases);
    expect(await billing.getStatus()).toEqual({ state, price: '29,99 €' });
  });

  test('reports ownership when the price query fails', async () => {
    NativeBilling.queryPurchases.mockResolvedValue([PURCHASE]);
    NativeBilling.queryPrice.mockRejectedValue(STORE_ERROR);
    expect(await billing.getStatus()).toEqual({ state: 'owned', price: null });
  });

  test('reports a purchase that completes during the price query', async () => {
    NativeBilling.queryPrice.mockImplementation(async () => {
      await flushPromises();
      NativeBilling.queryPurchases.mockResolvedValue([PURCHASE]);
    });
    expect((await billing.getStatus()).state).toBe('owned');
  });

  test('rejects when the purchase query fails', async () => {
    NativeBilling.queryPurchases.mockRejectedValue(STORE_ERROR);
    await expect(billing.getStatus()).rejects.toBe(STORE_ERROR);
  });

  test('rejects an unverified purchase', async () => {
    NativeBilling.queryPurchases.mockResolvedValue([
      { ...PURCHASE, state: 'unverified' },
    ]);
    await expect(billing.getStatus()).rejects.toThrow('could not verify');
  });

  test('acknowledges only completed, unacknowledged purchases', async () => {
    NativeBilling.queryPurchases.mockResolvedValue([
      PURCHASE,
      PENDING_PURCHASE,
      { ...NEW_PURCHASE, token: 'token-2' },
    ]);
    await billing.getStatus();
    expect(NativeBilling.acknowledgePurchase.mock.calls).toEqual([['token-2']]);
  });

  test('reports ownership when the acknowledgement fails', async () => {
    NativeBilling.queryPurchases.mockResolvedValue([NEW_PURCHASE]);
    NativeBilling.acknowledgePurchase.mockRejectedValue(STORE_ERROR);
    expect((await billing.getStatus()).state).toBe('owned');
  });
});

describe('purchasePro', () => {
  test.each(['purchased', 'cancelled', 'pending'])(
    'reports the outcome %s',
    async outcome => {
      NativeBilling.requestPurchase.mockResolvedValue(outcome);
      expect(await billing.purchasePro()).toEqual({ outcome });
    },
  );

  test('rejects when the store refuses the purchase', async () => {
    NativeBilling.requestPurchase.mockRejectedValue(STORE_ERROR);
    await expect(billing.purchasePro()).rejects.toBe(STORE_ERROR);
  });

  test('acknowledges the new purchase', async () => {
    NativeBilling.requestPurchase.mockResolvedValue('purchased');
    NativeBilling.queryPurchases.mockResolvedValue([NEW_PURCHASE]);
    await billing.purchasePro();
    expect(NativeBilling.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test('reports a paid purchase when the following query fails', async () => {
    NativeBilling.requestPurchase.mockResolvedValue('purchased');
    NativeBilling.queryPurchases.mockRejectedValue(STORE_ERROR);
    expect(await billing.purchasePro()).toEqual({ outcome: 'purchased' });
  });

  test.each([PURCHASE, PENDING_PURCHASE])(
    'reports an existing purchase in the state $state',
    async purchase => {
      NativeBilling.requestPurchase.mockResolvedValue('alreadyOwned');
      NativeBilling.queryPurchases.mockResolvedValue([purchase]);
      expect(await billing.purchasePro()).toEqual({ outcome: purchase.state });
    },
  );

  test('rejects when the store lists no purchase for an owned product', async () => {
    NativeBilling.requestPurchase.mockResolvedValue('alreadyOwned');
    await expect(billing.purchasePro()).rejects.toThrow('lists no purchase');
  });
});

describe('restorePurchase', () => {
  test('reports the status after the sync', async () => {
    NativeBilling.syncPurchases.mockImplementation(async () => {
      await flushPromises();
      NativeBilling.queryPurchases.mockResolvedValue([PURCHASE]);
    });
    expect((await billing.restorePurchase()).state).toBe('owned');
  });

  test('rejects when the sync fails', async () => {
    NativeBilling.syncPurchases.mockRejectedValue(STORE_ERROR);
    await expect(billing.restorePurchase()).rejects.toBe(STORE_ERROR);
  });
});

describe('subscribeToStatus', () => {
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    listener.mockClear();
    unsubscribe = billing.subscribeToStatus(listener);
  });

  test('reports a refund', async () => {
    NativeBilling.onPurchasesChanged.emit();
    await flushPromises();
    expect(listener.mock.calls).toEqual([
      [{ state: 'notOwned', price: '29,99 €' }],
    ]);
  });

  test('refreshes when the app returns to the foreground', async () => {
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState('background');
    await flushPromises();
    handleAppState('active');
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports nothing when the refresh fails', async () => {
    NativeBilling.queryPurchases.mockRejectedValue(STORE_ERROR);
    NativeBilling.onPurchasesChanged.emit();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  test('discards a refresh that a later one has superseded', async () => {
    NativeBilling.queryPrice.mockImplementationOnce(flushPromises);
    NativeBilling.onPurchasesChanged.emit();
    NativeBilling.queryPurchases.mockResolvedValue([PURCHASE]);
    NativeBilling.onPurchasesChanged.emit();
    await flushPromises();
    expect(listener.mock.calls.map(([status]) => status.state)).toEqual([
      'owned',
    ]);
  });

  test('reports nothing after unsubscribing', async () => {
    NativeBilling.onPurchasesChanged.emit();
    unsubscribe();
    NativeBilling.onPurchasesChanged.emit();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
