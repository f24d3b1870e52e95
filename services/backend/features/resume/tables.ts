import { bigserial, boolean, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { Passage } from '../../../contract/resume';
import type { ResumeContent } from '../../../contract/resume-content';
import { REWRITABLE_SECTIONS } from '../../../contract/resume.values';
import { CASCADE, NUMBER, ZONED } from '../../core/db/columns';
import { actions, users } from '../../core/db/tables';

export const resumes = pgTable(
  'resumes',
  {
    /** An imported resume has the id of its import. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    position: bigserial(NUMBER),
    content: jsonb().$type<ResumeContent>().notNull(),
    printedIn: text().notNull(),
    revision: integer().notNull(),
    savedBy: uuid(),
    updatedAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [index('resumes_page').on(t.userId, t.position)],
);

export const resumeRewrites = pgTable(
  'resume_rewrites',
  {
    id: uuid()
      .primaryKey()
      .references(() => actions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    resumeId: uuid()
      .notNull()
      .references(() => resumes.id, CASCADE),
    position: bigserial(NUMBER),
    section: text({ enum: REWRITABLE_SECTIONS }).notNull(),
    passages: jsonb().$type<Passage[]>().notNull(),
    reviewed: boolean().notNull().default(false),
    createdAt: timestamp(ZONED).notNull().defaultNow(),
  },
  (t) => [
    index('resume_rewrites_page').on(t.resumeId, t.position),
    index('resume_rewrites_of_user').on(t.userId, t.position),
  ],
);
