import { ROUTES } from '../../../contract/routes';
import type { Api } from '../../core/http/api';
import { Refusal } from '../../core/http/errors';
import type { Parts } from '../../parts';
import { consumeDue } from './consumption';
import { earlierGrant, grant } from './grants';
import { playKey } from '../../providers/store';

export function purchaseRoutes(api: Api, parts: Parts): void {
  const { db, providers, chores, log } = parts;

  api.on(ROUTES.verifyPurchase, async ({ user, body }) => {
    const { balance } = user.account;
    const fromPlay = body.platform === 'android';
    const verify = fromPlay ? providers.play?.verify : providers.verifyAppStore;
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
      const answer = await grant(parts, user.id, receipt, body);
      if (fromPlay) void chores.run('consume purchases', () => consumeDue(parts));
      return answer;
    }

    // Play may be down, or have forgotten a token that we granted long ago.
    const earlier = fromPlay && (await earlierGrant(db, user.id, playKey(body.purchaseToken), balance));
    if (earlier) return earlier;
    if (receipt) throw receipt;
    return { state: 'pending' as const, credits: 0, balance, waitingFor: 'store' as const };
  });
}
