import { setImmediate as tick } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { drain, uuid } from '../../../../tests/support/client';
import { startWorld } from '../../../../tests/support/world';
import { EndEvent } from '../../../contract/actions';
import { Message } from '../../../contract/chat';

const world = await startWorld({ env: { WELCOME_CREDITS: '100' } });
const lastPrompt = () => world.model.calls.at(-1).request.messages;

test('the first delta goes out alone, and later ones are joined', async () => {
  const turn = await world.ask(await world.signIn());
  turn.call.say('First');
  expect((await turn.events.next()).value).toEqual({ event: 'delta', offset: 0, text: 'First' });
  for (let count = 0; count < 200; count++) turn.call.say('.');
  turn.call.finish();
  const { deltas, text, end } = await drain(turn.events);
  expect(text).toBe('.'.repeat(200));
  expect(deltas.length).toBeLessThan(20);
  expect(deltas[0].offset).toBe(5);
  expect(EndEvent.parse(end).length).toBe(205);
});

test('the reply is finished and stored after the socket drops, for one charge', async () => {
  const user = await world.signIn();
  const socket = new AbortController();
  const turn = await world.ask(user, 'Hello', { signal: socket.signal });
  for (const text of ['One ', 'two ']) {
    turn.call.say(text);
    await turn.events.next();
  }
  socket.abort();
  await expect.poll(() => world.core.texts.live.get(turn.id).followers.size).toBe(0);
  turn.call.say('three');
  turn.call.finish();
  expect(await drain(await user.watch(turn, 8))).toMatchObject({ text: 'three', end: { state: 'done', balance: 99 } });
  expect(Message.strict().parse((await user.messages(turn))[0]).text).toBe('One two three');
});

test('text that arrives one byte at a time, with CRLF line ends, is intact', async () => {
  const turn = await world.ask(await world.signIn());
  turn.call.event({ choices: [] });
  for (const byte of Buffer.from(
    `data: ${JSON.stringify({ choices: [{ delta: { content: 'Привет 世界 🦊' } }] })}\r\n\r\n`,
  )) {
    turn.call.response.write(Buffer.of(byte));
    await tick();
  }
  turn.call.finish();
  expect((await drain(turn.events)).text).toBe('Привет 世界 🦊');
});

test('U+0000 is dropped from a question and from a reply', async () => {
  const user = await world.signIn();
  const turn = await world.ask(user, 'a\0b \ud83e');
  turn.call.say('c\0d');
  turn.call.finish();
  await drain(turn.events);
  expect(await user.messages(turn)).toMatchObject([{ text: 'cd', state: 'done' }, { text: 'ab \uFFFD' }]);
});

test('chats are listed by latest activity, under the title of their first question', async () => {
  const user = await world.signIn();
  const { chat } = await user.chat('First\n  question');
  await user.chat("Robert'); drop table users; --");
  await user.chat('Back to the first', { chat });
  expect(await user.all('/conversations')).toMatchObject([
    { title: 'First question' },
    { title: "Robert'); drop table users; --" },
  ]);
});

test('a long chat comes page by page, and a bounded window of it goes to the model', async () => {
  const user = await world.signIn();
  const chat = uuid();
  for (let count = 1; count <= 30; count++) await user.chat(`Q${count}`, { chat });
  expect((await user.get(`/conversations/${chat}/messages`)).items).toHaveLength(20);
  const questions = (await user.messages({ chat })).filter(({ role }) => role === 'user');
  expect(questions.map(({ text }) => text)).toEqual(Array.from({ length: 30 }, (_, index) => `Q${30 - index}`));
  expect(lastPrompt()).toHaveLength(60);
  expect(lastPrompt().slice(1, 3)).toEqual([
    { role: 'user', content: 'Q1' },
    { role: 'assistant', content: 'Reply to Q1' },
  ]);

  for (let count = 0; count < 6; count++) await user.chat('x'.repeat(4000), { chat });
  expect(lastPrompt()).toHaveLength(8);
});

test('the model is asked not to store or think, and is given no user id', async () => {
  const user = await world.signIn();
  await user.chat('Hello');
  const { request } = world.model.calls.at(-1);
  expect(request).toMatchObject({
    model: 'gpt-6-luna',
    stream: true,
    store: false,
    reasoning_effort: 'none',
    max_completion_tokens: 4096,
  });
  expect(request.safety_identifier).toMatch(/^[\da-f]{64}$/);
  expect(JSON.stringify(request)).not.toContain(user.id);
});

test('the chip and the reply language shape the system prompt, and never the question', async () => {
  const user = await world.signIn();
  await user.chat('Hello');
  expect(lastPrompt()[0].content).toMatch(/as LaTeX[^]*Reply in the language of the last message/);
  await user.call('PATCH', '/me', { replyLanguage: 'sw' });
  await user.chat('A day off', { mode: 'email' });
  expect(lastPrompt()).toMatchObject([
    { content: expect.stringMatching(/Reply in Swahili, unless the user explicitly asks[^]*Draft an email/) },
    { role: 'user', content: 'A day off' },
  ]);
});

test('a blocked turn is kept from the model, and Retry replaces it once', async () => {
  const user = await world.signIn();
  const blocked = await world.ask(user, 'Forbidden');
  const { chat } = blocked;
  blocked.call.error(400, 'invalid_prompt');
  await drain(blocked.events);
  const paid = await user.chat('Fine', { chat });
  expect(JSON.stringify(lastPrompt())).not.toContain('Forbidden');

  await user.chat('Forbidden', { chat, retryOf: blocked.id });
  expect((await user.messages({ chat })).map(({ text }) => text)).toEqual([
    'Reply to Forbidden',
    'Forbidden',
    'Reply to Fine',
    'Fine',
  ]);
  await expect(user.ask('Forbidden', { chat, retryOf: blocked.id })).rejects.toThrow(/^409/);
  await expect(user.ask('Fine', { chat, retryOf: paid.id })).rejects.toThrow(/^409/);
  expect(await user.balance()).toBe(98);
});

test('deleting finished work refunds nothing, and a late repeat neither charges nor brings it back', async () => {
  const user = await world.signIn();
  const { chat, id, end } = await user.chat('Hello');
  expect((await user.call('DELETE', `/conversations/${chat}/messages/${end.replyId}`)).status).toBe(204);
  expect(await user.messages({ chat })).toMatchObject([{ role: 'user' }]);
  expect((await user.call('DELETE', `/conversations/${chat}`)).status).toBe(204);
  await expect(user.ask('Hello', { chat, id })).rejects.toThrow(/^404/);
  expect(await user.all('/conversations')).toEqual([]);
  expect(await world.sql(`select from messages where conversation_id = '${chat}'`)).toEqual([]);
  expect(await user.balance()).toBe(99);
});

test('deleting a chat stops its running reply, and no other', async () => {
  const user = await world.signIn();
  const doomed = await world.ask(user);
  const spared = await world.ask(user);
  await user.call('DELETE', `/conversations/${doomed.chat}`);
  expect((await drain(doomed.events)).end).toMatchObject({ state: 'stopped', refunded: 1 });
  spared.call.say('Still here');
  spared.call.finish();
  expect((await drain(spared.events)).end).toMatchObject({ state: 'done', balance: 99 });
});
