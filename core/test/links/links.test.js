import fc from 'fast-check';
import { expect, test } from 'vitest';
import words from '../../locales/en';
import { DEFAULT_ALLOW_LIST, hostOf, isGovernmentHost, isOfficialUrl, KIND_IDS, LINK_URLS, linksFor } from '../../src';
import { explain, letter } from '../compose/letters';

const RUNS = { seed: 4, numRuns: 5000 };

test.each(KIND_IDS)('Acceptance check 10: every link for %s is on a government domain', (kind) => {
  const links = explain(letter(kind)).sourceLinks.map(({ url }) => new URL(url));
  expect(links).not.toEqual([]);
  for (const { origin } of links) expect(origin).toMatch(/^https:\/\/[a-z0-9.]+\.gov$/);
});

test('every link that we hold passes the allow-list and carries no query', () => {
  expect(Object.values(LINK_URLS).filter((url) => !isOfficialUrl(url) || new URL(url).search)).toEqual([]);
});

test.each([
  'https://uscis.gov.example.com/',
  'https://example.com/uscis.gov',
  'https://example.com#.uscis.gov',
  'https://uscis.gov@example.com/',
  'https://example.com\\@uscis.gov/',
  'https://example.com\\.uscis.gov/',
  'https://notuscis.gov/',
  'https://us\u0441is.gov/',
  'https://u\u017fcis.gov/',
  'https://xn--usis-43d.uscis.gov/',
  'https://uscis.gov:8443/',
  'https://uscis.gov/\nhttps://example.com/',
  'http://www.uscis.gov/',
  '//www.uscis.gov/',
  'javascript:open("https://uscis.gov/")',
  '',
])('%j is refused', (url) => expect(isOfficialUrl(url)).toBe(false));

test('an allow-list cannot admit a host outside .gov, nor all of .gov', () => {
  expect(isOfficialUrl('https://example.com/', ['example.com'])).toBe(false);
  expect(isOfficialUrl('https://example.gov/', ['gov'])).toBe(false);
});

test('links off the allow-list are dropped, and the general link stands in when none is left', () => {
  const ids = Object.keys(LINK_URLS);
  expect(new Set(linksFor(ids, words, ['ice.gov']).map(({ url }) => hostOf(url).slice(-7)))).toEqual(
    new Set(['ice.gov']),
  );
  expect(linksFor(ids, words, [])).toEqual([{ title: words.links.general, url: LINK_URLS.general }]);
});

test('whatever passes has the same allowed host for a browser', () => {
  const marks = [...'./\\@:#?%- \t\n。', '%2e', '%2f', '\u0441'];
  const piece = fc.oneof(fc.constantFrom('uscis.gov', 'www.', 'example.com', '.gov'), fc.constantFrom(...marks));
  const urls = fc.sample(fc.array(piece, { maxLength: 6 }), RUNS).map((pieces) => `https://${pieces.join('')}`);
  const passed = urls.filter((url) => isOfficialUrl(url));
  expect(passed.length).toBeGreaterThan(100);
  for (const url of passed) {
    expect(new URL(url)).toMatchObject({ protocol: 'https:', host: hostOf(url), username: '' });
    expect(hostOf(url)).toMatch(/(^|\.)uscis\.gov$/);
  }
});

test('any page on a subdomain of an allowed host passes', () => {
  const parts = [fc.stringMatching(/^[a-z0-9]{1,12}$/), fc.constantFrom(...DEFAULT_ALLOW_LIST), fc.webPath()];
  fc.assert(
    fc.property(...parts, (label, host, path) => isOfficialUrl(`https://${label}.${host}${path}`)),
    RUNS,
  );
});

test.each([
  ['egov.uscis.gov', true],
  ['USCIS.GOV.', true],
  ['army.mil', true],
  ['uscis.gov.example.com', false],
  ['notgov', false],
  ['localhost', false],
])('%s is a government host: %s', (host, is) => expect(isGovernmentHost(host)).toBe(is));
