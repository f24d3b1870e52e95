import { expect, test } from 'vitest';
import { drain, eventsOf } from '../../../../tests/support/client';
import { startWorld } from '../../../../tests/support/world';

const world = await startWorld();
const second = await world.addInstance();

test('progress is saved as pieces that are never written again, and they go when the text ends', async () => {
  const user = await world.signIn();
  const turn = await world.ask(user);
  const parts = ['One 🦊 ', 'two ', 'three'];
  for (const [index, part] of parts.entries()) {
    turn.call.say(part);
    await expect.poll(() => world.sql('select from text_pieces')).toHaveLength(index + 1);
  }
  expect((await world.sql('select text from text_pieces order by start')).map(({ text }) => text)).toEqual(parts);
  expect(await world.sql(`select text from messages where role = 'assistant'`)).toEqual([{ text: '' }]);
  expect(await user.messages(turn)).toMatchObject([{ text: 'One 🦊 two three' }, { text: 'Hello' }]);

  const elsewhere = eventsOf(await user.on(second.url).fetch('GET', `/actions/${turn.id}/text?offset=7`));
  expect((await user.on(second.url).call('POST', `/actions/${turn.id}/stop`)).status).toBe(204);
  expect(await drain(elsewhere)).toMatchObject({ text: 'two three', end: { state: 'stopped', length: 16 } });
  expect(await world.sql('select from text_pieces')).toEqual([]);
  expect(await user.get(`/actions/${turn.id}`)).toEqual({
    id: turn.id,
    kind: 'chat',
    state: 'stopped',
    reason: null,
    refunded: 0,
    balance: 29,
  });
});

test('an action that writes no text, or whose text is deleted, can be neither watched nor stopped', async () => {
  const user = await world.signIn();
  const image = await world.order(user);
  const turn = await user.chat('Gone');
  await user.call('DELETE', `/conversations/${turn.chat}`);
  for (const { id } of [image, turn]) {
    expect((await user.call('GET', `/actions/${id}/text`)).status).toBe(404);
    expect((await user.call('POST', `/actions/${id}/stop`)).status).toBe(404);
  }
  expect((await user.get(`/actions/${image.id}`)).state).toBe('pending');
});
