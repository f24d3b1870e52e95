import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ACTION_KINDS,
  ACTION_STATES,
  CHAT_MODES,
  IMAGE_FORMATS,
  IMAGE_SIZES,
  IMAGE_STYLES,
  LEDGER_REASONS,
  REPORT_KINDS,
  REPORT_REASONS,
  ROLES,
} from '../../../contract/choices';
import { AUTO_LANGUAGE } from '../../../contract/languages';

const ZONED = { withTimezone: true } as const;
const NUMBER = { mode: 'number' } as const;
const CASCADE = { onDelete: 'cascade' } as const;
const UNLINK = { onDelete: 'set null' } as const;

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text().notNull(),
    /** Null once the account is deleted, while its rows are being purged. */
    subject: text(),
    displayName: text().notNull(),
    email: text(),
    replyLanguage: text().notNull().default(AUTO_LANGUAGE),
    balance: integer().notNull().default(0),
    welcomeWithheld: boolean().notNull().default(false),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [
    unique('users_identity').on(t.provider, t.subject),
    check('users_balance_not_negative', sql`${t.balance} >= 0`),
    index('users_deleted')
      .on(t.id)
      .where(sql`${t.subject} is null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    expiresAt: timestamp(ZONED).notNull(),
  },
  (t) => [index('sessions_user').on(t.userId), index('sessions_expiry').on(t.expiresAt)],
);

export const welcomeGrants = pgTable('welcome_grants', { identityHash: text().primaryKey() });

export const ledger = pgTable(
  'ledger',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Has no index of its own, which the planner would walk through other users' rows to find a page. */
    position: bigserial(NUMBER),
    userId: uuid().references(() => users.id),
    delta: integer().notNull(),
    reason: text({ enum: LEDGER_REASONS }).notNull(),
    actionId: uuid(),
    actionKind: text({ enum: ACTION_KINDS }),
    outcome: text({ enum: ACTION_STATES }),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [
    index('ledger_page').on(t.userId, t.position),
    unique('ledger_once_per_action').on(t.actionId, t.reason),
    check('ledger_only_spends_take', sql`(${t.delta} < 0) = (${t.reason} = 'spend')`),
  ],
);

/** One row for each paid action. It outlives its result, so that a late replay is never charged again. */
export const actions = pgTable(
  'actions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    kind: text({ enum: ACTION_KINDS }).notNull(),
    inputHash: text().notNull(),
    cost: integer().notNull(),
    refunded: integer().notNull().default(0),
    state: text({ enum: ACTION_STATES }).notNull().default('pending'),
    /** Some of the result is stored, so a stop is charged. */
    delivered: boolean().notNull().default(false),
    stopRequested: boolean().notNull().default(false),
    leaseUntil: timestamp(ZONED).notNull(),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [
    index('actions_recent').on(t.userId, t.createdAt),
    index('actions_running')
      .on(t.userId)
      .where(sql`${t.state} = 'pending'`),
  ],
);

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

export const images = pgTable(
  'images',
  {
    id: uuid()
      .primaryKey()
      .references(() => actions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    position: bigserial(NUMBER),
    prompt: text().notNull(),
    style: text({ enum: IMAGE_STYLES }).notNull(),
    size: text({ enum: IMAGE_SIZES }).notNull(),
    /** The server names files itself, so no name comes from a user. */
    fileId: uuid(),
    format: text({ enum: IMAGE_FORMATS }),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [index('images_page').on(t.userId, t.position)],
);

/** Files that no image owns: not yet, or no longer. */
export const looseFiles = pgTable('loose_files', {
  fileId: uuid().primaryKey(),
  removeAt: timestamp(ZONED).notNull().defaultNow(),
});

export const purchases = pgTable(
  'purchases',
  {
    keyHash: text().primaryKey(),
    userId: uuid().references(() => users.id, UNLINK),
    credits: integer().notNull(),
    test: boolean().notNull(),
  },
  (t) => [index('purchases_user').on(t.userId)],
);

/** Granted purchases that Google Play has yet to hear of. */
export const playConsumptions = pgTable('play_consumptions', {
  id: bigint(NUMBER).primaryKey().generatedAlwaysAsIdentity(),
  productId: text().notNull(),
  token: text().notNull(),
  attempts: integer().notNull().default(0),
  dueAt: timestamp(ZONED).notNull().defaultNow(),
});

export const reports = pgTable(
  'reports',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    targetId: uuid().notNull(),
    kind: text({ enum: REPORT_KINDS }).notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    /** A copy of the reply, or of the image's prompt. */
    content: text().notNull(),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.targetId] })],
);
