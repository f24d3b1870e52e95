import { Refusal } from '../core/http/errors';

/** What a store says of a purchase. Nothing here comes from the app. */
export interface Receipt {
  /** The same for every delivery of one purchase, and for no other. */
  key: string;
  productId: string;
  quantity: number;
  buyerId: string | undefined;
  paid: boolean;
  test: boolean;
}

/** Throws a Refusal for a token that is no good. Any other throw means that the store could not be asked. */
export type VerifyPurchase = (token: string) => Promise<Receipt>;

export interface PlayStore {
  verify: VerifyPurchase;
  /** Resolves once Play needs nothing more for the purchase. */
  consume(productId: string, token: string): Promise<void>;
}

/** A store that is not set up is missing. */
export interface Stores {
  play?: PlayStore;
  verifyAppStore?: VerifyPurchase;
}

export function playKey(token: string): string {
  return `play:${token}`;
}

export function invalidPurchase(why: string): Refusal {
  return new Refusal('purchase_invalid', `This purchase can't be granted: ${why}.`);
}
