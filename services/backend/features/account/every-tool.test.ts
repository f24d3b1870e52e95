import { expect, test } from 'vitest';
import { auditAtRest } from '../../../../tests/support/audit';
import { useEveryTool } from '../../../../tests/support/every-tool';
import { startWorld } from '../../../../tests/support/world';
import { ACTION_KINDS } from '../../../contract/choices';

const world = await startWorld({ env: { VIDEO_POLL_SECONDS: '1' } });

async function tablesThatHold(traces) {
  const tables = await world.sql(`select tablename as name from pg_tables where schemaname = 'public'`);
  const counts = await Promise.all(
    tables.map(({ name }) => world.sql(`select from ${name} t where t::text ~* '${traces.join('|')}'`)),
  );
  return tables.filter((_, index) => counts[index].length > 0).map(({ name }) => name);
}

test(
  'once an account that used every tool is deleted, no table and no store holds anything of it',
  { timeout: 90_000 },
  async () => {
    const user = await world.signIn('Private name');
    const made = await useEveryTool(user, 'Private');
    const traces = ['Private', user.id, ...Object.values(made)];
    expect((await world.sql('select distinct kind from actions')).map(({ kind }) => kind).sort()).toEqual(
      [...ACTION_KINDS].sort(),
    );
    expect((await tablesThatHold(traces)).length).toBeGreaterThan(15);
    expect((await world.files()).length).toBeGreaterThan(8);

    expect((await user.call('DELETE', '/me')).status).toBe(204);
    await expect.poll(() => tablesThatHold(traces)).toEqual([]);
    await expect.poll(world.files).toEqual([]);
    await expect.poll(() => auditAtRest(world.sql, [])).toEqual([]);
  },
);
