import { writeFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { auditAtRest, filesIn } from '../support/audit';
import { drain, eventsOf } from '../support/client';
import { startWorld } from '../support/world';

vi.mock('node:fs/promises', { spy: true });

const world = await startWorld();

test.each(['ENOSPC', 'EROFS'])('%s between an image and its thumbnail refunds, and leaves no file', async (code) => {
  const { writeFile: realWrite } = await vi.importActual('node:fs/promises');
  writeFile.mockImplementationOnce(realWrite).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  const user = await world.signIn();
  expect(await user.image()).toMatchObject({ state: 'failed', refunded: 4 });
  await expect.poll(() => auditAtRest(world.sql, world.dataDir)).toEqual([]);
  expect([filesIn(world.dataDir), world.logged.join()]).toEqual([[], expect.stringContaining(code)]);
});

test('nothing is queued for a reader that has stopped reading, and the reply goes on without it', async () => {
  const user = await world.signIn();
  const turn = await world.ask(user);
  // A real socket's kernel buffer would swallow a whole reply, so this reader has no socket.
  const stalled = await world.app.request(`/api/actions/${turn.id}/text`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  for (let delta = 0; delta < 10; delta++) {
    turn.call.say('x'.repeat(3000));
    await turn.events.next();
  }
  turn.call.finish();
  expect((await drain(turn.events)).end).toMatchObject({ state: 'done', length: 30_000 });
  expect((await drain(eventsOf(stalled))).deltas.map(({ text }) => text.length)).toEqual([3000, 27_000]);
});
