// Fails if an exported bundle names a host that is not explained here: `node scripts/scan-bundles.js FOLDER...`.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const hostsIn = (file) =>
  [...readFileSync(file, 'utf8').matchAll(/(?:https?|wss?):\/\/((?:[\w-]+\.)+(?:[a-z]{2,}|\d+))/gi)].map(
    ([, host]) => host,
  );

const EXPLAINED = {
  "Official links, which are handed to the system's browser": ['data/links.json', 'src/services/rights/index.ts']
    .flatMap((file) => hostsIn(join(import.meta.dirname, '../core', file)))
    .filter((host) => host.endsWith('.gov')),
  'Names of formats, never requested': ['www.w3.org', 'json-schema.org'],
  "Named in libraries' error messages and credits": [
    'bit.ly',
    'dev.to',
    'docs.expo.dev',
    'docs.swmansion.com',
    'emscripten.org',
    'expo.dev',
    'expo.fyi',
    'github.com',
    'naver.github.io',
    'react.dev',
    'reactnavigation.org',
    'redux-toolkit.js.org',
    'redux.js.org',
  ],
  "NetInfo's default check, which services/network points at our backend": ['clients3.google.com'],
  'Push registration, which lint forbids': ['exp.host'],
  'Assets when running inside Expo Go, never in a built app': ['classic-assets.eascdn.net'],
};
const explained = new Set(Object.values(EXPLAINED).flat());

for (const folder of process.argv.slice(2)) {
  const files = readdirSync(folder, { recursive: true }).filter((file) => /\.(js|html|css|webmanifest)$/.test(file));
  const faults = files.flatMap((file) =>
    [...new Set(hostsIn(join(folder, file)))]
      .filter((host) => !explained.has(host))
      .map((host) => `${file} names ${host}`),
  );
  if (!files.some((file) => file.startsWith('_expo'))) faults.push(`${folder} holds no bundle`);
  if (faults.length) process.exitCode = 1;
  console.log(faults.join('\n') || `${folder}: every host is explained.`);
}
