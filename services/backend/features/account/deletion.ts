import { eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { AUTO_LANGUAGE } from '../../../contract/languages';
import { type Db, PURGE_BATCH } from '../../core/db/database';
import { actions, ledger, sessions, users } from '../../core/db/tables';
import { conversations } from '../chat/tables';
import { images } from '../images/tables';
import { reports } from '../reports/tables';
import type { MediaFolder } from '../../core/media/media-folder';
import type { Parts } from '../../parts';

/** One step: at most one full batch. The order follows the foreign keys; messages go with their actions. */
async function purgeRows(tx: Db, media: MediaFolder, userId: string): Promise<void> {
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) return;
  const batchOf = ({ id, userId: owner }: { id: PgColumn; userId: PgColumn }, order: PgColumn): SQL =>
    inArray(id, tx.select({ id }).from(id.table).where(eq(owner, userId)).orderBy(order).limit(PURGE_BATCH));

  const steps: (() => Promise<unknown[]>)[] = [
    async () => {
      const removed = await tx
        .delete(images)
        .where(batchOf(images, images.position))
        .returning({ fileId: images.fileId });
      await media.letGo(tx, removed);
      return removed;
    },
    () =>
      tx
        .update(ledger)
        .set({ userId: null, actionId: null })
        .where(batchOf(ledger, ledger.position))
        .returning({ id: ledger.id }),
    () => tx.delete(actions).where(batchOf(actions, actions.createdAt)).returning({ id: actions.id }),
    () =>
      tx
        .delete(conversations)
        .where(batchOf(conversations, conversations.position))
        .returning({ id: conversations.id }),
  ];
  for (const step of steps) if ((await step()).length === PURGE_BATCH) return;
  await tx.delete(users).where(eq(users.id, userId));
}

async function purgeAccount({ db, media }: Parts, userId: string): Promise<void> {
  await db.transaction((tx) => purgeRows(tx, media, userId));
  await media.sweep();
}

/**
 * One transaction cuts the account off from its person and sessions. A small account is then purged before the
 * answer; the sweeper finishes a large one, or one that a crash interrupted.
 */
export async function deleteAccount(parts: Parts, userId: string): Promise<void> {
  await parts.runner.endThen(userId, undefined, async (tx) => {
    await tx.delete(sessions).where(eq(sessions.userId, userId));
    await tx.delete(reports).where(eq(reports.userId, userId));
    await tx
      .update(users)
      .set({ subject: null, email: null, displayName: '', replyLanguage: AUTO_LANGUAGE })
      .where(eq(users.id, userId));
  });
  await parts.chores.run('purge an account', () => purgeAccount(parts, userId));
}

export async function purgeDeletedAccounts(parts: Parts): Promise<boolean> {
  const [next] = await parts.db.select({ id: users.id }).from(users).where(isNull(users.subject)).limit(1);
  if (next) await purgeAccount(parts, next.id);
  return next !== undefined;
}
