import * as iap from 'expo-iap';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { i18n } from '@/services/i18n';
import { signInAs, wireWithSignIn } from './signed-in';
import { ACCOUNT, CONFIG, pageOf, press } from './whole-app';

const BUY = 'Buy 100 credits for €2.49';
const REJECTED = i18n.t('failure.purchase_invalid');
const AWAITING = /^Awaiting approval\. /;
const purchase = (id, purchaseState) => ({ id, productId: 'credits_100', purchaseToken: `token-${id}`, purchaseState });
const deliver = (...made) => act(async () => iap.purchaseUpdatedListener.mock.lastCall[0](purchase(...made)));
const finished = () => iap.finishTransaction.mock.calls.map(([{ purchase }]) => purchase.id);

test("through the phone's store: a pack awaits approval, is approved, and the next is rejected for good", async () => {
  let balance = 30;
  let verify = (exchange) => exchange.json({ state: 'pending', credits: 0, balance, waitingFor: 'approval' });
  wireWithSignIn({
    'GET /config': (exchange) => exchange.json(CONFIG),
    'GET /me': (exchange) => exchange.json({ ...ACCOUNT, balance }),
    'GET /ledger': (exchange) => exchange.json(pageOf()),
    'POST /purchases/verify': (exchange) => verify(exchange),
  });
  iap.fetchProducts.mockResolvedValue([{ id: 'credits_100', displayPrice: '€2.49' }]);
  await signInAs('user');
  renderRouter('./app');
  await press('Balance: 30 credits');

  await press(BUY);
  // iOS reports Ask to Buy as an error, and Android hands over a purchase that is pending.
  if (Platform.OS === 'ios') act(() => iap.purchaseErrorListener.mock.lastCall[0]({ code: 'deferred-payment' }));
  else await deliver('1', 'pending');
  await screen.findByText(AWAITING);
  await press('Back');
  await press('Balance: 30 credits');
  await screen.findByText(AWAITING);
  await press(BUY);
  expect(screen.getByText('Buy this pack again?')).toBeTruthy();
  await press('Cancel');
  expect([iap.requestPurchase.mock.calls.length, finished()]).toEqual([1, []]);

  verify = (exchange) => exchange.json({ state: 'granted', credits: 100, balance: (balance = 130), waitingFor: null });
  await deliver('1', 'purchased');
  await screen.findByText('130 credits');
  expect([screen.queryByText(AWAITING), finished()]).toEqual([null, ['1']]);

  verify = (exchange) => exchange.refuse(400, 'purchase_invalid', { final: true });
  await press(BUY);
  await deliver('2', 'purchased');
  await waitFor(() => expect(finished()).toEqual(['1', '2']));
  expect(screen.getByText(REJECTED)).toBeTruthy();
  expect(screen.getByText('130 credits')).toBeTruthy();
});
