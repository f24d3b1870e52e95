import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Core } from '../../core';
import { type Db, PURGE_BATCH } from '../../core/db/database';
import type { Purge } from '../../core/db/purge';
import { found } from '../../core/http/errors';
import { requireConversation, retitle } from './conversations';
import { turnsOf } from './messages';
import { conversations, messages } from './tables';

const CHATS_PER_PASS = 20;

/** One step: a batch of the chats' messages, and the chats themselves once they have none. Gives the rows removed. */
async function removeChats(tx: Db, chats: { id: string }[]): Promise<unknown[]> {
  const ids = chats.map(({ id }) => id);
  if (ids.length === 0) return [];
  const batch = tx
    .select({ id: messages.id })
    .from(messages)
    .where(inArray(messages.conversationId, ids))
    .orderBy(messages.conversationId, messages.position)
    .limit(PURGE_BATCH);
  const removed = await tx.delete(messages).where(inArray(messages.id, batch)).returning({ role: messages.role });
  if (removed.length === PURGE_BATCH) return removed;
  return tx.delete(conversations).where(inArray(conversations.id, ids)).returning({ id: conversations.id });
}

function purgeDeletedChat(db: Db, id: string): Promise<unknown> {
  const disowned = and(eq(conversations.id, id), isNull(conversations.userId));
  return db.transaction(async (tx) =>
    removeChats(tx, await tx.select({ id: conversations.id }).from(conversations).where(disowned).for('update')),
  );
}

/** Nobody can reach the chat once it has no owner. The sweeper finishes the purge of a large one. */
export async function deleteChat({ db, runner, chores }: Core, userId: string, id: string): Promise<void> {
  await requireConversation(db, userId, id);
  await runner.stopAndDelete(userId, turnsOf(id), (tx) =>
    tx
      .update(conversations)
      .set({ userId: null, title: '' })
      .where(and(eq(conversations.id, id), eq(conversations.userId, userId))),
  );
  await chores.run('purge a chat', () => purgeDeletedChat(db, id));
}

export async function deleteMessage({ db, runner }: Core, userId: string, chatId: string, id: string): Promise<void> {
  await requireConversation(db, userId, chatId);
  const isIt = and(eq(messages.id, id), eq(messages.conversationId, chatId));
  const { turnId } = found(await db.select({ turnId: messages.turnId }).from(messages).where(isIt), 'message');
  await runner.stopAndDelete(userId, turnId, async (tx) => {
    await tx.delete(messages).where(isIt);
    await retitle(tx, chatId);
  });
}

/** In random order, so that chats whose purge fails cannot keep the others waiting. */
export async function purgeDeletedChats({ db, chores }: Core): Promise<boolean> {
  const deleted = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(isNull(conversations.userId))
    .orderBy(sql`random()`)
    .limit(CHATS_PER_PASS);
  return chores.runEach('purge a chat', deleted, ({ id }) => purgeDeletedChat(db, id));
}

export const purgeChatsOfUser: Purge = {
  table: conversations,
  async step(tx, userId) {
    const chats = await tx
      .select({ id: conversations.id })
      .from(conversations)
      .where(eq(conversations.userId, userId))
      .orderBy(conversations.position)
      .limit(PURGE_BATCH);
    return removeChats(tx, chats);
  },
};
