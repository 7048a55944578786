import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Language } from '@notice/core';
import { format, resolveConfig } from 'prettier';
import { faultsOf, hashOf, isCurrent, type Translation } from './faults';
import { shapedLike, textsOf, type Tree } from './tree';

const WORKSPACES = ['core', 'app'];
/** Files in a language's core folder that are about its words. */
const RECORDS = ['status', 'hashes'];

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
const namesIn = (folder: string) =>
  (existsSync(folder) ? readdirSync(folder) : [])
    .filter((file) => file.endsWith('.json'))
    .map((file) => basename(file, '.json'))
    .sort();

async function write(path: string, source: string) {
  writeFileSync(path, await format(source, { ...(await resolveConfig(path)), filepath: path }));
}
const writeJson = (path: string, value: unknown) => write(path, JSON.stringify(value, null, 2));

function writeIndex(folder: string) {
  const names = namesIn(folder).filter((name) => name !== 'hashes');
  const imports = names.map((name) => `import ${name} from './${name}.json';\n`).join('');
  return write(join(folder, 'index.ts'), `${imports}\nexport default { ${names.join(', ')} };\n`);
}

/** The locale folders of the project at `root`. */
export function localesAt(root: string) {
  const folderOf = (workspace: string, language: Language) => join(root, workspace, 'locales', language);
  const recordOf = (language: Language, file: string) => join(folderOf('core', language), file);
  const wordFilesOf = (language: Language) =>
    WORKSPACES.flatMap((workspace) =>
      namesIn(folderOf(workspace, language))
        .filter((name) => !RECORDS.includes(name))
        .map((name) => `${workspace}/${name}`),
    );
  const pathOf = (file: string, language: Language) => join(root, `${file.replace('/', `/locales/${language}/`)}.json`);
  const treeOf = (language: Language): Tree =>
    Object.fromEntries(wordFilesOf(language).map((file) => [file, readJson(pathOf(file, language))]));

  const englishTree = treeOf('en');
  const english = textsOf(englishTree);

  function translationOf(language: Language): Translation {
    const hashes = recordOf(language, 'hashes.json');
    return { language, texts: textsOf(treeOf(language)), hashes: existsSync(hashes) ? readJson(hashes) : {} };
  }

  return {
    english,

    /** The English that is missing from the language, or has changed since it was translated. */
    todo(language: Language): Tree {
      const translation = translationOf(language);
      return shapedLike(englishTree, new Map([...english].filter(([key, text]) => !isCurrent(key, text, translation))));
    },

    /** Stores translations of today's English. Returns the keys that were left out because English has none such. */
    async merge(language: Language, tree: Tree): Promise<string[]> {
      const old = translationOf(language);
      const added = textsOf(tree);
      const files = shapedLike(englishTree, new Map([...old.texts, ...added]));
      const hashes = [...english].map(([key, text]) => [key, added.has(key) ? hashOf(text) : old.hashes[key]]);

      for (const workspace of WORKSPACES) mkdirSync(folderOf(workspace, language), { recursive: true });
      for (const [file, words] of Object.entries(files)) await writeJson(pathOf(file, language), words);
      for (const file of wordFilesOf(language)) if (!(file in files)) rmSync(pathOf(file, language));
      await writeJson(recordOf(language, 'hashes.json'), Object.fromEntries(hashes));
      const status = recordOf(language, 'status.json');
      if (!existsSync(status)) await writeJson(status, { modelTranslated: true, reviewedByPerson: false });
      for (const workspace of WORKSPACES) await writeIndex(folderOf(workspace, language));
      return [...added.keys()].filter((key) => !english.has(key));
    },

    check: (language: Language): string[] => [
      ...faultsOf(english, translationOf(language)),
      ...['status.json', 'terms.md']
        .filter((file) => !existsSync(recordOf(language, file)))
        .map((file) => `core/locales/${language}/${file}: missing`),
    ],
  };
}
