import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createLogger, WorkError } from './log';

function logged(fail) {
  let line;
  try {
    fail();
  } catch (error) {
    createLogger('info', { write: (text) => (line = text) }).error({ error });
  }
  return JSON.parse(line).error;
}

const raise = (error) => {
  throw error;
};

test.each([
  ['one that we name', () => raise(new WorkError('the answer is empty')), 'the answer is empty'],
  ['a plain one of ours', () => raise(new RangeError('A statement gave no row')), 'A statement gave no row'],
  ['a slip in our code', () => undefined.balance, "reading 'balance'"],
  ["the system's", () => readFileSync('/no/such/file'), 'no such file'],
])('the message of an error is kept when it is %s', (_, fail, message) => {
  expect(logged(fail).message).toContain(message);
});

test.each([
  ['a parser', () => JSON.parse('Secret prompt')],
  ['a header check', () => new Headers({ Authorization: 'Bearer Secret\nkey' })],
  [
    'a library, as our cause',
    () => raise(new WorkError('bad', 'service', { cause: new (class Theirs extends Error {})('Secret') })),
  ],
])('the message of %s is left out, as it quotes its input', (_, fail) => {
  expect(JSON.stringify(logged(fail))).not.toContain('Secret');
});
