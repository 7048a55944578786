import createClient, { type Client } from 'openapi-fetch';
import { throughDoor, type Limits } from './door';
import { ApiFailure, type Result } from './problem';
import type { paths } from './schema';

/** A typed JSON call: `call((api) => api.GET('/health'))`. */
export function call<Data>(
  request: (api: Client<paths>) => Promise<{ data?: Data }>,
  limits?: Limits,
): Promise<Result<Data>> {
  return throughDoor(async ({ origin, send }) => {
    const api = createClient<paths>({
      baseUrl: origin,
      async fetch(outgoing) {
        const { href, origin: wanted } = new URL(outgoing.url);
        if (wanted !== new URL(origin).origin) throw new ApiFailure('misconfigured');
        return send({
          method: outgoing.method,
          path: href.slice(wanted.length),
          headers: Object.fromEntries(outgoing.headers),
          body: (await outgoing.text()) || undefined,
        });
      },
    });
    return (await request(api)).data as Data;
  }, limits);
}
