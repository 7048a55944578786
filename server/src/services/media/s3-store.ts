import { AwsClient } from 'aws4fetch';
import type { Outgoing } from '../../utils/outgoing';
import type { Settings } from '../../utils/settings';
import type { ObjectStore } from './types';

type S3Settings = NonNullable<Settings['s3']>;

const TIMEOUT_MS = 60_000;

/** Any S3-compatible store. The library only signs: requests leave through the server's one door. */
export function s3Store({ endpoint, bucket, ...credentials }: S3Settings, send: Outgoing): ObjectStore {
  const signer = new AwsClient({ ...credentials, service: 's3' });

  async function request(method: 'PUT' | 'GET' | 'DELETE', key: string, body?: Buffer) {
    const url = new URL(`${endpoint.replace(/\/$/, '')}/${bucket}/${key}`);
    const { headers } = await signer.sign(url, { method });
    const response = await send(url, { method, headers, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    // A missing bucket is a 404 too, and must not pass for a missing page.
    if (response.status === 404 && bytes.includes('NoSuchKey')) return undefined;
    throw new Error(`The object store answered ${response.status} to a ${method}.`);
  }

  return {
    put: async (key, bytes) => void (await request('PUT', key, bytes)),
    get: (key) => request('GET', key),
    remove: async (key) => void (await request('DELETE', key)),
  };
}
