import { crc32 } from 'node:zlib';
import { and, count, eq, gte, inArray, isNotNull, sql } from 'drizzle-orm';
import { fold, wordsOf } from '../../../contract/chat-search.values';
import type { Db } from '../../core/db/database';
import { OF_ITS_CHAT } from './messages';
import { conversations, messages, searchEntries } from './tables';

const MESSAGES_PER_PASS = 100;
/** Reading through this many entries takes about a millisecond, while trigrams cost many times a message's own writes. */
export const LEFT_WITHOUT_TRIGRAMS = 500;

// Literals, so that the planner can match them with the partial indexes.
export const NOT_INDEXED = sql`not ${messages.indexed}`;
export const HAS_NO_TRIGRAMS = sql`${searchEntries.trigrams} is null`;

/**
 * Every run of three characters in the words, hashed with the user's id, so that a search never reads other users' part
 * of the index. pg_trgm cannot do that, and under the C locale it sees no letters outside ASCII.
 */
export function trigramsOf(userId: string, words: string[]): number[] {
  const trigrams = new Set<string>();
  for (const word of words) {
    const characters = Array.from(word);
    for (let end = 3; end <= characters.length; end++) trigrams.add(characters.slice(end - 3, end).join(''));
  }
  // The user's share is the upper bits, which keeps what one message writes on few pages of the index.
  const ofUser = crc32(userId) & ~0xfffff;
  return Array.from(trigrams, (trigram) => ofUser | (crc32(trigram) & 0xfffff));
}

/** Gives the owner of each message that got its entry. */
function addEntries(db: Db): Promise<string[]> {
  return db.transaction(async (tx) => {
    const batch = await tx
      .select({
        messageId: messages.id,
        conversationId: messages.conversationId,
        position: messages.position,
        text: messages.text,
        userId: sql<string>`${conversations.userId}`,
      })
      .from(messages)
      .innerJoin(conversations, OF_ITS_CHAT)
      .where(and(NOT_INDEXED, isNotNull(conversations.userId)))
      .orderBy(messages.conversationId)
      .limit(MESSAGES_PER_PASS)
      .for('no key update', { of: messages, skipLocked: true });
    if (batch.length === 0) return [];

    // No term of a query holds a space, so each word is needed once and in no order.
    const entries = batch.map(({ text, ...entry }) => ({ ...entry, folded: wordsOf(fold(text)).join(' ') }));
    await tx
      .insert(searchEntries)
      .values(entries)
      .onConflictDoUpdate({
        target: searchEntries.messageId,
        set: { folded: sql`excluded.folded`, trigrams: null },
      });
    const ids = batch.map(({ messageId }) => messageId);
    await tx.update(messages).set({ indexed: true }).where(inArray(messages.id, ids));
    return batch.map(({ userId }) => userId);
  });
}

/** Many entries of one user at a time, since they share most trigrams and so most writes. */
function addTrigrams(db: Db, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const oldest = await tx
      .select({ id: searchEntries.messageId, folded: searchEntries.folded })
      .from(searchEntries)
      .where(and(eq(searchEntries.userId, userId), HAS_NO_TRIGRAMS))
      .orderBy(searchEntries.position)
      .limit(MESSAGES_PER_PASS)
      .for('no key update', { skipLocked: true });
    const made = oldest.map(({ id, folded }) => ({ id, trigrams: trigramsOf(userId, wordsOf(folded)) }));
    await tx
      .update(searchEntries)
      .set({ trigrams: sql`made.trigrams` })
      .from(sql`json_to_recordset(${JSON.stringify(made)}::text::json) as made(id uuid, trigrams int[])`)
      .where(sql`${searchEntries.messageId} = made.id`);
  });
}

/** Indexes new messages, and those from before there was search, away from any user's lock. True if there may be more. */
export async function indexMessages(db: Db): Promise<boolean> {
  const owners = await addEntries(db);
  if (owners.length === 0) return false;
  const heavyUsers = await db
    .select({ id: searchEntries.userId })
    .from(searchEntries)
    .where(and(inArray(searchEntries.userId, [...new Set(owners)]), HAS_NO_TRIGRAMS))
    .groupBy(searchEntries.userId)
    .having(gte(count(), LEFT_WITHOUT_TRIGRAMS + MESSAGES_PER_PASS));
  for (const { id } of heavyUsers) await addTrigrams(db, id);
  return owners.length === MESSAGES_PER_PASS;
}
