import { bigserial, boolean, index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { CHAT_MODES, ROLES } from '../../../contract/choices';
import { CASCADE, NUMBER, ZONED } from '../../core/db/columns';
import { actions, users } from '../../core/db/tables';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    /** Null once the chat is deleted, while its messages are being purged. */
    userId: uuid().references(() => users.id),
    title: text().notNull(),
    /** Drawn anew with each question. */
    position: bigserial(NUMBER),
    updatedAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [index('conversations_page').on(t.userId, t.position)],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, CASCADE),
    turnId: uuid()
      .notNull()
      .references(() => actions.id, CASCADE),
    position: bigserial(NUMBER),
    role: text({ enum: ROLES }).notNull(),
    text: text().notNull(),
    mode: text({ enum: CHAT_MODES }),
    truncated: boolean().notNull().default(false),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [index('messages_page').on(t.conversationId, t.position), unique('messages_turn').on(t.turnId, t.role)],
);
