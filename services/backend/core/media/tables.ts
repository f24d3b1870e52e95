import { integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ZONED } from '../db/columns';

/** Files that nothing owns: not yet, or no longer. */
export const looseFiles = pgTable('loose_files', {
  fileId: uuid().primaryKey(),
  removeAt: timestamp(ZONED).notNull().defaultNow(),
  /** Set when a sweeper takes the file. If the row is still here then, the removal failed. */
  retryAt: timestamp(ZONED),
});

/** Counts the owners of a file that has had more than one, such as an image and a report of it. */
export const sharedFiles = pgTable('shared_files', {
  fileId: uuid().primaryKey(),
  owners: integer().notNull(),
});
