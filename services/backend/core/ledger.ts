import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { LedgerEntry } from '../../contract/credits';
import type { Page } from '../../contract/fields';
import { type Db, only } from './db/database';
import { readPage } from './db/paging';
import { ledger, users } from './db/tables';
import { signedOut } from './http/errors';

type Entry = Omit<typeof ledger.$inferInsert, 'id' | 'position' | 'createdAt'> & { userId: string };

/**
 * Every transaction that moves or deletes something of a user's takes this lock first, so they run one at a
 * time and cannot deadlock. Gives the balance, or nothing if the account is deleted.
 */
export async function lockUser(tx: Db, userId: string): Promise<number | undefined> {
  const [user] = await tx
    .select({ balance: users.balance })
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.subject)))
    .for('no key update');
  return user?.balance;
}

/** A transaction on behalf of a caller, who may have been deleted since the token was checked. */
export function asUser<Result>(
  db: Db,
  userId: string,
  work: (tx: Db, balance: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const balance = await lockUser(tx, userId);
    if (balance === undefined) throw signedOut();
    return work(tx, balance);
  });
}

/** The only writer of balances: one statement adds the row and moves the balance by as much. */
export async function post(tx: Db, entry: Entry): Promise<number> {
  const row = tx.$with('entry').as(tx.insert(ledger).values(entry).returning({ id: ledger.id }));
  const moved = await tx
    .with(row)
    .update(users)
    .set({ balance: sql`${users.balance} + ${entry.delta}` })
    .where(eq(users.id, entry.userId))
    .returning({ balance: users.balance });
  return only(moved).balance;
}

export function listLedger(db: Db, userId: string, cursor: number | undefined): Promise<Page<LedgerEntry>> {
  return readPage(db.select().from(ledger), {
    filter: eq(ledger.userId, userId),
    position: ledger.position,
    cursor,
    toItem: ({ id, delta, reason, actionKind, outcome, failureReason, createdAt }) => ({
      id,
      delta,
      reason,
      action: actionKind,
      outcome,
      failureReason,
      createdAt: createdAt.toISOString(),
    }),
  });
}
