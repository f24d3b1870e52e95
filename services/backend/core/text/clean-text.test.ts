import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEXT_MAX, CleanText } from './clean-text';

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
      const reply = new CleanText();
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
  const reply = new CleanText();
  reply.add(`${'x'.repeat(TEXT_MAX - 1)}🦊`);
  expect([reply.value.length, reply.full]).toEqual([TEXT_MAX - 1, true]);
});
