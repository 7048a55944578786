// Keeps a translation in step with the English. See docs/translating.md.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@notice/core';
import { localesAt } from './words/locales';

const TRANSLATED = LANGUAGES.filter((language) => language !== 'en');
const USAGE = `Usage: npm run words -- todo LANGUAGE | merge LANGUAGE FILE | check LANGUAGE
Languages: ${TRANSLATED.join(' ')}`;

const [command, code, file] = process.argv.slice(2);
const language = TRANSLATED.find((known) => known === code);
const locales = localesAt(fileURLToPath(new URL('..', import.meta.url)));

function report(faults: string[]) {
  console.log([...faults, `${language}: faults: ${faults.length}`].join('\n'));
  process.exitCode = faults.length ? 1 : 0;
}

if (language && command === 'todo') {
  console.log(JSON.stringify(locales.todo(language)));
} else if (language && command === 'check') {
  report(locales.check(language));
} else if (language && command === 'merge' && file) {
  // TextDecoder drops the byte-order mark that some editors save.
  const unknown = await locales.merge(language, JSON.parse(new TextDecoder().decode(readFileSync(file))));
  report([...unknown.map((key) => `${key}: left out, as English has no such key`), ...locales.check(language)]);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
