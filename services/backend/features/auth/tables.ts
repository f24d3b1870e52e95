import { pgTable, text } from 'drizzle-orm/pg-core';

export const welcomeGrants = pgTable('welcome_grants', { identityHash: text().primaryKey() });
