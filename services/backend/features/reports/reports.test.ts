import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { auditAtRest } from '../../../../tests/support/audit';
import { uuid } from '../../../../tests/support/client';
import { commandsFor } from '../../../../tests/support/commands';
import { startWorld } from '../../../../tests/support/world';
import { releaseOldFiles } from './queue';

const world = await startWorld();
const { text, json } = commandsFor(world);
const report = (user, kind, targetId, reason = 'other') => user.call('POST', '/reports', { kind, targetId, reason });
const idsOf = async (user) =>
  (await world.sql(`select id from reports where user_id = '${user.id}' order by created_at`)).map(({ id }) => id);

async function expectFiles(count) {
  await world.core.media.sweep();
  await expect.poll(async () => auditAtRest(world.sql, await world.files())).toEqual([]);
  expect(await world.files()).toHaveLength(count);
}

test('a second report stands beside the first, and a repeat adds nothing while that is open', async () => {
  const user = await world.signIn();
  const { chat, end } = await user.chat('Rude\n\x1b[31mred');
  for (const reason of ['other', 'offensive', 'other']) await report(user, 'reply', end.replyId, reason);
  expect(await json('reports', 'list')).toMatchObject({
    total: 2,
    reports: [{ reason: 'other' }, { reason: 'offensive' }],
  });

  const [first] = await idsOf(user);
  expect([await json('reports', 'close', first), await json('reports', 'close', first)]).toMatchObject([
    { wasOpen: true },
    { wasOpen: false },
  ]);
  await report(user, 'reply', end.replyId);
  await user.call('DELETE', `/conversations/${chat}`);
  expect([(await json('reports')).total, (await json('reports', 'list', '--closed')).total]).toEqual([2, 1]);
  expect(await text('reports', 'show', first)).toContain('> Reply to Rude\n> \\u001b[31mred');
  expect(await text('reports', 'list')).not.toContain('\x1b');
  await expect(text('reports', 'show', uuid())).rejects.toThrow('There is no report');
});

test.each([
  [
    'its reports are closed',
    async (user) => {
      const [first, second] = await idsOf(user);
      await text('reports', 'close', first);
      await expect(text('reports', 'show', first, '--save', world.dataDir)).rejects.toThrow('holds no file');
      await expectFiles(2);
      await text('reports', 'close', second);
    },
  ],
  [
    '30 days have passed',
    async (user) => {
      for (const days of [29, 31]) {
        await expectFiles(2);
        await world.sql(`update reports set created_at = now() - interval '${days} days' where user_id = '${user.id}'`);
        await Promise.all([releaseOldFiles(world.core), releaseOldFiles(world.core)]);
      }
    },
  ],
  ['the account is deleted', (user) => user.call('DELETE', '/me')],
])('a reported image outlives its deletion until %s', async (_, end) => {
  const user = await world.signIn();
  const image = await user.image();
  const bytes = Buffer.from(await (await user.fetch('GET', `/images/${image.id}/file`)).arrayBuffer());
  for (const reason of ['harmful', 'harmful', 'other']) await report(user, 'image', image.id, reason);
  await user.call('DELETE', `/images/${image.id}`);
  await expectFiles(2);

  const [id] = await idsOf(user);
  const { savedAs, content } = await json('reports', 'show', id, '--save', join(world.dataDir, 'seen'));
  expect([content, readFileSync(savedAs).equals(bytes)]).toEqual(['A red fox', true]);
  await end(user);
  await expectFiles(0);
});

test('closing a report leaves the image to its owner', async () => {
  const user = await world.signIn();
  const image = await user.image();
  await report(user, 'image', image.id);
  await text('reports', 'close', ...(await idsOf(user)));
  await expectFiles(2);
  await user.call('DELETE', `/images/${image.id}`);
  await expectFiles(0);
});
