import type { PurchaseAnswer, PurchaseRequest } from '../../../contract/credits';
import type { Core } from '../../core';
import { Refusal } from '../../core/http/errors';
import type { Caller } from '../../core/sessions';
import { playKey, type Stores } from '../../providers/store';
import { consumeDue } from './consumption';
import { earlierGrant, grant } from './grants';

export async function verifyPurchase(
  core: Core,
  stores: Stores,
  user: Caller,
  body: PurchaseRequest,
): Promise<PurchaseAnswer> {
  const { db, chores, log } = core;
  const { balance } = user.account;
  const fromPlay = body.platform === 'android';
  const verify = fromPlay ? stores.play?.verify : stores.verifyAppStore;
  if (!verify) {
    throw new Refusal(
      'store_not_configured',
      `This server is not set up for ${fromPlay ? 'Google Play' : 'App Store'} purchases.`,
    );
  }

  const receipt = await verify(body.purchaseToken).catch((error: unknown) => {
    if (error instanceof Refusal) return error;
    log.warn({ error, platform: body.platform }, 'a store could not be asked');
  });
  if (receipt && !(receipt instanceof Refusal)) {
    const answer = await grant(core, user.id, receipt, body);
    if (fromPlay) void chores.run('consume purchases', () => consumeDue(core, stores));
    return answer;
  }

  // Play may be down, or have forgotten a token that we granted long ago.
  const earlier = fromPlay && (await earlierGrant(db, user.id, playKey(body.purchaseToken), balance));
  if (earlier) return earlier;
  if (receipt) throw receipt;
  return { state: 'pending', credits: 0, balance, waitingFor: 'store' };
}
