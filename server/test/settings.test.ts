import { expect, test } from 'vitest';
import { outsideUrls, readReaderSettings, readSettings } from '../src/utils/settings';

test('with no settings the server is local, sells nothing for free, trusts no proxy and reaches no host', () => {
  const settings = readSettings({ PORT: '', DATABASE_URL: '' });
  expect(settings).toMatchObject({ host: '127.0.0.1', port: 8080, localBilling: false, trustProxy: undefined });
  expect(outsideUrls(settings)).toEqual([]);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ LOCAL_BILLING: 'maybe' }, 'LOCAL_BILLING'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL: must be a whole address'],
  [{ DATABASE_URL: 'postgres:///app', PGHOST: 'db.test' }, 'DATABASE_URL: must name its host'],
  [{ S3_ENDPOINT: 'http://127.0.0.1:9000' }, 'S3_SECRET_ACCESS_KEY: is missing'],
])('%o is refused by name', (env, fault) => expect(() => readSettings(env)).toThrow(fault));

test.each(['many', '0', '1.5'])('WORKERS=%s is refused by name', (WORKERS) => {
  expect(() => readReaderSettings({ WORKERS })).toThrow('Check the settings.\nWORKERS: ');
});

test('a refusal does not print the password in an address', () => {
  expect(() => readSettings({ DATABASE_URL: 'mysql://me:hunter2@localhost/app' })).toThrow(/^(?![^]*hunter2)/);
});
