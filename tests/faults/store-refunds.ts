import { createHash } from 'node:crypto';
import { PACK_CREDITS } from './checker';

/** The store refunds a purchase that was granted, whatever has become of its credits or its account. */
export function refundSomePurchase(play, people, { pick }) {
  const granted = people.flatMap(({ purchases }) => purchases).filter((purchase) => purchase.granted);
  if (granted.length > 0) play.refund(granted[pick % granted.length].token);
}

/** Compares the server's purchases with the store's own list of refunds. */
export async function checkStoreRefunds(play, sql) {
  const hashOf = ({ purchaseToken }) => createHash('sha256').update(`play:${purchaseToken}`).digest('hex');
  const voided = new Set(play.voided.map(hashOf));
  return (await sql('select key_hash as id, refunded from purchases')).flatMap(({ id, refunded }) => {
    if (refunded === (voided.has(id) ? PACK_CREDITS : 0)) return [];
    return refunded === 0 ? `a store refund is not applied: ${id}` : `a purchase is wrongly refunded: ${id}`;
  });
}
