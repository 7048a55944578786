// Keeps a translation in step with the English. See docs/translating.md.
import { copyFileSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { LANGUAGES } from '@notice/core';
import { format, resolveConfig } from 'prettier';
import { faultsOf, keysToDo } from './words/faults';
import { FILES, hashesPathOf, hashOf, pathOf, readJson, shapedLike, type Texts, textsOf } from './words/files';

const [command, code, file] = process.argv.slice(2);
const language = LANGUAGES.find((known) => known === code);

async function write(filepath: string, value: unknown) {
  mkdirSync(dirname(filepath), { recursive: true });
  writeFileSync(
    filepath,
    await format(JSON.stringify(value, null, 2), { ...(await resolveConfig(filepath)), filepath }),
  );
}

/** Takes in translated texts, and notes which English each was made from. */
async function merge(into: string, translated: Texts) {
  const english = textsOf('en');
  const texts = { ...textsOf(into), ...translated };
  for (const name of FILES) await write(pathOf(name, into), shapedLike(readJson(pathOf(name, 'en')), name, texts));
  const before = readJson(hashesPathOf(into));
  const hashes = Object.entries(english).map(([key, source]) => [
    key,
    key in translated ? hashOf(source) : before[key],
  ]);
  await write(hashesPathOf(into), Object.fromEntries(hashes));
  for (const part of ['core', 'app']) copyFileSync(`${part}/locales/en/index.ts`, `${part}/locales/${into}/index.ts`);
  const status = pathOf('core/status', into);
  if (!existsSync(status)) await write(status, { modelTranslated: true, reviewedByAPerson: false });
}

if (language && command === 'todo') {
  const english = textsOf('en');
  console.log(JSON.stringify(Object.fromEntries(keysToDo(language).map((key) => [key, english[key]])), null, 2));
} else if (language && (command === 'check' || (command === 'merge' && file))) {
  if (file) await merge(language, readJson(file));
  const faults = faultsOf(language);
  console.log(faults.join('\n') || `${language}: no faults.`);
  process.exitCode = faults.length ? 1 : 0;
} else {
  console.error('Usage: npm run words -- todo xx | merge xx FILE | check xx');
  process.exitCode = 2;
}
