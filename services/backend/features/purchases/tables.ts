import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { NUMBER, UNLINK, ZONED } from '../../core/db/columns';
import { users } from '../../core/db/tables';

export const purchases = pgTable(
  'purchases',
  {
    keyHash: text().primaryKey(),
    userId: uuid().references(() => users.id, UNLINK),
    credits: integer().notNull(),
    test: boolean().notNull(),
    /** Of a test purchase's buyer, so that deleting the account does not reset the cap on them. */
    testerHash: text(),
  },
  (t) => [
    index('purchases_user').on(t.userId),
    index('purchases_tester')
      .on(t.testerHash)
      .where(sql`${t.testerHash} is not null`),
  ],
);

/** Granted purchases that Google Play has yet to hear of. */
export const playConsumptions = pgTable('play_consumptions', {
  id: bigint(NUMBER).primaryKey().generatedAlwaysAsIdentity(),
  productId: text().notNull(),
  token: text().notNull(),
  attempts: integer().notNull().default(0),
  dueAt: timestamp(ZONED).notNull().defaultNow(),
});
