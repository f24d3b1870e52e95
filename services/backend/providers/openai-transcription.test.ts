import { expect, test } from 'vitest';
import { startModelClient } from '../../../tests/support/model-client';

const { start, standIn } = await startModelClient();
const recording = { bytes: Buffer.from('sound'), name: 'speech.m4a', type: 'audio/mp4' };
const startHearing = (language?, env?) =>
  start((model, work) => model.transcribe(work, { ...recording, language }), env);

test('the recording goes under its name and type, with no prompt', async () => {
  const { call, outcome, work } = await startHearing();
  expect(call.request).toEqual({ model: 'gpt-transcribe', response_format: 'json', file: recording });
  call.transcript(' Hello\0 \n', 4);
  expect(await outcome).toBe('Hello');
  expect(work.usage).toEqual([{ model: 'gpt-transcribe', seconds: 4 }]);
});

test.each([
  ['pt-BR', 'pt'],
  ['zh-Hant', 'zh'],
  ['EN_us', 'en'],
  ['iw', 'he'],
  ['auto', undefined],
  ['fil', undefined],
])('the language %s is hinted as %s', async (language, code) => {
  const { call } = await startHearing(language);
  expect(call.request['languages[]']).toBe(code);
  expect(call.request).not.toHaveProperty('language');
  call.transcript('');
});

test('a Whisper server gets the hint in its own field', async () => {
  const { call } = await startHearing('de', { OPENAI_TRANSCRIPTION_MODEL: 'whisper-large-v3' });
  expect(call.request).toEqual({ model: 'whisper-large-v3', response_format: 'json', file: recording, language: 'de' });
  call.transcript('');
});

test('a hint that is refused is left out of a second try', async () => {
  const { call, outcome } = await startHearing('zu');
  const second = standIn.next();
  call.error(400, 'invalid_value');
  expect((await second).request).toEqual({ model: 'gpt-transcribe', response_format: 'json', file: recording });
  (await second).transcript('Sawubona');
  expect(await outcome).toBe('Sawubona');
});

test.each([
  ['an error', (call) => call.error(503), { reason: 'service', status: 503 }],
  ['no text', (call) => call.send(200, {}), { reason: 'service' }],
])('%s fails', async (_, act, expected) => {
  const { call, outcome } = await startHearing('en');
  act(call);
  expect(await outcome).toMatchObject(expected);
});
