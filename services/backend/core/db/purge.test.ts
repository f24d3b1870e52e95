import { getTableName } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startWorld } from '../../../../tests/support/world';

const world = await startWorld();

/** Tables that outlive an account on purpose. None may point at a user; docs/privacy.md says what each holds. */
const OF_NO_ACCOUNT = [
  'bans',
  'ended_sessions',
  'loose_files',
  'play_consumptions',
  'play_polls',
  'provider_usage',
  'quota_uses',
  'refund_notices',
  'replicate_calls',
  'shared_files',
  'type_descriptions',
  'video_jobs',
  'welcome_grants',
];

async function tablesWithoutPurge() {
  const tables = await world.sql(`select tablename as name from pg_tables where schemaname = 'public'`);
  const links = await world.sql(`select conrelid::regclass::text as child, confrelid::regclass::text as parent,
    confdeltype = 'c' as cascades from pg_constraint where contype = 'f'`);
  const purges = world.core.features.flatMap(({ purge = [] }) => purge);
  const emptied = new Set(['users', ...purges.map(({ table }) => getTableName(table))]);
  // A Set's loop also visits what is added to it.
  for (const table of emptied)
    for (const link of links) if (link.cascades && link.parent === table) emptied.add(link.child);
  const unlinked = OF_NO_ACCOUNT.filter(
    (name) => !links.some(({ child, parent }) => child === name && emptied.has(parent)),
  );
  return tables.map(({ name }) => name).filter((name) => !emptied.has(name) && !unlinked.includes(name));
}

test("every table is purged with its account, or is known to hold nothing of an account's", async () => {
  expect(await tablesWithoutPurge()).toEqual([]);
});

test('a new table with no purge is noticed', async () => {
  await world.sql('create table forgotten (user_id uuid references users, secret text)');
  expect(await tablesWithoutPurge()).toContain('forgotten');
});
