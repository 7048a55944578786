import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '../../src/services/sync/schema';
import type { Client, RequestOptions } from './server';

export const PASSWORD = 'a long test password';

export type User = Awaited<ReturnType<typeof newUser>>;
export type Requests = ReturnType<typeof requestsOf>;

/** Signs up a new user, and gives their requests. */
export async function newUser({ request }: { request: Client }, { plus = false } = {}) {
  const username = `user-${randomUUID()}`;
  const { body } = await request('POST', '/auth/signup', { json: { username, password: PASSWORD } });
  const { token, account, recoveryCode } = body;
  const user = { username, token, account, recoveryCode, ...requestsOf(request, token) };
  if (plus) await user.call('POST', '/billing/verify', { json: { store: 'local', receipt: 'test' } });
  return user;
}

export function requestsOf(request: Client, token?: string) {
  const call = (method: string, path: string, options?: RequestOptions) => request(method, path, { token, ...options });
  return {
    call,
    me: async () => (await call('GET', '/me')).body,
    push: (records: unknown[], since?: number) => call('PUT', '/sync', { json: { records, since } }),
    pull: async (since = 0) => (await call('GET', `/sync?since=${since}`)).body,
    getPage: (noticeId: string, order: number) => call('GET', `/notices/${noticeId}/pages/${order}`),
    putPage: (
      noticeId: string,
      order: number,
      bytes: string | Uint8Array,
      { query = 'hasAccessCode=false', type = 'image/jpeg' } = {},
    ) => call('PUT', `/notices/${noticeId}/pages/${order}?${query}`, { form: pageForm(bytes, type) }),
  };
}

export function pageForm(bytes: string | Uint8Array, type = 'image/jpeg') {
  const form = new FormData();
  form.append('page', new Blob([bytes], { type }), 'page');
  return form;
}

export const notice = (id: string, fields?: object) => ({
  kind: 'notices',
  id,
  updatedAt: 100,
  body: `body of ${id}`,
  ...fields,
});

/** Every record, through as many replies as it takes. */
export async function pullAll(user: Requests) {
  const records: SyncRecord[] = [];
  for (let reply = { cursor: 0, more: true, records: [] }; reply.more; records.push(...reply.records))
    reply = await user.pull(reply.cursor);
  return records;
}
