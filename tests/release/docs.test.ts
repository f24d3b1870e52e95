import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SETTING_NAMES } from '../../services/backend/core/settings';
import { ERROR_STATUS } from '../../services/contract/errors';

const missingFrom = (page, names) =>
  names.filter((name) => !readFileSync(`docs/${page}`, 'utf8').includes(`\`${name}\``));

test('the OpenAPI document is that of the contract; `npm run openapi` writes it anew', () => {
  const generated = execFileSync(process.execPath, ['--import', 'tsx', 'scripts/openapi.ts'], { encoding: 'utf8' });
  expect(readFileSync('docs/openapi.json', 'utf8')).toBe(generated);
});

test('every setting and every error code is documented', () => {
  expect([
    ...missingFrom('configuration.md', SETTING_NAMES),
    ...missingFrom('api.md', Object.keys(ERROR_STATUS)),
  ]).toEqual([]);
});
