import { writeRecords } from '../store/records';

/** Public content is asked for without the session token, so the server cannot tie the request to an account. */
export const ANONYMOUS = { authorization: '' };

/** Ids become file names, so they say nothing of the user's state or language. */
export const keep = (id: 'sources' | 'rights' | 'directory', value: unknown) =>
  writeRecords({ put: [{ kind: 'cache', record: { id, savedAt: Date.now(), value } }] });
