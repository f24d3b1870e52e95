import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { invalidPurchase, playKey, type PlayStore, type Receipt, type RefundNotice, WHOLE_SHARE } from './store';

type Purchase = androidpublisher_v3.Schema$ProductPurchaseV2;
type Voided = androidpublisher_v3.Schema$VoidedPurchase;

export type PlayAccess = { packageName: string } & ({ keyFile: string } | { standInUrl: string });

// 401, 403 and 429 are the operator's problem, and say nothing of the token.
const BAD_TOKEN_STATUSES = [400, 404, 410];

function connect(access: PlayAccess): androidpublisher_v3.Androidpublisher {
  const options = { version: 'v3', timeout: 10_000, retry: false } as const;
  if ('keyFile' in access) {
    const scopes = 'https://www.googleapis.com/auth/androidpublisher';
    return androidpublisher({ ...options, auth: new auth.GoogleAuth({ keyFile: access.keyFile, scopes }) });
  }
  const standInAuth = new auth.OAuth2();
  standInAuth.setCredentials({ access_token: 'stand-in' });
  return androidpublisher({ ...options, auth: standInAuth, rootUrl: access.standInUrl });
}

function stateOf({ purchaseStateContext }: Purchase, packsLeft: number): Receipt['state'] {
  if (purchaseStateContext?.purchaseState === 'CANCELLED') return 'cancelled';
  if (purchaseStateContext?.purchaseState !== 'PURCHASED') return 'pending';
  return packsLeft > 0 ? 'paid' : 'refunded';
}

function receiptOf(token: string, purchase: Purchase | undefined): Receipt {
  if (!purchase) throw invalidPurchase('Google Play does not know it for this app');
  const [item, ...others] = purchase.productLineItem ?? [];
  if (!item?.productId || others.length > 0) throw invalidPurchase('it is not for a single pack');
  const bought = item.productOfferDetails?.quantity ?? 1;
  const quantity = item.productOfferDetails?.refundableQuantity ?? bought;
  const buyerId = purchase.obfuscatedExternalAccountId ?? undefined;
  return {
    key: playKey(token),
    orderNumber: purchase.orderId ?? undefined,
    productId: item.productId,
    quantity,
    quantityRefunded: Math.max(0, bought - quantity),
    boughtAt: purchase.purchaseCompletionTime ? new Date(purchase.purchaseCompletionTime) : undefined,
    buyerId,
    state: stateOf(purchase, quantity),
    test: Boolean(purchase.testPurchaseContext),
  };
}

/** Play gives a refund no id, and names a quantity only while some of the purchase is left. */
function noticesOf({
  purchaseToken: token,
  voidedTimeMillis,
  voidedQuantity,
}: Voided): (RefundNotice & { token: string })[] {
  if (!token) return [];
  const key = playKey(token);
  const id = `${key}:${voidedTimeMillis}:${voidedQuantity ?? 'all'}`;
  const amount = voidedQuantity ? { quantity: voidedQuantity } : { share: WHOLE_SHARE };
  return [{ id, key, token, issuedAt: new Date(Number(voidedTimeMillis ?? 0)), ...amount }];
}

function awaitsConsumption(purchase: Purchase | undefined): boolean {
  const consumption = purchase?.productLineItem?.[0]?.productOfferDetails?.consumptionState;
  return purchase?.purchaseStateContext?.purchaseState === 'PURCHASED' && consumption !== 'CONSUMPTION_STATE_CONSUMED';
}

export function googlePlay(access: PlayAccess): PlayStore {
  const { purchases } = connect(access);
  const { packageName } = access;

  const lookUp = (token: string): Promise<Purchase | undefined> =>
    purchases.productsv2.getproductpurchasev2({ packageName, token }).then(
      ({ data }) => data,
      (error: { status?: number; config?: { url?: URL | string } }) => {
        // Google's token service also answers 400, when our own key is no good.
        const fromPlay = String(error.config?.url).includes('/androidpublisher/');
        if (fromPlay && BAD_TOKEN_STATUSES.includes(error.status ?? 0)) return undefined;
        throw error;
      },
    );

  return {
    verify: async (token) => receiptOf(token, await lookUp(token)),
    async consume(productId, token): Promise<void> {
      await purchases.products.consume({ packageName, productId, token }).catch(async (error: unknown) => {
        // The app consumes too, and may have been first.
        if (awaitsConsumption(await lookUp(token))) throw error;
      });
    },
    async *refundsSince(since) {
      const query = { packageName, includeQuantityBasedPartialRefund: true, startTime: since?.getTime().toString() };
      let token: string | undefined;
      do {
        const { data } = await purchases.voidedpurchases.list({ ...query, token });
        yield (data.voidedPurchases ?? []).flatMap(noticesOf);
        token = data.tokenPagination?.nextPageToken ?? undefined;
      } while (token);
    },
    async orderOf(token) {
      const [item] = (await lookUp(token))?.productLineItem ?? [];
      return item?.productId
        ? { productId: item.productId, quantity: item.productOfferDetails?.quantity ?? 1 }
        : undefined;
    },
  };
}
