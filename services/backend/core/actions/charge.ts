import { and, eq, gt, sql } from 'drizzle-orm';
import { PAID_ACTIONS_PER_MINUTE } from '../../../contract/limits';
import { type Db, inSeconds } from '../db/database';
import { actions } from '../db/tables';
import { sha256 } from '../hash';
import { notFound, Refusal } from '../http/errors';
import { post } from '../ledger';
import { type Quota, quotaRefusal, waitFor } from '../quotas';
import type { LockedUser } from '../user-lock';
import type { Intent } from './job';
import { runningOf } from './running';

export interface Terms {
  cost: number;
  maxActive: number;
  leaseSeconds: number;
  allowance: Quota;
}

async function requireSameRequest(tx: Db, { id, userId }: Intent, inputHash: string): Promise<void> {
  const [earlier] = await tx.select().from(actions).where(eq(actions.id, id));
  if (earlier?.userId !== userId) throw notFound('request');
  if (earlier.inputHash !== inputHash) throw new Refusal('conflict', 'This id was already used with other input.');
}

/** Under the user's lock: opens the action, takes its credits and gives the new balance. A repeat gives nothing. */
export async function charge(tx: Db, user: LockedUser, intent: Intent, terms: Terms): Promise<number | undefined> {
  const { id, userId, kind, input } = intent;
  const { cost, maxActive, allowance } = terms;
  const inputHash = sha256(JSON.stringify([kind, input]));
  const inLastMinute = and(eq(actions.userId, userId), gt(actions.createdAt, sql`now() - interval '1 minute'`));
  // The limits are read by the insert itself, which saves round trips while the lock is held.
  const [before] = await tx
    .insert(actions)
    .values({ id, userId, kind, cost, inputHash, leaseUntil: inSeconds(terms.leaseSeconds) })
    .onConflictDoNothing()
    .returning({
      recent: tx.$count(actions, inLastMinute),
      active: tx.$count(actions, runningOf(userId, eq(actions.kind, kind))),
      allowanceWait: waitFor(allowance, user),
    });
  if (!before) return void (await requireSameRequest(tx, intent, inputHash));

  if (before.active >= maxActive) {
    throw new Refusal('too_many_active', `At most ${maxActive} of these may run at once. Wait for one to end.`);
  }
  if (user.balance < cost) {
    throw new Refusal(
      'not_enough_credits',
      `Not enough credits: this costs ${cost}, and the balance is ${user.balance}.`,
    );
  }
  if (before.allowanceWait !== null) throw quotaRefusal(allowance, before.allowanceWait);
  if (before.recent >= PAID_ACTIONS_PER_MINUTE) {
    throw new Refusal('too_fast', `At most ${PAID_ACTIONS_PER_MINUTE} paid actions a minute.`, { retryAfter: 60 });
  }
  return post(tx, { userId, delta: -cost, reason: 'spend', actionId: id, actionKind: kind });
}
