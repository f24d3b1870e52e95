import { index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { VoiceTurn } from '../../../contract/voice';
import { ZONED } from '../../core/db/columns';
import { actions, users } from '../../core/db/tables';

export type Reply = Pick<VoiceTurn, 'answer' | 'language' | 'intent' | 'params'>;

/** The text of turns and dictations that have ended, kept only so that a lost answer can be read again. */
export const voiceTurns = pgTable(
  'voice_turns',
  {
    id: uuid()
      .primaryKey()
      .references(() => actions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    transcript: text().notNull(),
    reply: jsonb().$type<Reply>(),
    expiresAt: timestamp(ZONED).notNull(),
  },
  (t) => [index('voice_turns_user').on(t.userId, t.expiresAt)],
);
