// The only place where the server makes an HTTP request.

import { isGovernmentHost } from '@notice/core';

export type Outgoing = (url: URL, init?: RequestInit) => Promise<Response>;

/** Reaches the origins that the operator configured and no other, not even by a redirect. */
export function createOutgoing(configuredUrls: string[], transport: typeof fetch = fetch): Outgoing {
  const urls = configuredUrls.map((url) => new URL(url));
  if (urls.some((url) => isGovernmentHost(url.hostname)))
    throw new Error('The server never contacts a government host.');
  return async (url, init) => {
    if (!urls.some(({ origin }) => origin === url.origin)) throw new Error('That host is not in the settings.');
    return transport(url, { ...init, redirect: 'error' });
  };
}
