import urls from '../../../data/links.json';
import type { Words } from '../words';
import { type AllowList, isOfficialUrl } from './allow-list';

export * from './allow-list';

export type LinkId = keyof typeof urls;
export const LINK_URLS: Record<LinkId, string> = urls;
export const CASE_STATUS_URL = urls['case-status'];
export const PHONE_LINES = { uscis: '800-375-5283', court: '1-800-898-7180' };

/** The links that the allow-list admits, or the general one when it admits none. */
export function linksFor(ids: LinkId[], words: Words, allowList?: AllowList) {
  const allowed = ids.filter((id) => isOfficialUrl(urls[id], allowList));
  return (allowed.length ? allowed : (['general'] as const)).map((id) => ({ title: words.links[id], url: urls[id] }));
}
