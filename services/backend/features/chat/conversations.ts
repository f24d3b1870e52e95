import { and, eq, sql } from 'drizzle-orm';
import type { Conversation } from '../../../contract/chat';
import type { Page } from '../../../contract/fields';
import type { Db } from '../../core/db/database';
import { readPage } from '../../core/db/paging';
import { conversations, messages } from './tables';
import { found } from '../../core/http/errors';
import { titleOf } from './title';

const TITLE_CANDIDATES = 10;

/** Creates the chat with its first question, or moves it to the top of the list. */
export async function touchConversation(tx: Db, userId: string, id: string, question: string): Promise<void> {
  const touched = await tx
    .insert(conversations)
    .values({ id, userId, title: titleOf(question) })
    .onConflictDoUpdate({
      target: conversations.id,
      set: {
        position: sql`excluded.position`,
        updatedAt: sql`now()`,
        title: sql`coalesce(nullif(${conversations.title}, ''), excluded.title)`,
      },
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

/** The title quotes the first question, so it must not outlive it. A chat with no message left has none. */
export async function retitle(tx: Db, id: string): Promise<void> {
  const earliest = await tx
    .select({ role: messages.role, text: messages.text })
    .from(messages)
    .where(eq(messages.conversationId, id))
    .orderBy(messages.position)
    .limit(TITLE_CANDIDATES);
  const text = (earliest.find(({ role }) => role === 'user') ?? earliest[0])?.text;
  await tx
    .update(conversations)
    .set({ title: text ? titleOf(text) : '' })
    .where(eq(conversations.id, id));
}
