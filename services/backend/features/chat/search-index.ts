import { crc32 } from 'node:zlib';
import { and, inArray, isNotNull, sql } from 'drizzle-orm';
import { fold, wordsOf } from '../../../contract/chat-search.values';
import type { Db } from '../../core/db/database';
import { OF_ITS_CHAT } from './messages';
import { conversations, messages, searchEntries } from './tables';

const MESSAGES_PER_PASS = 100;

// A literal, so that the planner can match it with the partial index.
export const NOT_INDEXED = sql`not ${messages.indexed}`;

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

/** Indexes new messages, and those from before there was search, away from any user's lock. True if there may be more. */
export function indexMessages(db: Db): Promise<boolean> {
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
    if (batch.length === 0) return false;

    const entries = batch.map(({ text, ...entry }) => {
      const words = wordsOf(fold(text));
      // No term of a query holds a space, so each word is needed once and in no order.
      return { ...entry, folded: words.join(' '), trigrams: trigramsOf(entry.userId, words) };
    });
    await tx
      .insert(searchEntries)
      .values(entries)
      .onConflictDoUpdate({
        target: searchEntries.messageId,
        set: { folded: sql`excluded.folded`, trigrams: sql`excluded.trigrams` },
      });
    const ids = batch.map(({ messageId }) => messageId);
    await tx.update(messages).set({ indexed: true }).where(inArray(messages.id, ids));
    return batch.length === MESSAGES_PER_PASS;
  });
}
