import { startServer } from '../../src';
import { readSettings } from '../../src/utils/settings';
import { testStorage } from './database';

/** Set by `.ci/real-stores`, to run the same tests on an S3 store. */
const S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;
const S3 = { S3_ENDPOINT, S3_BUCKET: 'pages', S3_ACCESS_KEY_ID: 'test', S3_SECRET_ACCESS_KEY: 'test-secret' };

/** For tests that read no page: the real reader takes seconds to start. */
export const noReader = () => ({ read: () => Promise.reject(new Error('This test has no reader.')), close() {} });

export const testEnvironment = (storage) => ({
  PORT: '0',
  LOG_LEVEL: 'silent',
  LOCAL_BILLING: 'true',
  DATA_DIR: storage.dataDir,
  DATABASE_URL: storage.databaseUrl,
  DATA_KEY: storage.dataKey,
  ...(S3_ENDPOINT && S3),
});

/** `request('PUT', '/sync', { token, json })` or `{ form }`; resolves to `{ status, headers, body }`. */
export const clientOf =
  (url) =>
  async (method, path, { token, json, form, headers } = {}) => {
    const response = await fetch(url + path, {
      method,
      body: form ?? JSON.stringify(json),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  };

/** A real server on loopback with an empty database, or with the `storage` of another. */
export async function testServer({ env, reader = noReader, storage: shared } = {}) {
  const storage = shared ?? (await testStorage());
  const server = await startServer(readSettings({ ...testEnvironment(storage), ...env }), reader);
  return {
    ...server,
    storage,
    request: clientOf(server.url),
    close: () => server.close().then(shared ? undefined : storage.remove),
  };
}
