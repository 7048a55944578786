import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

type Tree = string | boolean | Tree[] | { [key: string]: Tree };
/** Each text under its whole key, such as `core/kinds.uscis-rfe.title`. */
export type Texts = Record<string, string | string[]>;

/** Lists that each language writes for itself, at any length. */
const OWN_LIST = /\.(predictions|phrases)$/;
const PARTS = ['core', 'app'];

export const readJson = (path: string) => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {});
export const pathOf = (file: string, language: string) => `${file.replace('/', `/locales/${language}/`)}.json`;
export const hashesPathOf = (language: string) => `core/locales/${language}/translated-from.json`;
export const hashOf = (english: string | string[]) =>
  createHash('sha256').update(String(english)).digest('hex').slice(0, 6);

/** The files of words, such as `core/kinds`. English defines them. */
export const FILES = PARTS.flatMap((part) =>
  readdirSync(`${part}/locales/en`).flatMap((name) =>
    name.endsWith('.json') && name !== 'status.json' ? `${part}/${name.slice(0, -5)}` : [],
  ),
);

export function flatten(tree: Tree, key: string): [string, string | string[]][] {
  if (typeof tree === 'string' || OWN_LIST.test(key)) return [[key, tree as string | string[]]];
  return Object.entries(tree).flatMap(([name, branch]) => flatten(branch, `${key}.${name}`));
}

export const textsOf = (language: string): Texts =>
  Object.fromEntries(FILES.flatMap((file) => flatten(readJson(pathOf(file, language)), file)));

/** The texts in the shape and order of the English tree. */
export function shapedLike(english: Tree, key: string, texts: Texts): Tree | undefined {
  if (typeof english === 'string' || OWN_LIST.test(key)) return texts[key];
  const branches = Object.entries(english).map(
    ([name, branch]) => [name, shapedLike(branch, `${key}.${name}`, texts)] as const,
  );
  return Array.isArray(english) ? branches.map(([, branch]) => branch ?? '') : (Object.fromEntries(branches) as Tree);
}
