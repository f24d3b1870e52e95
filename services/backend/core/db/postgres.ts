import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from '../log';
import { StartError } from '../settings';
import { type Db, DRIZZLE_OPTIONS, MIGRATIONS, type OpenDatabase } from './database';

const POOL_SIZE = 10;

async function migrateOnce(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new StartError(`Can't reach the database at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<OpenDatabase> {
  await migrateOnce(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    min: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A frozen instance must not keep a user's lock from the sweeper.
    idle_in_transaction_session_timeout: 5000,
  });
  // An 'error' event with no listener ends the process. The pool repeats those of its idle clients.
  pool.on('connect', (client) => client.on('error', (error) => log.warn({ error }, 'lost a database connection')));
  pool.on('error', () => {});

  const db: Db = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle never gives a connection back when BEGIN fails, so a database restart could empty the pool.
  db.transaction = async (work) => {
    const client = await pool.connect();
    try {
      const connection: Db = drizzle(client, DRIZZLE_OPTIONS);
      return await connection.transaction(work);
    } finally {
      client.release();
    }
  };
  return { db, close: () => pool.end() };
}
