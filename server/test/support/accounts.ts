import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a long test password';

/** Signs up a new user, and gives their requests. */
export async function newUser({ request }, { plus = false } = {}) {
  const username = `user-${randomUUID()}`;
  const { body } = await request('POST', '/auth/signup', { json: { username, password: PASSWORD } });
  const user = { username, ...body, ...requestsOf(request, body.token) };
  if (plus) await user.call('POST', '/billing/verify', { json: { store: 'local', receipt: 'test' } });
  return user;
}

export function requestsOf(request, token) {
  const call = (method, path, options) => request(method, path, { token, ...options });
  return {
    call,
    me: async () => (await call('GET', '/me')).body,
    push: (records, since) => call('PUT', '/sync', { json: { records, since } }),
    pull: async (since = 0) => (await call('GET', `/sync?since=${since}`)).body,
    getPage: (noticeId, order) => call('GET', `/notices/${noticeId}/pages/${order}`),
    putPage: (noticeId, order, bytes, { query = 'hasAccessCode=false', type = 'image/jpeg' } = {}) =>
      call('PUT', `/notices/${noticeId}/pages/${order}?${query}`, { form: pageForm(bytes, type) }),
  };
}

export function pageForm(bytes, type = 'image/jpeg') {
  const form = new FormData();
  form.append('page', new Blob([bytes], { type }), 'page');
  return form;
}

export const notice = (id, fields) => ({ kind: 'notices', id, updatedAt: 100, body: `body of ${id}`, ...fields });

/** Every record, through as many replies as it takes. */
export async function pullAll(user) {
  const records = [];
  for (let reply = { cursor: 0, more: true }; reply.more; records.push(...reply.records))
    reply = await user.pull(reply.cursor);
  return records;
}
