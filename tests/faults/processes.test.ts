import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { Client, drain } from '../support/client';
import { createDatabase, query, startPostgres } from '../support/postgres';
import { startProcess, temporaryFolder } from '../support/server-process';

function workplace() {
  const folder = temporaryFolder();
  const started = [];
  onTestFinished(async () => {
    await Promise.all(started.map(({ stop }) => stop('SIGKILL')));
    folder.remove();
  });
  async function launch(env = {}) {
    const server = await startProcess(env, folder.path);
    started.push(server);
    return server;
  }
  return { launch, path: folder.path };
}

test('SIGTERM refuses new work, and finishes running work before the exit', async () => {
  const DATABASE_URL = await createDatabase(inject('postgres'));
  const server = await workplace().launch({ DATABASE_URL });
  const user = await Client.signIn(server.url);
  const turn = await user.ask('Hello');
  await user.orderImage({ prompt: '[demo:slow] A fox' });
  const exit = server.stop('SIGTERM');
  await expect.poll(async () => (await user.call('GET', '/health')).status).toBe(503);
  expect((await user.orderImage()).status).toBe(503);
  expect((await drain(turn.events)).end.state).toBe('done');
  expect(await exit).toBe(0);
  expect(await query(DATABASE_URL, 'select state from actions')).toEqual([{ state: 'done' }, { state: 'done' }]);
});

test(
  'with the database frozen, requests get 503, and SIGTERM ends the server cleanly',
  { timeout: 60_000 },
  async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.stop);
    const server = await workplace().launch({ DATABASE_URL: cluster.url });
    const user = await Client.signIn(server.url);
    onTestFinished(await cluster.freeze());
    const answers = await Promise.all([user.call('GET', '/health'), user.call('GET', '/me'), user.orderImage()]);
    expect(answers).toMatchObject(Array(3).fill({ status: 503, body: { error: { code: 'unavailable' } } }));
    expect(await server.stop('SIGTERM')).toBe(0);
  },
);

test('instances that start together migrate once', async () => {
  const DATABASE_URL = await createDatabase(inject('postgres'));
  const { launch } = workplace();
  await Promise.all([1, 2, 3].map(() => launch({ DATABASE_URL })));
  const migrations = readdirSync('services/backend/core/db/migrations').filter((name) => name.endsWith('.sql'));
  expect(await query(DATABASE_URL, 'select from drizzle.__drizzle_migrations')).toHaveLength(migrations.length);
});

test(
  'the embedded database refuses a second server, and after a kill opens and refunds',
  { timeout: 120_000 },
  async () => {
    const { launch } = workplace();
    const first = await launch({ LEASE_SECONDS: '2' });
    await expect(launch()).rejects.toThrow('Another server is using');
    const user = await Client.signIn(first.url);
    await user.chat('[demo:echo] Kept');
    const turn = await user.ask('[demo:stall] Lost');
    turn.events.next().catch(() => {});
    await first.stop('SIGKILL');

    const again = user.on((await launch()).url);
    await expect.poll(() => again.balance()).toBe(29);
    expect((await again.messages(turn))[0]).toMatchObject({ state: 'failed', refunded: 1 });
  },
);

test('settings are read from a .env saved on Windows, and a bad one stops the start', async () => {
  const { launch, path } = workplace();
  writeFileSync(join(path, '.env'), '\uFEFFCOST_CHAT=0\r\nCOST_IMAGE = "5"\r\n');
  await expect(launch()).rejects.toThrow(/COST_CHAT: must be a whole number[^\n]*\n$/);
});
