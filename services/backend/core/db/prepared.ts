import { type SQL, sql } from 'drizzle-orm';
import type { Db } from './database';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

type Build<Key extends string, Result> = (
  db: Db,
  slots: Record<Key, SQL>,
) => { prepare(name: string): Statement<Result> };

/**
 * For the statements that every paid action runs. Each is built and planned once for a connection, which would
 * otherwise cost more than running it. `name` must be unique, and `keys` name the values that differ between runs.
 */
export function prepared<const Key extends string, Result>(
  name: string,
  keys: Key[],
  build: Build<NoInfer<Key>, Result>,
): (db: Db, values: Record<Key, unknown>) => Promise<Result> {
  const slots = Object.fromEntries(keys.map((key) => [key, sql`${sql.placeholder(key)}`])) as Record<Key, SQL>;
  const statements = new WeakMap<Db, Statement<Result>>();
  return (db, values) => {
    const statement = statements.get(db) ?? build(db, slots).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}
