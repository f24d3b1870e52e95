import { expect, test } from 'vitest';
import { answersFor, takeTest } from '../../../../tests/support/career';
import { uuid } from '../../../../tests/support/client';
import { startWorld } from '../../../../tests/support/world';

const world = await startWorld();
const describeResult = (user, { id }, language?) => user.call('POST', `/personality/${id}/description`, { language });

test('the items give the keys by which answers are scored, with no model and no charge', async () => {
  const user = await world.signIn();
  const calls = world.model.calls.length;
  const { items } = await user.get('/personality/items');
  const answers = items.map(({ axis, key }) => 3 + key * { EI: 2, SN: -1, TF: 0, JP: -2 }[axis]);
  const { body } = await user.call('POST', '/personality', { id: uuid(), answers });
  expect(body).toMatchObject({ type: 'ESFJ', axes: { EI: 100, SN: -50, TF: 0, JP: -100 } });
  expect([world.model.calls.length, await user.balance()]).toEqual([calls, 30]);
});

test.each([
  ['39 answers', Array(39).fill(3), '40 answers'],
  ['41 answers', Array(41).fill(3), '40 answers'],
  ['a 6', [...Array(39).fill(3), 6], 'answers.39'],
  ['a fraction', [2.5, ...Array(39).fill(3)], 'answers.0'],
])('a test with %s is refused, with the cause', async (_, answers, cause) => {
  const user = await world.signIn();
  const { status, body } = await user.call('POST', '/personality', { id: uuid(), answers });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
  expect(await user.all('/personality')).toEqual([]);
});

test('a test sent twice is kept once, and a retake keeps the earlier result', async () => {
  const user = await world.signIn();
  const request = { id: uuid(), answers: answersFor('ISTJ') };
  const [one, two] = await Promise.all([1, 2].map(() => user.call('POST', '/personality', request)));
  expect(two).toEqual(one);
  expect((await user.call('POST', '/personality', { ...request, answers: answersFor('ENFP') })).status).toBe(409);
  await takeTest(user, 'ENTP');
  expect((await user.all('/personality')).map(({ type }) => type)).toEqual(['ENTP', 'ISTJ']);
});

test("a second user can neither read, describe nor take over someone's result", async () => {
  const [owner, other] = [await world.signIn(), await world.signIn()];
  const result = await takeTest(owner, 'ISFJ');
  expect((await other.call('GET', `/personality/${result.id}`)).status).toBe(404);
  expect((await describeResult(other, result)).status).toBe(404);
  expect((await other.call('POST', '/personality', { id: result.id, answers: answersFor('ISFJ') })).status).toBe(404);

  const report = { kind: 'personality', targetId: (await describeResult(owner, result)).body.id, reason: 'other' };
  expect((await other.call('POST', '/reports', report)).status).toBe(404);
  expect((await owner.call('POST', '/reports', report)).status).toBe(204);
});

test('a description is written once for each type and language, and shared', async () => {
  const users = await Promise.all([1, 2, 3].map(() => world.signIn()));
  const results = await Promise.all(users.map((user) => takeTest(user, 'INFP')));
  const before = world.model.calls.length;
  const answers = await Promise.all(users.map((user, index) => describeResult(user, results[index], 'es-MX')));
  expect(answers.map(({ body }) => body)).toEqual(Array(3).fill({ ...answers[0].body, language: 'es' }));

  await users[0].call('PATCH', '/me', { replyLanguage: 'ja' });
  expect((await describeResult(users[0], results[0], 'es')).body.language).toBe('ja');
  const languages = world.model.calls.slice(before).map(({ systemPrompt }) => systemPrompt.match(/Write in (\w+)/)[1]);
  expect(languages).toEqual(['Spanish', 'Japanese']);
});

test.each([
  ['fails', (call) => call.error(400)],
  ['refuses', (call) => call.message({ refusal: 'No.' })],
  ['is empty', (call) => call.json({ text: ' ' })],
])('a description that %s is not kept, and the result stands', async (_, answer) => {
  const user = await world.signIn();
  const result = await takeTest(user, 'ESTP');
  void world.model.next().then(answer);
  expect((await describeResult(user, result)).body.error.code).toBe('unavailable');
  expect(await user.get(`/personality/${result.id}`)).toEqual(result);
  expect(await world.sql(`select id from type_descriptions where type = 'ESTP'`)).toEqual([]);
});
