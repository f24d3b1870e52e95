import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Conversation } from '../../../contract/chat';
import type { Page } from '../../../contract/fields';
import { type Db, PURGE_BATCH } from '../../core/db/database';
import { readPage } from '../../core/db/paging';
import { conversations, messages } from './tables';
import { found } from '../../core/http/errors';
import { titleOf } from '../../core/text/cutting';

/** Creates the chat with its first question, or moves it to the top of the list. */
export async function touchConversation(tx: Db, userId: string, id: string, question: string): Promise<void> {
  const touched = await tx
    .insert(conversations)
    .values({ id, userId, title: titleOf(question) })
    .onConflictDoUpdate({
      target: conversations.id,
      set: { position: sql`excluded.position`, updatedAt: sql`now()` },
      setWhere: eq(conversations.userId, userId),
    })
    .returning({ id: conversations.id });
  found(touched, 'chat');
}

export async function requireConversation(db: Db, userId: string, id: string): Promise<void> {
  const owned = and(eq(conversations.id, id), eq(conversations.userId, userId));
  found(await db.select({ id: conversations.id }).from(conversations).where(owned), 'chat');
}

export function listConversations(db: Db, userId: string, cursor: number | undefined): Promise<Page<Conversation>> {
  return readPage(db.select().from(conversations), {
    filter: eq(conversations.userId, userId),
    position: conversations.position,
    cursor,
    toItem: ({ id, title, updatedAt }) => ({ id, title, updatedAt: updatedAt.toISOString() }),
  });
}

/** From here on nobody can reach the chat. `purgeConversation` removes its rows. */
export async function disownConversation(tx: Db, userId: string, id: string): Promise<void> {
  await tx
    .update(conversations)
    .set({ userId: null, title: '' })
    .where(and(eq(conversations.id, id), eq(conversations.userId, userId)));
}

/** One step, of at most a batch of messages. */
export async function purgeConversation(db: Db, id: string): Promise<void> {
  await db.transaction(async (tx) => {
    const isIt = eq(conversations.id, id);
    const [disowned] = await tx
      .select()
      .from(conversations)
      .where(and(isIt, isNull(conversations.userId)))
      .for('update');
    if (!disowned) return;
    const batch = tx
      .select({ id: messages.id })
      .from(messages)
      .where(eq(messages.conversationId, id))
      .orderBy(messages.position)
      .limit(PURGE_BATCH);
    const removed = await tx.delete(messages).where(inArray(messages.id, batch)).returning({ role: messages.role });
    if (removed.length < PURGE_BATCH) await tx.delete(conversations).where(isIt);
  });
}

export async function purgeDeletedConversations(db: Db): Promise<boolean> {
  const [next] = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(isNull(conversations.userId))
    .limit(1);
  if (next) await purgeConversation(db, next.id);
  return next !== undefined;
}
