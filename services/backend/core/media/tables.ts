import { pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ZONED } from '../db/columns';

/** Files that no image owns: not yet, or no longer. */
export const looseFiles = pgTable('loose_files', {
  fileId: uuid().primaryKey(),
  removeAt: timestamp(ZONED).notNull().defaultNow(),
});
