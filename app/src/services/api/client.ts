import createClient, { type Client } from 'openapi-fetch';
import { throughDoor, type Limits } from './door';
import { ApiFailure, type Result } from './problem';
import type { paths } from './schema';

/** Request objects need a whole address. Only its path is used: the door supplies the origin. */
const BASE_URL = 'https://backend.invalid';

/** A typed JSON call: `call((api) => api.GET('/health'))`. */
export function call<Data>(
  request: (api: Client<paths>) => Promise<{ data?: Data }>,
  limits?: Limits,
): Promise<Result<Data>> {
  return throughDoor(async ({ send }) => {
    const api = createClient<paths>({
      baseUrl: BASE_URL,
      async fetch(outgoing) {
        if (!outgoing.url.startsWith(`${BASE_URL}/`)) throw new ApiFailure('misconfigured');
        return send({
          method: outgoing.method,
          path: outgoing.url.slice(BASE_URL.length),
          headers: Object.fromEntries(outgoing.headers),
          body: (await outgoing.text()) || undefined,
        });
      },
    });
    return (await request(api)).data as Data;
  }, limits);
}
