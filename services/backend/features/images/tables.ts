import { bigserial, boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { IMAGE_FORMATS, IMAGE_SIZES, IMAGE_STYLES } from '../../../contract/choices';
import { NUMBER, ZONED } from '../../core/db/columns';
import { actions, users } from '../../core/db/tables';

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
    transparent: boolean().notNull().default(false),
    /** The image that this one is a change of. It is no foreign key, because a change outlives its original. */
    originalId: uuid(),
    /** The server names files itself, so no name comes from a user. */
    fileId: uuid(),
    format: text({ enum: IMAGE_FORMATS }),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [index('images_page').on(t.userId, t.position)],
);
