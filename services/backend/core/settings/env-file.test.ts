import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { temporaryFolder } from '../../../../tests/support/server-process';
import { readSettings } from '.';
import { readEnvFile } from './env-file';

const folder = temporaryFolder();
afterAll(folder.remove);

function read(content) {
  const path = join(folder.path, '.env');
  writeFileSync(path, content);
  return readEnvFile(path);
}

test.each([
  'PORT=1\n   \nCOST_IMAGE=7\n',
  'PORT=1\n\t# A comment\nCOST_IMAGE=7',
  '\uFEFFPORT=1\r\n \r\n  COST_IMAGE = "7" # Seven\r\n',
  'PORT=1\rCOST_IMAGE=7\r',
  "export PORT=1\n# COST_CHAT=2\n\u00A0\nCOST_IMAGE='7'",
])('%j gives both of its settings', (content) => {
  expect(read(content)).toEqual({ PORT: '1', COST_IMAGE: '7' });
});

test.each([
  ['UTF-16', Buffer.from('\uFEFFCOST_IMAGE=7', 'utf16le')],
  ['UTF-16 with no mark', Buffer.from('COST_IMAGE=7', 'utf16le')],
  ['Latin-1', Buffer.from('MODEL_PROVIDER_NAME=Café', 'latin1')],
])('a file in %s stops the start', (_, bytes) => {
  expect(() => read(bytes)).toThrow('is not UTF-8');
});

test.each(['node_env=production', 'NODE_ENV production', 'set NODE_ENV=production', '\u200BNODE_ENV=production'])(
  '%j is not passed over',
  (line) => {
    expect(() => read(`PORT=1\n${line}\n`)).toThrow('Write NODE_ENV=value');
  },
);

test('the environment wins over the file, unless it is blank', () => {
  const saved = read('COST_IMAGE=7\nCOST_CHAT=2');
  expect(readSettings(saved, { COST_IMAGE: ' ', COST_CHAT: '3' })).toMatchObject({ COST_IMAGE: 7, COST_CHAT: 3 });
});
