import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { ActionKind, EndState } from '../../../contract/choices';
import { PAID_ACTIONS_PER_MINUTE } from '../../../contract/limits';
import { lockUser, post } from '../ledger';
import { type Db, inSeconds, PURGE_BATCH } from '../db/database';
import { actions } from '../db/tables';
import { notFound, Refusal } from '../http/errors';

// A literal, so that the planner can match it with the partial index.
export const IS_RUNNING = sql`${actions.state} = 'pending'`;

export interface Order {
  id: string;
  userId: string;
  kind: ActionKind;
  inputHash: string;
  cost: number;
}

export interface Ending {
  state: EndState;
  /** The user has some of the result. */
  delivered: boolean;
}

/**
 * Under the user's lock: takes the credits and gives the new balance, or gives nothing when this same order
 * was opened before.
 */
export async function openAction(
  tx: Db,
  order: Order,
  balance: number,
  leaseSeconds: number,
): Promise<number | undefined> {
  const { id, userId, kind, cost } = order;
  const lastMinute = tx.$count(
    actions,
    and(eq(actions.userId, userId), gt(actions.createdAt, sql`now() - interval '1 minute'`)),
  );
  const [opened] = await tx
    .insert(actions)
    .values({ ...order, leaseUntil: inSeconds(leaseSeconds) })
    .onConflictDoNothing()
    .returning({ recent: lastMinute });

  if (!opened) {
    const [earlier] = await tx.select().from(actions).where(eq(actions.id, id));
    if (earlier?.userId !== userId) throw notFound('request');
    if (earlier.inputHash !== order.inputHash)
      throw new Refusal('conflict', 'This id was already used with other input.');
    return undefined;
  }
  if (balance < cost)
    throw new Refusal('not_enough_credits', `Not enough credits: this costs ${cost}, and the balance is ${balance}.`);
  if (opened.recent >= PAID_ACTIONS_PER_MINUTE) {
    throw new Refusal('too_fast', `At most ${PAID_ACTIONS_PER_MINUTE} paid actions a minute. Wait a moment.`);
  }
  return post(tx, { userId, delta: -cost, reason: 'spend', actionId: id, actionKind: kind });
}

/** Under the user's lock: ends a running action, with a refund unless it is charged. False if it had ended. */
export async function endAction(tx: Db, id: string, { state, delivered }: Ending, condition?: SQL): Promise<boolean> {
  const charged = state === 'done' || (state === 'stopped' && delivered);
  const [ended] = await tx
    .update(actions)
    .set({ state, delivered, refunded: charged ? 0 : actions.cost })
    .where(and(eq(actions.id, id), IS_RUNNING, condition))
    .returning({ userId: actions.userId, actionKind: actions.kind, delta: actions.refunded });
  if (ended && !charged) await post(tx, { ...ended, reason: 'refund', actionId: id, outcome: state });
  return ended !== undefined;
}

export function runningOf(userId: string, scope?: SQL): SQL | undefined {
  return and(eq(actions.userId, userId), IS_RUNNING, scope);
}

/** For updates of many actions at once. It passes over any that is being ended, so it cannot deadlock. */
export function stillRunning(ids: string[]): SQL {
  return sql`${actions.id} in (
    select id from ${actions} where id = any(${sql.param(ids)}::uuid[]) and state = 'pending' for no key update skip locked)`;
}

/** Under the user's lock, before a deletion: ends what still runs, as a stop would, by what is stored of it. */
export async function endRunning(tx: Db, userId: string, scope?: SQL): Promise<void> {
  const running = await tx
    .select({ id: actions.id, delivered: actions.delivered })
    .from(actions)
    .where(runningOf(userId, scope))
    .for('no key update');
  for (const { id, delivered } of running) await endAction(tx, id, { state: 'stopped', delivered });
}

/** Fails and refunds the work of instances that died. True if there may be more. */
export async function sweepExpired(db: Db): Promise<boolean> {
  const expired = lt(actions.leaseUntil, sql`now()`);
  const abandoned = await db
    .select({ id: actions.id, userId: actions.userId, delivered: actions.delivered })
    .from(actions)
    .where(and(IS_RUNNING, expired))
    .limit(PURGE_BATCH);
  for (const { id, userId, delivered } of abandoned) {
    await db.transaction(async (tx) => {
      await lockUser(tx, userId);
      await endAction(tx, id, { state: 'failed', delivered }, expired);
    });
  }
  return abandoned.length === PURGE_BATCH;
}
