import { expect, test } from 'vitest';
import { auditAtRest, filesIn } from '../../../../tests/support/audit';
import { drain } from '../../../../tests/support/client';
import { smallPicture } from '../../../../tests/support/pictures';
import { seedHistory } from '../../../../tests/support/seed';
import { startWorld } from '../../../../tests/support/world';
import { purgeDeletedAccounts } from './deletion';

const world = await startWorld({ env: { LEASE_SECONDS: '3' } });

async function everyRow() {
  const tables = await world.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename not in ('provider_usage', 'play_polls')`,
  );
  const rows = await Promise.all(
    tables.map(async ({ tablename }) => [tablename, await world.sql(`select * from ${tablename}`)]),
  );
  return Object.fromEntries(rows.filter(([, held]) => held.length > 0));
}

test('no table and no file holds anything of a deleted user, and late answers bring nothing back', async () => {
  const [user, otherDevice] = [await world.signIn('Private name'), await world.signIn('Private name')];
  const turn = await user.chat('Private question');
  const image = await user.image({ prompt: 'Private picture' });
  await user.call('POST', '/reports', { kind: 'reply', targetId: turn.end.replyId, reason: 'other' });
  const { purchase } = (await user.call('POST', '/demo/store/purchases', { productId: 'credits_100' })).body;
  await user.verify(purchase.purchaseToken);
  await expect.poll(() => world.sql('select from play_consumptions')).toEqual([]);
  const running = await world.ask(user, 'Private and running');
  const drawing = await world.order(user);
  const traces = new RegExp(
    ['Private', user.id, turn.chat, turn.id, image.id, running.id, drawing.id, purchase.purchaseToken].join('|'),
    'i',
  );
  expect(JSON.stringify(await everyRow())).toMatch(traces);

  expect((await user.call('DELETE', '/me')).status).toBe(204);
  running.call.say('Private and late');
  running.call.finish();
  drawing.call.picture(await smallPicture());
  expect((await drain(running.events)).end.state).toBe('stopped');

  const left = await everyRow();
  expect(Object.keys(left).sort()).toEqual(['ended_sessions', 'ledger', 'purchases', 'quota_uses', 'welcome_grants']);
  expect(JSON.stringify(left)).not.toMatch(traces);
  expect(filesIn(world.dataDir)).toEqual([]);
  expect(await otherDevice.call('GET', '/me')).toMatchObject({
    status: 401,
    body: { error: { code: 'signed_out', accountDeleted: true } },
  });

  const returning = await world.signIn('Private name');
  expect(returning.id).not.toBe(user.id);
  expect(await returning.get('/me')).toMatchObject({ balance: 0, welcomeWithheld: true });
  expect(await returning.all('/ledger')).toEqual([]);
});

test('the sweeper completes a deletion that a crash cut short, and spares other users', async () => {
  const [user, neighbour] = [await world.signIn(), await world.signIn()];
  for (const someone of [user, neighbour]) await Promise.all([someone.image(), someone.chat('Hello')]);
  await world.sql(`update users set subject = null where id = '${user.id}'`);
  expect((await user.call('GET', '/me')).status).toBe(401);
  await purgeDeletedAccounts(world.core);
  await expect.poll(() => auditAtRest(world.sql, world.dataDir)).toEqual([]);
  expect(JSON.stringify(await everyRow())).not.toContain(user.id);
  expect([(await neighbour.all('/images')).length, (await neighbour.all('/conversations')).length]).toEqual([1, 1]);
});

test('a large chat and a large account are gone at once for the user, and purged in steps', async () => {
  const user = await world.signIn();
  const { chat } = await seedHistory(world.sql, user.id, { messages: 900, images: 450, chats: 450 });
  await user.call('DELETE', `/conversations/${chat}`);
  expect((await user.call('GET', `/conversations/${chat}/messages`)).status).toBe(404);
  await expect.poll(() => world.sql(`select from conversations where id = '${chat}'`)).toEqual([]);
  await user.call('DELETE', '/me');
  await expect.poll(() => auditAtRest(world.sql, world.dataDir)).toEqual([]);
  expect(JSON.stringify(await everyRow())).not.toContain(user.id);
});
