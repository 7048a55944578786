import { startServer } from '../../src';
import type { Reader } from '../../src/services/reading';
import { readSettings } from '../../src/utils/settings';
import { type TestStorage, testStorage } from './database';

/** Set by `.ci/real-stores`, to run the same tests on an S3 store. */
const S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;
const S3 = { S3_ENDPOINT, S3_BUCKET: 'pages', S3_ACCESS_KEY_ID: 'test', S3_SECRET_ACCESS_KEY: 'test-secret' };

/** For tests that read no page: the real reader takes seconds to start. */
export const noReader = () =>
  ({ read: () => Promise.reject(new Error('This test has no reader.')), close() {} }) as unknown as Reader;

export const testEnvironment = (storage: TestStorage) => ({
  PORT: '0',
  LOG_LEVEL: 'silent',
  LOCAL_BILLING: 'true',
  DATA_DIR: storage.dataDir,
  DATABASE_URL: storage.databaseUrl,
  DATA_KEY: storage.dataKey,
  ...(S3_ENDPOINT && S3),
});

export interface RequestOptions {
  token?: string;
  json?: unknown;
  form?: FormData;
  headers?: Record<string, string>;
}

export type Client = ReturnType<typeof clientOf>;

/** `request('PUT', '/sync', { token, json })` or `{ form }`; resolves to `{ status, headers, body }`. */
export const clientOf =
  (url: string) =>
  async (method: string, path: string, { token, json, form, headers }: RequestOptions = {}) => {
    const response = await fetch(url + path, {
      method,
      body: form ?? JSON.stringify(json),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? JSON.parse(await response.text()) : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  };

interface ServerOptions {
  env?: NodeJS.ProcessEnv;
  reader?: () => Reader | Promise<Reader>;
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;

/** A real server on loopback with an empty database. */
export async function testServer({ env, reader = noReader }: ServerOptions = {}) {
  const storage = await testStorage();
  const server = await startServer(readSettings({ ...testEnvironment(storage), ...env }), reader);
  return {
    ...server,
    request: clientOf(server.url),
    close: () => server.close().then(storage.remove),
  };
}
