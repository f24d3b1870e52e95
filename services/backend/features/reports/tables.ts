import { pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { REPORT_KINDS, REPORT_REASONS } from '../../../contract/choices';
import { CASCADE, ZONED } from '../../core/db/columns';
import { users } from '../../core/db/tables';

export const reports = pgTable(
  'reports',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    targetId: uuid().notNull(),
    kind: text({ enum: REPORT_KINDS }).notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    /** A copy of the reported text, or of the prompt behind a picture. */
    content: text().notNull(),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.targetId] })],
);
