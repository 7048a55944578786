/** Hosts whose pages, and whose subdomains' pages, may be linked. Only .gov hosts ever pass. */
export type AllowList = readonly string[];

export const DEFAULT_ALLOW_LIST: AllowList = [
  'uscis.gov',
  'justice.gov',
  'ice.gov',
  'dhs.gov',
  'cbp.gov',
  'state.gov',
  'ftc.gov',
  'dol.gov',
  'ecfr.gov',
  'federalregister.gov',
  'ready.gov',
];

// Narrower than what a browser accepts, so that no browser can see another host than we do: plain ASCII labels,
// no user name, port, backslash or space.
const HTTPS_URL = /^https:\/\/((?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z]{2,})(?:[/?#][!-[\]-~]*)?$/i;

export const hostOf = (url: string): string | undefined => HTTPS_URL.exec(url)?.[1]?.toLowerCase();

export function isOfficialUrl(url: string, allowList: AllowList = DEFAULT_ALLOW_LIST): boolean {
  const host = hostOf(url);
  if (!host?.endsWith('.gov') || host.includes('xn--')) return false;
  return allowList.some((entry) => entry.includes('.') && (host === entry || host.endsWith(`.${entry}`)));
}

/** A host that the app and the server must never connect to. */
export const isGovernmentHost = (host: string) => /(?:^|\.)(?:gov|mil|fed\.us)(?:\.[a-z]{2})?\.*$/i.test(host);
