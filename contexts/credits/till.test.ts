import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { Api } from '@/services/api/client';
import { deviceStore } from '@/services/device/store';
import { settle, wire } from '../../tests/phone/wire';
import { useToasts } from '../toasts';
import { RETRY_MS, Till } from './till';

jest.useFakeTimers();
const GRANTED = { state: 'granted', credits: 100, balance: 130, waitingFor: null };
const listUnfinished = Platform.OS === 'ios' ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases;
const paid = (id, changes?) => ({
  id,
  productId: 'credits_100',
  purchaseToken: `token-${id}`,
  purchaseState: 'purchased',
  ...changes,
});
let net;
let close;

async function openTill(userId = 'user-a') {
  close?.();
  const signedOut = new AbortController().signal;
  const till = new Till(deviceStore, {
    userId,
    signedOut,
    queries: new QueryClient(),
    api: new Api({ token: userId, signal: signedOut }),
  });
  close = till.open();
  await settle();
  return till;
}

async function deliver(purchase) {
  iap.purchaseUpdatedListener.mock.calls[0][0](purchase);
  await settle();
}

async function answer(how) {
  how(net.last(/verify/));
  await settle();
}

beforeEach(() => {
  net = wire();
  iap.finishTransaction.mockClear();
});

test("a pack shows the store's price, is bound to its buyer, and is finished only after the grant", async () => {
  const till = await openTill();
  iap.fetchProducts.mockResolvedValueOnce([{ id: 'credits_100', displayPrice: '2,49 €' }]);
  expect(await deviceStore.prices(['credits_100', 'unknown'])).toEqual({ credits_100: '2,49 €' });
  till.buy('credits_100');
  await settle();
  expect(iap.requestPurchase.mock.lastCall[0].request).toEqual({
    apple: { sku: 'credits_100', appAccountToken: 'user-a' },
    google: { skus: ['credits_100'], obfuscatedAccountId: 'user-a' },
  });

  for (let copy = 0; copy < 20; copy++) await deliver(paid('1'));
  expect(net.exchanges.map(({ body }) => body)).toEqual([
    { platform: Platform.OS, productId: 'credits_100', purchaseToken: 'token-1' },
  ]);
  expect(iap.finishTransaction).not.toHaveBeenCalled();
  await answer((exchange) => exchange.json(GRANTED));
  expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: paid('1'), isConsumable: true }]]);
  expect([useToasts.getState().at(-1).text, till.state.getState()]).toEqual([
    '+100 credits',
    { buying: null, notice: null },
  ]);
});

test('a purchase from before a kill is verified at launch, then on foreground, on reconnect and by timer', async () => {
  listUnfinished.mockResolvedValueOnce([paid('2')]);
  const till = await openTill();
  const resumes = [
    () => [false, true].forEach((is) => focusManager.setFocused(is)),
    () => [false, true].forEach((is) => onlineManager.setOnline(is)),
    () => settle(RETRY_MS),
  ];
  for (const resume of resumes) {
    await answer((exchange) => exchange.drop());
    expect(till.state.getState().notice).toEqual({ kind: 'unconfirmed' });
    await resume();
    await settle();
  }
  expect([net.exchanges.length, iap.finishTransaction.mock.calls]).toEqual([4, []]);
  iap.finishTransaction.mockRejectedValueOnce({ code: 'item-not-owned' });
  await answer((exchange) => exchange.json(GRANTED));
  expect(await deviceStore.unfinished()).toEqual([]);
});

test("A's purchase is kept while B is signed in, and A gets it later", async () => {
  const tillOfB = await openTill('user-b');
  await deliver(paid('3'));
  await answer((exchange) => exchange.refuse(409, 'purchase_of_other_account'));
  expect([tillOfB.state.getState().notice, iap.finishTransaction.mock.calls]).toEqual([null, []]);

  listUnfinished.mockResolvedValueOnce([paid('3', { purchaseToken: null })]);
  await openTill('user-a');
  expect([net.last(/verify/).init.headers.Authorization, net.last(/verify/).body.purchaseToken]).toEqual([
    'Bearer user-a',
    'token-3',
  ]);
  await answer((exchange) => exchange.json(GRANTED));
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('a pending purchase is neither sent nor finished', async () => {
  const till = await openTill();
  await deliver(paid('4', { purchaseState: 'pending' }));
  expect([till.state.getState().notice, net.exchanges, iap.finishTransaction.mock.calls]).toEqual([
    { kind: 'approval' },
    [],
    [],
  ]);
});

test.each([
  ['user-cancelled', { kind: 'cancelled' }],
  ['deferred-payment', { kind: 'approval' }],
  ['service-disconnected', { kind: 'unreachable' }],
  ['billing-unavailable', { kind: 'refused', message: "The store's words" }],
])("the store's %s has its own message, whether it is thrown or announced", async (code, notice) => {
  const till = await openTill();
  iap.requestPurchase.mockRejectedValueOnce({ code, message: "The store's words" });
  for (const happen of [() => {}, iap.purchaseErrorListener.mock.calls[0][0]]) {
    till.buy('credits_100');
    await settle();
    happen({ code, message: "The store's words" });
    expect(till.state.getState()).toEqual({ buying: null, notice });
  }
});
