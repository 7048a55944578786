import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { require } from 'tsx/cjs/api';
import { LANGUAGE_NAMES } from '../../core/src/utils/languages';

function readFolder(workspace, language) {
  const folder = join(import.meta.dirname, '../..', workspace, 'locales', language);
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  return Object.fromEntries(
    files.map((file) => [basename(file, '.json'), JSON.parse(readFileSync(join(folder, file), 'utf8'))]),
  );
}

/** The app's and core's words, so that a test reads the same in every language. */
export const loadWording = (language) => ({
  name: LANGUAGE_NAMES[language],
  words: readFolder('app', language),
  core: readFolder('core', language),
});

const { splitTitle } = require('../../app/src/utils/titles.ts', import.meta.url);

/** A kind's title as headings and lists show it. */
export const titleOf = (core, kind) => splitTitle(core.kinds[kind].title).plain;
