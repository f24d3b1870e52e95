import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Logger } from '../log';
import { type Db, inSeconds } from './database';

const ROWS_PER_PASS = 20;

/** Calls that we owe an outside service, a row each. */
type OwedCalls = PgTable & { id: PgColumn; attempts: PgColumn; dueAt: PgColumn };

/** Makes the calls that are due, and removes the row of each that succeeds. The others wait longer each time, up to an hour. */
export async function retryDue<Table extends OwedCalls>(
  { db, log }: { db: Db; log: Logger },
  table: Table,
  { call, whenFailed }: { call(row: Table['$inferSelect']): Promise<void>; whenFailed: string },
): Promise<void> {
  const owed: OwedCalls = table;
  const { id, attempts, dueAt } = owed;
  // Moving the due time first claims the rows, so the service is called outside any transaction.
  const due = db
    .select({ id })
    .from(owed)
    .where(lte(dueAt, sql`now()`))
    .limit(ROWS_PER_PASS)
    .for('update', { skipLocked: true });
  const backOff = inSeconds(sql`least(3600, 5 * power(2, least(${attempts}, 10)))`);
  const claimed = await db
    .update(owed)
    .set({ attempts: sql`${attempts} + 1`, dueAt: backOff })
    .where(inArray(id, due))
    .returning();
  await Promise.all(
    claimed.map(async (row) => {
      try {
        await call(row);
        await db.delete(owed).where(eq(id, row.id));
      } catch (error) {
        log.warn({ error, attempts: row.attempts }, whenFailed);
      }
    }),
  );
}
