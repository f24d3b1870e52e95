import { and, eq, type SQL, sql } from 'drizzle-orm';
import { actions } from '../db/tables';

// A literal, so that the planner can match it with the partial index.
export const IS_RUNNING = sql`${actions.state} = 'pending'`;

/** Some of a user's actions: one by its id, those that match a condition, or all. */
export type Scope = string | SQL | undefined;

export function runningOf(userId: string, scope: Scope): SQL | undefined {
  return and(eq(actions.userId, userId), IS_RUNNING, typeof scope === 'string' ? eq(actions.id, scope) : scope);
}

/** Locks those of the actions that a process still works on. It passes over any that is being ended, so it cannot deadlock. */
export function lockStillRunning(ids: string[]): SQL {
  return sql`select id from ${actions} where id = any(${sql.param(ids)}::uuid[])
    and state = 'pending' and not waiting for no key update skip locked`;
}
