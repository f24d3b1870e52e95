import fc from 'fast-check';
import { expect, test } from 'vitest';
import { titleOf } from './cutting';
import { REPLY_MAX, ReplyText } from './clean-text';

test.each([
  ['\n\n Привет 世界 🦊', 'Привет 世界 🦊'],
  ['<think>a </b> c</think>\n\nThe answer', 'The answer'],
  ['<think>never closed', ''],
  ['Use a <think> tag', 'Use a <think> tag'],
  ['<table>', '<table>'],
  ['<', '<'],
  ['a\0b\ud83e', 'ab\uFFFD'],
])('%j gives %j however it is split, and only ever grows', (raw, clean) => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(raw.length)), (points) => {
      const reply = new ReplyText();
      const cuts = [0, ...points.sort((a, b) => a - b), raw.length];
      for (const [index, start] of cuts.entries()) {
        reply.add(raw.slice(start, cuts[index + 1]));
        expect(clean.startsWith(reply.value)).toBe(true);
      }
      reply.finish();
      expect(reply.value).toBe(clean);
    }),
    { seed: 1 },
  );
});

test('the length cap falls between whole characters', () => {
  const reply = new ReplyText();
  reply.add(`${'x'.repeat(REPLY_MAX - 1)}🦊`);
  expect([reply.value.length, reply.full]).toEqual([REPLY_MAX - 1, true]);
});

test.each([
  [`${'a'.repeat(59)}🦊`, 'a'.repeat(59)],
  [`${'a'.repeat(55)}👩‍👩‍👧‍👦`, 'a'.repeat(55)],
  [`${'a'.repeat(59)}e\u0301`, 'a'.repeat(59)],
  [`${'a'.repeat(58)}🦊`, `${'a'.repeat(58)}🦊`],
  [`e${'\u0301'.repeat(99)}`, 'e'],
])('the title of %j is cut between whole characters', (question, title) => {
  expect(titleOf(question)).toBe(title);
});
