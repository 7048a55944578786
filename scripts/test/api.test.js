import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('the API description and the types of the app match the routes', () => {
  const stale = execFileSync(process.execPath, ['--import', 'tsx', 'scripts/api.ts', '--list-stale'], {
    encoding: 'utf8',
  });
  expect(stale, 'Run `npm run api`').toBe('');
});
