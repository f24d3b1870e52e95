import { eq, inArray, lte, sql } from 'drizzle-orm';
import { inSeconds } from '../../core/db/database';
import { playConsumptions } from './tables';
import type { Core } from '../../core';
import type { Stores } from '../../providers/store';

const { id, attempts, dueAt } = playConsumptions;
const BACKOFF_SECONDS = sql`least(3600, 5 * power(2, least(${attempts}, 10)))`;

/** Play refunds a purchase that is left unconsumed for three days, so this goes on until it holds. */
export async function consumeDue({ db, log }: Core, { play }: Stores): Promise<void> {
  if (!play) return;
  // Moving the due time first claims the rows, so the store is called outside any transaction.
  const due = db
    .select({ id })
    .from(playConsumptions)
    .where(lte(dueAt, sql`now()`))
    .limit(20)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(playConsumptions)
    .set({ attempts: sql`${attempts} + 1`, dueAt: inSeconds(BACKOFF_SECONDS) })
    .where(inArray(id, due))
    .returning();
  await Promise.all(
    claimed.map(async (row) => {
      try {
        await play.consume(row.productId, row.token);
        await db.delete(playConsumptions).where(eq(id, row.id));
      } catch (error) {
        log.warn({ error, attempts: row.attempts }, 'a Play purchase is not consumed yet');
      }
    }),
  );
}
