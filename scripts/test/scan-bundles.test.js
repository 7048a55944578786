import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';

function scan(code) {
  const folder = mkdtempSync(join(tmpdir(), 'bundle-'));
  mkdirSync(join(folder, '_expo'));
  if (code) writeFileSync(join(folder, '_expo/index.js'), code);
  const { status, stdout } = spawnSync(process.execPath, ['scripts/scan-bundles.js', folder], { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  return { status, stdout };
}

test.each([
  ['"https://tracker.example.com/a"', 'names tracker.example.com'],
  ['"wss://example.gov"', 'names example.gov'],
  ['"http://192.0.2.1/a"', 'names 192.0.2.1'],
  [undefined, 'holds no bundle'],
])('a bundle of %s fails the scan', (code, fault) => {
  expect(scan(code)).toEqual({ status: 1, stdout: expect.stringContaining(fault) });
});

test('an official link passes', () => expect(scan('"https://egov.uscis.gov/"').status).toBe(0));
